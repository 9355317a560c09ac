import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { formatCount } from '@/domain/text';

import { FillButton } from './FillButton';
import type { SeasonDay } from './seasonDays';

type SeasonProgressProps = { days: readonly SeasonDay[] };

// The button wraps onto its own line when it would leave the text less than this.
const MIN_TEXT_WIDTH = 136;

export function SeasonProgress({ days }: SeasonProgressProps) {
  const plannedCount = days.filter((day) => day.plan).length;

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="heading" headingLevel={2}>
            Your season
          </Text>
          <Text variant="small" tone="muted">
            {plannedCount} of {formatCount(days.length, 'day')} planned
          </Text>
        </View>
        <FillButton days={days} />
      </View>
      <ProgressBar label="Days planned" value={plannedCount} max={days.length} />
      <Text variant="caption" tone="muted">
        {plannedCount === 0
          ? 'One tap plans them all. Change any day later.'
          : 'Hold and drag a day to swap it with another.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, paddingTop: SPACE.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  texts: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH },
});
