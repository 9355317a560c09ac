import { formatCount } from '@/domain/text';

import { useSessionState } from './useSessionState';

/** Describes what has not reached the server, such as "2 changes", or returns null. */
export function useUnsentWork(): string | null {
  const changeCount = useSessionState((state) => state.outbox.length);
  return changeCount > 0 ? formatCount(changeCount, 'change') : null;
}
