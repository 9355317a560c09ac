import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/Mascot';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import type { MascotScene } from '@/printables/mascot';

type FormIntroProps = { scene: MascotScene; title: string; message: string };

const MASCOT_SIZE = 84;

/** A row rather than a column, so that the fields below stay above the keyboard. */
export function FormIntro({ scene, title, message }: FormIntroProps) {
  return (
    <View style={styles.row}>
      <Mascot scene={scene} size={MASCOT_SIZE} />
      <View style={styles.texts}>
        <Text variant="heading" headingLevel={2}>
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingBottom: SPACE.xs },
  texts: { flex: 1, gap: SPACE.xs },
});
