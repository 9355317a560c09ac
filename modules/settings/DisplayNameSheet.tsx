import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { FormError } from '@/components/FormError';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useConfirmDiscard } from '@/components/ui/useDiscardGuard';
import { useFormSubmit } from '@/components/useFormSubmit';
import { displayNameSchema } from '@/domain/account';
import { useServices } from '@/hooks/useServices';

type DisplayNameSheetProps = { displayName: string; onClose: () => void };

const formSchema = z.object({ displayName: displayNameSchema });

export function DisplayNameSheet({ displayName, onClose }: DisplayNameSheetProps) {
  const { session } = useServices();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { displayName } });
  const { control } = form;
  const { submitForm, isSubmitting } = useFormSubmit(form, session.updateAccount, onClose);
  const confirmDiscard = useConfirmDiscard(useFormState({ control }).isDirty);

  return (
    <Sheet
      isOpen
      title="Your name"
      subtitle="What the other grown-ups in your family see."
      onClose={() => void confirmDiscard(onClose)}
      action={{ label: 'Save', isLoading: isSubmitting, onPress: submitForm }}
    >
      <TextField
        control={control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoComplete="given-name"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <FormError control={control} />
    </Sheet>
  );
}
