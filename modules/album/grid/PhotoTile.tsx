import { useNavigation } from '@react-navigation/native';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { RADII } from '@/constants/radii';
import type { PhotoFilter } from '@/constants/routes/album';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { formatDate } from '@/domain/dates';
import type { Photo } from '@/domain/records';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';

import { getAlbumDate } from '../albumPhotos';
import { CroppedPhoto } from '../images/CroppedPhoto';
import { STATUS_LABELS, usePhotoStatus } from '../images/usePhotoStatus';

type PhotoTileProps = {
  photo: Photo;
  filter: PhotoFilter;
  isFullWidth?: boolean;
  style: StyleProp<ViewStyle>;
};

export function PhotoTile({ photo, filter, isFullWidth = false, style }: PhotoTileProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { photos } = useServices();
  const status = usePhotoStatus(photo);
  const nameParts = [
    `Photo from ${formatDate(getAlbumDate(photo), 'short')}`,
    STATUS_LABELS[status],
    photo.isFavorite && 'Favorite',
    photo.note,
  ];

  return (
    <View style={style}>
      <SpringPressable
        aria-label={nameParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('PhotoDetail', { photoId: photo.id, filter })}
      >
        <CroppedPhoto
          photo={photo}
          variant={isFullWidth ? 'large' : 'medium'}
          style={isFullWidth ? styles.landscape : styles.square}
        />
        {photo.isFavorite && (
          <View style={styles.favorite}>
            <Icon name="heart" size={12} tone="onFill" />
          </View>
        )}
      </SpringPressable>
      {status === 'failed' && (
        <Button
          label="Retry"
          variant="secondary"
          isCompact
          maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
          onPress={() => void photos.retryPhoto(photo.id)}
          style={styles.retry}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  square: { aspectRatio: 1 },
  landscape: { aspectRatio: 4 / 3 },
  favorite: {
    position: 'absolute',
    top: SPACE.sm,
    right: SPACE.sm,
    padding: 6,
    borderRadius: RADII.full,
    backgroundColor: tones.cranberry.fill,
  },
  retry: { position: 'absolute', top: SPACE.sm, left: SPACE.sm },
}));
