import {
  createArc,
  createPolygon,
  createScallops,
  createTube,
  drawInk,
  drawShape,
  joinCurves,
  mirrorPart,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';

import { type PartContext, pickExpression } from '../context';
import { drawElfHat, drawElfShoe } from '../elf';
import { drawFace } from '../face';
import { drawStickArm } from './stickArm';

const CHIP_CENTERS = '-40,-104 -46,-85 -38,-59 -22,-55 -13,-41 6,-50 22,-43 35,-59 -6,-112 12,-115';

/** A chocolate chip cookie in a stocking cap. */
export function drawBigCookie(context: PartContext): Part {
  const chip = createPolygon('-4.5,-2.5 1.5,-5 5,1.5 -2,4.5', 2.5);
  const bite = createScallops('54,-88 39,-97 46,-116', 3, 0.35);
  const outline = joinCurves(
    createArc('46,-116 28,-133 0,-140 -39,-124 -55,-86 -39,-47 0,-32 39,-47 54,-88'),
    bite,
  );
  const hat = drawElfHat({ hat: 'floppy', hatColor: 'red', isPlain: context.detailLevel === 0 });
  return [
    mirrorPart([
      drawShape(createTube('16,-40 16,-16', 11), 'brown'),
      transformPart(drawElfShoe(), { x: 16, y: -14 }),
      drawStickArm('42,-64 52,-56 55,-45'),
    ]),
    drawShape(outline, 'tan'),
    parseKnots(CHIP_CENTERS).map(([x, y], index) =>
      transformPart(drawInk(chip), { x, y, rotation: index * 70 }),
    ),
    transformPart(drawFace(pickExpression(context)), { y: -99, scale: 1.25 }),
    transformPart(hat, { x: -2, y: -107, scale: 1.08, rotation: -7 }),
  ];
}
