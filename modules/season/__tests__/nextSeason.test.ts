import { createNextSeasonSchema, proposeNextSeason } from '../recap/nextSeason';

const FINISHED = { seasonStart: '2026-12-01', seasonEnd: '2026-12-24' };

describe('proposeNextSeason', () => {
  it.each([
    ['2026-12-25', 2027],
    ['2027-12-10', 2027],
    ['2028-01-05', 2028],
  ])('on %s repeats the dates in %i', (morningDate, year) => {
    expect(proposeNextSeason(FINISHED, morningDate)).toEqual({
      seasonStart: `${year}-12-01`,
      seasonEnd: `${year}-12-24`,
    });
  });

  it('repeats a season that crosses New Year', () => {
    const finished = { seasonStart: '2026-11-27', seasonEnd: '2027-01-06' };
    expect(proposeNextSeason(finished, '2027-01-07')).toEqual({
      seasonStart: '2027-11-27',
      seasonEnd: '2028-01-06',
    });
  });
});

describe('createNextSeasonSchema', () => {
  it('rejects a start that overlaps the finished season', () => {
    const season = { seasonStart: '2026-12-24', seasonEnd: '2026-12-31' };
    const result = createNextSeasonSchema(FINISHED).safeParse({
      name: 'The Parks',
      elfName: 'Pip',
      ...season,
    });
    expect(result.error?.issues).toMatchObject([{ path: ['seasonStart'] }]);
  });
});
