import type { ColoringPage } from '@/domain/records';
import { generateColoringPage } from '@/printables/coloring';
import { createSeed } from '@/services/ids';

import { createItemGenerator } from '../itemGenerator';

export type ColoringChoices = Pick<ColoringPage, 'theme' | 'complexity'>;

export const coloringPageGenerator = createItemGenerator((choices: ColoringChoices) => {
  const request = { ...choices, seed: createSeed() };
  return { ...request, svg: generateColoringPage(request) };
});
