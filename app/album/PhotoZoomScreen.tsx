import { DetailScreen } from '@/components/ui/DetailScreen';
import type { ScreenProps } from '@/constants/routes';
import { PhotoZoom } from '@/modules/album';

export function PhotoZoomScreen({ route }: ScreenProps<'PhotoZoom'>) {
  return (
    <DetailScreen title="Zoom" isScrollable={false}>
      <PhotoZoom photoId={route.params.photoId} />
    </DetailScreen>
  );
}
