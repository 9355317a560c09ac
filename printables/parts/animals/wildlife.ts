import {
  createBlob,
  createOval,
  createPolygon,
  createPolyline,
  createScallops,
  createSymmetricBlob,
  drawDetail,
  drawGlint,
  drawInk,
  drawLine,
  drawShape,
  drawTrimmedLine,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawSmallScarf } from '../clothing';
import type { PartContext } from '../context';
import { drawAnimalFace, drawHaunches, drawPlushBody } from './anatomy';

export function drawBunny(context: PartContext): Part {
  return [
    transformPart(drawPlushBody(context, 'white'), { scale: 0.86 }),
    mirrorPart([
      drawShape(createBlob('2,-44! 2.5,-58 9,-68 15,-59 11,-43!')),
      drawLine('7,-49 8,-54 8.7,-60'),
    ]),
    drawShape(createSymmetricBlob('0,-48 12,-44 17,-32 11,-23 0,-21')),
    transformPart(drawAnimalFace(0), { y: -35, scale: 0.9 }),
  ];
}

export function drawFox(): Part {
  const tail = createBlob('10,-1! 24,-5 30,-18 26,-34! 18,-24 12,-14');
  return [
    drawShape(tail, 'orange'),
    drawTrimmedLine(tail, createPolyline('14,-24 22,-18 25,-22 33,-16')),
    drawHaunches('orange'),
    mirrorPart(drawShape(createPolygon('3,-51 16,-65 18,-43', 2), 'orange')),
    drawShape(createSymmetricBlob('0,-54 14,-49 22,-35! 11,-28 0,-24'), 'orange'),
    mirrorPart([drawLine('21,-36 9,-36 1,-28'), drawInk(createOval(7.5, -42, 2, 2.5))]),
    drawInk(createOval(0, -27.5, 3.2, 2.6)),
  ];
}

export function drawPenguin({ detailLevel }: PartContext): Part {
  return [
    mirrorPart(drawShape(createBlob('15,-35! 24,-28 28,-16! 17,-19!'), 'charcoal')),
    drawShape(createSymmetricBlob('0,-60 14,-54 18.5,-38 21,-18 14,-5 0,-2'), 'charcoal'),
    drawDetail(createSymmetricBlob('0,-47! 7,-52 13,-44 12.5,-32 15,-17 10,-5 0,-2')),
    mirrorPart([
      drawInk(createOval(6.3, -43.5, 1.9, 2.4)),
      drawShape(createOval(10, -3, 8, 4), 'orange'),
    ]),
    drawDetail(createPolygon('-5.5,-40 5.5,-40 0,-32.5', 1.5), 'orange'),
    detailLevel > 0 && transformPart(drawSmallScarf(17), { y: -27.5 }),
  ];
}

export function drawOwl({ detailLevel }: PartContext): Part {
  return [
    drawShape(createSymmetricBlob('0,-51 9,-50! 19,-57! 19,-44! 21,-24 15,-6 0,-2'), 'wood'),
    mirrorPart([
      drawShape(createBlob('19,-30! 25,-19 20,-5! 13,-16'), 'brown'),
      drawDetail(createOval(8.5, -37, 8.5), 'cream'),
      drawInk(createOval(8, -37, 3.2, 3.6)),
      drawGlint(createOval(7, -38.3, 1.1)),
      drawShape(createOval(7.5, -2.5, 5.8, 3.4), 'gold'),
    ]),
    drawDetail(createPolygon('0,-33 5,-29 0,-21 -5,-29', 1), 'gold'),
    drawLine(createScallops('9,-17 -9,-17', 3, 0.5)),
    detailLevel > 0 && drawLine(createScallops('6,-11.5 -6,-11.5', 2, 0.5)),
  ];
}

/** 32 tall. */
export function drawBird(): Part {
  return [
    [-2, 4].map((x) =>
      drawLine(
        createPolyline([
          [x, -6],
          [x, 0],
          [x + 3, 0],
        ]),
      ),
    ),
    drawShape(createPolygon('12,-27 22,-22 12,-17', 1), 'gold'),
    drawShape(createBlob('5,-32 14,-25 13,-11 1,-5 -12,-10 -20,-25! -5,-21! -3,-28'), 'red'),
    drawLine('5,-17 0,-11 -8,-16'),
    drawInk(createOval(7.5, -24.5, 1.6, 1.9)),
  ];
}
