import {
  createBlob,
  createBox,
  createOval,
  createPolygon,
  createStar,
  createSymmetricBlob,
  createTube,
  drawDetail,
  drawInk,
  drawLine,
  drawShape,
  drawStripes,
  mirrorPart,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawBow, drawSmallScarf, drawTopHat } from '../clothing';
import type { PartContext } from '../context';
import { drawSnowDrift } from './snowDrift';

// Yard parts stand on their origin. Those on posts are 75 to 100 tall and within x ±20.

export function drawLamppost({ detailLevel }: PartContext): Part {
  return [
    drawShape(createBox(-3.3, -68, 6.6, 62), 'pine'),
    drawShape(createPolygon('-6,-14 6,-14 10,0 -10,0', 2), 'pine'),
    drawShape(createPolygon('-13,-88 13,-88 8,-66 -8,-66', 1), 'butter'),
    drawDetail(createBlob('0,-83! 4.4,-74 0,-69.5 -4.4,-74'), 'orange'),
    drawShape(createPolygon('0,-102 19,-87 -19,-87', 3), 'pine'),
    detailLevel > 0 && transformPart(drawBow(), { y: -48, scale: 0.8 }),
    drawSnowDrift(10),
  ];
}

export function drawSignpost(): Part {
  const pole = createTube('0,-3 0,-78', 9);
  return [
    drawShape(pole),
    drawStripes(pole, 6, 'red', 0.03),
    drawShape(createOval(0, -83, 8), 'gold'),
    drawShape(createPolygon('-19,-70 12,-70 22,-60 12,-50 -19,-50', 2), 'tan'),
    drawDetail(createStar(-1, -59.6, 7), 'cream'),
    drawSnowDrift(6),
  ];
}

export function drawMailbox(): Part {
  return [
    drawShape(createBox(-4, -42, 8, 40), 'wood'),
    drawShape(createBlob('-19,-40! -19,-55 -10,-65! 10,-65! 19,-55 19,-40!'), 'red'),
    drawDetail(createBlob('-19,-40! -19,-55 -10,-65 -1,-55 -1,-40!'), 'darkRed'),
    drawLine('-14,-53 -6,-53'),
    drawShape(createPolygon('6,-50 6,-80 21,-80 21,-70 10.5,-70 10.5,-50', 1), 'gold'),
    drawSnowDrift(6),
  ];
}

export function drawBirdhouse(): Part {
  return [
    drawShape(createBox(-3.5, -52, 7, 50), 'wood'),
    drawShape(createPolygon('-12,-50 -15,-72 0,-85 15,-72 12,-50', 1), 'sky'),
    drawDetail(createOval(0, -67, 5.5), 'navy'),
    drawInk(createOval(0, -56.5, 1.5)),
    drawShape(createPolygon('0,-92 22,-73 17,-67 0,-82 -17,-67 -22,-73', 2.5), 'snow'),
    drawSnowDrift(6),
  ];
}

/** 66 tall. */
export function drawLittleSnowman(): Part {
  return [
    mirrorPart([drawLine('14,-23 26,-32'), drawLine('21.5,-28.6 22,-35')]),
    drawShape(createSymmetricBlob('0,-32 14,-27 19,-13 13,-2 0,0'), 'snow'),
    [-17, -9].map((y) => drawInk(createOval(-2, y, 1.8))),
    transformPart(drawSmallScarf(11), { y: -27 }),
    drawShape(createOval(0, -41, 15, 13), 'snow'),
    mirrorPart(drawInk(createOval(6, -44, 1.7, 2.1))),
    drawInk(createPolygon('-1.5,-41.5 6,-39.4 -1.5,-38', 0.8)),
    drawLine('-5,-35.5 0,-33 5,-35.5'),
    transformPart(drawTopHat(), { y: -52, scale: 0.4, rotation: -6 }),
  ];
}

/** 28 tall. */
export function drawSnowballs(): Part {
  return parseKnots('0,-21 -8.5,-8 8.5,-8').map(([x, y]) => [
    drawShape(createOval(x, y, 8.8), 'snow'),
    drawLine([
      [x - 4.8, y - 1],
      [x - 3.6, y - 3.6],
      [x - 1, y - 4.8],
    ]),
  ]);
}

/** 30 tall, spanning x ±27. */
export function drawFence(): Part {
  return [
    drawShape(createBox(-28, -18, 56, 7, 1), 'tan'),
    [-17, 0, 17].map((x) =>
      transformPart(drawShape(createPolygon('-5,0 -5,-24 0,-31 5,-24 5,0', 1), 'tan'), { x }),
    ),
  ];
}

/** 24 tall, spanning x ±27. */
export function drawSled(): Part {
  return [
    [-17, 4].map((x) => drawShape(createBox(x, -16, 7, 13, 0), 'wood')),
    drawShape(createTube('-25,-3 -5,-3 14,-3 24,-9 24,-19 19,-22', 5.5), 'red'),
    drawShape(createBox(-25, -21, 42, 7.5, 3), 'tan'),
  ];
}
