import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/useConfirm';
import type { CatalogIdea } from '@/domain/ideas';
import { getNoteNames } from '@/domain/notes';
import { createContentFromIdea } from '@/domain/plans';
import { useFamilyDataReader } from '@/hooks/useFamilyData';
import { IdeaPickerSheet } from '@/modules/ideas';

import { toFormValues } from './planForm';
import type { DayEditor } from './useDayEditor';

type PickIdeaButtonProps = { editor: DayEditor };

const TEXT_FIELDS = ['spotTitle', 'location', 'newProp', 'elfNote'] as const;

/** An earlier pick leaves fields dirty too, but untouched. */
function hasTypedText({ getFieldState }: DayEditor['form']): boolean {
  const hasAddedProp = getFieldState('newProp').isTouched && getFieldState('props').isDirty;
  return (
    hasAddedProp ||
    TEXT_FIELDS.map((name) => getFieldState(name)).some(
      ({ isDirty, isTouched }) => isDirty && isTouched,
    )
  );
}

export function PickIdeaButton({ editor: { date, form } }: PickIdeaButtonProps) {
  const [isPicking, setIsPicking] = useState(false);
  const readFamilyData = useFamilyDataReader();
  const confirm = useConfirm();

  async function applyIdea(idea: CatalogIdea) {
    setIsPicking(false);
    if (hasTypedText(form)) {
      const isConfirmed = await confirm({
        title: 'Replace what you wrote?',
        message: `“${idea.title}” comes with its own title, location, props and note.`,
        confirmLabel: 'Replace',
      });
      if (!isConfirmed) return;
    }
    const content = createContentFromIdea(idea, getNoteNames(readFamilyData()));
    const reminderTime = form.getValues('reminderTime');
    form.reset({ ...toFormValues(content), reminderTime }, { keepDefaultValues: true });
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
          onPick={(idea) => void applyIdea(idea)}
        />
      )}
    </>
  );
}
