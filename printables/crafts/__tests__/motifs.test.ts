import { INTERESTS } from '@/domain/enums';

import { drawLettering } from '../drawing/lettering';
import { MOTIFS } from '../motifs';

const motifs = Object.values(MOTIFS);

describe('the motifs', () => {
  it.each(['title', 'name', 'coloringTip', 'action'] as const)(
    'each have their own %s',
    (field) => {
      expect(new Set(motifs.map((motif) => motif[field])).size).toBe(INTERESTS.length);
    },
  );

  it('each draw their own character and token', () => {
    const drawings = motifs.flatMap((motif) => [motif.drawCharacter(), motif.drawToken()]);
    expect(new Set(drawings.map((drawing) => JSON.stringify(drawing))).size).toBe(
      2 * INTERESTS.length,
    );
  });

  it('use only characters that have a glyph in lettered text', () => {
    const texts = motifs.flatMap(({ destination, dares, fortunes }) => [
      destination,
      ...dares,
      ...fortunes,
    ]);
    expect(() => drawLettering(texts.join(' '), { x: 0, y: 0, size: 5 })).not.toThrow();
  });
});
