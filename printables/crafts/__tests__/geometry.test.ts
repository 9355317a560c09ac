import { drawLine, flattenPart, getBounds } from '@/printables/kit';

import { BOX_EDGES } from '../drawing/layout';
import { drawLettering } from '../drawing/lettering';
import { createRectangle } from '../drawing/outlines';
import { listFoldOffsets } from '../drawing/prism';
import { attachTabs } from '../template/glueTabs';

describe('attachTabs', () => {
  const rectangle = createRectangle(40, 30);

  it('adds the tab outside the piece, along its whole edge', () => {
    const { outline } = attachTabs(rectangle, [BOX_EDGES.right], false);
    expect(getBounds(drawLine(outline))).toMatchObject({
      width: expect.closeTo(48),
      height: expect.closeTo(30),
    });
  });

  it('draws no fold line for a flat tab', () => {
    const { marks } = attachTabs(rectangle, [BOX_EDGES.right], true);
    expect(flattenPart(marks).map(({ kind }) => kind)).not.toContain('dashedLine');
  });
});

describe('listFoldOffsets', () => {
  it('spaces the folds by the lengths of the profile edges', () => {
    expect(
      listFoldOffsets([
        [0, 0],
        [3, 4],
        [13, 4],
      ]),
    ).toEqual([0, 5, 15]);
  });
});

describe('drawLettering', () => {
  it('shrinks text to maxWidth', () => {
    expect(
      getBounds(drawLettering('Hide and peek', { x: 0, y: 0, size: 20, maxWidth: 50 })).width,
    ).toBeCloseTo(50);
  });

  it('rejects a character that has no glyph', () => {
    expect(() => drawLettering('é', { x: 0, y: 0, size: 5 })).toThrow('no glyph for "É"');
  });
});
