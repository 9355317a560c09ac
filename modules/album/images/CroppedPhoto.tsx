import { useDeferredValue } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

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

type CroppedPhotoProps = {
  photo: Photo;
  /** `small` has no room for a floating status, and `large` needs more than the thumbnail's pixels. */
  variant: 'small' | 'medium' | 'large';
  style: StyleProp<ViewStyle>;
};

const STATUS_TONES: Record<PhotoStatus, Tone> = {
  queued: 'gold',
  uploading: 'frost',
  uploaded: 'pine',
  failed: 'cranberry',
  missing: 'cranberry',
  remote: 'neutral',
};

/** A cropped picture with its upload status, or a placeholder until the picture is available. */
export function CroppedPhoto({ photo, variant, style }: CroppedPhotoProps) {
  const styles = useStyles();
  const status = usePhotoStatus(photo);
  const backgroundColor = useTheme().tones[STATUS_TONES[status]].fill;
  const isSmall = variant === 'small';
  // Starting a screenful of image requests would delay the screen's first paint.
  const isImageMounted = useDeferredValue(true, false);

  return (
    <View style={[styles.frame, style]}>
      <Icon name={status === 'remote' ? 'download-cloud' : 'image'} tone="muted" />
      {isImageMounted && <PhotoImage photo={photo} isFullSize={variant === 'large'} />}
      {status !== 'uploaded' && !(isSmall && status === 'remote') && (
        <View style={[isSmall ? styles.strip : styles.pill, { backgroundColor }]}>
          <Text
            variant="caption"
            tone="onFill"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={isSmall ? 1 : FIXED_LAYOUT_MAX_FONT_SCALE}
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
