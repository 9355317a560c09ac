import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { GUTTER } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';

type ChipRowProps = ViewProps & {
  /** Keeps one line that scrolls across the screen's gutters, instead of wrapping. */
  isScrollable?: boolean;
};

export function ChipRow({ isScrollable = false, style, ...viewProps }: ChipRowProps) {
  if (!isScrollable) return <View {...viewProps} style={[styles.row, styles.wrapping, style]} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View {...viewProps} style={[styles.row, styles.scrolling, style]} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: SPACE.sm, rowGap: SPACE.xs },
  wrapping: { flexWrap: 'wrap' },
  scrolling: { paddingHorizontal: GUTTER },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
});
