import { FlatList, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { PictureRow } from '@/components/ui/PictureRow';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { GUTTER } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';
import { formatDate } from '@/domain/dates';
import { findById } from '@/domain/familyData';
import { formatCount } from '@/domain/text';
import { useFamilyData } from '@/hooks/useFamilyData';
import { getAlbumDate, PhotoThumbnail } from '@/modules/album';
import type { MissingPhoto } from '@/services/keepsake/loadKeepsakePhotos';

type MissingPhotoListProps = { missingPhotos: MissingPhoto[] };

const THUMBNAIL_SIZE = 60;

function MissingPhotoRow({ photo, reason }: MissingPhoto) {
  const spotTitle = useFamilyData((data) => findById(data.dayPlans, photo.dayPlanId)?.spotTitle);
  const label = [formatDate(getAlbumDate(photo), 'short'), spotTitle].filter(Boolean).join(': ');
  return (
    <View accessible style={styles.row}>
      <PictureRow picture={<PhotoThumbnail photo={photo} size={THUMBNAIL_SIZE} />}>
        <Text>{label}</Text>
        <Text variant="small" tone="muted">
          {reason}
        </Text>
      </PictureRow>
    </View>
  );
}

export function MissingPhotoList({ missingPhotos }: MissingPhotoListProps) {
  const title = `${formatCount(missingPhotos.length, 'photo')} couldn’t be added`;
  useAnnouncement(title);

  return (
    <FlatList
      // Lets a keyboard scroll the list, which holds no control.
      tabIndex={0}
      data={missingPhotos}
      keyExtractor={({ photo }) => photo.id}
      renderItem={({ item }) => <MissingPhotoRow {...item} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Banner tone="warning" title={title} message="Try again, or go on with the rest." />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  row: { paddingTop: SPACE.lg },
});
