import type { Photo } from '@/domain/records';

import type { JpegOptions } from '../device/platform';

// The printer takes the book as one HTML string with every photo inlined. To bound that string,
// the photos share a fixed number of pixels, and their count is capped where they would blur.

export const MAX_KEEPSAKE_PHOTOS = 400;

/** The sum of the squared long edges: 100 photos get 1,000 pixels each, and 400 get 500. */
const PIXEL_BUDGET = 100_000_000;
/** About 210 dpi across a full page. */
const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.72;

export function getKeepsakeJpegOptions(photoCount: number): JpegOptions {
  const budgetedEdge = Math.floor(Math.sqrt(PIXEL_BUDGET / photoCount));
  return { maxEdge: Math.min(budgetedEdge, MAX_EDGE_PIXELS), quality: JPEG_QUALITY };
}

/** Takes one photo from each group in turn, its favorites first, until `maxCount` are taken. */
export function selectPhotosEvenly(groups: readonly Photo[][], maxCount: number): Set<Photo> {
  const rankedPhotos = groups.flatMap((photos) =>
    [
      ...photos.filter((photo) => photo.isFavorite),
      ...photos.filter((photo) => !photo.isFavorite),
    ].map((photo, rank) => ({ photo, rank })),
  );
  rankedPhotos.sort((first, second) => first.rank - second.rank);
  return new Set(rankedPhotos.slice(0, maxCount).map(({ photo }) => photo));
}
