import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { formatCount } from '@/domain/text';

import { FillButton } from './FillButton';
import { useSeasonDays } from './useSeasonDays';

// The button wraps onto its own line when it would leave the text less than this.
const MIN_TEXT_WIDTH = 136;

export function SeasonProgress() {
  const dayCount = useSeasonDays((days) => days.length);
  const plannedCount = useSeasonDays((days) => days.filter((day) => day.plan).length);

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="heading" headingLevel={2}>
            Your season
          </Text>
          <Text variant="small" tone="muted">
            {plannedCount} of {formatCount(dayCount, 'day')} planned
          </Text>
        </View>
        <FillButton isSeasonEmpty={plannedCount === 0} />
      </View>
      <ProgressBar label="Days planned" value={plannedCount} max={dayCount} />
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
