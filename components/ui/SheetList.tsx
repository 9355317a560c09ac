import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { GUTTER } from '@/constants/layout';
import { SPACE } from '@/constants/spacing';

/** A FlashList that shares its scroll gesture with an enclosing `<Sheet isScrollable={false}>`. */
export function SheetList<Item>(props: FlashListProps<Item>) {
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
      renderScrollComponent={renderScrollComponent}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACE.lg },
});
