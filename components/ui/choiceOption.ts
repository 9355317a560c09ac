import type { IconName } from './Icon';

export type ChoiceValue = string | number | null;

export type ChoiceOption<Value extends ChoiceValue> = {
  value: Value;
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
};
