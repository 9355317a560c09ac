import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { FormError } from '@/components/FormError';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useFormSubmit } from '@/components/useFormSubmit';
import { forgotPasswordSchema, type ForgotPasswordInput } from '@/domain/account';
import { useServices } from '@/hooks/useServices';

import { FormIntro } from './FormIntro';
import { EMAIL_INPUT_PROPS } from './inputProps';

type ForgotPasswordFormProps = { initialEmail: string };

export function ForgotPasswordForm({ initialEmail }: ForgotPasswordFormProps) {
  const navigation = useNavigation();
  const { session } = useServices();
  const form = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: { email: initialEmail },
  });
  const openCodeScreen = (input: ForgotPasswordInput) =>
    navigation.navigate('ResetPassword', input);
  const { submitForm, isSubmitting } = useFormSubmit(
    form,
    session.requestPasswordReset,
    openCodeScreen,
  );

  return (
    <>
      <FormIntro
        scene="puzzled"
        title="Hidden too well?"
        message="We’ll e-mail you a code, so that you can choose a new password."
      />
      <TextField
        control={form.control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button label="Send code" isLoading={isSubmitting} onPress={submitForm} />
      <Button
        label="I already have a code"
        variant="text"
        isCompact
        onPress={() => void form.handleSubmit(openCodeScreen)()}
      />
    </>
  );
}
