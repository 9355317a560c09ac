import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';

import { FormError } from '@/components/FormError';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useFormSubmit } from '@/components/useFormSubmit';
import { signUpSchema } from '@/domain/account';
import { useServices } from '@/hooks/useServices';

import { FormIntro } from './FormIntro';
import { EMAIL_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from './inputProps';

type SignUpFormProps = { initialEmail: string };

export function SignUpForm({ initialEmail }: SignUpFormProps) {
  const { session } = useServices();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: '', email: initialEmail, password: '' },
  });
  const { control } = form;
  const { submitForm, isSubmitting } = useFormSubmit(form, session.signUp);
  useDiscardGuard(useFormState({ control }).isDirty);

  return (
    <>
      <FormIntro
        scene="celebrating"
        title="Grown-ups only"
        message="Each parent has their own account, and everyone shares one plan."
      />
      <TextField
        control={control}
        name="displayName"
        label="Your name"
        hint="What the other grown-ups in your family see."
        autoCapitalize="words"
        autoComplete="given-name"
        onNext={() => form.setFocus('email')}
      />
      <TextField
        control={control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        onNext={() => form.setFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        label="Password"
        {...NEW_PASSWORD_INPUT_PROPS}
        onSubmitEditing={submitForm}
      />
      <FormError control={control} />
      <Button label="Create account" isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
