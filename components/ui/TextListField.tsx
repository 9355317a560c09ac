import { useController, type FieldError, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { FieldFrame } from './FieldFrame';
import type { FormFieldProps } from './formField';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';
import { useTextRows } from './useTextRows';

type TextListFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  /** "Step" gives the inputs "Step 1", and the buttons "Add step" and "Remove step 1". */
  itemLabel: string;
  placeholder?: string;
  maxCount?: number;
  multiline?: boolean;
};

/** A resolver reports item errors as a sparse array, and an error of the list as an object. */
function getFirstMessage(error: FieldError | (FieldError | undefined)[] | undefined) {
  return Array.isArray(error) ? error.find(Boolean)?.message : error?.message;
}

/** Edits a string[] value. Items are trimmed, and blank ones are left out. */
export function TextListField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  itemLabel,
  maxCount = Infinity,
  ...inputProps
}: TextListFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { rows, insertRow, updateRow, removeRow } = useTextRows(field.value ?? [], field.onChange);
  const canAdd = rows.length < maxCount;
  const itemNoun = itemLabel.toLowerCase();

  return (
    <FieldFrame label={label} hint={hint} error={getFirstMessage(fieldState.error)}>
      {rows.map(({ key, text, isNew }, index) => (
        <InputBox
          key={key}
          {...inputProps}
          aria-label={`${itemLabel} ${index + 1}`}
          autoFocus={isNew}
          value={text}
          onChangeText={(newText) => updateRow(key, newText.replaceAll('\n', ' '))}
          enterKeyHint={canAdd ? 'next' : 'done'}
          submitBehavior={canAdd && text ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={canAdd && text ? () => insertRow(index + 1) : undefined}
          trailing={
            <IconButton
              icon="x"
              label={`Remove ${itemNoun} ${index + 1}`}
              variant="plain"
              tone="neutral"
              onPress={() => removeRow(key)}
            />
          }
        />
      ))}
      {canAdd && (
        <Button
          label={`Add ${itemNoun}`}
          icon="plus"
          variant="tinted"
          isCompact
          onPress={() => insertRow(rows.length)}
          style={styles.addButton}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ addButton: { alignSelf: 'flex-start' } });
