import {
  createBlob,
  createBox,
  createOval,
  createSymmetricBlob,
  createTube,
  drawDetail,
  drawLine,
  drawShape,
  type Knots,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import type { PartContext } from '../context';
import { drawEyes, type Expression } from '../face';

/** The origin is the middle of the face. The antlers reach y -73 and the ears x ±54. */
export function drawReindeerHead(expression: Expression): Part {
  const antler = createBlob(
    '9,-26! 10,-42 6,-56 11,-64 19,-59 21,-51! 26,-58 28,-69 36,-73 41,-65 37,-55! 46,-55 51,-48 45,-41 30,-37 23,-22!',
  );
  return [
    mirrorPart([
      drawShape(antler, 'sand'),
      drawShape(createBlob('26,-18! 41,-26 55,-23! 47,-9 30,-4!'), 'wood'),
      drawLine('33,-12 39,-16 45,-18'),
    ]),
    drawShape(createSymmetricBlob('0,-33 24,-26 34,-4 33,16 0,34'), 'wood'),
    drawShape(createOval(0, 20, 27, 18), 'sand'),
    transformPart(drawEyes(expression), { y: -14 }),
    drawShape(createOval(0, 10, 10, 8.5), 'red'),
    drawLine('-11,24 0,30 11,24'),
  ];
}

function drawLeg(spine: Knots): Part {
  const leg = createTube(spine, 9, 7);
  return [
    drawShape(leg, 'wood'),
    transformPart(drawShape(createBox(-4.5, -4.5, 9, 6.5, 1.5), 'chocolate'), leg.tip),
  ];
}

function drawFigure({ detailLevel }: PartContext, legSpines: readonly Knots[]): Part {
  return [
    legSpines.map(drawLeg),
    drawShape(createBlob('-22,-36! -30,-38 -32,-47! -23,-45 -18,-39!'), 'cream'),
    drawShape(createBlob('-26,-30 -18,-41 0,-41! 4,-52! 20,-50! 21,-30 12,-18 -16,-18'), 'wood'),
    detailLevel > 0 && drawDetail(createBlob('-16,-41.6! -1,-41! -2,-30 -9,-27 -16,-31'), 'green'),
    drawShape(createTube('3,-44 11,-40 20,-42', 6), 'red'),
    transformPart(drawReindeerHead('smile'), { x: 12, y: -60, scale: 0.46, rotation: 5 }),
  ];
}

/** Faces right, 94 tall, spanning x ±35. */
export function drawReindeer(context: PartContext): Part {
  return drawFigure(context, ['-9,-24 -9,-5', '4,-24 4,-5', '-19,-26 -21,-4', '14,-26 16,-4']);
}

/** Its rein trails to the lower left, where a sleigh in front must cover the end. */
export function drawFlyingReindeer(context: PartContext): Part {
  return [
    drawLine('-18,-36 -50,-18 -78,16'),
    drawFigure(context, [
      '-10,-24 -17,-12 -26,-6',
      '8,-24 18,-15 21,-7',
      '-19,-27 -29,-21 -39,-18',
      '14,-29 27,-27 34,-20',
    ]),
  ];
}
