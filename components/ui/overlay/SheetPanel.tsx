import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Easing, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS } from '@/constants/motion';
import { RADII } from '@/constants/radii';
import { SPACE } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/useTheme';

import { SheetSections, type SheetSection } from './SheetSections';
import type { SheetContent } from './sheetStore';

type SheetPanelProps = {
  content: SheetContent;
  isOpen: boolean;
  animatedIndex: SharedValue<number>;
};

const ANIMATION = { duration: DURATIONS_MS.sheet, easing: Easing.out(Easing.cubic) };
const HANDLE_HEIGHT = 24;
const PAN_ACTIVATION_RANGE: [number, number] = [-8, 8];

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

export function SheetPanel({ content, isOpen, animatedIndex }: SheetPanelProps) {
  const { isScrollable = true, onClose } = content;
  const { top } = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [swipeCount, setSwipeCount] = useState(0);
  const [heights, setHeights] = useState({ body: 0, footer: 0 });
  const fittedHeight = HANDLE_HEIGHT + heights.body + heights.footer;

  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose();
    // The owner kept the sheet open after a swipe, for example to ask about unsaved text.
    else if (swipeCount > 0) sheetRef.current?.expand();
  }, [isOpen, swipeCount]);

  function handleClosed() {
    if (!isOpen) return;
    setSwipeCount((count) => count + 1);
    onClose();
  }

  function setSectionHeight(section: SheetSection, height: number) {
    setHeights((previous) => ({ ...previous, [section]: Math.ceil(height) }));
  }

  return (
    <BottomSheet
      ref={sheetRef}
      // The defaults expose the whole sheet as a single slider.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animatedIndex={animatedIndex}
      animationConfigs={ANIMATION}
      topInset={top + SPACE.xxl}
      // Dynamic sizing supports only a footer that overlays the body, and so a focused input.
      enableDynamicSizing={false}
      snapPoints={[isScrollable ? fittedHeight : '100%']}
      // Over-drag adds padding below the screen, into which moving the focus can scroll the sheet.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enablePanDownToClose
      // On Android the pan would otherwise take horizontal swipes from a scrolling ChipRow.
      activeOffsetY={PAN_ACTIVATION_RANGE}
      onClose={handleClosed}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <SheetSections {...content} onSectionLayout={setSectionHeight} />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  handle: { alignItems: 'center', justifyContent: 'center', height: HANDLE_HEIGHT },
  handleBar: {
    width: 40,
    height: 4,
    borderRadius: RADII.full,
    backgroundColor: tones.neutral.border,
  },
}));
