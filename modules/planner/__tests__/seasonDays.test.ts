import type { DayPlan, Photo } from '@/domain/records';
import { buildPhoto, buildPlan } from '@/test/support/records';

import { canReroll, listEmptyDates, listSeasonDays } from '../days/seasonDays';

function listDays(plans: DayPlan[], photos: Photo[] = []) {
  const season = { seasonStart: '2027-12-01', seasonEnd: '2027-12-05' };
  return listSeasonDays({ season, plans, photos, today: '2027-12-02', morningDate: '2027-12-03' });
}

function getDay(plan: DayPlan, photos: Photo[] = []) {
  return listDays([plan], photos).find((day) => day.date === plan.date)!;
}

describe('listSeasonDays', () => {
  test('times each day relative to the coming morning', () => {
    const timings = listDays([]).map((day) => day.timing);
    expect(timings).toEqual(['past', 'past', 'tonight', 'upcoming', 'upcoming']);
  });

  test('leaves out a plan outside the season', () => {
    const days = listDays([buildPlan({ date: '2027-12-06' })]);
    expect(days.filter((day) => day.plan)).toEqual([]);
  });

  test.each([
    ['2027-12-01', 'planned', true],
    ['2027-12-01', 'set', false],
    ['2027-12-02', 'planned', false],
  ] as const)(
    'on December 2, a plan for %s that is %s has isMissed %s',
    (date, status, expected) => {
      expect(getDay(buildPlan({ date, status })).isMissed).toBe(expected);
    },
  );

  test('uses the first photo of a plan as its cover', () => {
    const plan = buildPlan();
    const first = buildPhoto({ dayPlanId: plan.id, createdAt: '2027-12-05T01:00:00.000Z' });
    const second = buildPhoto({ dayPlanId: plan.id, createdAt: '2027-12-05T02:00:00.000Z' });
    expect(getDay(plan, [second, first]).coverPhoto).toBe(first);
  });

  test('prefers a favorite photo as the cover', () => {
    const plan = buildPlan();
    const favorite = buildPhoto({
      dayPlanId: plan.id,
      isFavorite: true,
      createdAt: '2027-12-05T02:00:00.000Z',
    });
    expect(getDay(plan, [favorite, buildPhoto({ dayPlanId: plan.id })]).coverPhoto).toBe(favorite);
  });

  test('does not use a photo of the plan that the date held before', () => {
    const plan = buildPlan();
    expect(getDay(plan, [buildPhoto({ dayDate: plan.date })]).coverPhoto).toBeUndefined();
  });
});

describe('canReroll', () => {
  test('accepts an upcoming plan made from an idea', () => {
    expect(canReroll(getDay(buildPlan({ ideaId: 'zipline' })))).toBe(true);
  });

  test.each<[string, Partial<DayPlan>]>([
    ['written by hand', { ideaId: null }],
    ['already set up', { status: 'set' }],
    ['in the past', { date: '2027-12-02' }],
  ])('rejects a plan that is %s', (_description, overrides) => {
    expect(canReroll(getDay(buildPlan({ ideaId: 'zipline', ...overrides })))).toBe(false);
  });
});

test('listEmptyDates leaves past days out of fromTonight', () => {
  const days = listDays([buildPlan({ date: '2027-12-01' }), buildPlan({ date: '2027-12-04' })]);
  expect(listEmptyDates(days)).toEqual({
    all: ['2027-12-02', '2027-12-03', '2027-12-05'],
    fromTonight: ['2027-12-03', '2027-12-05'],
  });
});
