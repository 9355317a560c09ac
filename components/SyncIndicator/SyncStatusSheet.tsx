import { useManualSync } from '@/hooks/useManualSync';
import type { UnsentWork } from '@/hooks/useUnsentWork';

import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import type { SyncStatus } from './syncStatus';

type SyncStatusSheetProps = {
  status: SyncStatus;
  unsentWork: UnsentWork | null;
  onClose: () => void;
};

export function SyncStatusSheet({ status, unsentWork, onClose }: SyncStatusSheetProps) {
  const { isSyncing, startSync } = useManualSync();

  return (
    <Sheet
      isOpen
      title={status.title}
      cancelLabel="Close"
      onClose={onClose}
      action={{ label: 'Sync now', icon: 'refresh-cw', isLoading: isSyncing, onPress: startSync }}
    >
      <Text tone="muted">{status.message}</Text>
      {unsentWork && <Chip icon="clock" tone="gold" label={`${unsentWork.description} waiting`} />}
    </Sheet>
  );
}
