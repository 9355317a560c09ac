import { startTransition, useState } from 'react';
import type { ViewToken } from 'react-native';

/** Tracks the indexes of a FlatList's first and last visible items. */
export function useVisibleRange() {
  const [visibleRange, setVisibleRange] = useState({ first: 0, last: 0 });

  // FlatList rejects a callback that changes between renders.
  const [onViewableItemsChanged] = useState(
    () =>
      ({ viewableItems }: { viewableItems: ViewToken[] }) => {
        const first = viewableItems[0]?.index ?? 0;
        const last = viewableItems.at(-1)?.index ?? 0;
        startTransition(() => setVisibleRange({ first, last }));
      },
  );

  return { visibleRange, onViewableItemsChanged };
}
