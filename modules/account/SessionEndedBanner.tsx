import { Banner } from '@/components/ui/Banner';
import { useConfirm } from '@/components/ui/useConfirm';
import { useRequest } from '@/components/useRequest';
import { useServices } from '@/hooks/useServices';
import { useSessionState } from '@/hooks/useSessionState';

/** Says why the user is back at Welcome, if they did not sign out themselves. */
export function SessionEndedBanner() {
  const status = useSessionState((state) => state.status);
  const { session } = useServices();
  const confirm = useConfirm();
  const { runRequest } = useRequest();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message:
        'This clears your plan, photos and reminders from this phone. Changes and photos that weren’t sent yet will be lost.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) await runRequest(session.eraseExpiredSession);
  }

  if (status === 'accountDeleted') {
    return (
      <Banner
        title="Your account was deleted"
        message="Its plan, photos and reminders have been cleared from this phone."
      />
    );
  }
  if (status !== 'expired') return null;
  return (
    <Banner
      tone="warning"
      icon="lock"
      title="Your session has expired"
      message="Your reminders and any waiting changes are still on this phone. Sign in again to carry on."
      action={{ label: 'Sign out instead', onPress: () => void confirmSignOut() }}
    />
  );
}
