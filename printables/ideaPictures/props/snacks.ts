import {
  createBlob,
  createBox,
  createOval,
  createScallops,
  createSymmetricBlob,
  createTube,
  drawDashedLine,
  drawShape,
  drawStripes,
  drawTint,
  getItem,
  mapRange,
  mirrorPart,
  type Part,
  transformCurve,
  transformPart,
} from '@/printables/kit';
import { drawCupcake } from '@/printables/parts/kitchen/sweets';

import {
  drawBlob,
  drawBox,
  drawDots,
  drawLines,
  drawOval,
  drawPolygon,
  drawSymmetric,
  drawText,
  getCycleColor,
  repeatPart,
  tintBox,
  tintOval,
  tintPolygon,
} from '../shapes';
import { createPartContext } from './partContext';
import type { PropCatalog } from './types';

const SPRINKLE_COUNT = 54;
/** Successive multiples of this angle, in radians, spread points evenly over a disc. */
const GOLDEN_ANGLE = 2.4;

function drawSprinkle(index: number): Part {
  const distance = Math.sqrt((index + 22) / (SPRINKLE_COUNT + 22));
  return transformPart(drawLines('-3,0 3,0', getCycleColor(index % 5)), {
    x: Math.cos(index * GOLDEN_ANGLE) * distance * 76,
    y: Math.sin(index * GOLDEN_ANGLE) * distance * 44,
    rotation: index * 50,
  });
}

export const SNACKS = {
  marshmallow: () => [
    drawBox(-15, -14, 30, 28, 'white', 8),
    drawLines('-10,-7 0,-4 10,-7', 'blush'),
  ],
  cerealRing: ({ index }) => [
    drawOval(0, 0, 12, 9.5, getItem(['gold', 'pink', 'tan'] as const, index % 3)),
    drawOval(0, -0.5, 4, 2.5, 'brown'),
  ],
  /** 130 tall. */
  cerealBox: () => [
    drawBox(-44, -130, 88, 130, 'red'),
    drawDots('0,-50', 32, 'butter'),
    drawText('CEREAL', 0, -108, 13, 'white'),
    repeatPart(drawOval(0, 0, 8, 7, 'gold'), '-13,-55 13,-55 0,-60'),
    drawSymmetric('0,-52! 26,-52! 16,-32 0,-28', 'blue'),
  ],
  /** The origin is its foot, and it is 110 tall. */
  candyCane: () => {
    const cane = createTube('0,0 0,-84 16,-104 32,-84', 12);
    return [drawShape(cane), drawStripes(cane, 8, 'red', 0.015)];
  },
  /** Has one bite missing. */
  cookie: () => [
    drawBlob('6,-23! 8,-13! 14,-8! 23,-6! 18,15 -4,23 -22,8 -16,-17', 'tan'),
    drawDots('-9,-8 -8,10 8,7', 3.4, 'chocolate'),
  ],
  crumb: ({ color = 'wood' }) => tintPolygon('-3,-2 2,-3 4,2 -2,3', color),
  cracker: () => [
    drawBox(-19, -19, 38, 38, 'gold', 5),
    drawLines('-8,-8 -8,-7.5|8,-8 8,-7.5|0,0 0,0.5|-8,8 -8,8.5|8,8 8,8.5', 'brown'),
  ],
  /** A slice, spanning x ±52 and y ±50. */
  bread: () => {
    const slice = createSymmetricBlob('0,-50 38,-46 53,-26 44,-10! 45,48! 0,49');
    return [drawShape(slice, 'wood'), drawTint(transformCurve(slice, { scale: 0.85 }), 'cream')];
  },
  /** Striped like a life ring, 88 tall. */
  bagel: () => [
    drawOval(0, -44, 45, 45, 'tan'),
    [45, 135, 225, 315].map((rotation) =>
      transformPart(drawBlob('-6,-16! -15,-42.4! 0,-45 15,-42.4! 6,-16!', 'red'), {
        y: -44,
        rotation,
      }),
    ),
    drawOval(0, -44, 18, 18, 'sand'),
    drawLines(
      '-4,-79 0,-80|2,-70 6,-69|-35,-47 -34,-51|-29,-39 -26,-36|29,-50 32,-47|34,-40 33,-36|-5,-17 -1,-18|2,-9 6,-10',
      'cream',
    ),
  ],
  popcorn: ({ index }) =>
    drawShape(createScallops(createOval(0, 0, 8), 5, 0.7), index % 3 === 0 ? 'butter' : 'white'),
  /** A heap of small food: 70 tall, spanning x ±110. */
  heap: ({ color = 'cream' }) =>
    drawShape(
      createScallops(createBlob('-110,-4! -64,-50 0,-68 64,-44 110,-4! 0,-2'), 24, 0.5),
      color,
    ),
  /** Lies along x, 100 long. */
  pretzel: () => [
    drawBox(-50, -6, 100, 12, 'brown', 6),
    drawLines('-30,-1 -29,-1|-4,1 -3,1|26,-1 27,-1', 'white'),
  ],
  raisin: () => drawOval(0, 0, 10, 7.5, 'chocolate'),
  ant: () => [
    drawLines('-7,-8 -11,0|0,-8 0,0|6,-8 10,0|10,-18 15,-26'),
    drawOval(0, -13, 13, 8, 'chocolate'),
    drawDots('7,-15', 2, 'white'),
  ],
  /** 70 tall. */
  walnut: () => [
    drawSymmetric('0,-74! 26,-62 36,-34 24,-7 0,0', 'wood'),
    drawLines(
      '0,-72 0,-56|0,-14 0,-2|-20,-58 -27,-42 -23,-30 -25,-20|20,-58 27,-42 23,-30 25,-20',
      'brown',
    ),
  ],
  /** Spans x ±100 and y ±62. */
  sprinklePlate: () => [
    drawOval(0, 0, 100, 62),
    tintOval(0, 0, 84, 50, 'blush'),
    mapRange(SPRINKLE_COUNT, drawSprinkle),
    tintPolygon(
      '-28,-19 -19,-19 -19,-4 -5,-4 -5,-19 4,-19 4,19 -5,19 -5,4 -19,4 -19,19 -28,19',
      'darkRed',
    ),
    tintBox(16, -19, 9, 38, 'darkRed'),
  ],
  cupcake: () => drawCupcake(createPartContext()),
  /** Lies along x, 170 long. */
  barbell: () => [
    drawBox(-60, -4, 120, 8, 'red'),
    mirrorPart([drawBox(46, -26, 42, 52, 'white', 12), drawLines('76,-17 72,0 76,17', 'blush')]),
  ],
  /** Only a dashed outline, 200 tall and spanning x ±74. */
  invisibleCake: () => [
    [74, 54, 34].map((halfWidth, index) => {
      const top = -56 * (index + 1);
      const tier = createBox(-halfWidth, top, halfWidth * 2, 56, 10);
      const frosting = createScallops(
        [
          [halfWidth, top + 14],
          [-halfWidth, top + 14],
        ],
        5 - index,
      );
      return [
        drawTint(tier, 'white'),
        drawDashedLine(tier, 'darkRed'),
        drawDashedLine(frosting, 'darkRed'),
      ];
    }),
    drawDashedLine('0,-170 0,-200', 'darkRed'),
  ],
  /** Tipped over, with its neck to the right. */
  syrupBottle: () => [
    drawPolygon('-40,-22 14,-22 28,-8 44,-8 44,8 28,8 14,22 -40,22', 'brown', 6),
    drawBox(-32, -13, 46, 26, 'cream'),
    drawText('MAPLE', -9, 0, 8, 'ink'),
  ],
} satisfies PropCatalog;
