import { screen } from '@testing-library/react-native';

import { renderWithSession } from '@/test/jest/renderWithSession';
import { createSignedInDevice } from '@/test/support/signedInDevice';

import { AccountFooter } from '../AccountFooter';

const queryDeleteButton = () => screen.queryByRole('button', { name: 'Delete account' });

it('offers account deletion to a user without a family', async () => {
  const { session } = await createSignedInDevice();
  await session.deleteFamily();
  await renderWithSession(<AccountFooter />, session);
  expect(queryDeleteButton()).toBeOnTheScreen();
});

it('offers no account deletion to a member whose family has not loaded', async () => {
  const { session } = await createSignedInDevice();
  session.store.setState({ data: null });
  await renderWithSession(<AccountFooter />, session);
  expect(queryDeleteButton()).toBeNull();
});
