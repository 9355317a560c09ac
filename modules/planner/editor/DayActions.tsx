import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { getDayStatus } from '@/domain/status';
import { useToday } from '@/hooks/useToday';

import { MoveSheet } from '../actions/MoveSheet';
import type { DayEditor } from './useDayEditor';

type DayActionsProps = { editor: DayEditor };

export function DayActions({ editor }: DayActionsProps) {
  const { date, currentPlan, isDirty, saveBefore, deletePlan, leaveScreen } = editor;
  const navigation = useNavigation();
  const today = useToday();
  const [isMoving, setIsMoving] = useState(false);
  if (!currentPlan) return null;

  const isDone = getDayStatus(currentPlan, today) === 'done';

  return (
    <>
      <SettingsGroup footnote={isDirty ? 'These save your changes first.' : undefined}>
        <SettingsRow
          label="Move to…"
          description={isDone ? 'Reopen this day to move it.' : undefined}
          icon="corner-up-right"
          isDisabled={isDone}
          onPress={() => saveBefore(() => setIsMoving(true))}
        />
        <SettingsRow
          label="Print note card"
          icon="printer"
          onPress={() => saveBefore(() => navigation.navigate('NoteCards', { date }))}
        />
      </SettingsGroup>
      <Button
        label="Delete"
        icon="trash-2"
        variant="danger"
        onPress={() => deletePlan(currentPlan)}
      />
      {isMoving && (
        <MoveSheet date={date} onClose={() => setIsMoving(false)} onMoved={leaveScreen} />
      )}
    </>
  );
}
