import { screen } from '@testing-library/react-native';

import { renderWithSession } from '@/test/jest/renderWithSession';
import { createMemoryDevice } from '@/test/support/memoryDevice';
import { createSignedInDevice } from '@/test/support/signedInDevice';

import { AccountSection } from '../AccountSection';

it('shows a display name that the user changed on another device', async () => {
  const { backend, session, login } = await createSignedInDevice();
  const otherSession = await createMemoryDevice().launchSession(backend);
  await otherSession.signIn(login);
  await otherSession.updateAccount({ displayName: 'Dad' });
  await session.synchronize();
  await renderWithSession(<AccountSection />, session);
  expect(screen.getByRole('button', { name: 'Your name, Dad' })).toBeOnTheScreen();
});
