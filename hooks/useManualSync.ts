import { useState } from 'react';

import { useServices } from './useServices';

/** For a button that syncs at once. A failure appears in the session's `syncFailure`. */
export function useManualSync() {
  const { session } = useServices();
  const [isSyncing, setIsSyncing] = useState(false);

  function startSync(): void {
    setIsSyncing(true);
    void session.synchronize().finally(() => setIsSyncing(false));
  }

  return { isSyncing, startSync };
}
