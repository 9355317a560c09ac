import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormError } from '@/components/FormError';
import { Button } from '@/components/ui/Button';
import { useFormSubmit } from '@/components/useFormSubmit';
import { familyDetailsSchema } from '@/domain/inputs';
import { getDefaultSeason } from '@/domain/season';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

import { FamilyFields } from '../details/FamilyFields';

export function CreateFamilyForm() {
  const { session } = useServices();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(familyDetailsSchema),
    defaultValues: { name: '', elfName: '', ...getDefaultSeason(today) },
  });
  const { submitForm, isSubmitting } = useFormSubmit(form, session.createFamily);

  return (
    <>
      <FamilyFields form={form} />
      <FormError control={form.control} />
      <Button label="Create family" isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
