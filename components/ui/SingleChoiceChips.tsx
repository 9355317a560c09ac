import { ChipRow } from './ChipRow';
import type { ChoiceOption, ChoiceValue } from './choiceOption';
import { FieldFrame, type FieldTexts } from './FieldFrame';
import { SelectableChip } from './SelectableChip';

type SingleChoiceChipsProps<Value extends ChoiceValue> = FieldTexts & {
  options: readonly ChoiceOption<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  isScrollable?: boolean;
};

export function SingleChoiceChips<Value extends ChoiceValue>({
  options,
  value: selectedValue,
  onChange,
  isScrollable,
  ...texts
}: SingleChoiceChipsProps<Value>) {
  return (
    <FieldFrame {...texts}>
      <ChipRow role="radiogroup" aria-label={texts.label} isScrollable={isScrollable}>
        {options.map(({ value, ...chipProps }) => (
          <SelectableChip
            key={String(value)}
            {...chipProps}
            role="radio"
            isSelected={value === selectedValue}
            onPress={() => onChange(value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
