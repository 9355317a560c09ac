import { createTube, drawShape, type Knots, type Part, transformPart } from '@/printables/kit';

import { drawElfMitten } from '../elf';

export function drawStickArm(spine: Knots): Part {
  const arm = createTube(spine, 9);
  return [drawShape(arm, 'brown'), transformPart(drawElfMitten(), arm.tip)];
}
