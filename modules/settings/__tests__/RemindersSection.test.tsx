import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { UiProvider } from '@/components/ui/UiProvider';
import { ServicesContext } from '@/hooks/useServices';
import { buildFamilyData } from '@/test/support/records';

import { RemindersSection } from '../notifications/RemindersSection';

/** Renders with a permission that is not granted, but for which the system can still prompt. */
async function renderSection(preferences: { hasRequestedNotificationPermission: boolean }) {
  const notifications = {
    permissionStore: createStore(() => 'requestable'),
    requestPermission: jest.fn(),
  };
  const services = {
    notifications,
    session: { store: createStore(() => ({ data: buildFamilyData() })) },
    preferences: { store: createStore(() => ({ areNotificationsEnabled: true, ...preferences })) },
  };
  render(
    <ServicesContext value={services}>
      <UiProvider appearance="light">
        <RemindersSection />
      </UiProvider>
    </ServicesContext>,
  );
  await act(async () => {});
  return notifications;
}

it('enables the switch before the first prompt', async () => {
  await renderSection({ hasRequestedNotificationPermission: false });
  expect(screen.getByRole('switch', { name: 'Notifications' })).toBeEnabled();
});

it('disables the switch after a denial that still allows a prompt', async () => {
  await renderSection({ hasRequestedNotificationPermission: true });
  expect(screen.getByRole('switch', { name: 'Notifications' })).toBeDisabled();
});

it('offers the second prompt after such a denial', async () => {
  const { requestPermission } = await renderSection({ hasRequestedNotificationPermission: true });
  fireEvent.press(screen.getByRole('button', { name: 'Allow notifications' }));
  expect(requestPermission).toHaveBeenCalledTimes(1);
});
