import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { PictureRow } from '@/components/ui/PictureRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { formatDate } from '@/domain/dates';
import { getDayStatus, listStatusTransitions } from '@/domain/status';
import { useToday } from '@/hooks/useToday';

import { StatusButtons } from '../actions/StatusButtons';
import { DayThumbnail } from '../days/DayThumbnail';
import { STATUS_APPEARANCE } from '../statusAppearance';
import type { DayEditor } from './useDayEditor';

type DayOverviewProps = { editor: DayEditor };

const PICTURE_SIZE = 80;

/** The day's picture, morning and status. A status move is saved at once. */
export function DayOverview({ editor: { date, form, currentPlan } }: DayOverviewProps) {
  const today = useToday();
  const ideaId = useWatch({ control: form.control, name: 'ideaId' });

  return (
    <Card role="group" aria-label="Status" style={styles.card}>
      <PictureRow picture={<DayThumbnail ideaId={ideaId} size={PICTURE_SIZE} />}>
        <Chip {...STATUS_APPEARANCE[getDayStatus(currentPlan, today)]} />
        <Text variant="bodyStrong">Morning of {formatDate(date, 'short')}</Text>
        <Text variant="small" tone="muted">
          Set up the night before
        </Text>
      </PictureRow>
      {currentPlan && (
        <StatusButtons
          planId={currentPlan.id}
          statuses={listStatusTransitions(currentPlan, today)}
          isCompact
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.md },
});
