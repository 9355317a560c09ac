import {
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
import { drawCheeks, drawEyes } from '@/printables/parts/face';

import type { Motif } from './types';

function drawLionCub(): Part {
  return [
    drawShape(createTube('20,62 42,56 48,38', 6), 'gold'),
    drawShape(createBlob('50,20! 57,33 49,43 41,34'), 'orange'),
    mirrorPart(drawShape(createOval(22, 58, 13, 14), 'gold')),
    drawShape(createSymmetricBlob('0,15 19,28 23,52 16,70 0,71'), 'gold'),
    mirrorPart([
      drawShape(createOval(29, 70, 11, 6.5), 'butter'),
      drawLine('17,50 17,58 16,68'),
      drawShape(createOval(9.5, 71, 9.5, 7), 'butter'),
      drawLine('6.5,73 6.5,77.5'),
      drawLine('12.5,73 12.5,77.5'),
    ]),
    drawLine('0,54 0,70'),
    drawShape(createScallops(createOval(0, -2, 45, 41), 12, 0.42), 'orange'),
    mirrorPart([
      drawShape(createOval(24, -24, 10), 'gold'),
      drawDetail(createOval(24.5, -24.5, 5), 'pink'),
    ]),
    drawShape(createSymmetricBlob('0,-28 24,-20 34,3 24,24 0,30'), 'gold'),
    transformPart(drawEyes('smile'), { y: -7, scale: 0.88 }),
    drawCheeks(23, 10),
    drawDetail(createOval(0, 15, 14, 11), 'cream'),
    mirrorPart(drawLine('0,13 3.6,19 9,16.5')),
    drawInk(createPolygon('-6.5,7 6.5,7 0,15', 3)),
  ];
}

function drawPawPrint(): Part {
  return [
    drawShape(createSymmetricBlob('0,-3 7,1 12,10 8,16 0,14.5'), 'orange'),
    mirrorPart([
      drawShape(createOval(6, -12, 4.6, 6), 'orange'),
      drawShape(createOval(15.5, -2.5, 4.2, 5.4), 'orange'),
    ]),
  ];
}

export const ANIMALS_MOTIF: Motif = {
  title: 'Lion Cub',
  name: 'lion cub',
  tokenName: 'paw prints',
  coloringTip: 'Give the lion cub a fiery orange mane.',
  action: 'roar like a lion cub',
  destination: 'Lion Lodge',
  dares: ['Roar like\na lion', 'Waddle like\na penguin', 'Hop like\na bunny'],
  fortunes: ['A cat will\nwink at\nyou', 'You will\nlearn to\npurr'],
  secretMessage: 'LIONS LOVE\nWARM\nMITTENS',
  backgroundColor: 'mint',
  drawCharacter: drawLionCub,
  drawToken: drawPawPrint,
};
