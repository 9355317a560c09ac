import {
  createBox,
  createOval,
  createPolygon,
  createScallops,
  drawDetail,
  drawShape,
  type Part,
} from '@/printables/kit';

import { drawMotifFace } from './motifFace';
import type { Motif } from './types';

function drawWheel(x: number, y: number, radius: number): Part {
  return [
    drawShape(createOval(x, y, radius), 'charcoal'),
    drawDetail(createOval(x, y, radius * 0.5), 'gold'),
  ];
}

function drawTrain(): Part {
  return [
    drawShape(createScallops(createOval(14, -54, 12, 6), 6, 0.5)),
    drawShape(createScallops(createOval(-15, -58, 7, 4), 5, 0.5)),
    drawShape(createPolygon('21,-10 16,-33 40,-33 35,-10', 1), 'gold'),
    drawShape(createBox(13, -39, 30, 8, 3), 'red'),
    drawShape(createOval(2, -14, 7, 9), 'gold'),
    drawShape(createBox(-30, -15, 83, 48, 18), 'sky'),
    drawShape(createBox(-52, -32, 40, 64), 'red'),
    drawDetail(createBox(-44, -21, 24, 22, 5), 'butter'),
    drawShape(createBox(-58, -40, 52, 11, 5), 'green'),
    drawMotifFace(20, -1, 0.8, 'grin'),
    drawShape(createPolygon('44,30 53,30 66,52 44,52', 2), 'red'),
    drawShape(createBox(-57, 28, 112, 9, 3), 'green'),
    drawWheel(-32, 37, 20),
    drawWheel(3, 45, 12),
    drawWheel(30, 45, 12),
  ];
}

function drawCar(): Part {
  return [
    drawShape(createPolygon('-16,0 -11,-16 8,-16 15,0', 5), 'red'),
    drawDetail(createPolygon('-10.5,-3 -8,-12 5.5,-12 9.5,-3', 1.5), 'ice'),
    drawShape(createBox(-21, -3, 43, 14, 5), 'red'),
    drawWheel(-10, 11, 5.5),
    drawWheel(11, 11, 5.5),
  ];
}

export const VEHICLES_MOTIF: Motif = {
  title: 'Choo-Choo',
  name: 'train',
  tokenName: 'cars',
  coloringTip: 'Make the train’s wheels match its smokestack.',
  action: 'chug around the room like a train',
  destination: 'Jingle Station',
  dares: ['Chug like\na train', 'Fly like\na plane', 'Beep and\nback up'],
  fortunes: ['You will\ndrive a\nsleigh', 'All your\nlights turn\ngreen'],
  secretMessage: 'ALL ABOARD\nTHE SNOW\nTRAIN',
  backgroundColor: 'ice',
  drawCharacter: drawTrain,
  drawToken: drawCar,
};
