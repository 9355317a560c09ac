import { type ColorRole, PALETTE, type Part } from '@/printables/kit';

import { paintPicture } from '../paintPicture';
import { drawBox } from '../shapes';

function drawSquare(x: number, color: ColorRole): Part {
  return drawBox(x, 0, 10, 10, color);
}

function listFills(part: Part): (string | undefined)[] {
  return [...paintPicture(part).matchAll(/<path fill="(#\w+)"/g)].map((match) => match[1]);
}

describe('paintPicture', () => {
  it('merges separate shapes of one color into one path', () => {
    const part = [drawSquare(0, 'red'), drawSquare(20, 'blue'), drawSquare(40, 'red')];
    expect(listFills(part)).toEqual([PALETTE.red, PALETTE.blue]);
  });

  it('keeps a shape in front of an earlier shape that it overlaps', () => {
    const part = [drawSquare(0, 'red'), drawSquare(20, 'blue'), drawSquare(25, 'red')];
    expect(listFills(part)).toEqual([PALETTE.red, PALETTE.blue, PALETTE.red]);
  });

  it('does not merge overlapping shapes, because the near one must hide the far outline', () => {
    expect(listFills([drawSquare(0, 'red'), drawSquare(5, 'red')])).toHaveLength(2);
  });
});
