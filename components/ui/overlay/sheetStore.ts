import type { ReactNode } from 'react';
import { createStore } from 'zustand';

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
  children?: ReactNode;
};

/** One presentation of a Sheet. It keeps its last content during the exit animation. */
export type SheetEntry = { key: number; ownerId: string; isOpen: boolean; content: SheetContent };

export type SheetState = {
  entries: SheetEntry[];
  presentSheet: (ownerId: string, content: SheetContent) => void;
  dismissSheet: (ownerId: string) => void;
  removeEntry: (key: number) => void;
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
    };
  });
}

/** The key of the topmost open sheet, or undefined when none is open. */
export function selectActiveKey({ entries }: SheetState): number | undefined {
  return entries.filter((entry) => entry.isOpen).at(-1)?.key;
}
