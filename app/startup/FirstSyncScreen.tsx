import { Mascot } from '@/components/Mascot';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useManualSync } from '@/hooks/useManualSync';
import { useSessionState } from '@/hooks/useSessionState';
import { AccountFooter } from '@/modules/account';

import { ErrorScreen } from './ErrorScreen';

const MASCOT_SIZE = 168;

/** Shown until the family's data has reached this device for the first time. */
export function FirstSyncScreen() {
  const failure = useSessionState((state) => state.syncFailure);
  const { isSyncing, startSync } = useManualSync();

  if (failure) {
    return (
      <ErrorScreen
        title="Your plan hasn’t arrived yet"
        message={failure.message}
        action={{ label: 'Try again', isLoading: isSyncing, onPress: startSync }}
      >
        <AccountFooter />
      </ErrorScreen>
    );
  }
  return (
    <ScreenFrame>
      <LoadingState
        label="Getting your family’s plan…"
        picture={<Mascot scene="planner" size={MASCOT_SIZE} />}
      />
    </ScreenFrame>
  );
}
