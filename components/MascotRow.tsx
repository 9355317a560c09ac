import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/spacing';

import { Mascot } from './Mascot';
import { useIsLargeText } from './ui/useIsLargeText';

type MascotRowProps = ComponentProps<typeof Mascot> & {
  side?: 'left' | 'right';
  children: ReactNode;
};

/** The mascot beside `children`. It is decorative, so large text takes its space. */
export function MascotRow({ side = 'left', children, ...mascotProps }: MascotRowProps) {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.row, styles[side]]}>
      {!isLargeText && <Mascot {...mascotProps} />}
      <View style={styles.texts}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center' },
  left: { flexDirection: 'row', gap: SPACE.md },
  right: { flexDirection: 'row-reverse', gap: SPACE.sm },
  texts: { flex: 1, gap: SPACE.xs },
});
