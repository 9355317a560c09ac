import { ActivityIndicator, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useDockInset } from '@/components/ui/useDockInset';
import { GUTTER, READABLE_COLUMN } from '@/constants/layout';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { formatCount } from '@/domain/text';
import { createThemedStyles, useForegroundColor } from '@/hooks/useTheme';
import type { ImportProgress } from '@/services/photos/photoStore';

/** Floats where toasts do, and lets touches through, so the app stays usable during an import. */
export function ImportProgressCard({ completedCount, totalCount }: ImportProgress) {
  const styles = useStyles();
  const bottom = useDockInset();
  const color = useForegroundColor('pine');
  const isBatch = totalCount > 1;
  useAnnouncement(`Adding ${formatCount(totalCount, 'photo')}`);

  return (
    <View style={[styles.overlay, { bottom }]}>
      <View style={styles.card}>
        <ActivityIndicator aria-hidden color={color} />
        <View style={styles.body}>
          <Text variant="label" maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}>
            {isBatch ? `Adding photo ${completedCount + 1} of ${totalCount}…` : 'Adding photo…'}
          </Text>
          {isBatch && <ProgressBar label="Adding photos" value={completedCount} max={totalCount} />}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones, shadows }) => ({
  overlay: { position: 'absolute', right: GUTTER, left: GUTTER, pointerEvents: 'none' },
  card: {
    ...READABLE_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: tones.neutral.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  body: { flex: 1, gap: SPACE.sm },
}));
