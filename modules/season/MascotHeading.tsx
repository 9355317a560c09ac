import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/Mascot';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import type { MascotScene } from '@/printables/mascot';

type MascotHeadingProps = { scene: MascotScene; eyebrow?: string; title: string; message: string };

const MASCOT_SIZE = 92;

export function MascotHeading({ scene, eyebrow, title, message }: MascotHeadingProps) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        {eyebrow ? (
          <Text variant="eyebrow" tone="pine">
            {eyebrow}
          </Text>
        ) : null}
        <Text variant="title" headingLevel={2} maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {message}
        </Text>
      </View>
      <Mascot scene={scene} size={MASCOT_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  texts: { flex: 1, gap: SPACE.xs },
});
