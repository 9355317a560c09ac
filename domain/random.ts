import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Seeds fit a PostgreSQL `integer` column. */
export const MAX_SEED = 2 ** 31 - 1;

export type Random = {
  /** Returns an integer from `min` to `max`, both inclusive. */
  pickInteger(min: number, max: number): number;
  /** Throws if `items` is empty. */
  pickItem<Item>(items: readonly Item[]): Item;
};

/** Returns a generator whose sequence depends on `seed` alone, on every JavaScript engine. */
export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Without a jump, the first outputs of consecutive seeds are correlated.
  generator.jump();

  const pickInteger = (min: number, max: number) => uniformInt(generator, min, max);

  function pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new RangeError('pickItem: items must not be empty');
    return items[pickInteger(0, items.length - 1)] as Item;
  }

  return { pickInteger, pickItem };
}
