import { StyleSheet, View } from 'react-native';

import type { PhotoFilter } from '@/constants/routes/album';
import { SPACE } from '@/constants/spacing';
import type { Photo } from '@/domain/records';

import { PhotoTile } from './PhotoTile';

type PhotoRowProps = { photos: Photo[]; filter: PhotoFilter };

export function PhotoRow({ photos, filter }: PhotoRowProps) {
  return (
    <View style={styles.row}>
      {photos.map((photo, index) => (
        // A key by index lets a recycled row reuse its tiles.
        <PhotoTile
          key={index}
          photo={photo}
          filter={filter}
          isFullWidth={photos.length === 1}
          style={styles.tile}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs, paddingBottom: SPACE.xs },
  tile: { flex: 1 },
});
