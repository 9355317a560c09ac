import {
  createBlob,
  createBox,
  createHeart,
  createOval,
  createPolygon,
  createPolyline,
  createStar,
  createSymmetricBlob,
  createTube,
  drawDetail,
  drawInk,
  drawLine,
  drawShape,
  drawTrimmedLine,
  mirrorPart,
  type Part,
} from '@/printables/kit';

import type { PartContext } from '../context';

// A toy stands on its origin, up to 55 tall and within x ±26.

export function drawDrum(): Part {
  return [
    mirrorPart([
      drawShape(createTube('3,-31 15,-43', 4.5), 'tan'),
      drawShape(createOval(16, -44, 4.6), 'red'),
    ]),
    drawShape(createBox(-19, -29, 38, 26), 'blue'),
    drawLine(createPolyline('-19,-25 -9.5,-7 0,-25 9.5,-7 19,-25')),
    [-32, -7].map((y) => drawShape(createBox(-21.5, y, 43, 7, 3), 'red')),
  ];
}

export function drawToyTrain({ detailLevel }: PartContext): Part {
  return [
    drawShape(createPolygon('7,-41 21,-41 17,-26 11,-26', 1.5), 'gold'),
    drawShape(createBox(-6, -28, 31, 20, 6), 'green'),
    drawShape(createBox(-23, -39, 22, 31), 'red'),
    drawDetail(createBox(-17.5, -34, 11, 10), 'ice'),
    drawShape(createBox(-26, -45, 28, 7, 3), 'blue'),
    drawShape(createOval(-12, -9.5, 9.5), 'gold'),
    detailLevel > 0
      ? drawDetail(createOval(-12, -9.5, 4), 'red')
      : drawInk(createOval(-12, -9.5, 2)),
    drawShape(createOval(14, -7, 7), 'gold'),
    drawInk(createOval(14, -7, 1.6)),
  ];
}

export function drawBlocks(): Part {
  return [
    drawShape(createBox(-22, -22, 22, 22), 'red'),
    drawDetail(createOval(-11, -11, 6), 'cream'),
    drawShape(createBox(0, -22, 22, 22), 'blue'),
    drawDetail(createHeart(11, -11, 7), 'cream'),
    drawShape(createBox(-11, -44, 22, 22), 'green'),
    drawDetail(createStar(0, -32.5, 7.3), 'cream'),
  ];
}

export function drawRobot({ detailLevel }: PartContext): Part {
  return [
    drawLine('0,-48 0,-53'),
    drawShape(createOval(0, -55, 3.8), 'red'),
    mirrorPart([
      drawShape(createTube('11,-25 18,-22 21,-14', 7), 'gray'),
      drawShape(createBox(2, -10, 11, 10, 2), 'gray'),
    ]),
    drawShape(createBox(-13, -30, 26, 22, 3), 'silver'),
    drawDetail(detailLevel > 0 ? createHeart(0, -19, 6.5) : createOval(0, -19, 5.5), 'red'),
    drawShape(createBox(-16, -48, 32, 19, 5), 'silver'),
    mirrorPart(drawInk(createOval(7.5, -41, 2.2))),
    drawLine('-4.5,-36 0,-33.5 4.5,-36'),
  ];
}

export function drawSailboat(): Part {
  return [
    drawLine('0,-12 0,-52'),
    drawShape(createBlob('0,-50! 14,-36 21,-18! 0,-18!'), 'cream'),
    drawShape(createPolygon('0,-43 0,-18 -19,-18'), 'gold'),
    drawShape(createSymmetricBlob('0,-13! 24,-13! 20,-5 13,0! 0,0!'), 'blue'),
    [-10, 0, 10].map((x) => drawInk(createOval(x, -6.5, 1.6))),
  ];
}

/** 30 tall. */
export function drawBall(): Part {
  const ball = createOval(0, -15, 15);
  return [
    drawShape(ball, 'red'),
    drawTrimmedLine(ball, '-17,-18 0,-21 10,-32'),
    drawTrimmedLine(ball, '-15,-6 5,-12 17,-25'),
  ];
}

/** 32 tall. */
export function drawToyDuck(): Part {
  return [
    drawShape(createBlob('-18,-20! -7,-16 8,-17 15,-9 9,0! -9,0! -17,-9'), 'yellow'),
    drawShape(createOval(15, -21.5, 6.5, 3.4), 'orange'),
    drawShape(createOval(5, -23, 9), 'yellow'),
    drawInk(createOval(7.5, -25, 1.5, 1.9)),
    drawLine('3,-9 -3,-5 -10,-11'),
  ];
}
