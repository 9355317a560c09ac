import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/showToast';
import type { CatalogIdea } from '@/domain/ideas';
import { getNoteNames } from '@/domain/notes';
import { createContentFromIdea } from '@/domain/plans';
import { useFamilyDataReader } from '@/hooks/useFamilyData';
import { IdeaPickerSheet } from '@/modules/ideas';

import { toFormValues, type PlanFormValues } from './planForm';
import type { DayEditor } from './useDayEditor';

type PickIdeaButtonProps = { editor: DayEditor };

export function PickIdeaButton({ editor: { date, form, isDirty } }: PickIdeaButtonProps) {
  const [isPicking, setIsPicking] = useState(false);
  const readFamilyData = useFamilyDataReader();

  function replaceValues(values: PlanFormValues) {
    form.reset(values, { keepDefaultValues: true });
  }

  function applyIdea(idea: CatalogIdea) {
    setIsPicking(false);
    const previousValues = form.getValues();
    const content = createContentFromIdea(idea, getNoteNames(readFamilyData()));
    replaceValues({ ...toFormValues(content), reminderTime: previousValues.reminderTime });
    if (!isDirty) return;
    showToast({
      message: 'The idea replaced your edits',
      action: { label: 'Undo', onPress: () => replaceValues(previousValues) },
    });
  }

  return (
    <>
      <Button
        label="Pick from Ideas"
        icon="compass"
        variant="secondary"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <IdeaPickerSheet
          isOpen
          date={date}
          onClose={() => setIsPicking(false)}
          onPick={applyIdea}
        />
      )}
    </>
  );
}
