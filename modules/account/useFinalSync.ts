import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useUnsentWork } from '@/hooks/useUnsentWork';

/** Tries to send everything on mount, ahead of an action that deletes the device's data. */
export function useFinalSync() {
  const { session, photos } = useServices();
  const unsentWork = useUnsentWork();
  const [hasAttempted, setHasAttempted] = useState(false);

  useEffect(() => {
    void session.synchronize().then(() => {
      setHasAttempted(true);
      // Uploads can take minutes, so the warning shows meanwhile and counts down.
      return photos.flushUploads();
    });
  }, [session, photos]);

  return { unsentWork, isSending: unsentWork !== null && !hasAttempted };
}
