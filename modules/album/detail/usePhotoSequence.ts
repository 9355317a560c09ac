import { useState } from 'react';

import type { PhotoFilter } from '@/constants/routes/album';
import { useFamilyDataReader } from '@/hooks/useFamilyData';

import { listAlbumPhotos } from '../albumPhotos';
import { usePhoto, useSpotTitle } from './usePhoto';

/** The order is fixed on opening, so that an edit or a sync never moves the photo being viewed. */
export function usePhotoSequence(initialPhotoId: string, filter: PhotoFilter = {}) {
  const readFamilyData = useFamilyDataReader();
  const [photoIds] = useState(() => {
    const matchingIds = listAlbumPhotos(readFamilyData().photos, filter).map(({ id }) => id);
    return matchingIds.includes(initialPhotoId) ? matchingIds : [initialPhotoId];
  });
  const [index, setIndex] = useState(() => photoIds.indexOf(initialPhotoId));
  const photo = usePhoto(photoIds[index]);

  return { photoIds, index, setIndex, photo, spotTitle: useSpotTitle(photo) };
}
