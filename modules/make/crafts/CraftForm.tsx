import { useNavigation } from '@react-navigation/native';

import { listChoiceOptions, type ChoiceOption } from '@/components/ui/choiceOption';
import { MultipleChoiceChips } from '@/components/ui/MultipleChoiceChips';
import { SingleChoiceChips } from '@/components/ui/SingleChoiceChips';
import { listDifficulties } from '@/domain/children';
import { getYear } from '@/domain/dates';
import { AGE_BANDS, DIFFICULTIES, INTERESTS } from '@/domain/enums';
import { MAX_COUNT } from '@/domain/limits';
import { useChildren } from '@/hooks/useChildren';
import { useToday } from '@/hooks/useToday';

import { GeneratorCard } from '../GeneratorCard';
import { DIFFICULTY_LABELS } from '../labels';
import { usePreparedItem } from '../useGeneratedItem';
import { resolveCraftChoices, type CraftChoices } from './craftChoices';
import { craftGenerator } from './craftGenerator';
import { CraftSummary } from './CraftSummary';

type CraftFormProps = { choices: CraftChoices; onChange: (choices: CraftChoices) => void };

export function CraftForm({ choices, onChange }: CraftFormProps) {
  const navigation = useNavigation();
  const currentYear = getYear(useToday());
  const children = useChildren();
  const { child, ...options } = resolveCraftChoices(choices, children, currentYear);
  const offeredDifficulties = listDifficulties(options.ageBand);
  usePreparedItem(craftGenerator, options);

  const childOptions: ChoiceOption<string | null>[] = [
    ...children.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: 'Choose by hand', icon: 'sliders' },
  ];
  const difficultyOptions = DIFFICULTIES.map((value) => ({
    value,
    label: DIFFICULTY_LABELS[value],
    isDisabled: !offeredDifficulties.includes(value),
  }));

  function openCraft() {
    navigation.navigate('GeneratedCraft', { childId: child?.id ?? null, options });
  }

  return (
    <GeneratorCard onGenerate={openCraft}>
      <CraftSummary
        childName={child?.name}
        ageBand={options.ageBand}
        interests={options.interests}
        isCompact={children.length === 0}
      />
      {children.length > 0 && (
        <SingleChoiceChips
          label="Who is it for?"
          options={childOptions}
          value={child?.id ?? null}
          onChange={(childId) => onChange({ ...choices, childId })}
        />
      )}
      {!child && (
        <>
          <SingleChoiceChips
            label="Age band"
            options={listChoiceOptions(AGE_BANDS)}
            value={choices.ageBand}
            onChange={(ageBand) => onChange({ ...choices, ageBand })}
          />
          <MultipleChoiceChips
            label={`Interests (up to ${MAX_COUNT.interests})`}
            options={listChoiceOptions(INTERESTS)}
            values={choices.interests}
            maxCount={MAX_COUNT.interests}
            onChange={(interests) => onChange({ ...choices, interests })}
          />
        </>
      )}
      <SingleChoiceChips
        label="Difficulty"
        hint={offeredDifficulties.includes('hard') ? undefined : 'Hard crafts start at age 4.'}
        options={difficultyOptions}
        value={options.difficulty}
        onChange={(difficulty) => onChange({ ...choices, difficulty })}
      />
    </GeneratorCard>
  );
}
