import { usePhotoState } from './usePhotoState';

/** How many photos exist only on this device, failed ones included. Zero without a family. */
export function useUnsentPhotoCount(): number {
  return usePhotoState(
    ({ localPhotos }) =>
      [...localPhotos.values()].filter(
        ({ status }) => status !== 'uploaded' && status !== 'missing',
      ).length,
  );
}
