import { memo } from 'react';

import { SelectableChip } from '@/components/ui/SelectableChip';
import { useDispatch } from '@/components/useDispatch';
import type { PlanProp } from '@/domain/records';

type PropChipProps = PlanProp & { planId: string };

/** Ticks one prop, and saves that at once. */
export const PropChip = memo(function PropChip({ planId, name, ready }: PropChipProps) {
  const dispatch = useDispatch();
  return (
    <SelectableChip
      label={name}
      icon={ready ? 'check-circle' : 'circle'}
      isSelected={ready}
      onPress={() =>
        void dispatch({ type: 'setPropReady', input: { id: planId, name, ready: !ready } })
      }
    />
  );
});
