import { DetailScreen } from '@/components/ui/DetailScreen';
import type { ScreenProps } from '@/constants/routes';
import { ResetPasswordForm } from '@/modules/account';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  return (
    <DetailScreen title="New password">
      <ResetPasswordForm email={route.params.email} />
    </DetailScreen>
  );
}
