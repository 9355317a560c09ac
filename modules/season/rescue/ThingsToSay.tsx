import { View } from 'react-native';

import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

type ThingsToSayProps = { lines: string[] };

const BUBBLE_TAIL_RADIUS = 4;

export function ThingsToSay({ lines }: ThingsToSayProps) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <SectionHeading title="Say right now" detail="Pick one" />
      <View role="list" aria-label="Things to say" style={styles.column}>
        {lines.map((line) => (
          <View key={line} role="listitem" style={styles.bubble}>
            <Text>“{line}”</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  column: { gap: SPACE.sm },
  bubble: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADII.card,
    borderBottomLeftRadius: BUBBLE_TAIL_RADIUS,
    backgroundColor: tones.frost.tint,
  },
}));
