import { useWindowDimensions, View } from 'react-native';

import { Mascot } from '@/components/Mascot';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { createThemedStyles } from '@/hooks/useTheme';

const MIN_MASCOT_SIZE = 96;
const MAX_MASCOT_SIZE = 232;

/** The height of the rest of Welcome. The mascot takes what is left, so that no button is hidden. */
const RESERVED_HEIGHT = 560;

export function WelcomeHero() {
  const styles = useStyles();
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const size = Math.min(Math.max(availableHeight, MIN_MASCOT_SIZE), MAX_MASCOT_SIZE);

  return (
    <View style={styles.hero}>
      <View style={styles.mascot}>
        <View style={styles.disc} />
        <Mascot scene="welcome" size={size} />
      </View>
      <Text
        variant="display"
        headingLevel={1}
        isCentered
        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
      >
        Merrynook
      </Text>
      <Text tone="muted" isCentered>
        Every hiding spot, planned together.
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
  },
  mascot: { marginBottom: SPACE.sm },
  disc: {
    position: 'absolute',
    inset: '4%',
    borderRadius: RADII.full,
    backgroundColor: tones.pine.tint,
  },
}));
