import {
  createBlob,
  createBox,
  createOval,
  createPolyline,
  createStar,
  createSymmetricBlob,
  createTube,
  drawDetail,
  drawLine,
  drawShape,
  joinCurves,
  mapRange,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import { createCircularArc, getPolarPoint } from '../drawing/layout';
import { drawMotifFace } from './motifFace';
import type { Motif } from './types';

function drawSoccerBall(): Part {
  const radius = 44;
  const patch = joinCurves(
    createCircularArc(radius, -17, 17),
    createPolyline([getPolarPoint(37, 18), getPolarPoint(29, 0), getPolarPoint(37, -18)]),
  );
  const seam = createPolyline([getPolarPoint(37, 18), getPolarPoint(37, 54)]);
  const sneaker = [
    drawShape(createBlob('-7,-6! 6,-6! 11,-1 21,2 23,9! -8,9!'), 'red'),
    drawShape(createBox(-9, 7, 33, 5, 2.5)),
    drawLine('9,-2 6,2'),
    drawLine('14,0 11,4'),
  ];
  return [
    mirrorPart([
      drawShape(createTube('13,38 16,58', 8)),
      transformPart(sneaker, { x: 16, y: 59 }),
      drawShape(createTube('40,6 53,-2 57,-16', 7)),
      drawShape(createOval(57, -20, 7.5), 'gold'),
    ]),
    drawShape(createOval(0, 0, radius)),
    mapRange(5, (index) =>
      transformPart([drawLine(seam), drawDetail(patch, 'navy')], { rotation: index * 72 }),
    ),
    drawMotifFace(0, -10, 0.84, 'grin'),
  ];
}

function drawTrophy(): Part {
  return [
    mirrorPart(drawShape(createTube('10,-13 18,-11 9,-1', 3.4), 'gold')),
    drawShape(createBox(-3, 2, 6, 12, 0), 'gold'),
    drawShape(createSymmetricBlob('0,-18! 12,-18! 10,-2 0,6'), 'gold'),
    drawShape(createBox(-10, 12, 20, 6), 'wood'),
    drawDetail(createStar(0, -8, 5)),
  ];
}

export const SPORTS_MOTIF: Motif = {
  title: 'All-Star',
  name: 'soccer ball',
  tokenName: 'trophies',
  coloringTip: 'Give the soccer ball patches that match your favorite team.',
  action: 'kick a pretend soccer ball and cheer',
  destination: 'Snowball Stadium',
  dares: ['Score a\nslow goal', 'Do five\njumping jacks', 'Run a\nvictory lap'],
  fortunes: ['You will\nscore the\nwinner', 'A gold\nmedal is\nnear'],
  secretMessage: 'RACE YOU\nTO THE\nNORTH POLE',
  backgroundColor: 'mint',
  drawCharacter: drawSoccerBall,
  drawToken: drawTrophy,
};
