import { Banner } from '@/components/ui/Banner';
import { useSessionState } from '@/hooks/useSessionState';

export function SessionExpiredBanner() {
  const isExpired = useSessionState((state) => state.status === 'expired');
  if (!isExpired) return null;
  return (
    <Banner
      tone="warning"
      icon="lock"
      title="Your session has expired"
      message="Any changes waiting on this phone are kept. Sign in again to send them."
    />
  );
}
