import { StyleSheet, View } from 'react-native';

import type { Photo } from '@/domain/records';

import { usePhotoStatus } from '../images/usePhotoStatus';
import { ToolbarButton } from './ToolbarButton';
import { usePhotoActions } from './usePhotoActions';

type PhotoToolbarProps = { photo: Photo };

export function PhotoToolbar({ photo }: PhotoToolbarProps) {
  const actions = usePhotoActions(photo);
  const status = usePhotoStatus(photo);
  const hasNoPicture = status === 'remote' || status === 'missing';

  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        icon="heart"
        label="Favorite"
        isSelected={photo.isFavorite}
        onPress={actions.toggleFavorite}
      />
      <ToolbarButton
        icon="share"
        label="Share"
        isLoading={actions.isSharing}
        isDisabled={hasNoPicture}
        onPress={actions.sharePhoto}
      />
      <ToolbarButton
        icon="printer"
        label="Print"
        isLoading={actions.isPrinting}
        isDisabled={hasNoPicture}
        onPress={actions.printPhoto}
      />
      <ToolbarButton icon="trash-2" label="Delete" onPress={actions.deletePhoto} />
    </View>
  );
}

const styles = StyleSheet.create({ toolbar: { flexDirection: 'row' } });
