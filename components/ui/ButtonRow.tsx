import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/spacing';

type ButtonRowProps = { children: ReactNode };

/** Stretches two or three buttons across a row, and wraps them when their labels do not fit. */
export function ButtonRow({ children }: ButtonRowProps) {
  const buttons = Children.toArray(children).filter(isValidElement);
  const minWidth = buttons.length === 3 ? '28%' : '38%';

  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={[styles.cell, { minWidth }]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
