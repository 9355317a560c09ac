import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { GUTTER } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Deferred } from '../Deferred';
import { PinnedFooter } from '../PinnedFooter';
import { Text } from '../Text';
import type { SheetContent } from './sheetStore';

export type SheetSection = 'body' | 'footer';

type SheetSectionsProps = SheetContent & {
  onSectionLayout: (section: SheetSection, height: number) => void;
};

export function SheetSections({
  title,
  subtitle,
  action,
  cancelLabel = 'Cancel',
  isScrollable = true,
  onClose,
  onSectionLayout,
  children,
}: SheetSectionsProps) {
  const windowHeight = useWindowDimensions().height;
  const isKeyboardVisible = useIsKeyboardVisible();
  // Above the keyboard, a small phone has room for search results or for Cancel, but not both.
  const hasFooter = isScrollable || action !== undefined || !isKeyboardVisible;
  const maxFontScale = isScrollable ? undefined : FIXED_LAYOUT_MAX_FONT_SCALE;

  function createLayoutHandler(section: SheetSection) {
    return (event: LayoutChangeEvent) => onSectionLayout(section, event.nativeEvent.layout.height);
  }

  const header = (
    <View>
      <Text variant="heading" headingLevel={1} maxFontSizeMultiplier={maxFontScale}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" tone="muted" maxFontSizeMultiplier={maxFontScale}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );

  return (
    <>
      {isScrollable ? (
        // The header scrolls too, so that it cannot crowd out a field above the keyboard.
        <BottomSheetScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
          <View onLayout={createLayoutHandler('body')} style={styles.scrollingBody}>
            {header}
            {children}
          </View>
        </BottomSheetScrollView>
      ) : (
        // The sheet has no height until it is measured, and an unbounded list renders every row.
        <View style={[styles.fixedBody, { maxHeight: windowHeight }]}>
          <View style={styles.fixedHeader}>{header}</View>
          {/* This sheet's height is known, so it can start to open before its list renders. */}
          <Deferred>{children}</Deferred>
        </View>
      )}
      <View onLayout={createLayoutHandler('footer')}>
        {hasFooter && (
          <PinnedFooter>
            <ButtonRow>
              <Button label={cancelLabel} variant="secondary" onPress={onClose} />
              {action && <Button {...action} />}
            </ButtonRow>
          </PinnedFooter>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fixedHeader: { paddingHorizontal: GUTTER, paddingBottom: SPACE.md },
  scrollingBody: { gap: SPACE.lg, paddingHorizontal: GUTTER, paddingBottom: SPACE.lg },
  fixedBody: { flex: 1 },
});
