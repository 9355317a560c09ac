/**
 * Native pickers, print dialogs and share sheets reject a second call while they are open.
 * The returned function runs `openDialog`, or resolves to undefined if one is still pending.
 */
export function createDialogGuard() {
  let isOpen = false;

  return async function runUnlessOpen<Result>(openDialog: () => Promise<Result>) {
    if (isOpen) return undefined;
    isOpen = true;
    try {
      return await openDialog();
    } finally {
      isOpen = false;
    }
  };
}
