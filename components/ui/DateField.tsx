import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { formatDate } from '@/domain/dates';

import type { FormFieldProps } from './formField';
import { PickerBox } from './PickerBox';
import { MonthCalendar } from './pickers/MonthCalendar';
import { Sheet } from './Sheet';

type DateFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  minDate?: string;
  maxDate?: string;
};

/** Edits a YYYY-MM-DD value. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  minDate,
  maxDate,
  ...texts
}: DateFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const date: string | null = field.value || null;

  function selectDate(selectedDate: string) {
    field.onChange(selectedDate);
    field.onBlur();
    setIsOpen(false);
  }

  return (
    <>
      <PickerBox
        {...texts}
        error={fieldState.error?.message}
        icon="calendar"
        valueText={date && formatDate(date, 'full')}
        placeholder="Choose a date"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={texts.label}>
        {/* The condition defers the evaluation of the calendar library. */}
        {isOpen && (
          <MonthCalendar value={date} onChange={selectDate} minDate={minDate} maxDate={maxDate} />
        )}
      </Sheet>
    </>
  );
}
