import type { Tone } from '@/constants/palette';
import type { UnsentWork } from '@/hooks/useUnsentWork';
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

const PHOTOS_WAITING: SyncStatus = {
  ...SENDING,
  title: 'Photos to upload',
  message: 'Your plan is up to date. The Album shows how each photo is getting on.',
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

export function getSyncStatus(failure: Failure | null, unsentWork: UnsentWork | null): SyncStatus {
  if (failure) return describeFailure(failure);
  if (!unsentWork) return UP_TO_DATE;
  return unsentWork.changeCount > 0 ? SENDING : PHOTOS_WAITING;
}
