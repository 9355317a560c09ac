import { act, render } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { UiProvider } from '@/components/ui/UiProvider';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/createServices';
import type { Session } from '@/services/session/createSession';

/** For an `element` that uses no service other than the session. */
export async function renderWithSession(element: ReactNode, session: Session): Promise<void> {
  render(
    <ServicesContext value={{ session } as Services}>
      <UiProvider appearance="light">{element}</UiProvider>
    </ServicesContext>,
  );
  // Icons set their state once their font has loaded.
  await act(async () => {});
}
