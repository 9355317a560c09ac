import { DetailScreen } from '@/components/ui/DetailScreen';
import type { ScreenProps } from '@/constants/routes';
import { PhotoGallery, PhotoInfo, PhotoToolbar, usePhotoSequence } from '@/modules/album';

export function PhotoDetailScreen({ route, navigation }: ScreenProps<'PhotoDetail'>) {
  const { photoId, filter } = route.params;
  const { photoIds, index, setIndex, photo, spotTitle } = usePhotoSequence(photoId, filter);

  return (
    <DetailScreen
      title={spotTitle ?? 'Photo'}
      action={
        photo && {
          label: 'Edit',
          onPress: () => navigation.navigate('PhotoEditor', { photoId: photo.id }),
        }
      }
      footer={photo && <PhotoToolbar photo={photo} />}
      isScrollable={false}
    >
      <PhotoGallery photoIds={photoIds} index={index} onIndexChange={setIndex} />
      <PhotoInfo photo={photo} />
    </DetailScreen>
  );
}
