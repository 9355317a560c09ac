import { assembleCraft } from '../assembleCraft';
import { createRectangle } from '../drawing/outlines';
import type { Piece } from '../types';

function buildPiece(label: string): Piece {
  return { label, art: [], outline: createRectangle(20, 20) };
}

describe('assembleCraft', () => {
  it('omits a part that is meant for another age band', () => {
    expect(assembleCraft([{ ageBands: ['9–12'], playSteps: ['Play.'] }], '6–8').steps).toEqual([]);
  });

  it('omits a scissors step for ages 2–3 even if its part lists that band', () => {
    expect(
      assembleCraft([{ ageBands: ['2–3'], assembleSteps: ['Use the {scissors}.'] }], '2–3').steps,
    ).toEqual([]);
  });

  it('omits a piece with a cut line for ages 2–3', () => {
    expect(assembleCraft([{ pieces: [buildPiece('roof')] }], '2–3')).toEqual({
      pieces: [],
      steps: [],
    });
  });

  it('orders the steps of all parts by phase', () => {
    const parts = [
      { playSteps: ['Play.'] },
      { assembleSteps: ['Fold.'], decorateSteps: ['Color.'] },
    ];
    expect(assembleCraft(parts, '4–5').steps).toEqual(['Color.', 'Fold.', 'Play.']);
  });

  it('names every outlined piece in one cutting step', () => {
    const parts = [{ pieces: ['roof', 'wall'].map(buildPiece) }, { pieces: [buildPiece('door')] }];
    expect(assembleCraft(parts, '4–5').steps).toEqual([
      expect.stringContaining('Cut out the [roof], [wall] and [door]'),
    ]);
  });

  it('rejects a material that is not in the catalog', () => {
    expect(() => assembleCraft([{ playSteps: ['Add {glitter}.'] }], '9–12')).toThrow(
      'unknown material name "glitter"',
    );
  });
});
