import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { Drawing } from '@/components/ui/Drawing';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { createThemedStyles } from '@/hooks/useTheme';

import { isCraft, type SavedItem } from './savedItems';
import { useArtwork } from './useArtwork';

type SavedItemThumbnailProps = { item: SavedItem };

export function SavedItemThumbnail({ item }: SavedItemThumbnailProps) {
  const styles = useStyles();
  // A page has hundreds of paths, so it renders at a lower priority than scrolling and taps.
  const { artwork, isUnavailable } = useDeferredValue(useArtwork(item));

  if (artwork && 'previewSvg' in artwork && artwork.previewSvg) {
    return <Drawing svg={artwork.previewSvg} width="100%" height="100%" fit="cover" />;
  }
  if (artwork) {
    const svg = 'svg' in artwork ? artwork.svg : artwork.templateSvg;
    return (
      <View style={styles.paper}>
        <Drawing svg={svg} />
      </View>
    );
  }
  return (
    <View style={styles.placeholder}>
      <Icon name={isCraft(item) ? 'scissors' : 'edit-2'} tone="muted" />
      {isUnavailable && (
        <Text
          variant="caption"
          tone="muted"
          isCentered
          maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
        >
          Not downloaded yet
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  paper: {
    width: '62%',
    padding: SPACE.xs,
    borderRadius: RADII.sm,
    backgroundColor: colors.paper,
    transform: [{ rotate: '-3deg' }],
  },
  placeholder: { alignItems: 'center', gap: SPACE.sm, padding: SPACE.sm },
}));
