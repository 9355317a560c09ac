import type { Tone } from '@/constants/palette';
import type { Failure } from '@/services/result';

import type { IconName } from '../ui/Icon';

export type SyncStatus = { title: string; message: string; icon: IconName; tone: Tone };

const KEEP_PLANNING =
  'Keep planning: everything is saved on this phone and will be sent by itself.';

const UP_TO_DATE: SyncStatus = {
  title: 'Up to date',
  message: 'Your family has everything that is on this phone.',
  icon: 'check',
  tone: 'pine',
};

const SENDING: SyncStatus = {
  title: 'Sending',
  message: `This is taking a moment. ${KEEP_PLANNING}`,
  icon: 'upload-cloud',
  tone: 'gold',
};

function describeFailure({ kind, message }: Failure): SyncStatus {
  switch (kind) {
    case 'storage':
      return { title: 'Can’t save', message, icon: 'alert-triangle', tone: 'cranberry' };
    case 'rateLimited':
      return {
        title: 'Paused',
        message: `${message} ${KEEP_PLANNING}`,
        icon: 'clock',
        tone: 'gold',
      };
    case 'offline':
    case 'timeout':
      return {
        title: 'Offline',
        message: `Merrynook can’t connect right now. ${KEEP_PLANNING}`,
        icon: 'cloud-off',
        tone: 'gold',
      };
    default:
      return {
        title: 'Not syncing',
        message: `Merrynook isn’t answering right now. ${KEEP_PLANNING}`,
        icon: 'cloud-off',
        tone: 'gold',
      };
  }
}

export function getSyncStatus(failure: Failure | null, hasUnsentWork: boolean): SyncStatus {
  if (failure) return describeFailure(failure);
  return hasUnsentWork ? SENDING : UP_TO_DATE;
}
