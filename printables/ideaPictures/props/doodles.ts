import {
  createArc,
  createArch,
  createOval,
  type Curve,
  drawDashedLine,
  drawLine,
  drawShape,
  mirrorPart,
  transformPart,
} from '@/printables/kit';
import { drawDotFace } from '@/printables/parts/face';

import {
  drawBlob,
  drawBox,
  drawDots,
  drawLines,
  drawOval,
  drawPolygon,
  drawText,
  repeatPart,
  tintBlob,
} from '../shapes';
import type { PropCatalog } from './types';

function createRainbowArc(radius: number): Curve {
  return createArc([
    [-radius, 28],
    [-radius * 0.7, 28 - radius * 0.76],
    [0, 28 - radius * 1.08],
    [radius * 0.7, 28 - radius * 0.76],
    [radius, 28],
  ]);
}

/** Crayon and marker drawings. Each fits a `sheet` or a `page`. */
export const DOODLES = {
  muscleDoodle: () => [
    mirrorPart([
      drawBlob('10,-8! 20,-16 27,-10! 26,-28 37,-30 41,-4 30,6 12,8!', 'lime'),
      drawLines('6,32 10,50! 20,50', 'red'),
    ]),
    drawPolygon('-20,-10 20,-10 9,32 -9,32', 'lime'),
    drawOval(0, -22, 13, 13, 'skin'),
    drawPolygon('-13,-30 0,-54 13,-30', 'lime'),
    transformPart(drawDotFace(), { y: -23, scale: 0.75 }),
  ],
  rainbowDoodle: () => [
    tintBlob('-52,28! -36,-12 0,-28! 0,-15! -28,-2 -40,28!', 'red'),
    [52, 40, 28, 16].map((radius) => drawLine(createRainbowArc(radius))),
  ],
  snowmanDoodle: () => [
    drawOval(0, 14, 17, 19),
    drawOval(0, -16, 13, 13),
    drawDots('-8,-12 8,-12', 3.5, 'pink'),
    drawDots('-4,-19 4,-19 0,-10', 1.6),
    drawLines('-17,4 -3,20|17,4 3,20'),
  ],
  houseDoodle: () =>
    drawLines('-26,44 -26,-8! 26,-8! 26,44! -26,44! 26,-8! 0,-42! -26,-8! 26,44', 'red'),
  reindeerDoodle: () => [
    drawLines(
      '-30,26 -24,0! 14,0! 20,26|-16,0 -14,26|8,0 6,26|14,0 24,-14! 36,-10|24,-14 16,-34|20,-24 10,-26|24,-14 30,-34|-24,0 -32,-8',
      'brown',
    ),
    drawDots('38,-10', 4.5, 'red'),
  ],
  mapDoodle: () => [
    drawDashedLine('-46,30 -30,-18 -4,-22 -8,18 18,26 34,-8', 'navy'),
    drawLines('28,-32 46,-14|46,-32 28,-14', 'red'),
    drawLines('30,34 40,18! 50,34|-52,-22 -45,-36! -38,-22', 'green'),
  ],
  rebusDoodle: () => [
    drawBlob('-54,-18! -39,-28 -24,-18! -39,-8'),
    drawDots('-39,-18', 6, 'blue'),
    mirrorPart(drawOval(5, -31, 5, 7, 'ice')),
    drawOval(0, -17, 14, 10, 'yellow'),
    drawLines('-4,-25 -4,-9|4,-25 4,-9', 'charcoal'),
    drawBlob('26,-6! 30,-26 52,-32! 48,-12', 'lime'),
    drawLines('24,-4 42,-22'),
    drawText('N + U', 0, 20, 20),
  ],
  gridDoodle: () => drawLines('-16,-38 -16,38|16,-38 16,38|-48,-14 48,-14|-48,14 48,14', 'navy'),
  targetDoodle: () => [
    drawDots('0,0', 40, 'red'),
    drawDots('0,0', 27, 'white'),
    drawDots('0,0', 14, 'red'),
  ],
  /** Stands on its origin, 100 tall. */
  doorDoodle: () => [
    drawShape(createArch(0, 0, 66, 100), 'red'),
    drawLine(createOval(0, -66, 13), 'lime'),
    drawOval(20, -38, 4.5, 4.5, 'yellow'),
  ],
  /** For the side of a `shoebox`, with the same origin. */
  busDoodle: () => [
    repeatPart(drawBox(-16, -58, 32, 24, 'ice'), '-62,0 -21,0 21,0 62,0'),
    mirrorPart(drawOval(54, -6, 17, 17, 'charcoal')),
    drawDots('-54,-6 54,-6', 6, 'cream'),
  ],
  /** A shoebox on end. The screen spans x -112 to 84 and y -196 to -16. */
  television: ({ holds }) => [
    drawLines('-34,-240 0,-210! 40,-244'),
    drawBox(-126, -210, 252, 210, 'orange', 10),
    drawBox(-112, -196, 196, 180, 'ice', 18),
    holds,
    repeatPart([drawOval(0, 0, 12, 12, 'cream'), drawLines('0,0 6,-8')], '105,-164 105,-126'),
    drawLines('95,-70 115,-70|95,-58 115,-58|95,-46 115,-46'),
  ],
  nineDotsDoodle: () => [
    drawLines('-28,28 -28,-28! 28,-28! 6,-6', 'red'),
    drawDots('-28,-28 0,-28 28,-28 -28,0 0,0 28,0 -28,28 0,28 28,28', 5, 'navy'),
  ],
} satisfies PropCatalog;
