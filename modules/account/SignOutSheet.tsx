import { useServices } from '@/hooks/useServices';

import { ExitSheet } from './ExitSheet';

type SignOutSheetProps = { onClose: () => void };

export function SignOutSheet({ onClose }: SignOutSheetProps) {
  const { session } = useServices();
  return (
    <ExitSheet
      title="Sign out?"
      message="This clears your plan, photos and reminders from this phone. Everything that has been sent comes back when you sign in again."
      confirmLabel="Sign out"
      onConfirm={session.signOut}
      onClose={onClose}
    />
  );
}
