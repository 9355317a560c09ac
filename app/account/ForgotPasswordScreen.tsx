import { DetailScreen } from '@/components/ui/DetailScreen';
import type { ScreenProps } from '@/constants/routes';
import { ForgotPasswordForm } from '@/modules/account';

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>) {
  return (
    <DetailScreen title="Forgot password">
      <ForgotPasswordForm initialEmail={route.params.email} />
    </DetailScreen>
  );
}
