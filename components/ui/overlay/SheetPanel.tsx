import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { SPACE } from '@/constants/spacing';

import { SheetBackground, SheetContentContext, SheetFooter, SheetHeader } from './SheetParts';
import type { SheetContent } from './sheetStore';

type SheetPanelProps = {
  content: SheetContent;
  isOpen: boolean;
  animatedIndex: SharedValue<number>;
};

const ANIMATION = { duration: DURATIONS_MS.sheet, easing: Easing.out(Easing.cubic) };
const FULL_HEIGHT = ['100%'];

export function SheetPanel({ content, isOpen, animatedIndex }: SheetPanelProps) {
  const { isScrollable = true, onClose, children } = content;
  const { top } = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [swipeCount, setSwipeCount] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
    // The owner kept the sheet open after a swipe, for example to ask about unsaved text.
    else if (swipeCount > 0) sheetRef.current?.expand();
  }, [isOpen, swipeCount]);

  function handleClosed() {
    if (!isOpen) return;
    setSwipeCount((count) => count + 1);
    onClose();
  }

  return (
    <SheetContentContext value={{ ...content, onFooterHeightChange: setFooterHeight }}>
      <BottomSheet
        ref={sheetRef}
        // The defaults expose the whole sheet as a single slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        topInset={top + SPACE.xxl}
        enableDynamicSizing={isScrollable}
        snapPoints={isScrollable ? undefined : FULL_HEIGHT}
        enablePanDownToClose
        onClose={handleClosed}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHeader}
        footerComponent={SheetFooter}
      >
        {isScrollable ? (
          <BottomSheetScrollView enableFooterMarginAdjustment keyboardShouldPersistTaps="handled">
            <View style={styles.scrollContent}>{children}</View>
          </BottomSheetScrollView>
        ) : (
          <View style={[styles.fixedContent, { marginBottom: footerHeight }]}>{children}</View>
        )}
      </BottomSheet>
    </SheetContentContext>
  );
}

const styles = StyleSheet.create({
  scrollContent: { gap: SPACE.lg, paddingHorizontal: GUTTER, paddingBottom: SPACE.lg },
  fixedContent: { flex: 1 },
});
