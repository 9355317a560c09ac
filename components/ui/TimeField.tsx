import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { formatTime } from '@/domain/dates';

import type { FormFieldProps } from './formField';
import { PickerBox } from './PickerBox';
import { TimeSheet } from './TimeSheet';

type TimeFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  placeholder?: string;
  /** The picker's starting time while the value is null. */
  initialTime?: string;
  /** Offers a button that sets the value to null. */
  isClearable?: boolean;
  isDisabled?: boolean;
};

/** Edits an "HH:mm" value. */
export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  placeholder = 'Choose a time',
  initialTime = '21:00',
  isClearable = false,
  ...boxProps
}: TimeFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const time: string | null = field.value || null;

  function selectTime(selectedTime: string | null) {
    field.onChange(selectedTime);
    field.onBlur();
  }

  return (
    <>
      <PickerBox
        {...boxProps}
        error={fieldState.error?.message}
        icon="clock"
        valueText={time && formatTime(time)}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => selectTime(null) : undefined}
      />
      <TimeSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={boxProps.label}
        value={time ?? initialTime}
        onChange={selectTime}
      />
    </>
  );
}
