import { useEffect, useState } from 'react';

import type { Artwork } from '@/domain/records';
import { useServices } from '@/hooks/useServices';

import { getItemKind, type SavedItem } from './savedItems';

/** While loading, `artwork` is undefined and `isUnavailable` is false. */
type ArtworkState = { artwork?: Artwork; isUnavailable: boolean };

const LOADING_STATE: ArtworkState = { isUnavailable: false };
const RETRY_INTERVAL_MS = 5000;

/** Another member's item syncs before its artwork does, so a failed download is retried. */
export function useArtwork(item: SavedItem): ArtworkState {
  const { session } = useServices();
  const [state, setState] = useState<ArtworkState & { id: string }>();
  const { id } = item;
  const kind = getItemKind(item);

  useEffect(() => {
    let isCancelled = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function loadArtwork() {
      const result = await session.loadArtwork(kind, id);
      if (isCancelled) return;
      setState({ id, artwork: result.ok ? result.value : undefined, isUnavailable: !result.ok });
      if (!result.ok) retryTimer = setTimeout(loadArtwork, RETRY_INTERVAL_MS);
    }

    void loadArtwork();
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [session, kind, id]);

  // A recycled list cell still holds the state of its previous item.
  return state?.id === id ? state : LOADING_STATE;
}
