import { StyleSheet } from 'react-native';

import { IdeaPicture } from '@/components/IdeaPicture';
import { Card } from '@/components/ui/Card';
import { PictureRow } from '@/components/ui/PictureRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { formatDate } from '@/domain/dates';

import { ElfNote } from '../ElfNote';
import type { DayContents } from '../seasonContents';
import { PhotoStrip } from './PhotoStrip';

type PastDayCardProps = { day: DayContents };

const PICTURE_SIZE = 56;

export function PastDayCard({ day: { date, plan, photos } }: PastDayCardProps) {
  return (
    <Card style={styles.card}>
      <PictureRow picture={<IdeaPicture ideaId={plan?.ideaId ?? null} size={PICTURE_SIZE} />}>
        <Text variant="caption" tone="muted">
          {[formatDate(date, 'medium'), plan?.location].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="subheading" headingLevel={3}>
          {plan?.spotTitle ?? 'Photos'}
        </Text>
      </PictureRow>
      {plan?.elfNote ? <ElfNote text={plan.elfNote} /> : null}
      {photos.length > 0 && <PhotoStrip photos={photos} filter={{ dayDate: date }} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
});
