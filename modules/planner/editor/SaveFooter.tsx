import { useFormState } from 'react-hook-form';

import { SubmitFooter } from '@/components/SubmitFooter';
import { Banner } from '@/components/ui/Banner';

import type { DayEditor } from './useDayEditor';

type SaveFooterProps = { editor: DayEditor };

export function SaveFooter({ editor: { form, isOutdated, savePlan } }: SaveFooterProps) {
  const hasFailed = useFormState({ control: form.control }).errors.root !== undefined;

  return (
    <>
      {isOutdated && !hasFailed && (
        <Banner
          tone="warning"
          isPinned
          message="This day changed while you were editing. Your edits are still here."
        />
      )}
      <SubmitFooter control={form.control} label="Save" onPress={savePlan} />
    </>
  );
}
