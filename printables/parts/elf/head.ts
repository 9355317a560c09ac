import {
  createBlob,
  createSymmetricBlob,
  drawLine,
  drawShape,
  mirrorPart,
  type Part,
} from '@/printables/kit';

import { drawFace, type Expression } from '../face';
import { drawElfHat, type ElfHatOptions } from './hat';

export type ElfHeadOptions = ElfHatOptions & {
  expression?: Expression;
  hair?: 'swept' | 'parted' | 'bob';
};

const BANGS = {
  swept:
    '-38,0! -37,-20 0,-32 37,-20 38,0! 31,-6 27,-15! 19,-9 8,-7! 12,-15! 1,-9 -12,-7! -8,-15! -18,-10 -28,-9! -32,-4',
  parted: '-38,3! -37,-20 0,-32 37,-20 38,3! 30,-6 13,-10 0,-18! -13,-10 -30,-6',
};

/** The origin is the middle of the face. The ears reach x ±56, the chin y 34 and the hat y -82. */
export function drawElfHead({
  expression = 'smile',
  hair = 'swept',
  ...hatOptions
}: ElfHeadOptions = {}): Part {
  return [
    hair === 'bob' &&
      drawShape(createSymmetricBlob('0,-20 38,-14 44,10 43,25 33,33 0,30'), 'brown'),
    mirrorPart([
      drawShape(createBlob('33,-4! 45,-6 56,-13! 53,2 46,12 34,16!'), 'skin'),
      drawLine('42,7 44.5,2 49,-2.5'),
    ]),
    drawShape(createSymmetricBlob('0,-33 25,-28 36,-10 38.5,10 28,27 0,34'), 'skin'),
    drawShape(createBlob(hair === 'swept' ? BANGS.swept : BANGS.parted), 'brown'),
    drawFace(expression),
    drawLine('-3,11.5 0,13.5 3,11.5'),
    drawElfHat(hatOptions),
  ];
}
