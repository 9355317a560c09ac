import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { GUTTER } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typeScale';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { PinnedFooter } from '../PinnedFooter';
import { Text } from '../Text';
import type { SheetContent } from './sheetStore';

export type SheetSection = 'header' | 'body' | 'footer';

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
  function createLayoutHandler(section: SheetSection) {
    return (event: LayoutChangeEvent) => onSectionLayout(section, event.nativeEvent.layout.height);
  }

  return (
    <>
      <View onLayout={createLayoutHandler('header')} style={styles.header}>
        <Text
          variant="heading"
          headingLevel={1}
          maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted" maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {isScrollable ? (
        <BottomSheetScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
          <View onLayout={createLayoutHandler('body')} style={styles.scrollingBody}>
            {children}
          </View>
        </BottomSheetScrollView>
      ) : (
        <View style={styles.fixedBody}>{children}</View>
      )}
      <View onLayout={createLayoutHandler('footer')}>
        <PinnedFooter>
          <ButtonRow>
            <Button label={cancelLabel} variant="secondary" onPress={onClose} />
            {action && <Button {...action} />}
          </ButtonRow>
        </PinnedFooter>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingBottom: SPACE.md },
  scrollingBody: { gap: SPACE.lg, paddingHorizontal: GUTTER, paddingBottom: SPACE.lg },
  fixedBody: { flex: 1 },
});
