import { startTransition, useOptimistic } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { useDispatch } from '@/components/useDispatch';
import { SPACE } from '@/constants/spacing';
import { addDays, type CalendarDate } from '@/domain/dates';
import { createReadyOperations, isSupplyReady, type Supply } from '@/domain/supplies';

import { describeSupply, formatRelativeNight } from './supplyText';

type SupplyRowProps = { supply: Supply; today: CalendarDate };

export function SupplyRow({ supply, today }: SupplyRowProps) {
  const dispatch = useDispatch();
  // A common prop takes one write per plan, and the checkbox should not wait for the last one.
  const [isReady, showAsReady] = useOptimistic(isSupplyReady(supply));
  const { date } = supply.firstPlan;
  const pendingTone = date <= addDays(today, 1) ? 'gold' : 'frost';

  function setReady(ready: boolean) {
    startTransition(async () => {
      showAsReady(ready);
      await Promise.all(
        createReadyOperations(supply, ready).map((operation) => dispatch(operation)),
      );
    });
  }

  return (
    <Card edgeTone={isReady ? 'pine' : pendingTone} style={styles.card}>
      <CheckboxRow
        label={supply.name}
        description={describeSupply(supply)}
        isChecked={isReady}
        onChange={setReady}
        chips={[
          { label: formatRelativeNight(date, today), tone: isReady ? 'neutral' : pendingTone },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0, paddingHorizontal: SPACE.md } });
