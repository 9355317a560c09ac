import {
  type ColorRole,
  createBlob,
  createBox,
  createOval,
  drawDetail,
  drawLine,
  drawShape,
  mirrorPart,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';
import { drawEyes, drawMouth } from '@/printables/parts/face';

import { drawRule } from '../drawing/layout';
import type { Motif } from './types';

function drawClosedBook(x: number, y: number, width: number, color: ColorRole): Part {
  return [
    drawShape(createBox(x, y, width, 19, 5), color),
    drawDetail(createBox(x + 12, y + 4, width - 12, 11, 1), 'cream'),
    drawRule(x + 30, y + 9.5, width - 30),
  ];
}

function drawBookworm(): Part {
  const head = [
    mirrorPart([drawLine('9,-22 12,-32 17,-37'), drawShape(createOval(18, -38, 4.2), 'red')]),
    drawShape(createOval(0, 0, 30, 26), 'lime'),
    mirrorPart([drawShape(createOval(12.5, -4, 10.5)), drawLine('23,-5 29,-7')]),
    drawLine('-2,-5 0,-6 2,-5'),
    transformPart(drawEyes('smile'), { y: -8, scale: 0.78 }),
    transformPart(drawMouth('smile'), { y: -4, scale: 0.85 }),
  ];
  return [
    parseKnots('44,22 33,16 20,15 6,20 -9,16 -16,3').map(([x, y], index) =>
      drawShape(createOval(x, y, 8 + index * 1.2), index % 2 ? 'green' : 'lime'),
    ),
    transformPart(head, { x: -16, y: -26, rotation: -7 }),
    drawClosedBook(-52, 47, 108, 'blue'),
    drawClosedBook(-44, 28, 96, 'red'),
  ];
}

function drawOpenBook(): Part {
  return [
    drawShape(createBox(-21, -11, 42, 27), 'red'),
    mirrorPart([
      drawShape(createBlob('0,-11! 8,-15 18,-14! 18,11! 8,10 0,14!'), 'cream'),
      drawLine('4,-5 9,-7 14,-7'),
      drawLine('4,3 9,1 14,1'),
    ]),
  ];
}

export const BOOKS_MOTIF: Motif = {
  title: 'Bookworm',
  name: 'bookworm',
  tokenName: 'books',
  coloringTip: 'Give the bookworm stripes, and every cover its own color.',
  action: 'wiggle like a bookworm',
  destination: 'Story Corner',
  dares: ['Wiggle like\na bookworm', 'Tell a very\nshort story', 'Act out\na book'],
  fortunes: ['You will\nstar in a\nstory', 'A great\nbook will\nfind you'],
  secretMessage: 'READ ME\nA STORY\nTONIGHT',
  backgroundColor: 'butter',
  drawCharacter: drawBookworm,
  drawToken: drawOpenBook,
};
