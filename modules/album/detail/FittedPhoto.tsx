import { View } from 'react-native';
import { fitContainer, type Size } from 'react-native-zoom-toolkit';

import { Icon } from '@/components/ui/Icon';
import { formatDate } from '@/domain/dates';
import type { Photo } from '@/domain/records';
import { createThemedStyles } from '@/hooks/useTheme';

import { PhotoImage } from '../images/PhotoImage';
import { usePhoto } from './usePhoto';

type FittedPhotoProps = { photoId: string; stageSize: Size<number>; isOffScreen?: boolean };

const DEFAULT_ASPECT_RATIO = 4 / 3;

function describePhoto(photo: Photo | undefined): string {
  return photo ? `Photo taken on ${formatDate(photo.takenOn, 'full')}` : 'Deleted photo';
}

/** Has the picture's own proportions, which the zoom gestures use as their bounds. */
export function FittedPhoto({ photoId, stageSize, isOffScreen }: FittedPhotoProps) {
  const styles = useStyles();
  const photo = usePhoto(photoId);
  const aspectRatio =
    photo?.width && photo.height ? photo.width / photo.height : DEFAULT_ASPECT_RATIO;

  return (
    <View
      accessible
      role="img"
      aria-label={describePhoto(photo)}
      aria-hidden={isOffScreen}
      style={[styles.frame, fitContainer(aspectRatio, stageSize)]}
    >
      <Icon name={photo ? 'image' : 'trash-2'} size={32} tone="muted" />
      {photo && <PhotoImage photo={photo} isFullSize contentFit="contain" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
}));
