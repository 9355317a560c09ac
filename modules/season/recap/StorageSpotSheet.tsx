import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { FormError } from '@/components/FormError';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useConfirmDiscard } from '@/components/ui/useDiscardGuard';
import { useFormSubmit } from '@/components/useFormSubmit';
import { familyFields } from '@/domain/inputs';
import { MAX_LENGTH } from '@/domain/limits';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useServices } from '@/hooks/useServices';

type StorageSpotSheetProps = { onClose: () => void };

const formSchema = z.object({ storageSpot: familyFields.storageSpot });

export function StorageSpotSheet({ onClose }: StorageSpotSheetProps) {
  const { session } = useServices();
  const { elfName, storageSpot } = useFamilyData((data) => data.family);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { storageSpot } });
  const { control } = form;
  const confirmDiscard = useConfirmDiscard(useFormState({ control }).isDirty);
  const { submitForm, isSubmitting } = useFormSubmit(
    form,
    (input) => session.dispatch({ type: 'updateFamily', input }),
    onClose,
  );

  return (
    <Sheet
      isOpen
      title={`Where is ${elfName} packed away?`}
      subtitle="The Planner shows this again before the first night."
      onClose={() => void confirmDiscard(onClose)}
      action={{ label: 'Save', isLoading: isSubmitting, onPress: submitForm }}
    >
      <TextField
        control={control}
        name="storageSpot"
        label="Hiding place"
        placeholder="Like “Blue suitcase in the attic”"
        lengthLimit={MAX_LENGTH.storageSpot}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <FormError control={control} />
    </Sheet>
  );
}
