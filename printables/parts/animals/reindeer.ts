import {
  createBlob,
  createBox,
  createOval,
  createSymmetricBlob,
  createTube,
  drawLine,
  drawShape,
  type Knots,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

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
    drawShape(createOval(0, 20, 24, 16), 'sand'),
    transformPart(drawEyes(expression), { y: -14 }),
    drawShape(createOval(0, 8, 9.5, 8.5), 'red'),
    drawLine('-11,22 0,28.5 11,22'),
  ];
}

function drawLeg(spine: Knots): Part {
  const leg = createTube(spine, 9, 7);
  return [
    drawShape(leg, 'wood'),
    transformPart(drawShape(createBox(-4.5, -4.5, 9, 6.5, 1.5), 'chocolate'), leg.tip),
  ];
}

function drawFigure(legSpines: readonly Knots[]): Part {
  return [
    legSpines.map(drawLeg),
    drawShape(createBlob('-22,-36! -30,-38 -32,-47! -23,-45 -18,-39!'), 'cream'),
    drawShape(createBlob('-26,-30 -18,-41 0,-41! 4,-52! 20,-50! 21,-30 12,-18 -16,-18'), 'wood'),

    drawShape(createTube('3,-44 11,-40 20,-42', 6), 'red'),
    transformPart(drawReindeerHead('smile'), { x: 12, y: -60, scale: 0.46, rotation: 5 }),
  ];
}

/** Faces right, 94 tall, spanning x ±35. */
export function drawReindeer(): Part {
  return drawFigure(['-9,-24 -9,-5', '4,-24 4,-5', '-19,-26 -21,-4', '14,-26 16,-4']);
}

/** Its rein ends at (-56, -25), where the front of a sleigh must cover it. */
export function drawFlyingReindeer(): Part {
  return [
    drawFigure([
      '-10,-24 -15,-12 -22,-5',
      '8,-24 17,-15 19,-7',
      '-19,-27 -27,-18 -34,-12',
      '14,-29 26,-27 32,-20',
    ]),
    drawLine('3,-42 -22,-30 -56,-25'),
  ];
}
