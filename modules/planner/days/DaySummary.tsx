import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { PictureRow } from '@/components/ui/PictureRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { formatDate } from '@/domain/dates';

import { STATUS_APPEARANCE } from '../statusAppearance';
import { DayThumbnail } from './DayThumbnail';
import type { SeasonDay } from './seasonDays';

type DaySummaryProps = { day: SeasonDay; hasPicture?: boolean };

const THUMBNAIL_SIZE = 64;

/** The picture and texts of a day card, which the card's dragged copy repeats. */
export function DaySummary({ day, hasPicture }: DaySummaryProps) {
  const { date, plan, coverPhoto, status, timing } = day;

  return (
    <PictureRow
      picture={
        <DayThumbnail
          ideaId={plan?.ideaId}
          coverPhoto={coverPhoto}
          size={THUMBNAIL_SIZE}
          isEnabled={hasPicture}
        />
      }
    >
      <View style={styles.dateLine}>
        <Text variant="caption" tone={timing === 'tonight' ? 'pine' : 'muted'}>
          {formatDate(date, 'medium')}
        </Text>
        <Chip {...STATUS_APPEARANCE[status]} />
      </View>
      <Text
        variant={plan ? 'bodyStrong' : 'body'}
        tone={plan ? 'default' : 'muted'}
        numberOfLines={3}
      >
        {plan?.spotTitle ?? 'Add a spot'}
      </Text>
    </PictureRow>
  );
}

const styles = StyleSheet.create({
  dateLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
});
