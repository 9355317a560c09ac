import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SPACE } from '@/constants/spacing';
import { listStatusTransitions } from '@/domain/status';
import { useToday } from '@/hooks/useToday';
import { AddPhotoButton } from '@/modules/album';
import { StorageSpotNote } from '@/modules/season';

import { OccasionButton } from '../actions/OccasionButton';
import { StatusButtons } from '../actions/StatusButtons';
import { useSuggest } from '../actions/useSuggest';
import { canReroll, type SeasonDay } from '../days/seasonDays';
import { TonightDetails } from './TonightDetails';
import { TonightHeader } from './TonightHeader';
import { TonightShortcuts } from './TonightShortcuts';
import { TonightSpot } from './TonightSpot';

type TonightCardProps = { day: SeasonDay };

export function TonightCard({ day }: TonightCardProps) {
  const today = useToday();
  const suggest = useSuggest();
  const { date, plan, status, occasion } = day;
  const needsSetup = status === 'empty' || status === 'planned';

  return (
    <Card role="region" aria-label="Tonight" style={styles.card}>
      <TonightHeader date={date} status={status} />
      <TonightSpot day={day} />
      {occasion === 'arrival' && <StorageSpotNote />}
      {plan && <TonightDetails plan={plan} />}
      <View style={styles.actions}>
        {plan ? (
          // "Reopen day" is a correction, which belongs in the Day Editor.
          <StatusButtons
            planId={plan.id}
            statuses={listStatusTransitions(plan, today).filter((next) => next !== 'planned')}
          >
            <AddPhotoButton date={date} variant="secondary" />
          </StatusButtons>
        ) : (
          <Button label="Suggest" icon="zap" onPress={() => suggest([date])} />
        )}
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
