import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import {
  loadKeepsakePhotos,
  type KeepsakePhotos,
  type PrintablePhotosById,
} from '@/services/keepsake/loadKeepsakePhotos';

import { listAllPhotos, type SeasonContents } from '../seasonContents';

/** `contents` is a snapshot from the start of the build, so that a sync cannot outdate the photos. */
export type FinishedBuild = KeepsakePhotos & {
  /** `incomplete` waits for the user to retry the missing photos or to go on without them. */
  phase: 'incomplete' | 'ready';
  contents: SeasonContents;
};

export type KeepsakeBuild =
  | { phase: 'idle' }
  | { phase: 'loading'; finishedCount: number; totalCount: number }
  | FinishedBuild;

export function useKeepsakeBuild() {
  const { loadPrintablePhoto } = useServices().photos;
  const [build, setBuild] = useState<KeepsakeBuild>({ phase: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startBuild(contents: SeasonContents, cachedPhotos?: PrintablePhotosById) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const photos = listAllPhotos(contents);
    const onProgress = (finishedCount: number) =>
      setBuild({ phase: 'loading', finishedCount, totalCount: photos.length });

    onProgress(cachedPhotos?.size ?? 0);
    const result = await loadKeepsakePhotos(photos, {
      loadPhoto: loadPrintablePhoto,
      signal: controllerRef.current.signal,
      onProgress,
      cachedPhotos,
    });
    if (!result) return;
    const phase = result.missingPhotos.length > 0 ? 'incomplete' : 'ready';
    setBuild({ ...result, phase, contents });
  }

  function cancelBuild() {
    controllerRef.current?.abort();
    setBuild({ phase: 'idle' });
  }

  function acceptMissingPhotos() {
    if (build.phase === 'incomplete') setBuild({ ...build, phase: 'ready' });
  }

  return { build, startBuild, cancelBuild, acceptMissingPhotos };
}
