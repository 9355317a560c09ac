import {
  createArc,
  createBlob,
  createOval,
  createPolygon,
  createScallops,
  createTube,
  drawAccent,
  drawDetail,
  drawLine,
  drawShape,
  joinCurves,
  mirrorPart,
  parseKnots,
  type Part,
} from '@/printables/kit';

import { drawMotifFace } from './motifFace';
import type { Motif } from './types';

function drawSmilingCupcake(): Part {
  const sprinkles = [
    '-30,-6 -24,-9',
    '-8,-4 -2,-2',
    '20,-7 26,-4',
    '-17,-27 -12,-24',
    '10,-24 16,-27',
  ];
  return [
    drawShape(createPolygon('-42,4 42,4 32,60 -32,60', 6), 'butter'),
    mirrorPart([drawLine('31,12 24,60'), drawLine('13,52 12,60')]),
    drawLine('0,53 0,60'),
    drawMotifFace(0, 24, 0.8),
    drawShape(
      joinCurves(
        createArc('-46,5 -46,-11 -30,-20 30,-20 46,-11 46,5'),
        createScallops('46,5 0,9 -46,5', 5, 0.42),
      ),
      'pink',
    ),
    drawShape(createBlob('-34,-21 -24,-37 0,-40 24,-37 34,-21 0,-14'), 'blush'),
    drawShape(createBlob('-20,-38 -12,-49 12,-49 20,-38 0,-33'), 'pink'),
    drawLine('1,-62 4,-70 11,-73'),
    drawShape(createOval(0, -55, 9), 'red'),
    sprinkles.map((spine, index) =>
      drawDetail(createTube(spine, 3.6), index % 2 ? 'sky' : 'yellow'),
    ),
  ];
}

function drawCookie(): Part {
  return [
    drawShape(createScallops(createOval(0, 0, 17), 9, 0.2), 'tan'),
    parseKnots('-7,-7 6,-9 0,1 -8,7 9,5').map(([x, y]) =>
      drawAccent(createOval(x, y, 2.7), 'chocolate'),
    ),
  ];
}

export const BAKING_MOTIF: Motif = {
  title: 'Cupcake',
  name: 'cupcake',
  tokenName: 'cookies',
  coloringTip: 'Frost the cupcake in your favorite flavor.',
  action: 'stir a giant pretend bowl of cupcakes',
  destination: 'Sprinkle Bakery',
  dares: ['Stir a\ngiant bowl', 'Wobble\nlike jelly', 'Rise like\na cupcake'],
  fortunes: ['Sprinkles\nare in your\nfuture', 'You will\ninvent a\ncookie'],
  secretMessage: 'I DREAM OF\nEXTRA\nSPRINKLES',
  backgroundColor: 'ice',
  drawCharacter: drawSmilingCupcake,
  drawToken: drawCookie,
};
