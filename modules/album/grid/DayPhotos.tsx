import { FlatList, StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/ui/SectionHeading';
import { GUTTER } from '@/constants/layout';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import type { CalendarDate } from '@/domain/dates';
import { formatCount } from '@/domain/text';
import { useFamilyData } from '@/hooks/useFamilyData';

import { AddPhotoTile } from '../adding/AddPhotoTile';
import { listAlbumPhotos } from '../albumPhotos';
import { PhotoTile } from './PhotoTile';

type DayPhotosProps = { date: CalendarDate };

const TILE_SIZE = 104;

/** The photos that are linked to one day, in a row that scrolls across the screen's gutters. */
export function DayPhotos({ date }: DayPhotosProps) {
  const allPhotos = useFamilyData((data) => data.photos);
  const filter = { dayDate: date };
  const photos = listAlbumPhotos(allPhotos, filter);

  return (
    <View style={styles.section}>
      <SectionHeading
        title="Photos"
        detail={photos.length > 0 ? formatCount(photos.length, 'photo') : undefined}
      />
      <FlatList
        horizontal
        data={photos}
        initialNumToRender={5}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        ListHeaderComponent={<AddPhotoTile date={date} style={styles.addTile} />}
        renderItem={({ item }) => <PhotoTile photo={item} filter={filter} style={styles.tile} />}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  list: { marginHorizontal: -GUTTER },
  content: { gap: SPACE.sm, paddingHorizontal: GUTTER },
  tile: { width: TILE_SIZE },
  addTile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    padding: SPACE.sm,
    borderRadius: RADII.control,
  },
});
