import { useController, type UseFormReturn } from 'react-hook-form';

import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { TextField } from '@/components/ui/TextField';
import type { PlanProp } from '@/domain/records';

import { appendProp, type PlanFormValues } from './planForm';

type PropsFieldProps = { form: UseFormReturn<PlanFormValues> };

export function PropsField({ form }: PropsFieldProps) {
  const {
    field: { value: props, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'props' });
  const readyCount = props.filter((prop) => prop.ready).length;

  function addProp() {
    if (form.getFieldState('newProp').invalid) return;
    onChange(appendProp(props, form.getValues('newProp')));
    form.setValue('newProp', '', { shouldDirty: true });
  }

  function setReady(target: PlanProp, ready: boolean) {
    onChange(props.map((prop) => (prop === target ? { ...prop, ready } : prop)));
  }

  return (
    <FieldFrame
      label="Props"
      counter={props.length > 0 ? `${readyCount} of ${props.length} ready` : undefined}
      error={error?.message}
    >
      {props.length > 0 && (
        <SettingsGroup>
          {props.map((prop) => (
            <CheckboxRow
              key={prop.name}
              label={prop.name}
              isChecked={prop.ready}
              onChange={(ready) => setReady(prop, ready)}
              trailing={
                <IconButton
                  icon="x"
                  label={`Remove ${prop.name}`}
                  variant="plain"
                  tone="neutral"
                  onPress={() => onChange(props.filter((other) => other !== prop))}
                />
              }
            />
          ))}
        </SettingsGroup>
      )}
      <TextField
        control={form.control}
        name="newProp"
        label="Add a prop"
        isLabelHidden
        placeholder="Add a prop"
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={addProp}
        trailing={
          <IconButton icon="plus" label="Add prop" variant="plain" tone="pine" onPress={addProp} />
        }
      />
    </FieldFrame>
  );
}
