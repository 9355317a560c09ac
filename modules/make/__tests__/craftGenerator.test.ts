import type { CraftOptions } from '@/printables/crafts';

import { craftGenerator } from '../crafts/craftGenerator';

jest.mock('@/services/ids', () => ({ createSeed: () => 1 }));

const OPTIONS: CraftOptions = { ageBand: '4–5', interests: [], difficulty: 'easy' };

test('the next craft has another design, even from the same random seed', () => {
  const first = craftGenerator.takeItem(OPTIONS);
  expect(craftGenerator.takeItem(OPTIONS).designId).not.toBe(first.designId);
});
