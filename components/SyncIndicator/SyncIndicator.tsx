import { useState } from 'react';

import { useSessionState } from '@/hooks/useSessionState';
import { useUnsentWork } from '@/hooks/useUnsentWork';

import { IconButton } from '../ui/IconButton';
import { getSyncStatus } from './syncStatus';
import { SyncStatusSheet } from './SyncStatusSheet';
import { useIsSustained } from './useIsSustained';

/** An ordinary save is sent sooner than this, so it never makes the header flicker. */
const SENDING_DELAY_MS = 2_500;

/** Shows nothing while the device is in sync. */
export function SyncIndicator() {
  const failure = useSessionState((state) => state.syncFailure);
  const unsentWork = useUnsentWork();
  const isSendingSlowly = useIsSustained(unsentWork !== null, SENDING_DELAY_MS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = getSyncStatus(failure, unsentWork !== null);

  return (
    <>
      {(failure !== null || isSendingSlowly) && (
        <IconButton
          icon={status.icon}
          tone={status.tone}
          label={unsentWork ? `${status.title}, ${unsentWork} waiting` : status.title}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <SyncStatusSheet
          status={status}
          unsentWork={unsentWork}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
