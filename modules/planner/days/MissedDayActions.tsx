import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import type { DayPlan } from '@/domain/records';

import { MoveSheet } from '../actions/MoveSheet';
import { StatusButtons } from '../actions/StatusButtons';

type MissedDayActionsProps = { plan: DayPlan };

export function MissedDayActions({ plan }: MissedDayActionsProps) {
  const [isMoving, setIsMoving] = useState(false);

  return (
    <>
      <StatusButtons planId={plan.id} statuses={['done']} isCompact>
        <Button
          label="Move to…"
          icon="corner-up-right"
          variant="secondary"
          isCompact
          onPress={() => setIsMoving(true)}
        />
      </StatusButtons>
      {isMoving && <MoveSheet date={plan.date} onClose={() => setIsMoving(false)} />}
    </>
  );
}
