import {
  type ColorRole,
  createBlob,
  createBox,
  createOval,
  createScallops,
  createTube,
  drawDetail,
  drawShape,
  getItem,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawMotifFace } from './motifFace';
import type { Motif } from './types';

function drawPalette(): Part {
  const colors: ColorRole[] = ['purple', 'red', 'yellow', 'green'];
  const brush = [
    drawShape(createTube('0,58 0,-22', 5, 9), 'red'),
    drawShape(createBlob('-5,-32! -9,-43 -3,-54 3,-64! 9,-46 5,-32!'), 'blue'),
    drawShape(createBox(-5.5, -33, 11, 14, 1.5), 'silver'),
  ];
  return [
    drawShape(
      createBlob('-4,-50 30,-42 42,-22 34,-4 40,12 42,32 18,50 -20,49 -50,28 -57,-8 -38,-40'),
      'sand',
    ),
    parseKnots('-43,-3 -30,-26 -6,-35 20,-28').map(([x, y], index) =>
      drawDetail(createScallops(createOval(x, y, 8), 6, 0.32), getItem(colors, index)),
    ),
    drawMotifFace(-8, 4, 0.86, 'grin'),
    drawDetail(createOval(24, 32, 7, 6)),
    transformPart(brush, { x: 50, y: 0, rotation: 12 }),
  ];
}

function drawSplat(): Part {
  return drawShape(
    createBlob(
      '0,-18 5,-9 15,-13 12,-3 19,4 10,7 10,17 2,11 -6,18 -8,8 -18,5 -10,-2 -15,-12 -6,-9',
    ),
    'teal',
  );
}

export const ART_MOTIF: Motif = {
  title: 'Artist’s',
  name: 'palette',
  tokenName: 'color splats',
  coloringTip: 'Fill each blob on the palette with a different color.',
  action: 'wave a pretend brush and palette in the air',
  destination: 'Rainbow Studio',
  dares: ['Pose like\na statue', 'Draw a star\nin the air', 'Find three\nred things'],
  fortunes: ['You will\ninvent a\ncolor', 'Your art\nwill be\nfamous'],
  secretMessage: 'DRAW ME\nWITH A\nMUSTACHE',
  backgroundColor: 'lavender',
  drawCharacter: drawPalette,
  drawToken: drawSplat,
};
