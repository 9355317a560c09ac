import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';

import { useDockInset } from '@/components/ui/useDockInset';
import { GUTTER } from '@/constants/layout';
import type { PhotoFilter } from '@/constants/routes/album';
import { useFamilyData } from '@/hooks/useFamilyData';

import { listAlbumPhotos } from '../albumPhotos';
import { buildAlbumRows, type AlbumRow } from './albumRows';
import { DayHeading } from './DayHeading';
import { PhotoRow } from './PhotoRow';

type AlbumListProps = {
  filter: PhotoFilter;
  header: ReactElement | null;
  emptyPanel: ReactElement;
};

// About two rows beyond each edge.
const DRAW_DISTANCE = 240;

// The list recycles a row, and estimates its height, only within its type.
function getRowType(row: AlbumRow): string | number {
  return row.type === 'photos' ? row.photos.length : row.type;
}

export function AlbumList({ filter, header, emptyPanel }: AlbumListProps) {
  const photos = useFamilyData((data) => data.photos);
  const paddingBottom = useDockInset();
  const listRef = useRef<FlashListRef<AlbumRow>>(null);
  useScrollToTop(listRef);
  const rows = buildAlbumRows(listAlbumPhotos(photos, filter));

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={getRowType}
      drawDistance={DRAW_DISTANCE}
      renderItem={({ item: row }) =>
        row.type === 'heading' ? (
          <DayHeading row={row} />
        ) : (
          <PhotoRow photos={row.photos} filter={filter} />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyPanel}
      // By default a day added at the top would be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
}
