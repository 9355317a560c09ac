import { StyleSheet, View, type ViewProps } from 'react-native';

import { GUTTER } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';

/** Spaces the sections above the calendar strip. */
export function ListHeader({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.header, style]} />;
}

const styles = StyleSheet.create({
  header: {
    gap: SPACE.lg,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
});
