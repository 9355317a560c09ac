import { useTransition } from 'react';

import { LoadingState } from '@/components/ui/LoadingState';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useServices } from '@/hooks/useServices';
import { useSessionState } from '@/hooks/useSessionState';
import { AccountFooter } from '@/modules/account';

import { ErrorScreen } from './ErrorScreen';

/** Shown until the family's data has reached this device for the first time. */
export function FirstSyncScreen() {
  const { session } = useServices();
  const failure = useSessionState((state) => state.syncFailure);
  const [isRetrying, startRetry] = useTransition();

  function retrySync() {
    startRetry(async () => {
      await session.synchronize();
    });
  }

  if (failure) {
    return (
      <ErrorScreen
        title="Your plan hasn’t arrived yet"
        message={failure.message}
        action={{ label: 'Try again', isLoading: isRetrying, onPress: retrySync }}
      >
        <AccountFooter />
      </ErrorScreen>
    );
  }
  return (
    <ScreenFrame>
      <LoadingState label="Getting your family’s plan…" />
    </ScreenFrame>
  );
}
