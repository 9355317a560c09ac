import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';

type MaterialListProps = { materials: readonly string[] };

export function MaterialList({ materials }: MaterialListProps) {
  return (
    <View role="list" aria-label="Materials" style={styles.list}>
      {materials.map((material, index) => (
        <View key={index} accessible role="listitem" style={styles.row}>
          <Text aria-hidden variant="bodyStrong" tone="pine">
            •
          </Text>
          <Text style={styles.name}>{material}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  row: { flexDirection: 'row', gap: SPACE.md },
  name: { flex: 1, minWidth: 0 },
});
