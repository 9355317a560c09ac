import { drawMascot, MASCOT_SCENES } from '../mascot';

describe('drawMascot', () => {
  it.each(MASCOT_SCENES)('draws %s in a square viewBox without a fixed size', (scene) => {
    expect(drawMascot(scene)).toMatch(/^<svg xmlns="[^"]+" viewBox="0 0 (\d+) \1">/);
  });

  it('writes only finite coordinates', () => {
    expect(MASCOT_SCENES.map(drawMascot).join('')).not.toMatch(/NaN|Infinity/);
  });
});
