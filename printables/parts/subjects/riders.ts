import {
  type ColorRole,
  createBlob,
  createOval,
  createPolygon,
  createScallops,
  createSymmetricBlob,
  createTube,
  drawDetail,
  drawInk,
  drawLine,
  drawShape,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawBobbleHat, drawScarfLoop } from '../clothing';
import { type PartContext, pickExpression } from '../context';
import { drawElfHat, drawElfMitten } from '../elf';
import { drawCheeks, drawEyes } from '../face';
import { drawReindeerHead } from '../animals/reindeer';

// A rider is a waving bust whose origin is the middle of the face. The sleigh hides it below y 60.

function drawWavingTorso(color: ColorRole): Part {
  const arm = createTube('22,44 44,37 56,22', 18, 15);
  return [
    drawShape(arm, color),
    transformPart(drawElfMitten(), { ...arm.tip, scale: 1.15 }),
    drawShape(createSymmetricBlob('0,14 26,26 38,54 38,84! 0,84!'), color),
  ];
}

export function drawSantaRider(context: PartContext): Part {
  const beard = createScallops(createSymmetricBlob('0,-18 34,-14 38,12 26,38 0,50'), 15, 0.3);
  return [
    drawWavingTorso('red'),
    drawShape(beard),
    drawShape(createSymmetricBlob('0,-28 26,-22 30,0 22,14 0,16'), 'skin'),
    transformPart([drawEyes(pickExpression(context)), drawCheeks(25, 17)], { y: -11, scale: 0.82 }),
    drawDetail(createOval(0, 21, 7.5, 9), 'darkRed'),
    mirrorPart(drawShape(createBlob('0,9! 10,8 19,12 27,10! 20,20 9,21 0,16!'))),
    drawShape(createOval(0, 6, 6.5, 5.5), 'cheek'),
    transformPart(
      drawElfHat({ hat: 'floppy', hatColor: 'red', isPlain: context.detailLevel < 2 }),
      { y: 1, scale: 0.92, isFlipped: true },
    ),
  ];
}

export function drawReindeerRider(context: PartContext): Part {
  return [
    drawWavingTorso('wood'),
    transformPart(drawScarfLoop(context, 26), { y: 41, scale: 0.85 }),
    drawReindeerHead(pickExpression(context)),
  ];
}

export function drawBearRider(context: PartContext): Part {
  return [
    drawWavingTorso('snow'),
    transformPart(drawScarfLoop(context, 28), { y: 39, scale: 0.85 }),
    mirrorPart([
      drawShape(createOval(33, -25, 13), 'snow'),
      drawDetail(createOval(34, -26, 6), 'blush'),
    ]),
    drawShape(createSymmetricBlob('0,-34 28,-25 41,4 30,26 0,34'), 'snow'),
    transformPart(drawEyes(pickExpression(context)), { y: -9 }),
    drawCheeks(28, 10),
    drawDetail(createOval(0, 15, 17, 13.5)),
    drawInk(createPolygon('-8,6 8,6 0,16', 4)),
    mirrorPart(drawLine('0,14 3,21 9,19')),
    transformPart(drawBobbleHat(context), { y: -32, scale: 0.76 }),
  ];
}
