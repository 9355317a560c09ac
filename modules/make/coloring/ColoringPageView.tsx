import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';
import type { ColoringPage } from '@/domain/records';
import { PAGE_CANVAS } from '@/printables/kit';

import { THEME_LABELS } from '../labels';
import { PaperSheet } from '../PaperSheet';

type ColoringPageViewProps = { page: Pick<ColoringPage, 'theme'> & { svg: string } };

function getPaperWidth(area: { width: number; height: number }): number {
  return Math.floor(Math.min(area.width, (area.height * PAGE_CANVAS.width) / PAGE_CANVAS.height));
}

/** Fills its parent, and shows the whole page without scrolling. */
export function ColoringPageView({ page: { theme, svg } }: ColoringPageViewProps) {
  const [paperWidth, setPaperWidth] = useState(0);
  const areaRef = useRef<View>(null);

  // onLayout arrives a frame later, which would leave the screen's first frame blank.
  useLayoutEffect(() => {
    if (areaRef.current) setPaperWidth(getPaperWidth(areaRef.current.getBoundingClientRect()));
  }, []);

  return (
    <View
      ref={areaRef}
      onLayout={(event) => setPaperWidth(getPaperWidth(event.nativeEvent.layout))}
      style={styles.paperArea}
    >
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
