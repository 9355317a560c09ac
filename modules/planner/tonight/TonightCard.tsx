import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SPACE } from '@/constants/spacing';
import { StorageSpotNote } from '@/modules/season';

import { OccasionButton } from '../actions/OccasionButton';
import { canReroll, type SeasonDay } from '../days/seasonDays';
import { TonightButtons } from './TonightButtons';
import { TonightDetails } from './TonightDetails';
import { TonightHeader } from './TonightHeader';
import { TonightShortcuts } from './TonightShortcuts';
import { TonightSpot } from './TonightSpot';

type TonightCardProps = { day: SeasonDay };

export function TonightCard({ day }: TonightCardProps) {
  const { date, plan, status, occasion } = day;
  const needsSetup = status === 'empty' || status === 'planned';

  return (
    <Card role="region" aria-label="Tonight" style={styles.card}>
      <TonightHeader date={date} status={status} />
      <TonightSpot day={day} />
      {occasion === 'arrival' && <StorageSpotNote />}
      {plan && <TonightDetails plan={plan} />}
      <View style={styles.actions}>
        <TonightButtons date={date} planId={plan?.id} planStatus={plan?.status} />
        {occasion && <OccasionButton date={date} occasion={occasion} variant="tinted" />}
        <TonightShortcuts date={date} needsSetup={needsSetup} canReroll={canReroll(day)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, paddingBottom: SPACE.sm },
  actions: { gap: SPACE.sm },
});
