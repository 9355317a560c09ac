import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Text } from '@/components/ui/Text';
import { GUTTER } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';
import { formatDate } from '@/domain/dates';
import type { Photo } from '@/domain/records';

import { ChildTags } from './ChildTags';
import { UploadBanner } from './UploadBanner';
import { UploadChip } from './UploadChip';

type PhotoInfoProps = { photo: Photo | undefined };

// About 100 m, which is as exact as the fix.
const COORDINATE_DIGIT_COUNT = 3;

function formatCoordinates({ lat, lng }: Photo): string | null {
  if (lat === null || lng === null) return null;
  return `${lat.toFixed(COORDINATE_DIGIT_COUNT)}, ${lng.toFixed(COORDINATE_DIGIT_COUNT)}`;
}

export function PhotoInfo({ photo }: PhotoInfoProps) {
  const coordinates = photo && formatCoordinates(photo);
  return (
    <ScrollView
      key={photo?.id}
      tabIndex={0}
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      {photo ? (
        <>
          <UploadBanner photo={photo} />
          <ChipRow>
            <Chip icon="camera" label={`Taken ${formatDate(photo.takenOn, 'full')}`} />
            {photo.dayDate && (
              <Chip
                icon="sunrise"
                tone="pine"
                label={`Morning of ${formatDate(photo.dayDate, 'short')}`}
              />
            )}
            {coordinates && <Chip icon="map-pin" label={coordinates} />}
            <UploadChip photo={photo} />
          </ChipRow>
          <Text tone={photo.note ? 'default' : 'muted'}>
            {photo.note || 'No note yet. Tap Edit to add one.'}
          </Text>
          <ChildTags photo={photo} />
        </>
      ) : (
        <Banner tone="warning" message="This photo was deleted." />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A fixed share keeps the picture from resizing between photos whose notes differ in length.
  panel: { flexGrow: 0, height: '26%', minHeight: 132 },
  content: { gap: SPACE.md, paddingHorizontal: GUTTER, paddingBottom: SPACE.md },
});
