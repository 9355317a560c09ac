import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmProvider } from './overlay/ConfirmProvider';
import { FocusLayer } from './overlay/FocusLayer';
import { SheetDialog } from './overlay/SheetDialog';
import { createSheetStore, SheetStoreContext, useSheetStore } from './overlay/sheetStore';
import { setToastPosition } from './overlay/ToastHost';

type SheetHostProps = { children: ReactNode };

function SheetStack({ children }: SheetHostProps) {
  const entries = useSheetStore((state) => state.entries);
  const activeEntry = entries.filter((entry) => entry.isOpen).at(-1);
  const hasOpenSheet = activeEntry !== undefined;

  useLayoutEffect(() => {
    if (!hasOpenSheet) return;
    // At the bottom a toast would cover the sheet's controls.
    setToastPosition('top-center');
    return () => setToastPosition('bottom-center');
  }, [hasOpenSheet]);

  return (
    <View style={styles.host}>
      <FocusLayer isActive={!hasOpenSheet}>{children}</FocusLayer>
      {entries.map((entry) => (
        <FocusLayer key={entry.key} isActive={entry === activeEntry}>
          <SheetDialog entry={entry} isActive={entry === activeEntry} />
        </FocusLayer>
      ))}
    </View>
  );
}

/**
 * Stacks the sheets and confirmations that `children` open; unmounting it discards them. Native
 * modals are avoided because iOS cannot present a second modal, a photo picker or a share sheet
 * while one is being dismissed.
 *
 * With Metro's inline requires, the sheet library is not evaluated until an entry exists.
 */
export function SheetHost({ children }: SheetHostProps) {
  const [store] = useState(createSheetStore);
  return (
    <SheetStoreContext value={store}>
      <ConfirmProvider>
        <SheetStack>{children}</SheetStack>
      </ConfirmProvider>
    </SheetStoreContext>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
