import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { formatDate } from '@/domain/dates';
import { createThemedStyles } from '@/hooks/useTheme';

import { OccasionButton } from '../actions/OccasionButton';
import { QuickAction } from '../actions/QuickAction';
import { useSuggest } from '../actions/useSuggest';
import { STATUS_APPEARANCE } from '../statusAppearance';
import { DaySummary } from './DaySummary';
import { MissedDayActions } from './MissedDayActions';
import { canReroll, type SeasonDay } from './seasonDays';

type DayCardProps = { day: SeasonDay; isSelected: boolean; hasPicture: boolean };

export function DayCard({ day, isSelected, hasPicture }: DayCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const suggest = useSuggest();
  const { date, plan, occasion, isMissed } = day;
  const { label: statusLabel, tone } = STATUS_APPEARANCE[day.status];
  const shortDate = formatDate(date, 'short');
  const description = plan ? `${plan.spotTitle}, ${statusLabel}` : statusLabel;

  return (
    <Card
      role="group"
      aria-label={shortDate}
      edgeTone={tone}
      style={[styles.card, isSelected && styles.selected, !plan && styles.empty]}
    >
      <View style={styles.row}>
        <SpringPressable
          aria-label={`${formatDate(date, 'medium')}: ${description}`}
          onPress={() => navigation.navigate('DayEditor', { date })}
          style={styles.summary}
        >
          <DaySummary day={day} hasPicture={hasPicture} />
        </SpringPressable>
        {(!plan || canReroll(day)) && (
          // One element for both actions, so that it keeps the keyboard focus after Suggest.
          <QuickAction
            label={plan ? 'Another' : 'Suggest'}
            aria-label={`${plan ? 'Another idea' : 'Suggest'} for ${shortDate}`}
            icon={plan ? 'refresh-cw' : 'zap'}
            isTinted={!plan}
            onPress={() => suggest([date])}
          />
        )}
      </View>
      {plan && isMissed && <MissedDayActions plan={plan} />}
      {occasion && <OccasionButton date={date} occasion={occasion} variant="secondary" />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  card: { padding: SPACE.sm },
  selected: { borderColor: tones.pine.border },
  empty: { borderLeftColor: tones.neutral.border },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, borderRadius: RADII.control },
}));
