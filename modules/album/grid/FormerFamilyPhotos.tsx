import { usePhotoState } from '@/hooks/usePhotoState';
import { useServices } from '@/hooks/useServices';

import { UnsentPhotoCard } from './UnsentPhotoCard';

/** The photos that were still queued when the user's membership of a family ended. */
export function FormerFamilyPhotos() {
  const { discardDetachedFile } = useServices().photos;
  const fileNames = usePhotoState((state) => state.detachedFileNames);

  return fileNames.map((fileName) => (
    <UnsentPhotoCard
      key={fileName}
      fileName={fileName}
      message="This never reached your last family’s album. Share it now to keep a copy."
      onDelete={() => discardDetachedFile(fileName)}
    />
  ));
}
