import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/palette';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import type { Photo } from '@/domain/records';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { PhotoImage } from './PhotoImage';
import { STATUS_LABELS, usePhotoStatus, type PhotoStatus } from './usePhotoStatus';

type PhotoThumbnailProps = {
  photo: Photo;
  /** The width, and by default the height. */
  size: number;
  height?: number;
};

const STATUS_TONES: Record<PhotoStatus, Tone> = {
  queued: 'gold',
  uploading: 'frost',
  uploaded: 'pine',
  failed: 'cranberry',
  missing: 'cranberry',
  remote: 'neutral',
};

// Below this width, the status spans the bottom edge instead of floating as a pill.
const MIN_PILL_LAYOUT_WIDTH = 88;
// Above this width, the server's thumbnail would look blurred.
const MAX_THUMBNAIL_WIDTH = 260;

/** A cropped picture with its upload status, or a placeholder until the picture is available. */
export function PhotoThumbnail({ photo, size, height = size }: PhotoThumbnailProps) {
  const styles = useStyles();
  const status = usePhotoStatus(photo);
  const backgroundColor = useTheme().tones[STATUS_TONES[status]].fill;
  const isCompact = size < MIN_PILL_LAYOUT_WIDTH;

  return (
    <View style={[styles.frame, { width: size, height }]}>
      <Icon name={status === 'remote' ? 'download-cloud' : 'image'} tone="muted" />
      <PhotoImage photo={photo} isFullSize={size > MAX_THUMBNAIL_WIDTH} />
      {status !== 'uploaded' && !(isCompact && status === 'remote') && (
        <View style={[isCompact ? styles.strip : styles.pill, { backgroundColor }]}>
          <Text
            variant="caption"
            tone="onFill"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={isCompact ? 1 : FIXED_LAYOUT_MAX_FONT_SCALE}
          >
            {STATUS_LABELS[status]}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: colors.border,
  },
  pill: {
    position: 'absolute',
    bottom: SPACE.sm,
    left: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADII.full,
  },
  strip: { position: 'absolute', right: 0, bottom: 0, left: 0, paddingBottom: 1 },
}));
