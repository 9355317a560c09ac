import { Banner } from '@/components/ui/Banner';
import { formatCount } from '@/domain/text';
import { usePhotoState } from '@/hooks/usePhotoState';
import { useServices } from '@/hooks/useServices';

import { FormerFamilyPhotos } from './FormerFamilyPhotos';
import { UnsentPhotoCard } from './UnsentPhotoCard';

/** The photos that need the user, gathered at the top because their tiles may be far down. */
export function UploadProblems() {
  const { retryPhoto, discardPhoto } = useServices().photos;
  const localPhotos = [...usePhotoState((state) => state.localPhotos).values()];
  const failedPhotos = localPhotos.filter(({ status }) => status === 'failed');
  const rejectedPhotos = localPhotos.filter(({ status }) => status === 'rejected');

  function retryAll() {
    for (const { id } of failedPhotos) void retryPhoto(id);
  }

  return (
    <>
      {failedPhotos.length > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(failedPhotos.length, 'photo')} didn’t upload`}
          message="Still safe on this phone."
          action={{ label: failedPhotos.length > 1 ? 'Retry all' : 'Retry now', onPress: retryAll }}
        />
      )}
      {rejectedPhotos.map(({ id, fileName, message }) => (
        <UnsentPhotoCard
          key={id}
          fileName={fileName}
          message={message}
          onRetry={() => retryPhoto(id)}
          onDelete={() => discardPhoto(id)}
        />
      ))}
      <FormerFamilyPhotos />
    </>
  );
}
