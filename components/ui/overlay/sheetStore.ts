import { createContext, use, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { ButtonAction } from '../Button';

export type SheetContent = {
  title: string;
  subtitle?: string;
  /** Called for Cancel, the backdrop, a swipe down, Android's back button and Escape. */
  onClose: () => void;
  /** The main button. It does not close the sheet. */
  action?: ButtonAction;
  cancelLabel?: string;
  /** Pass false to host a SheetList. The sheet is then full height and has no padding. */
  isScrollable?: boolean;
  /** Set for a sheet that belongs to no screen, so that `closeScreenSheets` leaves it open. */
  isGlobal?: boolean;
  children?: ReactNode;
};

/** One presentation of a Sheet. It keeps its last content during the exit animation. */
export type SheetEntry = { key: number; ownerId: string; isOpen: boolean; content: SheetContent };

type SheetState = {
  entries: SheetEntry[];
  presentSheet: (ownerId: string, content: SheetContent) => void;
  dismissSheet: (ownerId: string) => void;
  removeEntry: (key: number) => void;
  /** Calls each `onClose`, topmost first, so a sheet with unsaved text still asks. */
  closeScreenSheets: () => void;
};

export function createSheetStore() {
  let nextKey = 0;

  return createStore<SheetState>((set, get) => {
    function findOpenEntry(ownerId: string) {
      return get().entries.find((entry) => entry.ownerId === ownerId && entry.isOpen);
    }

    function updateEntry(target: SheetEntry, changes: Partial<SheetEntry>) {
      const updated = { ...target, ...changes };
      set({ entries: get().entries.map((entry) => (entry === target ? updated : entry)) });
    }

    return {
      entries: [],
      presentSheet(ownerId, content) {
        const entry = findOpenEntry(ownerId);
        if (entry) {
          updateEntry(entry, { content });
        } else {
          set({ entries: [...get().entries, { key: nextKey++, ownerId, isOpen: true, content }] });
        }
      },
      dismissSheet(ownerId) {
        const entry = findOpenEntry(ownerId);
        if (entry) updateEntry(entry, { isOpen: false });
      },
      removeEntry(key) {
        set({ entries: get().entries.filter((entry) => entry.key !== key) });
      },

      closeScreenSheets() {
        for (const { isOpen, content } of [...get().entries].reverse()) {
          if (isOpen && !content.isGlobal) content.onClose();
        }
      },
    };
  });
}

export const SheetStoreContext = createContext<StoreApi<SheetState> | null>(null);

export function useSheetStore<Selected>(selector: (state: SheetState) => Selected): Selected {
  const store = use(SheetStoreContext);
  if (!store) throw new Error('Sheet must be rendered inside a SheetHost.');
  return useStore(store, selector);
}
