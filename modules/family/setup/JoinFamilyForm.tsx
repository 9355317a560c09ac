import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormError } from '@/components/FormError';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useFormSubmit } from '@/components/useFormSubmit';
import { INVITE_CODE_LENGTH, joinFamilySchema } from '@/domain/account';
import { useServices } from '@/hooks/useServices';
import { FormIntro } from '@/modules/account';

export function JoinFamilyForm() {
  const { session } = useServices();
  const form = useForm({ resolver: zodResolver(joinFamilySchema), defaultValues: { code: '' } });
  const { submitForm, isSubmitting } = useFormSubmit(form, session.joinFamily);

  return (
    <>
      <FormIntro
        scene="planner"
        title="Join the plan"
        message="Anyone in your family can find the code in their Settings."
      />
      <TextField
        control={form.control}
        name="code"
        label="Invite code"
        hint={`${INVITE_CODE_LENGTH} letters or digits.`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button label="Join family" isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
