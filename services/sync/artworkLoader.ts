import { Mutex } from 'async-mutex';

import type { SavedItemKind } from '@/domain/familyData';
import type { Artwork } from '@/domain/records';

import type { AuthorizedBackend } from '../backend/backend';
import { toSuccess, type Result } from '../result';
import type { Replica } from './replica';
import type { RunTransaction } from './synchronizer';

type ArtworkLoaderOptions = {
  replica: Replica;
  backend: Pick<AuthorizedBackend, 'getArtwork'>;
  runTransaction: RunTransaction;
};

/** Downloads each saved item's SVG once and keeps it. Plan edits never wait for these requests. */
export function createArtworkLoader({ replica, backend, runTransaction }: ArtworkLoaderOptions) {
  const prefetchMutex = new Mutex();
  let hasStorageFailed = false;

  async function downloadArtwork(kind: SavedItemKind, id: string): Promise<Result<Artwork>> {
    const response = await backend.getArtwork(replica.familyId, kind, id);
    if (!response.ok) return response;
    const write = await runTransaction(() => replica.storeArtwork(id, response.value));
    hasStorageFailed = !write.ok;
    return response;
  }

  async function downloadMissingArtwork(): Promise<void> {
    for (const { kind, id } of replica.listMissingArtwork()) {
      // On a full disk, every poll would otherwise download the same artwork again.
      if (hasStorageFailed || !(await downloadArtwork(kind, id)).ok) return;
    }
  }

  return {
    async loadArtwork(kind: SavedItemKind, id: string): Promise<Result<Artwork>> {
      const stored = await replica.readArtwork(id);
      return stored ? toSuccess(stored) : downloadArtwork(kind, id);
    },
    async prefetchArtwork(): Promise<void> {
      if (!prefetchMutex.isLocked()) await prefetchMutex.runExclusive(downloadMissingArtwork);
    },
  };
}
