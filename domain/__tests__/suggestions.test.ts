import fc from 'fast-check';

import { BUILT_IN_IDEAS } from '@/content/ideas';
import { assertProperty } from '@/test/jest/properties';
import { describeInEachTimeZone } from '@/test/jest/timeZones';
import { buildChild, buildFamily, buildIdea, buildPlan } from '@/test/support/records';

import { createRandom } from '../random';
import { listSeasonDates } from '../season';
import { suggestIdeas } from '../suggestions';

const YEAR = 2027;
const SATURDAY = '2027-12-04';
const MONDAY = '2027-12-06';
const DEFAULT_HOUSEHOLD = buildFamily().household;

function drawIdeas(
  catalog,
  { dates = [MONDAY], ages = [], family = {}, dayPlans = [], seed = 1, allowRepeats = false } = {},
) {
  const children = ages.map((age) => buildChild({ birthYear: YEAR - age }));
  const data = { family: buildFamily(family), children, dayPlans };
  const random = createRandom(seed);
  return suggestIdeas(dates, { data, catalog, currentYear: YEAR, random, allowRepeats }).map(
    ({ idea }) => idea,
  );
}

/** Returns the sorted ids of every idea that 50 seeds draw first. */
function listDrawnIds(catalog, options) {
  const ids = Array.from(
    { length: 50 },
    (_, seed) => drawIdeas(catalog, { ...options, seed })[0]?.id,
  );
  return [...new Set(ids)].filter(Boolean).sort();
}

const catalogArbitrary = fc.array(
  fc.record({ minAge: fc.nat(8), maxAge: fc.constantFrom(8, 12, 99) }).map(buildIdea),
  { minLength: 1, maxLength: 30 },
);
const agesArbitrary = fc.array(fc.nat(14), { minLength: 1, maxLength: 4 });

it('draws an idea that fits every child whenever one exists', () => {
  assertProperty(
    fc.property(catalogArbitrary, agesArbitrary, fc.nat(), (catalog, ages, seed) => {
      const isFitting = (idea) =>
        idea.minAge <= Math.min(...ages) && idea.maxAge >= Math.max(...ages);
      const [idea] = drawIdeas(catalog, { ages, seed });
      expect(isFitting(idea)).toBe(catalog.some(isFitting));
    }),
  );
});

it('fills as many days as there are unused ideas, without a repeat', () => {
  const dates = listSeasonDates(buildFamily()).slice(1);
  assertProperty(
    fc.property(catalogArbitrary, agesArbitrary, fc.nat(), (catalog, ages, seed) => {
      const dayPlans = [buildPlan({ date: '2027-12-01', ideaId: catalog[0].id })];
      const seasonIdeas = [catalog[0], ...drawIdeas(catalog, { dates, ages, dayPlans, seed })];
      const expectedCount = Math.min(24, catalog.length);
      expect([seasonIdeas.length, new Set(seasonIdeas).size]).toEqual([
        expectedCount,
        expectedCount,
      ]);
    }),
  );
});

it('draws a favorite twice as often as another idea', () => {
  const catalog = [buildIdea({ id: 'favorite' }), buildIdea({ id: 'other' })];
  const family = { favoriteIdeaIds: ['favorite'] };
  const ids = Array.from({ length: 6000 }, (_, seed) => drawIdeas(catalog, { family, seed })[0].id);
  const favoriteCount = ids.filter((id) => id === 'favorite').length;
  expect(Math.abs(favoriteCount / (ids.length - favoriteCount) - 2)).toBeLessThan(0.15);
});

it('draws all-ages ideas first when no child is entered', () => {
  const catalog = [buildIdea({ id: 'all-ages' }), buildIdea({ id: 'older', minAge: 5 })];
  expect(listDrawnIds(catalog, {})).toEqual(['all-ages']);
});

it('falls back first to ideas that are safe for the youngest child', () => {
  const catalog = [buildIdea({ id: 'babyish', maxAge: 4 }), buildIdea({ id: 'beads', minAge: 4 })];
  expect(listDrawnIds(catalog, { ages: [1, 10] })).toEqual(['babyish']);
});

it('repeats an idea only once that is allowed', () => {
  const catalog = [buildIdea({ id: 'only' })];
  const dayPlans = [buildPlan({ ideaId: 'only' })];
  expect(drawIdeas(catalog, { dayPlans })).toEqual([]);
  expect(drawIdeas(catalog, { dayPlans, allowRepeats: true })).toEqual(catalog);
});

it.each([
  ['unsafe for pets', { isPetSafe: false }, { household: { ...DEFAULT_HOUSEHOLD, hasPets: true } }],
  [
    'made with an avoided food',
    { allergens: ['nuts'] },
    { household: { ...DEFAULT_HOUSEHOLD, avoidedFoods: ['nuts'] } },
  ],
  ['marked "Not for us"', { id: 'excluded' }, { excludedIdeaIds: ['excluded'] }],
  ['an arrival scene', { occasion: 'arrival' }, {}],
])('never draws an idea that is %s, even as a fallback', (_description, idea, family) => {
  expect(drawIdeas([buildIdea(idea)], { family, allowRepeats: true })).toEqual([]);
});

it('prefers ideas that were not used last season', () => {
  const catalog = [buildIdea({ id: 'last-year' }), buildIdea({ id: 'new' })];
  const family = { pastSeasons: [{ seasonStart: '2026-12-01', seasonEnd: '2026-12-24' }] };
  const dayPlans = [buildPlan({ date: '2026-12-05', ideaId: 'last-year' })];
  expect(listDrawnIds(catalog, { family, dayPlans })).toEqual(['new']);
});

describeInEachTimeZone('quick scenes on school nights', () => {
  const catalog = [
    buildIdea({ id: 'quick', minutes: 3 }),
    buildIdea({ id: 'slow', minutes: 15 }),
    buildIdea({ id: 'slow-favorite', minutes: 15 }),
  ];
  const family = {
    favoriteIdeaIds: ['slow-favorite'],
    household: { ...DEFAULT_HOUSEHOLD, prefersQuickSchoolNights: true },
  };

  it('draws only quick ideas and favorites for a Monday', () => {
    expect(listDrawnIds(catalog, { family, dates: [MONDAY] })).toEqual(['quick', 'slow-favorite']);
  });

  it('draws slow ideas too for a Saturday', () => {
    expect(listDrawnIds(catalog, { family, dates: [SATURDAY] })).toContain('slow');
  });
});

it('gives a baby, a 13-year-old and a dog 60 days with no repeat and no fallback', () => {
  const family = {
    seasonStart: '2027-11-15',
    seasonEnd: '2028-01-13',
    household: { ...DEFAULT_HOUSEHOLD, hasPets: true },
  };
  const ideas = drawIdeas(BUILT_IN_IDEAS, {
    dates: listSeasonDates(family),
    ages: [0, 13],
    family,
  });
  const fittingIdeas = ideas.filter(
    (idea) => idea.minAge === 0 && idea.maxAge >= 13 && idea.isPetSafe,
  );
  expect(new Set(fittingIdeas).size).toBe(60);
});
