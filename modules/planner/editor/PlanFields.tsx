import { useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { StepList } from '@/components/ui/StepList';
import { TextField } from '@/components/ui/TextField';
import { TimeField } from '@/components/ui/TimeField';
import { formatTime } from '@/domain/dates';
import { MAX_LENGTH } from '@/domain/limits';
import { useFamilyData } from '@/hooks/useFamilyData';

import { PickIdeaButton } from './PickIdeaButton';
import { PropsField } from './PropsField';
import type { DayEditor } from './useDayEditor';

type PlanFieldsProps = { editor: DayEditor };

export function PlanFields({ editor }: PlanFieldsProps) {
  const { form, currentPlan } = editor;
  const { control } = form;
  const familyTime = useFamilyData((data) => data.family.reminderTime);
  const steps = useWatch({ control, name: 'steps' });
  const isTitleBlank = useWatch({ control, name: 'spotTitle' }).trim() === '';

  return (
    <>
      <PickIdeaButton editor={editor} />
      <TextField
        control={control}
        name="spotTitle"
        label="Spot title"
        placeholder="What is your elf up to?"
        hint={currentPlan && isTitleBlank ? 'Saving without a title clears this day.' : undefined}
        onNext={() => form.setFocus('location')}
      />
      <TextField
        control={control}
        name="location"
        label="Location"
        placeholder="Where in the house?"
        enterKeyHint="done"
      />
      <Deferred>
        {steps.length > 0 && (
          <FieldFrame label="Steps">
            <Card>
              <StepList steps={steps} />
            </Card>
          </FieldFrame>
        )}
        <PropsField form={form} />
        <TextField
          control={control}
          name="elfNote"
          label="Elf note"
          placeholder="What does your elf have to say?"
          multiline
          lengthLimit={MAX_LENGTH.elfNote}
        />
        <TimeField
          control={control}
          name="reminderTime"
          label="Reminder time"
          placeholder={`Family default, ${formatTime(familyTime)}`}
          hint="The reminder comes the night before."
          initialTime={familyTime}
          isClearable
        />
      </Deferred>
    </>
  );
}
