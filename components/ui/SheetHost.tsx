import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FocusLayer } from './overlay/FocusLayer';
import { SheetDialog } from './overlay/SheetDialog';
import { selectActiveKey } from './overlay/sheetStore';
import { useSheetStore } from './overlay/SheetStoreProvider';

type SheetHostProps = { children: ReactNode };

/**
 * Stacks the open sheets over `children`. Native modals are avoided because iOS cannot present a
 * second modal, a photo picker or a share sheet while one is being dismissed.
 *
 * With Metro's inline requires, the sheet library is not evaluated until an entry exists.
 */
export function SheetHost({ children }: SheetHostProps) {
  const entries = useSheetStore((state) => state.entries);
  const activeKey = useSheetStore(selectActiveKey);

  return (
    <View style={styles.host}>
      <FocusLayer isActive={activeKey === undefined}>{children}</FocusLayer>
      {entries.map((entry) => (
        <FocusLayer key={entry.key} isActive={entry.key === activeKey}>
          <SheetDialog entry={entry} isActive={entry.key === activeKey} />
        </FocusLayer>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
