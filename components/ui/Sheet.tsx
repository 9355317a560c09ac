import { useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { useSheetStore, type SheetContent } from './overlay/sheetStore';

type SheetProps = SheetContent & { isOpen: boolean };

/**
 * A modal bottom sheet. Its children mount on each opening, and render in SheetHost: they see the
 * root navigation, but not the screen's route or contexts.
 *
 * Props reach the children one commit late, which would move the caret of a text input. Keep an
 * input's state in a component inside the sheet, or use TextField, which subscribes by itself.
 */
export function Sheet({ isOpen, ...content }: SheetProps) {
  const ownerId = useId();
  const presentSheet = useSheetStore((state) => state.presentSheet);
  const dismissSheet = useSheetStore((state) => state.dismissSheet);

  useLayoutEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return () => dismissSheet(ownerId);
  }, [isOpen, ownerId, dismissSheet]);

  useLayoutEffect(() => {
    if (isOpen) presentSheet(ownerId, content);
  });

  return null;
}
