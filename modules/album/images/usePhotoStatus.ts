import type { Photo } from '@/domain/records';
import { usePhotoState } from '@/hooks/usePhotoState';
import type { UploadStatus } from '@/services/photos/uploadJournal';

/** `remote` is a photo whose file is still on another device. */
export type PhotoStatus = 'queued' | 'uploading' | 'uploaded' | 'failed' | 'missing' | 'remote';

const STATUS_BY_UPLOAD_STATUS: Record<UploadStatus, PhotoStatus> = {
  stored: 'queued',
  dispatched: 'queued',
  confirmed: 'queued',
  uploading: 'uploading',
  uploaded: 'uploaded',
  rejected: 'failed',
  failed: 'failed',
  missing: 'missing',
};

export const STATUS_LABELS: Record<PhotoStatus, string> = {
  queued: 'Queued',
  uploading: 'Uploading',
  uploaded: 'Uploaded',
  failed: 'Failed',
  missing: 'Missing',
  remote: 'On its way',
};

export function usePhotoStatus({ id, uploadState }: Photo): PhotoStatus {
  const uploadStatus = usePhotoState((state) => state.localPhotos.get(id)?.status);
  if (uploadState === 'uploaded') return uploadState;
  return uploadStatus ? STATUS_BY_UPLOAD_STATUS[uploadStatus] : 'remote';
}
