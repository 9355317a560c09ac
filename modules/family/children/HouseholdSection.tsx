import { StyleSheet, View } from 'react-native';

import { listChoiceOptions } from '@/components/ui/choiceOption';
import { MultipleChoiceChips } from '@/components/ui/MultipleChoiceChips';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDispatch } from '@/components/useDispatch';
import { SPACE } from '@/constants/spacing';
import { ALLERGENS, type Allergen } from '@/domain/enums';
import type { OperationInput } from '@/domain/operations';
import { useFamilyData } from '@/hooks/useFamilyData';

export function HouseholdSection() {
  const dispatch = useDispatch();
  const { hasPets, avoidedFoods, prefersQuickSchoolNights } = useFamilyData(
    (data) => data.family.household,
  );

  function updateHousehold(household: OperationInput<'updateFamily'>['household']) {
    void dispatch({ type: 'updateFamily', input: { household } });
  }

  // One operation per food, so that two parents' choices merge.
  function updateAvoidedFoods(foods: Allergen[]) {
    for (const food of ALLERGENS) {
      const isAvoided = foods.includes(food);
      if (isAvoided === avoidedFoods.includes(food)) continue;
      void dispatch({ type: isAvoided ? 'addAvoidedFood' : 'removeAvoidedFood', input: { food } });
    }
  }

  return (
    <SettingsGroup
      title="Household"
      footnote="Suggestions follow these. Days you have already planned stay as they are."
    >
      <SwitchRow
        icon="heart"
        tone="gold"
        label="We have pets"
        description="Only pet-safe scenes"
        isOn={hasPets}
        onChange={(isOn) => updateHousehold({ hasPets: isOn })}
      />
      <SwitchRow
        icon="zap"
        tone="frost"
        label="Quick scenes on school nights"
        description="Five minutes or less"
        isOn={prefersQuickSchoolNights}
        onChange={(isOn) => updateHousehold({ prefersQuickSchoolNights: isOn })}
      />
      <View style={styles.foods}>
        <SettingsRow icon="shield" label="Foods to avoid" />
        <MultipleChoiceChips
          label="Foods to avoid"
          isLabelHidden
          options={listChoiceOptions(ALLERGENS)}
          values={avoidedFoods}
          onChange={updateAvoidedFoods}
        />
      </View>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({ foods: { paddingBottom: SPACE.md } });
