import { Banner } from '@/components/ui/Banner';
import { findById } from '@/domain/familyData';
import type { Photo } from '@/domain/records';
import { useFamilyData } from '@/hooks/useFamilyData';
import { usePhotoState } from '@/hooks/usePhotoState';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useUser';

import { STATUS_LABELS, usePhotoStatus } from '../images/usePhotoStatus';

type UploadBannerProps = { photo: Photo };

/** Explains why a picture is absent, or why it was not sent. */
export function UploadBanner({ photo }: UploadBannerProps) {
  const { retryPhoto } = useServices().photos;
  const status = usePhotoStatus(photo);
  const failureMessage = usePhotoState((state) => state.localPhotos.get(photo.id)?.message ?? '');
  const author = useFamilyData((data) => findById(data.members, photo.createdBy));
  const isOwnPhoto = useUser().id === photo.createdBy;
  const title = STATUS_LABELS[status];

  switch (status) {
    case 'queued':
    case 'uploading':
    case 'uploaded':
      return null;
    case 'failed':
      return (
        <Banner
          tone="error"
          title="Upload failed"
          message={failureMessage}
          action={{ label: 'Retry', onPress: () => void retryPhoto(photo.id) }}
        />
      );
    case 'missing':
      return (
        <Banner
          tone="error"
          title={title}
          message="The picture is no longer on this phone. Delete this photo and add it again."
        />
      );
    case 'remote':
      return (
        <Banner
          icon="download-cloud"
          title={title}
          message={`The picture is still on ${author && !isOwnPhoto ? `${author.displayName}’s` : 'another'} phone.`}
        />
      );
  }
}
