import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormError } from '@/components/FormError';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useFormSubmit } from '@/components/useFormSubmit';
import { SPACE } from '@/constants/spacing';
import { loginSchema } from '@/domain/account';
import { useServices } from '@/hooks/useServices';

import { EMAIL_INPUT_PROPS } from './inputProps';

export function SignInForm() {
  const navigation = useNavigation();
  const { session } = useServices();
  const form = useForm({
    resolver: zodResolver(loginSchema),
    defaultValues: { email: '', password: '' },
  });
  const { submitForm, isSubmitting } = useFormSubmit(form, session.signIn);

  function openScreen(name: 'CreateAccount' | 'ForgotPassword') {
    navigation.navigate(name, { email: form.getValues('email') });
  }

  return (
    <>
      <TextField
        control={form.control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        onNext={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <View style={styles.buttons}>
        <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
        <Button
          label="Create account"
          variant="tinted"
          onPress={() => openScreen('CreateAccount')}
        />
        <Button
          label="Forgot password"
          variant="text"
          isCompact
          onPress={() => openScreen('ForgotPassword')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACE.sm, paddingTop: SPACE.xs } });
