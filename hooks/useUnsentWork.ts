import { formatCount, formatList } from '@/domain/text';

import { useSessionState } from './useSessionState';
import { useUnsentPhotoCount } from './useUnsentPhotoCount';

export type UnsentWork = {
  changeCount: number;
  photoCount: number;
  /** Such as "2 changes and 1 photo". */
  description: string;
};

/** Returns null when everything on this device has reached the server. */
export function useUnsentWork(): UnsentWork | null {
  const photoCount = useUnsentPhotoCount();
  // A new photo is queued as both an operation and a file, and counts once.
  const changeCount = useSessionState(
    ({ outbox }) => outbox.filter(({ operation }) => operation.type !== 'createPhoto').length,
  );
  const parts = [
    ...(changeCount > 0 ? [formatCount(changeCount, 'change')] : []),
    ...(photoCount > 0 ? [formatCount(photoCount, 'photo')] : []),
  ];
  return parts.length > 0 ? { changeCount, photoCount, description: formatList(parts) } : null;
}
