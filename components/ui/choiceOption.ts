import type { IconName } from './Icon';

export type ChoiceValue = string | number | null;

export type ChoiceOption<Value extends ChoiceValue> = {
  value: Value;
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
};

/** Without `labels`, each value is its own label, capitalized. */
export function listChoiceOptions<Value extends string>(
  values: readonly Value[],
  labels?: Record<Value, string>,
): ChoiceOption<Value>[] {
  return values.map((value) => ({
    value,
    label: labels?.[value] ?? value.charAt(0).toUpperCase() + value.slice(1),
  }));
}
