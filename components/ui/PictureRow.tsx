import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/spacing';

import { useIsLargeText } from './useIsLargeText';

type PictureRowProps = { picture: ReactNode; children: ReactNode };

/** A picture beside its texts, or above them when the text is large. */
export function PictureRow({ picture, children }: PictureRowProps) {
  const isStacked = useIsLargeText();

  return (
    <View style={isStacked ? styles.column : styles.row}>
      {picture}
      <View style={[styles.texts, !isStacked && styles.besidePicture]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  column: { gap: SPACE.sm },
  texts: { gap: 2 },
  besidePicture: { flex: 1 },
});
