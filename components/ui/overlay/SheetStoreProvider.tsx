import { createContext, use, useState, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { createSheetStore, type SheetState } from './sheetStore';

type SheetStoreProviderProps = { children: ReactNode };

const SheetStoreContext = createContext<StoreApi<SheetState> | null>(null);

export function SheetStoreProvider({ children }: SheetStoreProviderProps) {
  const [store] = useState(createSheetStore);
  return <SheetStoreContext value={store}>{children}</SheetStoreContext>;
}

export function useSheetStore<Selected>(selector: (state: SheetState) => Selected): Selected {
  const store = use(SheetStoreContext);
  if (!store) throw new Error('Sheet and SheetHost must be rendered inside UiProvider.');
  return useStore(store, selector);
}
