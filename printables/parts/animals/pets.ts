import {
  createBlob,
  createOval,
  createSymmetricBlob,
  createTube,
  drawDetail,
  drawLine,
  drawShape,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import type { PartContext } from '../context';
import { drawAnimalFace, drawHaunches, drawPlushBody } from './anatomy';

export function drawTeddy(context: Pick<PartContext, 'detailLevel'>): Part {
  return [
    drawPlushBody(context, 'wood'),
    mirrorPart(drawShape(createOval(14, -54, 7), 'wood')),
    drawShape(createOval(0, -41, 18, 15.5), 'wood'),
    drawAnimalFace(-42),
  ];
}

export function drawCat({ detailLevel }: PartContext): Part {
  const tail = createTube('10,-5 22,-9 24,-19 25,-27', 7);
  return [
    drawShape(tail, 'orange'),
    drawHaunches('orange'),
    drawShape(createSymmetricBlob('0,-54 6,-53.5! 17,-62! 18,-47! 19,-36 12,-28 0,-26'), 'orange'),
    drawAnimalFace(-41),
    mirrorPart([drawLine('14,-37 24,-39'), drawLine('14,-34 23,-32')]),
    detailLevel > 0 && [drawLine('0,-54 0,-48'), mirrorPart(drawLine('4,-53.5 3.6,-49.5'))],
  ];
}

export function drawPuppy(): Part {
  return [
    drawShape(createTube('12,-8 21,-13 24,-22', 7, 5), 'tan'),
    drawHaunches('tan'),
    drawShape(createSymmetricBlob('0,-57 13,-53 17,-39 12,-28 0,-25'), 'tan'),
    mirrorPart(drawShape(createBlob('10,-56! 20,-54 25,-42 22,-33 16,-37 14,-47'), 'brown')),
    drawAnimalFace(-42),
    drawLine('-2.6,-33 -2,-29.5 0,-28.5 2,-29.5 2.6,-33'),
  ];
}

export function drawMouse(): Part {
  return [
    drawLine('12,-10 24,-12 25,-22 29,-28'),
    transformPart(drawPlushBody({ detailLevel: 0 }, 'silver'), { scale: 0.85 }),
    mirrorPart([
      drawShape(createOval(14, -49, 10.5), 'silver'),
      drawDetail(createOval(14, -49, 5.8), 'blush'),
    ]),
    drawShape(createSymmetricBlob('0,-48 12,-44 15,-33 8,-24 0,-21'), 'silver'),
    transformPart(drawAnimalFace(0), { y: -35, scale: 0.85 }),
    mirrorPart([drawLine('10,-31 21,-32'), drawLine('9,-28 19,-25')]),
  ];
}
