import { useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { GUTTER } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';
import type { ColoringPage } from '@/domain/records';
import { PAGE_CANVAS } from '@/printables/kit';

import { THEME_LABELS } from '../labels';
import { PaperSheet } from '../PaperSheet';

type ColoringPageViewProps = { page: Pick<ColoringPage, 'theme'> & { svg: string } };

/** Fills its parent, and shows the whole page without scrolling. */
export function ColoringPageView({ page: { theme, svg } }: ColoringPageViewProps) {
  const [paperWidth, setPaperWidth] = useState(0);

  function fitPaper({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setPaperWidth(Math.min(layout.width, (layout.height * PAGE_CANVAS.width) / PAGE_CANVAS.height));
  }

  return (
    <View onLayout={fitPaper} style={styles.paperArea}>
      {paperWidth > 0 && (
        <PaperSheet svg={svg} label={`${THEME_LABELS[theme]} coloring page`} width={paperWidth} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paperArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: GUTTER,
    marginBottom: SPACE.md,
  },
});
