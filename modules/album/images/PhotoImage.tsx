import type { ImageContentFit } from 'expo-image';

import type { Photo } from '@/domain/records';
import { usePhotoState } from '@/hooks/usePhotoState';

import { LocalImage } from './LocalImage';
import { RemoteImage } from './RemoteImage';
import { UnavailableImage } from './UnavailableImage';

type PhotoImageProps = { photo: Photo; isFullSize?: boolean; contentFit?: ImageContentFit };

/** Fills its parent, which shows through while there is no picture. Always decorative. */
export function PhotoImage({ photo, isFullSize = false, contentFit = 'cover' }: PhotoImageProps) {
  const { id, uploadState, thumbUrl, mediaUrl } = photo;
  const fileName = usePhotoState(({ localPhotos }) => {
    const localPhoto = localPhotos.get(id);
    return localPhoto?.status === 'missing' ? undefined : localPhoto?.fileName;
  });

  if (fileName) return <LocalImage fileName={fileName} contentFit={contentFit} />;
  if (uploadState !== 'uploaded') return null;
  return (
    <>
      {/* Under the full image too: it loads first, and offline it may be the only one cached. */}
      <RemoteImage
        key={thumbUrl}
        url={thumbUrl}
        contentFit={contentFit}
        fallback={<UnavailableImage hasMessage={isFullSize} />}
      />
      {isFullSize && <RemoteImage key={mediaUrl} url={mediaUrl} contentFit={contentFit} />}
    </>
  );
}
