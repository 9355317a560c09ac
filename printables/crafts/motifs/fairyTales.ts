import {
  createBlob,
  createBox,
  createOval,
  createPolygon,
  createSymmetricBlob,
  createTube,
  drawDetail,
  drawGlint,
  drawInk,
  drawLine,
  drawShape,
  mirrorPart,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';
import { drawCheeks } from '@/printables/parts/face';

import type { Motif } from './types';

function drawCrown(): Part {
  return [
    drawShape(createPolygon('-15,12 -19,-9 -8,0 0,-14 8,0 19,-9 15,12', 1), 'gold'),
    parseKnots('-19,-10 0,-15 19,-10').map(([x, y]) => drawShape(createOval(x, y, 3.4), 'red')),
    drawShape(createBox(-16.5, 9, 33, 6.5, 3), 'yellow'),
  ];
}

function drawFrogPrince(): Part {
  const foot = drawShape(createPolygon('-5,-7 5,-7 14,6 5,4 0,8 -5,4 -14,6', 2.5), 'lime');
  return [
    mirrorPart([
      drawShape(createBlob('20,34 36,19 50,24 47,44 30,56'), 'green'),
      transformPart(foot, { x: 42, y: 56, rotation: -15 }),
    ]),
    drawShape(createOval(0, 32, 25, 27), 'lime'),
    drawDetail(createOval(0, 36, 20, 23), 'butter'),
    mirrorPart([
      drawShape(createTube('23,18 22,38 16,54', 12, 8), 'lime'),
      transformPart(foot, { x: 15, y: 58, scale: 0.9 }),
    ]),
    transformPart(drawCrown(), { y: -47, scale: 1.05 }),
    drawShape(createSymmetricBlob('0,-31 10,-30! 19,-40 33,-38 38,-22! 45,-5 32,14 0,20'), 'lime'),
    mirrorPart(drawDetail(createOval(24, -26, 9.5))),
    [-23, 23].map((x) => [
      drawInk(createOval(x, -25.5, 5.2, 6)),
      drawGlint(createOval(x - 1.6, -28, 1.9)),
    ]),
    drawCheeks(33, -4),
    drawLine('-22,-6 0,7 22,-6'),
    mirrorPart([drawLine('20,-8 24,-4.5'), drawInk(createOval(4, -13, 1.2))]),
  ];
}

export const FAIRY_TALES_MOTIF: Motif = {
  title: 'Frog Prince',
  name: 'frog prince',
  tokenName: 'crowns',
  coloringTip: 'Make the frog prince’s crown shine like gold.',
  action: 'hop like the frog prince',
  destination: 'Wishing Castle',
  dares: ['Hop like a\nfrog prince', 'Give a\nroyal wave', 'Flap like\na dragon'],
  fortunes: ['A frog will\ngrant your\nwish', 'You will\ntame a\ndragon'],
  secretMessage: 'THAT FROG\nIS REALLY\nA PRINCE',
  backgroundColor: 'blush',
  drawCharacter: drawFrogPrince,
  drawToken: drawCrown,
};
