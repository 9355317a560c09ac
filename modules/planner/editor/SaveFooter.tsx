import { FormError } from '@/components/FormError';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';

import type { DayEditor } from './useDayEditor';

type SaveFooterProps = { editor: DayEditor };

export function SaveFooter({ editor: { form, isOutdated, savePlan } }: SaveFooterProps) {
  return (
    <>
      {isOutdated && (
        <Banner
          tone="warning"
          message="This day changed while you were editing. Your edits are still here."
        />
      )}
      <FormError control={form.control} />
      <Button label="Save" onPress={savePlan} />
    </>
  );
}
