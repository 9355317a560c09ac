import { generateCraft, type CraftOptions } from '@/printables/crafts';

import { createCraftSeed, recordShownDesign } from '../crafts/craftSeeds';

jest.mock('@/services/ids', () => ({ createSeed: () => 1 }));

const OPTIONS: CraftOptions = { ageBand: '4–5', interests: [], difficulty: 'easy' };

function generateDesignId(): string {
  return generateCraft({ ...OPTIONS, seed: createCraftSeed(OPTIONS) }).designId;
}

it('skips a random seed that would repeat the design shown last', () => {
  const shownDesignId = generateDesignId();
  recordShownDesign(shownDesignId);
  expect(generateDesignId()).not.toBe(shownDesignId);
});
