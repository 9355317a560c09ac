import {
  createArch,
  createBlob,
  createBox,
  createHeart,
  createOval,
  createPolygon,
  createPolyline,
  createScallops,
  createStar,
  createSymmetricBlob,
  drawDetail,
  drawInk,
  drawLine,
  drawShape,
  drawTrimmedLine,
  mapRange,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawBow } from '../clothing';
import type { PartContext } from '../context';

// Wall parts are centered on their origin. Windows and shelves span ±34, and the others ±23.

export function drawArchedWindow({ detailLevel }: PartContext): Part {
  const glass = createArch(0, 28, 44, 57);
  return [
    drawShape(createArch(0, 32, 56, 67), 'wood'),
    drawDetail(glass, 'ice'),
    detailLevel > 1 && [
      drawTrimmedLine(glass, '-26,19 -10,14 8,19 26,15'),
      mirrorPart(drawDetail(createStar(10.5, -10, 6), 'yellow')),
    ],
    drawLine('0,-29 0,28'),
    drawLine('-22,2 22,2'),
    drawShape(createBox(-33, 27, 66, 8, 3), 'wood'),
  ];
}

export function drawCurtainedWindow({ detailLevel }: PartContext): Part {
  return [
    drawShape(createBox(-26, -28, 52, 58, 0), 'ice'),
    drawLine('0,-28 0,28'),
    drawLine('-26,0 26,0'),
    drawShape(createBox(-31, 26, 62, 8, 3), 'wood'),
    mirrorPart([
      drawShape(createBlob('7,-28! 31,-28! 31,6! 33,26! 19,26! 23,6! 12,-8'), 'red'),
      detailLevel > 1 && [
        drawLine('19,-28 21,-10 27,5'),
        drawShape(createBox(20, 3, 13, 6, 2.5), 'gold'),
      ],
    ]),
    drawShape(createBox(-35, -34, 70, 7, 3.5), 'wood'),
  ];
}

export function drawWreath({ detailLevel }: PartContext): Part {
  return [
    drawShape(createScallops(createOval(0, 0, 20), 11), 'green'),
    drawDetail(createScallops(createOval(0, 0, 7.5), 6, 0.3)),
    detailLevel > 0 &&
      [-150, -90, -30].map((rotation) =>
        transformPart(drawDetail(createOval(15.3, 0, 3.4), 'red'), { rotation }),
      ),
    mirrorPart(drawShape(createPolygon('0,18 7,18 15,30 9,29 5,34', 0.8), 'red')),
    transformPart(drawBow(), { y: 22, scale: 0.9 }),
  ];
}

export function drawClockFace(): Part {
  return [
    drawDetail(createOval(0, 0, 16), 'cream'),
    mapRange(12, (hour) =>
      transformPart(drawInk(createOval(0, -12.6, 0.9)), { rotation: hour * 30 }),
    ),
    drawLine(createPolyline('0,-9 0,0 5.5,3.5')),
    drawInk(createOval(0, 0, 1.6)),
  ];
}

export function drawWallClock(): Part {
  return [drawShape(createOval(0, 0, 22), 'red'), drawClockFace()];
}

export function drawPicture({ random }: PartContext): Part {
  return [
    drawLine(createPolyline('-11,-17 0,-26 11,-17')),
    drawInk(createOval(0, -26, 1.6)),
    drawShape(createBox(-21, -17, 42, 40), 'wood'),
    drawDetail(createBox(-15.5, -11.5, 31, 29, 0), 'cream'),
    drawDetail(random.pickItem([createHeart, createStar])(0, 3.4, 10), 'red'),
  ];
}

export function drawStocking(): Part {
  const sock = createBlob('-11,-14! 9,-14! 9,4! 19,9 20,20 9,24 -7,20 -12,9');
  return [
    drawShape(sock, 'red'),
    drawTrimmedLine(sock, '14,3 7,14 10,27'),
    drawShape(createBox(-14, -23, 26, 12, 4), 'cream'),
    drawInk(createOval(-9, -19, 1.3)),
  ];
}

/** A row that stands on y 0 and starts at x 0. */
export function drawBooks({ detailLevel }: PartContext): Part {
  return [
    drawDetail(createBox(0, -20, 8, 20, 1), 'red'),
    drawDetail(createBox(8, -17, 8, 17, 1), 'blue'),
    drawDetail(createPolygon('16,-17 23,-20 30,-3 23,0', 1), 'green'),
    detailLevel > 0 && [drawLine('2.5,-15 5.5,-15'), drawLine('10.5,-12 13.5,-12')],
  ];
}

/** A wall shelf whose top is at y 8. */
export function drawShelfBoard(): Part {
  return [
    mirrorPart(drawShape(createBlob('18,13! 27,13! 27,25! 21,21'), 'brown')),
    drawShape(createBox(-35, 8, 70, 7, 2.5), 'wood'),
  ];
}

export function drawToyShelf(context: PartContext): Part {
  const rocket = [
    mirrorPart(drawShape(createPolygon('5,-16 14,-6 14,0 4,-3', 1), 'red')),
    drawShape(createSymmetricBlob('0,-38! 8,-24 6,-2! 0,-2!'), 'silver'),
    drawDetail(createOval(0, -20, 4), 'sky'),
  ];
  return [
    transformPart(drawBooks(context), { x: -32, y: 8, scale: 1.15 }),
    transformPart(rocket, { x: 19, y: 8 }),
    drawShelfBoard(),
  ];
}
