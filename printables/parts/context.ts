import type { Random } from '@/domain/random';

import type { Expression } from './face';

export type PartContext = {
  /** Picks the part's variants. */
  random: Random;
  /** At 0, a part is drawn with its fewest and largest pieces. */
  detailLevel: 0 | 1 | 2;
};

export function pickExpression({ random }: PartContext): Expression {
  return random.pickItem(['smile', 'smile', 'grin', 'grin', 'wink', 'laugh']);
}
