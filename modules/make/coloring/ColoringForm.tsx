import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { listChoiceOptions } from '@/components/ui/choiceOption';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { SingleChoiceChips } from '@/components/ui/SingleChoiceChips';
import { SPACE } from '@/constants/spacing';
import { COLORING_THEMES, COMPLEXITIES, type Complexity } from '@/domain/enums';

import { GeneratorCard } from '../GeneratorCard';
import { COMPLEXITY_LABELS } from '../labels';
import { usePreparedItem } from '../useGeneratedItem';
import { coloringPageGenerator, type ColoringChoices } from './coloringPageGenerator';
import { ThemeTile } from './ThemeTile';

type ColoringFormProps = { choices: ColoringChoices; onChange: (choices: ColoringChoices) => void };

const COMPLEXITY_HINTS: Record<Complexity, string> = {
  simple: 'Big shapes and bold lines for little hands.',
  medium: 'A full scene with plenty of room for crayons.',
  detailed: 'Lots to color for a long, quiet afternoon.',
};

export function ColoringForm({ choices, onChange }: ColoringFormProps) {
  const navigation = useNavigation();
  usePreparedItem(coloringPageGenerator, choices);

  return (
    <GeneratorCard onGenerate={() => navigation.navigate('GeneratedColoringPage', choices)}>
      <FieldFrame label="Theme">
        <View role="radiogroup" aria-label="Theme" style={styles.tiles}>
          {COLORING_THEMES.map((theme) => (
            <ThemeTile
              key={theme}
              theme={theme}
              isSelected={theme === choices.theme}
              onPress={() => onChange({ ...choices, theme })}
            />
          ))}
        </View>
      </FieldFrame>
      <SingleChoiceChips
        label="Complexity"
        hint={COMPLEXITY_HINTS[choices.complexity]}
        options={listChoiceOptions(COMPLEXITIES, COMPLEXITY_LABELS)}
        value={choices.complexity}
        onChange={(complexity) => onChange({ ...choices, complexity })}
      />
    </GeneratorCard>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
