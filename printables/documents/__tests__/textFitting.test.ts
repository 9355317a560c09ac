import fc from 'fast-check';

import { fitText } from '../layout/textFitting';

const BOX = { width: 8, height: 4 };
const removeWhitespace = (text: string) => text.replace(/\s/g, '');

test('short text keeps the largest font size and its line breaks', () => {
  expect(fitText('Boo!\n\nPip', BOX, 0.7)).toMatchObject({ text: 'Boo!\n\nPip', fontSize: 0.7 });
});

test('text with too many lines is reflowed instead of becoming unreadable', () => {
  const fitted = fitText('Hi\n'.repeat(60), BOX, 0.7);
  expect(fitted.text).not.toContain('\n');
  expect(fitted.fontSize).toBeGreaterThan(0.32);
});

test('blank text takes no height', () => {
  expect(fitText(' \n ', BOX, 0.7).height).toBe(0);
});

test('any text fits without losing a character', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 500, size: 'max' }), (text) => {
      const fitted = fitText(text, BOX, 0.7);
      expect(fitted.height).toBeLessThanOrEqual(BOX.height);
      expect(removeWhitespace(fitted.text)).toBe(removeWhitespace(text));
    }),
    { seed: 1, numRuns: 50 },
  );
});
