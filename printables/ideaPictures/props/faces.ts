import { mirrorPart, type Part } from '@/printables/kit';
import { drawDotFace } from '@/printables/parts/face';

import {
  drawBlob,
  drawBox,
  drawDots,
  drawLines,
  drawOval,
  drawSymmetric,
  repeatPart,
  tintBlob,
  tintOval,
} from '../shapes';
import type { PropCatalog } from './types';

function drawGooglyEye(x: number, pupilX: number): Part {
  return [
    drawOval(x, 0, 20, 22),
    drawDots([[x + pupilX, 6]], 10),
    drawDots([[x + pupilX - 3, 2]], 3, 'white'),
  ];
}

/** The first group is worn over the elf's own face. The rest give a face to a thing. */
export const FACES = {
  sideGlance: () => repeatPart([drawOval(0, 5, 8.5, 8), drawDots('3.5,5.5', 4.4)], '-16,0 16,0'),
  sternBrows: () => mirrorPart(drawLines('9,-1 23,-4.5', 'chocolate')),
  dizzyEyes: () =>
    repeatPart(
      [drawDots('0,5', 8, 'skin'), drawLines('0,5 3,6 0,10 -5,6 -2,-1 6,0 8,7')],
      '-16,0 16,0',
    ),
  sunglasses: ({ color = 'red' }) => [
    drawBox(-44, -3, 88, 5, color),
    mirrorPart([
      drawBlob('3,-7! 37,-7! 35,10 20,18 6,10', color),
      tintBlob('8,-3! 32,-3! 31,8 20,13 10,8', 'navy'),
    ]),
    drawLines('-25,6 -19,1|15,6 21,1', 'white'),
  ],
  mustache: () =>
    mirrorPart(drawBlob('0,-3! 12,-8 26,-2 37,-5 40,-15! 46,-2 36,10 16,10 0,3!', 'chocolate')),

  googlyEyes: () => [drawGooglyEye(-23, -6), drawGooglyEye(23, -6)],
  bigSmile: () => [
    drawSymmetric('0,-6 32,-12! 22,12 0,20', 'darkRed'),
    drawBlob('-15,16! 0,7 15,16! 0,20', 'pink'),
  ],
  happyFace: () => drawDotFace(),
  singingFace: () => [
    drawLines('-13,-4 -8,-1 -3,-4|3,-4 8,-1 13,-4'),
    drawOval(0, 9, 4.5, 6, 'darkRed'),
  ],
  sleepyFace: () => drawLines('-14,-2 -9,2 -4,-2|4,-2 9,2 14,-2|-5,9 0,12 5,9'),
  grumpyFace: () => [
    drawDots('-7,1 7,1', 2.2),
    drawLines('-11,-6 -3,-3|11,-6 3,-3|-5,10 0,7 5,10'),
  ],
  redNose: () => [drawOval(0, 0, 26, 22, 'red'), tintOval(-9, -8, 8, 5, 'white')],
} satisfies PropCatalog;
