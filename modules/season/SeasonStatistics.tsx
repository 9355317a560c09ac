import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { createThemedStyles } from '@/hooks/useTheme';

import { listAllPhotos, type SeasonContents } from './seasonContents';

type SeasonStatisticsProps = { contents: SeasonContents };

export function SeasonStatistics({ contents }: SeasonStatisticsProps) {
  const styles = useStyles();
  const photos = listAllPhotos(contents);
  const statistics = [
    { noun: 'spot', tone: 'pine', count: contents.days.filter((day) => day.plan).length },
    { noun: 'photo', tone: 'frost', count: photos.length },
    {
      noun: 'favorite',
      tone: 'cranberry',
      count: photos.filter((photo) => photo.isFavorite).length,
    },
  ] as const;

  return (
    <View style={styles.row}>
      {statistics.map(({ noun, tone, count }) => (
        <View key={noun} accessible style={styles.cell}>
          <Text variant="title" tone={tone} maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}>
            {count}
          </Text>
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}>
            {count === 1 ? noun : `${noun}s`}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACE.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
}));
