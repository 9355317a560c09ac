import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { IdeaPicture } from '@/components/IdeaPicture';
import { Icon } from '@/components/ui/Icon';
import { RADII } from '@/constants/radii';
import { createThemedStyles } from '@/hooks/useTheme';
import { PhotoThumbnail } from '@/modules/album';

import type { SeasonDay } from './seasonDays';

type DayThumbnailProps = {
  day: Pick<SeasonDay, 'plan' | 'coverPhoto'>;
  size: number;
  /** False leaves the frame blank, for a row that is far off screen. */
  isEnabled?: boolean;
};

/** The day's photo, or else its idea's picture. */
export function DayThumbnail({
  day: { plan, coverPhoto },
  size,
  isEnabled = true,
}: DayThumbnailProps) {
  const styles = useStyles();
  // A picture is far heavier than the text beside it, so it follows in a low-priority render.
  const isPictureShown = useDeferredValue(isEnabled && plan !== undefined, false);

  return (
    <View
      style={[styles.frame, plan ? styles.filled : styles.empty, { width: size, height: size }]}
    >
      {!plan && <Icon name="plus" tone="muted" />}
      {isPictureShown && coverPhoto && <PhotoThumbnail photo={coverPhoto} size={size} />}
      {isPictureShown && plan && !coverPhoto && (
        <IdeaPicture ideaId={plan.ideaId} width={size} height={size} />
      )}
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
