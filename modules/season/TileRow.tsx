import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/spacing';

type TileRowProps = { children: ReactNode };

/** Gives each tile the same width and height. */
export function TileRow({ children }: TileRowProps) {
  const tiles = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.row}>
      {tiles.map((tile) => (
        <View key={tile.key} style={styles.cell}>
          {tile}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md },
  cell: { flex: 1 },
});
