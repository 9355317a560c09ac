import isDeepEqual from 'fast-deep-equal';

export type ItemGenerator<Options, Item> = {
  /** Generates the next item ahead of time, unless one for equal `options` is ready. */
  prepareItem(options: Options): Item;
  /** Returns a new item each time. */
  takeItem(options: Options): Item;
};

/** Drawing an item takes longer than a frame, so the next one is kept ready for Generate. */
export function createItemGenerator<Options, Item>(
  generateItem: (options: Options, lastTakenItem: Item | undefined) => Item,
): ItemGenerator<Options, Item> {
  let prepared: { options: Options; item: Item } | undefined;
  let lastTakenItem: Item | undefined;

  function prepareItem(options: Options): Item {
    if (!prepared || !isDeepEqual(prepared.options, options)) {
      prepared = { options, item: generateItem(options, lastTakenItem) };
    }
    return prepared.item;
  }

  function takeItem(options: Options): Item {
    lastTakenItem = prepareItem(options);
    prepared = undefined;
    return lastTakenItem;
  }

  return { prepareItem, takeItem };
}
