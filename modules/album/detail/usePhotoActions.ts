import { useNavigation } from '@react-navigation/native';

import { useDocumentExport } from '@/components/documents';
import { showFailureToast } from '@/components/showFailureToast';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDispatch } from '@/components/useDispatch';
import { useRequest } from '@/components/useRequest';
import type { Photo } from '@/domain/records';
import { useServices } from '@/hooks/useServices';
import { buildPhotoDocument, type PageSetup } from '@/printables/documents';

import { getAlbumDate } from '../albumPhotos';
import { useSpotTitle } from './usePhoto';

export function usePhotoActions(photo: Photo) {
  const navigation = useNavigation();
  const { photos } = useServices();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { runRequest, isPending: isSharing } = useRequest();
  const { printDocument, pendingAction } = useDocumentExport();
  const title = useSpotTitle(photo);
  const { id } = photo;

  async function buildDocument(setup: PageSetup) {
    const result = await photos.loadPrintablePhoto(photo);
    if (result.ok)
      return buildPhotoDocument({ photo: result.value, date: getAlbumDate(photo), title }, setup);
    showFailureToast(result.failure);
    return null;
  }

  async function deletePhoto(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this photo?',
      message: 'It’s removed from the album for the whole family. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await dispatch({ type: 'deletePhoto', input: { id } });
    if (result.ok) navigation.goBack();
  }

  return {
    isSharing,
    isPrinting: pendingAction !== null,
    toggleFavorite: () =>
      dispatch({ type: 'updatePhoto', input: { id, isFavorite: !photo.isFavorite } }),
    sharePhoto: () => runRequest(() => photos.sharePhoto(photo)),
    printPhoto: () => printDocument(buildDocument),
    deletePhoto,
  };
}
