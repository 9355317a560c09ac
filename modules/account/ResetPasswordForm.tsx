import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';

import { FormError } from '@/components/FormError';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/showToast';
import { TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useFormSubmit } from '@/components/useFormSubmit';
import { useRequest } from '@/components/useRequest';
import {
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  resetPasswordSchema,
} from '@/domain/account';
import { useServices } from '@/hooks/useServices';

import { FormIntro } from './FormIntro';
import { NEW_PASSWORD_INPUT_PROPS } from './inputProps';

type ResetPasswordFormProps = { email: string };

export function ResetPasswordForm({ email }: ResetPasswordFormProps) {
  const { session } = useServices();
  const { runRequest, isPending: isResending } = useRequest();
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const { control } = form;
  const { submitForm, isSubmitting } = useFormSubmit(form, session.resetPassword, () =>
    showToast({ message: 'Password changed', tone: 'success' }),
  );
  useDiscardGuard(useFormState({ control }).isDirty);

  function resendCode() {
    void runRequest(() => session.requestPasswordReset({ email }), 'A new code is on its way');
  }

  return (
    <>
      <FormIntro
        scene="ideas"
        title="Check your e-mail"
        message={`We’ve sent a code to ${email}, if it has an account.`}
      />
      <TextField
        control={control}
        name="code"
        label="Code"
        hint={`${RESET_CODE_LENGTH} digits. It works for ${RESET_CODE_LIFETIME_MINUTES} minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        onNext={() => form.setFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        label="New password"
        {...NEW_PASSWORD_INPUT_PROPS}
        onSubmitEditing={submitForm}
      />
      <FormError control={control} />
      <Button label="Change password" isLoading={isSubmitting} onPress={submitForm} />
      <Button
        label="Send a new code"
        variant="text"
        isCompact
        isLoading={isResending}
        onPress={resendCode}
      />
    </>
  );
}
