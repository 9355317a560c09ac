import { Chip } from '@/components/ui/Chip';
import type { Photo } from '@/domain/records';

import { STATUS_LABELS, usePhotoStatus } from '../images/usePhotoStatus';

type UploadChipProps = { photo: Photo };

/** Shows an upload that is under way, which needs nothing from the user. */
export function UploadChip({ photo }: UploadChipProps) {
  const status = usePhotoStatus(photo);
  if (status !== 'queued' && status !== 'uploading') return null;
  return (
    <Chip icon="upload-cloud" tone="gold" label={`${STATUS_LABELS[status]} · safe on this phone`} />
  );
}
