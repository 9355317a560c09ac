import type { Photo } from '@/domain/records';

import { CroppedPhoto } from './CroppedPhoto';

type PhotoThumbnailProps = { photo: Photo; size: number };

const MIN_MEDIUM_SIZE = 88;

export function PhotoThumbnail({ photo, size }: PhotoThumbnailProps) {
  const variant = size < MIN_MEDIUM_SIZE ? 'small' : 'medium';
  return <CroppedPhoto photo={photo} variant={variant} style={{ width: size, height: size }} />;
}
