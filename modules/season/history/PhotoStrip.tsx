import { FlatList, StyleSheet } from 'react-native';

import type { PhotoFilter } from '@/constants/routes/album';
import { SPACE } from '@/constants/spacing';
import type { Photo } from '@/domain/records';
import { PhotoTile } from '@/modules/album';

type PhotoStripProps = { photos: Photo[]; filter: PhotoFilter };

const TILE_SIZE = 96;

/** A row of photos that scrolls across the padding of the enclosing Card. */
export function PhotoStrip({ photos, filter }: PhotoStripProps) {
  return (
    <FlatList
      horizontal
      data={photos}
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => <PhotoTile photo={item} filter={filter} style={styles.tile} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACE.lg },
  tile: { width: TILE_SIZE },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
