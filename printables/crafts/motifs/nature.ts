import {
  createOval,
  createScallops,
  createSymmetricBlob,
  drawDetail,
  drawLine,
  drawShape,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawMotifFace } from './motifFace';
import type { Motif } from './types';

function drawLeaf(): Part {
  const leaf = [
    drawShape(createSymmetricBlob('0,-42! 11,-29 12,-15 0,-4!'), 'green'),
    drawLine('0,2 0,-32'),
    mirrorPart([drawLine('0,-11 7,-17'), drawLine('0,-20 6,-26')]),
  ];
  return transformPart(leaf, { rotation: 40 });
}

function drawToadstool(): Part {
  const spots = [
    [-32, -18, 8],
    [-10, -39, 9],
    [6, -17, 7],
    [22, -36, 6],
    [36, -16, 7],
  ] as const;
  return [
    mirrorPart(transformPart(drawLeaf(), { x: 28, y: 56 })),
    drawShape(createSymmetricBlob('0,-6 21,-4! 29,26 28,50 0,58'), 'cream'),
    drawShape(createSymmetricBlob('0,-56 32,-46 53,-20 52,-3 28,2 0,3'), 'red'),
    spots.map(([x, y, radius]) => drawDetail(createOval(x, y, radius, radius * 0.88))),
    drawMotifFace(0, 17, 0.8),
    drawShape(createScallops('-44,65 -28,55 0,54 28,55 44,65', 7, 0.4), 'lime'),
  ];
}

export const NATURE_MOTIF: Motif = {
  title: 'Woodland',
  name: 'toadstool',
  tokenName: 'leaves',
  coloringTip: 'Leave the spots on the toadstool’s cap white.',
  action: 'curl up small and grow like a toadstool',
  destination: 'Mossy Hollow',
  dares: ['Sway like\na pine tree', 'Drift like\na leaf', 'Grow like\na toadstool'],
  fortunes: ['A robin\nwill sing\nfor you', 'You will\nfind a lucky\nrock'],
  secretMessage: 'THE PINE\nTREES SAY\nHELLO',
  backgroundColor: 'mint',
  drawCharacter: drawToadstool,
  drawToken: drawLeaf,
};
