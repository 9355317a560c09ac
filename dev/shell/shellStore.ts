import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import type { PermissionName, SharedItem } from '../browser/deviceState';

type DialogRequest =
  | { type: 'share'; item: SharedItem }
  | { type: 'permission'; name: PermissionName }
  | { type: 'settings' };

export type Banner = { title: string; body: string; onTap(): void };

type ShellState = {
  dialog: (DialogRequest & { id: number; onClose(): void }) | null;
  banner: Banner | null;
};

export const shellStore = createStore<ShellState>(() => ({ dialog: null, banner: null }));

const dialogMutex = new Mutex();
let nextDialogId = 0;

/** Shows dialogs one at a time, and resolves when this one has been closed. */
export function showDialog(request: DialogRequest): Promise<void> {
  return dialogMutex.runExclusive(async () => {
    await new Promise<void>((resolve) => {
      shellStore.setState({ dialog: { ...request, id: nextDialogId++, onClose: resolve } });
    });
    shellStore.setState({ dialog: null });
  });
}

export function closeDialog(): void {
  shellStore.getState().dialog?.onClose();
}

export function showBanner(banner: Banner): void {
  shellStore.setState({ banner });
}

export function dismissBanner(): void {
  shellStore.setState({ banner: null });
}
