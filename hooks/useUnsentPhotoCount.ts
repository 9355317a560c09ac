import { usePhotoState } from './usePhotoState';

/** How many photos exist only on this device, failed ones included. */
export function useUnsentPhotoCount(): number {
  return usePhotoState(
    ({ localPhotos, detachedFileNames }) =>
      detachedFileNames.length +
      [...localPhotos.values()].filter(
        ({ status }) => status !== 'uploaded' && status !== 'missing',
      ).length,
  );
}
