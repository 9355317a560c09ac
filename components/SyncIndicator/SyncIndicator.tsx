import { useState } from 'react';
import { View } from 'react-native';

import { useSessionState } from '@/hooks/useSessionState';
import { useUnsentWork } from '@/hooks/useUnsentWork';

import { IconButton } from '../ui/IconButton';
import { CountBadge } from './CountBadge';
import { getSyncStatus } from './syncStatus';
import { SyncStatusSheet } from './SyncStatusSheet';
import { useIsSustained } from './useIsSustained';

/** An ordinary save is sent sooner than this, so it never makes the header flicker. */
const SENDING_DELAY_MS = 2_500;

/** Shows nothing while the device is in sync. */
export function SyncIndicator() {
  const failure = useSessionState((state) => state.syncFailure);
  const unsentWork = useUnsentWork();
  // While online, a photo's progress shows on its own thumbnail.
  const isSendingSlowly = useIsSustained(Boolean(unsentWork?.changeCount), SENDING_DELAY_MS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = getSyncStatus(failure, unsentWork);

  return (
    <>
      {(failure !== null || isSendingSlowly) && (
        <View>
          <IconButton
            icon={status.icon}
            tone={status.tone}
            label={unsentWork ? `${status.title}, ${unsentWork.description} waiting` : status.title}
            onPress={() => setIsSheetOpen(true)}
          />
          {unsentWork && <CountBadge count={unsentWork.changeCount + unsentWork.photoCount} />}
        </View>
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
