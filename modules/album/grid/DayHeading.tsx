import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { findById } from '@/domain/familyData';
import { formatCount } from '@/domain/text';
import { useFamilyData } from '@/hooks/useFamilyData';

import { formatAlbumDate } from '../albumPhotos';
import type { DayHeadingRow } from './albumRows';

type DayHeadingProps = { row: DayHeadingRow };

export function DayHeading({ row: { date, dayPlanId, photoCount } }: DayHeadingProps) {
  const family = useFamilyData((data) => data.family);
  const spotTitle = useFamilyData((data) => findById(data.dayPlans, dayPlanId)?.spotTitle);
  const dateText = formatAlbumDate(date, family);

  return (
    <View style={styles.heading}>
      {spotTitle ? (
        <Text variant="eyebrow" tone="muted">
          {dateText}
        </Text>
      ) : null}
      <View style={styles.titleRow}>
        <Text variant="subheading" headingLevel={2} style={styles.title}>
          {spotTitle ?? dateText}
        </Text>
        <Text variant="caption" tone="muted">
          {formatCount(photoCount, 'photo')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.xl, paddingBottom: SPACE.sm },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.md },
  title: { flexGrow: 1, maxWidth: '100%' },
});
