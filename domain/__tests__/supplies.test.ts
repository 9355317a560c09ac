import { findPropByName } from '@/content/props';
import { applyOperations, buildFamilyData, buildPlan } from '@/test/support/records';

import { createReadyOperations, getSupplyPeriod, isSupplyReady, listSupplies } from '../supplies';

const SEASON = { seasonStart: '2027-12-01', seasonEnd: '2027-12-24' };

function buildPlanWithProp(date: string, name: string, { ready = false, ...overrides } = {}) {
  return buildPlan({ date, props: [{ name, ready }], ...overrides });
}

describe('getSupplyPeriod', () => {
  it.each([
    ['seven days from the current plan', '2027-12-05', 'week', '2027-12-05', '2027-12-11'],
    ['the first week before the season', '2027-11-10', 'week', '2027-12-01', '2027-12-07'],
    ['no day past the season', '2027-12-22', 'week', '2027-12-22', '2027-12-24'],
    ['the rest of the season', '2027-12-05', 'season', '2027-12-05', '2027-12-24'],
  ] as const)('covers %s', (_name, morningDate, range, seasonStart, seasonEnd) => {
    expect(getSupplyPeriod(SEASON, morningDate, range)).toEqual({ seasonStart, seasonEnd });
  });
});

describe('listSupplies', () => {
  it('merges a prop across days and spellings under its first date', () => {
    const plans = [
      buildPlanWithProp('2027-12-09', 'painter’s  TAPE'),
      buildPlanWithProp('2027-12-03', "Painter's tape"),
    ];
    expect(listSupplies(plans, SEASON, findPropByName)).toMatchObject([
      { name: "Painter's tape", firstPlan: { date: '2027-12-03' }, uses: [{}, {}] },
    ]);
  });

  it.each([
    ['Sprinkles', 'toBuy', 'Colored sugar'],
    ['Shoebox', 'atHome', 'Any small delivery box'],
    ['Grandpa’s kazoo', 'custom', undefined],
  ])('puts %s in the group %s', (name, group, substitute) => {
    const plans = [buildPlanWithProp('2027-12-03', name)];
    expect(listSupplies(plans, SEASON, findPropByName)).toMatchObject([{ group, substitute }]);
  });

  it.each(['set', 'done'])('leaves out a day that is %s', (status) => {
    const plans = [buildPlanWithProp('2027-12-03', 'Shoebox', { status })];
    expect(listSupplies(plans, SEASON, findPropByName)).toEqual([]);
  });

  it('lists nothing once the season has ended', () => {
    const plans = ['2027-12-24', '2027-12-26'].map((date) => buildPlanWithProp(date, 'Shoebox'));
    const period = getSupplyPeriod(SEASON, '2027-12-25', 'week');
    expect(listSupplies(plans, period, findPropByName)).toEqual([]);
  });
});

describe('a supply that is ticked on one of its two days', () => {
  const dayPlans = [
    buildPlanWithProp('2027-12-03', 'Shoebox', { ready: true }),
    buildPlanWithProp('2027-12-09', 'shoebox'),
  ];
  const [supply] = listSupplies(dayPlans, SEASON, findPropByName);

  it('is not ready', () => {
    expect(isSupplyReady(supply)).toBe(false);
  });

  it.each([true, false])('writes ready=%s to the checklist of both days', (ready) => {
    const operations = createReadyOperations(supply, ready);
    const data = applyOperations(buildFamilyData({ dayPlans }), ...operations);
    expect(data.dayPlans.map((plan) => plan.props[0].ready)).toEqual([ready, ready]);
  });
});
