import { LETTERS } from '../letters';

describe('LETTERS', () => {
  it.each([
    ['arrival', ['first-visit', 'returning', 'late-arrival']],
    ['goodbye', ['until-next-year', 'last-goodbye']],
  ])('offers each %s letter', (occasion, expectedIds) => {
    const letters = LETTERS.filter((letter) => letter.occasion === occasion);
    expect(letters.map((letter) => letter.id)).toEqual(expectedIds);
  });

  it.each(LETTERS)('keeps $id within 500 to 800 characters', ({ body }) => {
    expect(body.length).toBeGreaterThanOrEqual(500);
    expect(body.length).toBeLessThanOrEqual(800);
  });
});
