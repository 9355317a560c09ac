import { ChipRow } from './ChipRow';
import type { ChoiceOption, ChoiceValue } from './choiceOption';
import { FieldFrame, type FieldTexts } from './FieldFrame';
import { SelectableChip } from './SelectableChip';

type MultipleChoiceChipsProps<Value extends ChoiceValue> = FieldTexts & {
  options: readonly ChoiceOption<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
  /** Disables the unselected options once this many are selected. */
  maxCount?: number;
  isScrollable?: boolean;
};

export function MultipleChoiceChips<Value extends ChoiceValue>({
  options,
  values,
  onChange,
  maxCount = Infinity,
  isScrollable,
  ...texts
}: MultipleChoiceChipsProps<Value>) {
  const isFull = values.length >= maxCount;

  function toggleValue(value: Value) {
    onChange(values.includes(value) ? values.filter((item) => item !== value) : [...values, value]);
  }

  return (
    <FieldFrame {...texts}>
      <ChipRow role="group" aria-label={texts.label} isScrollable={isScrollable}>
        {options.map(({ value, isDisabled, ...chipProps }) => (
          <SelectableChip
            key={String(value)}
            {...chipProps}
            isSelected={values.includes(value)}
            isDisabled={isDisabled || (isFull && !values.includes(value))}
            onPress={() => toggleValue(value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
