import {
  type ColorRole,
  createBlob,
  createBox,
  createSymmetricBlob,
  drawDetail,
  drawShape,
  mapRange,
  mirrorPart,
  type Part,
  transformPart,
} from '@/printables/kit';

import { drawRule } from '../drawing/layout';
import { drawMotifFace } from './motifFace';
import type { Motif } from './types';

function drawToolbox(): Part {
  const hammer = [
    drawShape(createBox(-4.5, -44, 9, 56), 'tan'),
    drawShape(createBlob('-19,-56! 4,-57 17,-51 23,-39! 13,-44 5,-42! -19,-42!'), 'gray'),
    drawShape(createBox(-23, -58, 8, 18), 'silver'),
  ];
  const wrench = [
    drawShape(createBox(-5, -36, 10, 48), 'silver'),
    drawShape(createSymmetricBlob('0,-42! 5,-44! 5,-56! 13,-48 11,-35 0,-30'), 'silver'),
  ];
  const ruler = [
    drawShape(createBox(-6.5, -42, 13, 54, 1), 'yellow'),
    mapRange(5, (index) => drawRule(-6.5, -35 + index * 7, index % 2 ? 4 : 7)),
  ];
  return [
    transformPart(ruler, { x: 5, rotation: 3 }),
    transformPart(hammer, { x: -22, y: -3, rotation: -12 }),
    transformPart(wrench, { x: 28, y: -2, rotation: 14 }),
    drawShape(createBox(-49, 0, 98, 56, 8), 'orange'),
    drawShape(createBox(-54, -6, 108, 14, 4), 'red'),
    mirrorPart(drawDetail(createBox(33, 2, 9, 14), 'silver')),
    drawMotifFace(0, 19, 0.95, 'grin'),
  ];
}

function drawBricks(): Part {
  const drawBrick = (x: number, y: number, color: ColorRole) => [
    [3, 15].map((offset) => drawShape(createBox(x + offset, y - 4, 8, 5, 1), color)),
    drawShape(createBox(x, y, 26, 14, 1.5), color),
  ];
  return [drawBrick(0, 14, 'blue'), drawBrick(12, 0, 'red')];
}

export const BUILDING_MOTIF: Motif = {
  title: 'Builder’s',
  name: 'toolbox',
  tokenName: 'bricks',
  coloringTip: 'Give every tool in the toolbox its own color.',
  action: 'hammer like a builder with a toolbox',
  destination: 'Brick City',
  dares: ['Hammer a\npretend nail', 'Swing like\na crane', 'Topple like\na tower'],
  fortunes: ['You will\nbuild a\ncastle', 'Your tower\nwill never\nfall'],
  secretMessage: 'BUILD ME\nA TALL\nTOWER',
  backgroundColor: 'ice',
  drawCharacter: drawToolbox,
  drawToken: drawBricks,
};
