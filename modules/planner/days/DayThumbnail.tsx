import { View } from 'react-native';

import { IdeaPicture } from '@/components/IdeaPicture';
import { Icon } from '@/components/ui/Icon';
import { RADII } from '@/constants/radii';
import type { Photo } from '@/domain/records';
import { createThemedStyles } from '@/hooks/useTheme';
import { PhotoThumbnail } from '@/modules/album';

type DayThumbnailProps = {
  /** Null for a plan without an idea, and undefined for a day without a plan. */
  ideaId: string | null | undefined;
  coverPhoto?: Photo;
  size: number;
  /** False leaves the frame blank, for a row that is far off screen. */
  isEnabled?: boolean;
};

/** The day's photo, or else its idea's picture. */
export function DayThumbnail({ ideaId, coverPhoto, size, isEnabled = true }: DayThumbnailProps) {
  const styles = useStyles();
  const hasPlan = ideaId !== undefined;
  return (
    <View
      style={[styles.frame, hasPlan ? styles.filled : styles.empty, { width: size, height: size }]}
    >
      {!hasPlan && <Icon name="plus" tone="muted" />}
      {isEnabled && coverPhoto && <PhotoThumbnail photo={coverPhoto} size={size} />}
      {isEnabled && hasPlan && !coverPhoto && <IdeaPicture ideaId={ideaId} size={size} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.control,
  },
  filled: { backgroundColor: colors.inset },
  empty: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: tones.neutral.border },
}));
