import { DetailScreen } from '@/components/ui/DetailScreen';
import type { ScreenProps } from '@/constants/routes';
import { PermissionPanel } from '@/modules/album';

export function PhotoPermissionScreen({ route }: ScreenProps<'PhotoPermission'>) {
  return (
    <DetailScreen title={route.params.source === 'camera' ? 'Camera access' : 'Photo access'}>
      <PermissionPanel {...route.params} />
    </DetailScreen>
  );
}
