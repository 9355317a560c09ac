import type { ChoiceOption } from '@/components/ui/choiceOption';

export function toChoiceOption<Value extends string>(value: Value): ChoiceOption<Value> {
  return { value, label: value.charAt(0).toUpperCase() + value.slice(1) };
}
