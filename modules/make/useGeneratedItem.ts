import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { runWhenIdle } from '@/services/scheduling';

import type { ItemGenerator } from './itemGenerator';

/** For a form: prepares the item for `options` in idle time while the screen is focused. */
export function usePreparedItem<Options>(
  generator: ItemGenerator<Options, unknown>,
  options: Options,
): void {
  useFocusEffect(() => runWhenIdle(() => generator.prepareItem(options)));
}

/** For a result screen: returns an item and a function that replaces it with the next one. */
export function useGeneratedItem<Options, Item>(
  generator: ItemGenerator<Options, Item>,
  options: Options,
): [item: Item, regenerateItem: () => void] {
  const [item, setItem] = useState(() => generator.takeItem(options));
  useEffect(() => runWhenIdle(() => generator.prepareItem(options)), [generator, options, item]);
  return [item, () => setItem(generator.takeItem(options))];
}
