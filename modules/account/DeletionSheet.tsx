import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormError } from '@/components/FormError';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/showToast';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useFormSubmit } from '@/components/useFormSubmit';
import type { Result } from '@/services/result';

import { isSameName } from './deletionText';

type DeletionSheetProps = {
  subject: 'account' | 'family';
  message: string;
  /** When given, it must be typed to confirm. */
  familyName?: string;
  onDelete: () => Promise<Result>;
  onClose: () => void;
};

function createConfirmationSchema(familyName: string | undefined) {
  const isConfirmed = (typedName: string) =>
    familyName === undefined || isSameName(typedName, familyName);
  return z.object({
    typedName: z.string().refine(isConfirmed, `That doesn’t match “${familyName}”.`),
  });
}

export function DeletionSheet({
  subject,
  message,
  familyName,
  onDelete,
  onClose,
}: DeletionSheetProps) {
  const form = useForm({
    resolver: zodResolver(createConfirmationSchema(familyName)),
    defaultValues: { typedName: '' },
  });
  const { submitForm, isSubmitting } = useFormSubmit(form, onDelete, () =>
    showToast({ message: `Your ${subject} has been deleted` }),
  );

  return (
    <Sheet
      isOpen
      title={`Delete your ${subject}?`}
      subtitle="This can’t be undone."
      onClose={onClose}
      action={{
        label: `Delete ${subject}`,
        variant: 'danger',
        isLoading: isSubmitting,
        onPress: submitForm,
      }}
    >
      <Text>{message}</Text>
      {familyName !== undefined && (
        <TextField
          control={form.control}
          name="typedName"
          label="Type the family’s name to confirm"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      )}
      <FormError control={form.control} />
    </Sheet>
  );
}
