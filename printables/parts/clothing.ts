import {
  type ColorRole,
  createBlob,
  createBox,
  createOval,
  createPolygon,
  createScallops,
  createSymmetricBlob,
  createTube,
  drawDetail,
  drawLine,
  drawShape,
  drawStripes,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import type { PartContext } from './context';

/** Rests on y 0 and spans x ±18. */
export function drawBow(color: ColorRole = 'red'): Part {
  return [
    mirrorPart([
      drawShape(createBlob('0,0! 6,-10 15,-13 18,-6 12,0'), color),
      drawLine('3,-2.5 7,-5 10.5,-6.5'),
    ]),
    drawShape(createOval(0, -3, 4.4), color),
  ];
}

/** Centered on the origin, spanning x ±20. */
export function drawBowTie(): Part {
  return [
    mirrorPart(drawShape(createPolygon('0,0 21,-12 21,12', 5), 'red')),
    drawShape(createOval(0, 0, 5.5), 'red'),
  ];
}

/** For a main subject. The origin is the front of the neck. */
export function drawScarfLoop({ detailLevel }: PartContext, halfWidth: number): Part {
  const loop = createTube(
    [
      [-halfWidth, -7],
      [0, 1],
      [halfWidth, -7],
    ],
    16,
  );
  return [
    drawShape(loop, 'red'),
    detailLevel > 0 && drawStripes(loop, 2 + detailLevel * 2, 'cream'),
  ];
}

export function drawScarf(context: PartContext, halfWidth: number): Part {
  const tail = createTube('0,0 7,16 9,34', 15, 18);
  return [
    transformPart([drawShape(tail, 'red'), drawStripes(tail, 2, 'cream')], { x: halfWidth * 0.6 }),
    drawScarfLoop(context, halfWidth),
  ];
}

/** For an animal. The origin is the front of the neck. */
export function drawSmallScarf(halfWidth: number): Part {
  return [
    drawShape(createPolygon('3,0 10,-1 13,13 5,14', 1.5), 'red'),
    drawShape(
      createTube(
        [
          [-halfWidth, -2],
          [0, 1],
          [halfWidth, -2],
        ],
        6.5,
      ),
      'red',
    ),
  ];
}

/** The origin is the middle of the cuff, which spans x ±40. The top is at y -48. */
export function drawBobbleHat({ detailLevel }: PartContext): Part {
  const cuff = createTube('-32,3 0,-2 32,3', 15);
  return [
    drawShape(createScallops(createOval(0, -38, 9), 8), 'cream'),
    drawShape(createSymmetricBlob('0,-33 23,-24 34,0! 0,0!'), 'blue'),
    detailLevel > 0 && [
      drawDetail(createOval(0, -21, 5), 'cream'),
      mirrorPart(drawDetail(createOval(16, -17.5, 4.2), 'cream')),
    ],
    drawShape(cuff, 'sky'),
    detailLevel > 0 && drawStripes(cuff, 6),
  ];
}

/** The origin is the middle of the brim, which spans x ±40. The top is at y -42. */
export function drawTopHat(): Part {
  return [
    drawShape(createPolygon('-28,-42 28,-42 23,0 -23,0', 5), 'charcoal'),
    drawDetail(createPolygon('-25.1,-18 25.1,-18 23,0 -23,0'), 'red'),
    drawShape(createBox(-40, -6, 80, 12, 6), 'charcoal'),
  ];
}
