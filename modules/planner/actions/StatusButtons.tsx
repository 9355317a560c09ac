import { useEffect, useState, type ReactNode } from 'react';

import { Button, type ButtonAction } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useDispatch } from '@/components/useDispatch';
import type { PlanStatus } from '@/domain/enums';

type StatusButtonsProps = {
  planId: string;
  /** The statuses to offer, one button each. */
  statuses: PlanStatus[];
  /** Smaller and tinted, for a screen whose main action is another one. */
  isCompact?: boolean;
  /** One more button for the same row. */
  children?: ReactNode;
};

const BUTTONS: Record<PlanStatus, Omit<ButtonAction, 'onPress'>> = {
  set: { label: 'Elf is hidden', icon: 'moon' },
  done: { label: 'Done', icon: 'check' },
  planned: { label: 'Reopen day', icon: 'rotate-ccw', variant: 'secondary' },
};

// The next status's button appears under the finger, where a double tap would press it.
const COOLDOWN_MS = 500;

export function StatusButtons({ planId, statuses, isCompact, children }: StatusButtonsProps) {
  const dispatch = useDispatch();
  const [isCoolingDown, setIsCoolingDown] = useState(false);

  useEffect(() => {
    if (!isCoolingDown) return;
    const timer = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isCoolingDown]);

  function changeStatus(status: PlanStatus) {
    setIsCoolingDown(true);
    const hiddenAt = status === 'set' ? new Date().toISOString() : undefined;
    void dispatch({ type: 'setPlanStatus', input: { id: planId, status, hiddenAt } });
  }

  return (
    <ButtonRow>
      {statuses.map((status) => (
        <Button
          key={status}
          variant={isCompact ? 'tinted' : 'primary'}
          {...BUTTONS[status]}
          isCompact={isCompact}
          isDisabled={isCoolingDown}
          onPress={() => changeStatus(status)}
        />
      ))}
      {children}
    </ButtonRow>
  );
}
