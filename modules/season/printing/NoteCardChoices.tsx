import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DayPickerSheet } from '@/components/DayPickerSheet';
import { ChipRow } from '@/components/ui/ChipRow';
import { SelectableChip } from '@/components/ui/SelectableChip';
import { GUTTER } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';
import { formatDate, type CalendarDate } from '@/domain/dates';

type NoteCardChoicesProps = {
  /** Undefined selects all days. */
  date: CalendarDate | undefined;
  datesWithNotes: CalendarDate[];
  onChange: (date: CalendarDate | undefined) => void;
};

export function NoteCardChoices({ date, datesWithNotes, onChange }: NoteCardChoicesProps) {
  const [isPicking, setIsPicking] = useState(false);

  function pickDate(pickedDate: CalendarDate) {
    setIsPicking(false);
    onChange(pickedDate);
  }

  return (
    <ChipRow role="radiogroup" aria-label="Cards to print" style={styles.row}>
      <SelectableChip
        role="radio"
        icon="layers"
        label={`All days (${datesWithNotes.length})`}
        isSelected={date === undefined}
        onPress={() => onChange(undefined)}
      />
      <SelectableChip
        role="radio"
        icon="calendar"
        label={date ? `Only ${formatDate(date, 'short')}` : 'One day…'}
        isSelected={date !== undefined}
        onPress={() => setIsPicking(true)}
      />
      <DayPickerSheet
        isOpen={isPicking}
        title="Which day’s note?"
        isDateDisabled={(candidate) => !datesWithNotes.includes(candidate)}
        onPick={pickDate}
        onClose={() => setIsPicking(false)}
      />
    </ChipRow>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: GUTTER, paddingBottom: SPACE.sm } });
