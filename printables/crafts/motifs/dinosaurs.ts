import {
  createBlob,
  createBox,
  createOval,
  createPolygon,
  createPolyline,
  createSymmetricBlob,
  drawAccent,
  drawDetail,
  drawLine,
  drawShape,
  drawTrimmedLine,
  parseKnots,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawMotifFace } from './motifFace';
import type { Motif } from './types';

function drawDinosaur(): Part {
  const plates = [
    { x: -17, y: -47, rotation: 8, scale: 0.7 },
    { x: -1, y: -40, rotation: 48, scale: 0.75 },
    { x: 5, y: -22, rotation: 88, scale: 0.75 },
    { x: 13, y: 5, rotation: 25 },
    { x: 31, y: 13, rotation: 35 },
    { x: 48, y: 23, rotation: 8, scale: 0.75 },
  ];
  const drawLeg = (x: number) => [
    drawShape(createBox(x - 9, 42, 18, 25, 6), 'lime'),
    [-4, 2].map((offset) =>
      drawLine([
        [x + offset, 62],
        [x + offset, 67],
      ]),
    ),
  ];
  return [
    plates.map((plate) =>
      transformPart(drawShape(createPolygon('-14,6 0,-21 14,6', 8), 'orange'), plate),
    ),
    drawShape(createBox(-27, 38, 16, 26, 6), 'green'),
    drawShape(createBox(9, 40, 16, 24, 6), 'green'),
    drawLeg(-7),
    drawLeg(31),
    drawShape(
      createBlob('-30,-12! 0,-16! 5,0 28,9 48,22 60,18 69,5! 67,30 48,48 14,55 -20,48 -31,22'),
      'lime',
    ),
    drawDetail(createBlob('-31,-4! -17,-4! -13,24 -10,52! -20,48 -31,22'), 'butter'),
    ['-31.5,13 -23,15 -14.3,13', '-30.5,27 -21,29 -12.7,27', '-26,40 -19,41.5 -11.3,40'].map(
      (stripe) => drawLine(stripe),
    ),
    parseKnots('4,18 22,24 10,36 36,35').map(([x, y], index) =>
      drawAccent(createOval(x, y, 5.5 - index * 0.6), 'green'),
    ),
    drawShape(createBlob('-22,-49 0,-41 7,-22 -2,-5 -26,1 -50,-4 -57,-18 -46,-32 -39,-43'), 'lime'),
    drawMotifFace(-24, -27, 0.76, 'grin'),
  ];
}

function drawDinosaurEgg(): Part {
  const shell = createSymmetricBlob('0,-19 10,-11 15,5 10,16 0,19');
  return [
    drawShape(shell, 'mint'),
    drawTrimmedLine(shell, createPolyline('-16,-5 -8,0 -3,-6 3,0 8,-6 16,-1')),
    drawAccent(createOval(-5, 9, 3.6), 'green'),
    drawAccent(createOval(6, 8, 2.6), 'green'),
  ];
}

export const DINOSAURS_MOTIF: Motif = {
  title: 'Dinosaur',
  name: 'dinosaur',
  tokenName: 'dino eggs',
  coloringTip: 'Make each plate on the dinosaur’s back a different color.',
  action: 'stomp like a dinosaur',
  destination: 'Dino Valley',
  dares: ['Stomp like\na dinosaur', 'Wave with\ntiny arms', 'Hatch out\nof an egg'],
  fortunes: ['A dino will\neat your\npeas', 'You will\ndig up a\nfossil'],
  secretMessage: 'A DINO\nATE MY\nLEFT SOCK',
  backgroundColor: 'butter',
  drawCharacter: drawDinosaur,
  drawToken: drawDinosaurEgg,
};
