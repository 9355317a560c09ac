import type { CalendarDate } from '@/domain/dates';
import type { Photo } from '@/domain/records';

import { getAlbumDate } from '../albumPhotos';

export type DayHeadingRow = {
  type: 'heading';
  key: string;
  date: CalendarDate;
  dayPlanId: string | null;
  photoCount: number;
};
type PhotosRow = { type: 'photos'; key: string; photos: Photo[] };
export type AlbumRow = DayHeadingRow | PhotosRow;

const MAX_COLUMN_COUNT = 3;

/** Uses as few rows as possible and evens them out, shorter rows first, so that none has a gap. */
function splitIntoRows(photos: Photo[]): Photo[][] {
  const rows: Photo[][] = [];
  let startIndex = 0;
  for (let rowsLeft = Math.ceil(photos.length / MAX_COLUMN_COUNT); rowsLeft > 0; rowsLeft -= 1) {
    const endIndex = startIndex + Math.floor((photos.length - startIndex) / rowsLeft);
    rows.push(photos.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return rows;
}

function groupByAlbumDate(photos: readonly Photo[]): Map<CalendarDate, Photo[]> {
  const groups = new Map<CalendarDate, Photo[]>();
  for (const photo of photos) {
    const group = groups.get(getAlbumDate(photo));
    if (group) group.push(photo);
    else groups.set(getAlbumDate(photo), [photo]);
  }
  return groups;
}

/** `photos` must be in album order. */
export function buildAlbumRows(photos: readonly Photo[]): AlbumRow[] {
  return [...groupByAlbumDate(photos)].flatMap(([date, dayPhotos]): AlbumRow[] => {
    const dayPlanId = dayPhotos.find((photo) => photo.dayPlanId)?.dayPlanId ?? null;
    return [
      { type: 'heading', key: date, date, dayPlanId, photoCount: dayPhotos.length },
      ...splitIntoRows(dayPhotos).map((rowPhotos, index): PhotosRow => ({
        type: 'photos',
        key: `${date}/${index}`,
        photos: rowPhotos,
      })),
    ];
  });
}
