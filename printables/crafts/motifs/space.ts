import {
  createBlob,
  createBox,
  createOval,
  createStar,
  createSymmetricBlob,
  drawDetail,
  drawShape,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawMotifFace } from './motifFace';
import type { Motif } from './types';

function drawRocket(): Part {
  const rocket = [
    drawShape(createSymmetricBlob('0,40 13,42! 17,55 13,67! 8,62! 0,78!'), 'orange'),
    drawDetail(createSymmetricBlob('0,42 6,44! 6,53 0,63!'), 'yellow'),
    mirrorPart(drawShape(createBlob('23,4! 40,21 43,50! 32,39 17,35!'), 'red')),
    drawShape(createBox(-16, 34, 32, 11, 3), 'gray'),
    drawShape(createSymmetricBlob('0,-64! 20,-40 29,-4 20,37! 0,39'), 'white'),
    drawShape(createSymmetricBlob('0,-64! 11.5,-53.5 20.5,-39! 0,-36'), 'red'),
    drawDetail(createOval(0, -20, 11), 'gold'),
    drawDetail(createOval(0, -20, 7), 'sky'),
    drawMotifFace(0, 2, 0.74, 'grin'),
  ];
  return [
    transformPart(rocket, { rotation: 28 }),
    drawShape(createStar(-40, -38, 12), 'yellow'),
    drawShape(createStar(48, 20, 8), 'yellow'),
  ];
}

function drawPlanet(): Part {
  const planet = [
    drawShape(createOval(0, 0, 23, 7.5), 'gold'),
    drawShape(createOval(0, 0, 14), 'purple'),
    drawShape(createBlob('-23,0! -14,1.2 0,2.6 14,1.2 23,0! 16,5.6 0,7.8 -16,5.6'), 'gold'),
  ];
  return transformPart(planet, { rotation: -24 });
}

export const SPACE_MOTIF: Motif = {
  title: 'Rocket',
  name: 'rocket',
  tokenName: 'planets',
  coloringTip: 'Give the rocket a blazing red and yellow flame.',
  action: 'count down and blast off like a rocket',
  destination: 'Moon Base',
  dares: ['Blast off\nlike a rocket', 'Walk on\nthe moon', 'Orbit\na chair'],
  fortunes: ['You will\nname a\nstar', 'An alien\nlikes your\nhair'],
  secretMessage: 'MEET ME\nON THE\nMOON',
  backgroundColor: 'lavender',
  drawCharacter: drawRocket,
  drawToken: drawPlanet,
};
