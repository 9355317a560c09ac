import {
  createOval,
  createPolygon,
  createPolyline,
  createSymmetricBlob,
  createTube,
  drawLine,
  drawShape,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawMotifFace } from './motifFace';
import type { Motif } from './types';

function drawMusicNotes(): Part {
  return [
    drawShape(createPolygon('-8,12 -8,-14 17,-20 17,7 13,7 13,-11 -4,-7 -4,12', 1), 'purple'),
    drawShape(createOval(-11, 13, 7, 5.6), 'purple'),
    drawShape(createOval(10, 8, 7, 5.6), 'purple'),
  ];
}

function drawDrum(): Part {
  const drawRim = (y: number) =>
    transformPart(drawShape(createSymmetricBlob('0,12 30,9 47,0! 47,10! 30,19 0,22'), 'red'), {
      y,
    });
  return [
    drawShape(createSymmetricBlob('0,-14 44,-14! 44,44! 0,54'), 'butter'),
    mirrorPart(drawLine(createPolyline('44,2 34,24 44,40'))),
    drawRim(38),
    drawRim(-16),
    drawShape(createOval(0, -16, 47, 13), 'cream'),
    drawMotifFace(0, 15, 0.92, 'grin'),
    mirrorPart([
      drawShape(createTube('54,-52 18,-24', 5.5), 'tan'),
      drawShape(createOval(16, -23, 7.5), 'gold'),
    ]),
    transformPart(drawMusicNotes(), { y: -53, scale: 0.72 }),
  ];
}

export const MUSIC_MOTIF: Motif = {
  title: 'Drumbeat',
  name: 'drum',
  tokenName: 'music notes',
  coloringTip: 'Save your loudest colors for the drum.',
  action: 'march and tap your tummy like a drum',
  destination: 'Jingle Hall',
  dares: ['Drum on\nyour knees', 'Hum a\nwinter song', 'Play air\nguitar'],
  fortunes: ['You will\nwrite a\nhit song', 'Your socks\nwill start\na band'],
  secretMessage: 'SING LOUD\nAND I WILL\nDANCE',
  backgroundColor: 'mint',
  drawCharacter: drawDrum,
  drawToken: drawMusicNotes,
};
