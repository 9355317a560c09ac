import {
  type ColorRole,
  createBlob,
  createBox,
  createHeart,
  createOval,
  createPolygon,
  createPolyline,
  createScallops,
  createStar,
  createSymmetricBlob,
  createTube,
  drawDetail,
  drawInk,
  drawLine,
  drawShape,
  drawTrimmedLine,
  mirrorPart,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';

import type { PartContext } from '../context';
import { drawDotFace } from '../face';
import { drawShelfBoard } from '../indoors/wallDecor';
import { drawChipCookie } from './sweets';

// Cookware stands on its origin, within x ±26. Bottles and jars are about 70 tall, the rest 50.

export function drawMixingBowl({ detailLevel }: PartContext): Part {
  return [
    drawShape(createTube('6,-28 18,-52', 6), 'tan'),
    drawShape(createScallops(createOval(0, -29, 20, 7), 7, 0.35), 'cream'),
    drawShape(createBox(-12, -6, 24, 6), 'blue'),
    drawShape(createSymmetricBlob('0,-26! 24,-26! 20,-12 11,-5! 0,-5!'), 'sky'),
    detailLevel > 0 && [-11, 0, 11].map((x) => drawDetail(createOval(x, -15, 3.7))),
    drawShape(createBox(-26, -30, 52, 7, 3.5), 'blue'),
  ];
}

export function drawCocoaMug(): Part {
  return [
    drawShape(createTube('12,-25 21,-24 23,-15 12,-8', 6), 'red'),
    drawShape(
      createBlob('-19,-30! -18,-38 -12,-40! -9,-46 -3,-47! 0,-53! 6,-47 6,-41! 12,-38 13,-30!'),
      'cream',
    ),
    drawLine('-12,-40 -4,-38.5 2,-39.5'),
    drawShape(createBlob('-21,-31! 15,-31! 14,-8 7,0! -13,0! -20,-8'), 'red'),
    transformPart(drawDotFace(), { x: -3, y: -19 }),
  ];
}

export function drawTeapot({ random }: PartContext): Part {
  return [
    drawShape(createTube('-14,-28 -23,-28 -25,-18 -15,-9', 5.5), 'teal'),
    drawShape(createBlob('14,-22! 20,-25 22,-33! 29,-33! 25,-17 14,-8!'), 'teal'),
    drawShape(createOval(0, -44, 4.2), 'gold'),
    drawShape(createOval(0, -33, 12, 8), 'cream'),
    drawShape(createSymmetricBlob('0,-33! 12,-33! 19,-17 12,0! 0,0!'), 'teal'),
    drawDetail(random.pickItem([createHeart, createStar])(0, -16, 9), 'cream'),
  ];
}

export function drawMilkBottle({ detailLevel }: PartContext): Part {
  const bottle = createSymmetricBlob('0,-56! 10,-56! 11,-47 17,-36 17.5,-20 17,-4 13,0! 0,0!');
  return [
    drawShape(createTube('2,-54 4,-68 7,-73 15,-75', 5), 'red'),
    drawShape(bottle),
    detailLevel > 0 && drawTrimmedLine(bottle, '-20,-37 -7,-40 7,-36 20,-39'),
    transformPart(drawDotFace(), { y: -23 }),
    drawShape(createBox(-13, -60, 26, 7, 3.5), 'sky'),
  ];
}

export function drawCookieJar({ detailLevel }: PartContext): Part {
  const cookiePositions = detailLevel === 0 ? '0,-9' : '-10,-3 10,-3 0,-21';
  return [
    drawShape(createOval(0, -64, 5.5), 'red'),
    drawShape(createOval(0, -52, 17, 9), 'red'),
    drawShape(createSymmetricBlob('0,-48! 17,-48! 24,-36 24.5,-12 18,0! 0,0!'), 'ice'),
    parseKnots(cookiePositions).map(([x, y]) =>
      transformPart(drawChipCookie(), { x, y, scale: detailLevel === 0 ? 0.95 : 0.66 }),
    ),
    drawShape(createBox(-21, -53, 42, 7, 3.5), 'red'),
  ];
}

export function drawFlourBag(): Part {
  return [
    drawShape(createScallops(createOval(0, -55, 15, 8), 6, 0.3)),
    drawShape(createSymmetricBlob('0,-48! 19,-48! 22,-22 21,-7 23,0! 0,0'), 'sand'),
    drawDetail(createOval(0, -23, 13, 16), 'cream'),
    drawLine('0,-11 0,-34'),
    [-16, -22, -28].map((y) =>
      drawLine(
        createPolyline([
          [-5, y - 4],
          [0, y],
          [5, y - 4],
        ]),
      ),
    ),
    drawShape(createBox(-23, -55, 46, 10, 4), 'sand'),
  ];
}

/** Lies flat: 15 tall, spanning x ±34. */
export function drawRollingPin(): Part {
  return [
    mirrorPart(drawShape(createTube('20,-7.5 31,-7.5', 5.5, 8), 'red')),
    drawShape(createBox(-21, -15, 42, 15, 4), 'tan'),
    drawLine('-14,-10.5 2,-10.5'),
  ];
}

/** Lies flat: 18 tall, spanning x ±34. */
export function drawWhisk(): Part {
  return [
    drawShape(createBlob('-4,-9! 20,-19 33,-9 20,1'), 'silver'),
    drawDetail(createBlob('-4,-9! 21,-13 33,-9 21,-5')),
    drawShape(createTube('-30,-9 -4,-9', 8, 6.5), 'red'),
  ];
}

/** Centered on its origin, spanning x ±60. */
export function drawPlate(): Part {
  return [drawShape(createOval(0, 0, 60, 15)), drawDetail(createOval(0, -1, 49, 9.5), 'ice')];
}

/** Centered on its origin, spanning x ±60. */
export function drawBakingSheet(): Part {
  return [
    drawShape(createPolygon('-52,-15 52,-15 63,14 -63,14', 6), 'gray'),
    drawDetail(createPolygon('-47,-10 47,-10 54,9 -54,9', 4), 'silver'),
  ];
}

/** A wall part, centered on its origin. */
export function drawJarShelf({ detailLevel }: PartContext): Part {
  const drawJar = (x: number, height: number, color: ColorRole): Part => [
    drawShape(createBox(x - 9.5, 8 - height, 19, height + 2, 5), color),
    detailLevel > 0 && drawDetail(createHeart(x, 8.5 - height / 2, 5), 'cream'),
    drawShape(createBox(x - 8, 2.5 - height, 16, 6), 'silver'),
  ];
  return [
    drawJar(-23, 22, 'red'),
    drawJar(0, 30, 'gold'),
    drawJar(23, 22, 'purple'),
    drawShelfBoard(),
  ];
}

/** A wall part, centered on its origin. */
export function drawUtensilRack(): Part {
  return [
    drawShape(createTube('-26,-22 -26,4', 5.5), 'tan'),
    drawShape(createOval(-26, 10, 7, 10), 'tan'),
    drawShape(createTube('-1,-22 -1,2', 6.5), 'charcoal'),
    drawShape(createOval(-1, 13, 14.5), 'slate'),
    drawDetail(createOval(-1, 13, 9.5), 'gray'),
    drawShape(createTube('25,-22 25,2', 5.5), 'red'),
    drawShape(createPolygon('19,0 31,0 33,20 17,20', 3), 'silver'),
    [22.7, 27.3].map((x) =>
      drawLine([
        [x, 6],
        [x, 15],
      ]),
    ),
    drawShape(createBox(-35, -26, 70, 8, 4), 'wood'),
    [-26, -1, 25].map((x) => drawInk(createOval(x, -22, 1.4))),
  ];
}
