import { BUILT_IN_IDEAS } from '@/content/ideas';
import type { DayPlan, Family } from '@/domain/records';
import { buildFamily, buildPlan } from '@/test/support/records';

import { getOfferedOccasion, listOccasionScenes } from '../occasions';

describe('getOfferedOccasion', () => {
  function getOccasion(date: string, morningDate: string, plans: DayPlan[] = []) {
    return getOfferedOccasion(date, { season: buildFamily(), plans, morningDate });
  }

  test.each([
    ['2027-12-01', 'arrival'],
    ['2027-12-02', null],
    ['2027-12-24', 'goodbye'],
  ])('before the season, %s is offered %s', (date, expected) => {
    expect(getOccasion(date, '2027-11-20')).toBe(expected);
  });

  test('offers nothing once the elf is hidden', () => {
    const plans = [buildPlan({ date: '2027-12-01', status: 'set' })];
    expect(getOccasion('2027-12-01', '2027-12-01', plans)).toBeNull();
  });

  test('moves the arrival to tonight after a late start', () => {
    const plans = [buildPlan({ date: '2026-12-10' })];
    expect(getOccasion('2027-12-01', '2027-12-06', plans)).toBeNull();
    expect(getOccasion('2027-12-06', '2027-12-06', plans)).toBe('arrival');
  });

  test('offers no late arrival if an earlier day has a plan', () => {
    expect(getOccasion('2027-12-06', '2027-12-06', [buildPlan({ date: '2027-12-02' })])).toBeNull();
  });
});

describe('listOccasionScenes', () => {
  function listArrivalIds(date: string, familyOverrides: Partial<Family> = {}) {
    const data = { family: buildFamily(familyOverrides), children: [] };
    const options = { date, data, catalog: BUILT_IN_IDEAS, currentYear: 2027 };
    return listOccasionScenes('arrival', options).map((idea) => idea.id);
  }

  test('leads with the late arrival after the first day', () => {
    expect(listArrivalIds('2027-12-06')[0]).toBe('fashionably-late');
  });

  test('leads with the returning elf in a second season', () => {
    const pastSeasons = [{ seasonStart: '2026-12-01', seasonEnd: '2026-12-24' }];
    expect(listArrivalIds('2027-12-01', { pastSeasons })[0]).toBe('look-whos-back');
  });

  test('leaves out an excluded scene', () => {
    const ids = listArrivalIds('2027-12-01', { excludedIdeaIds: ['special-delivery'] });
    expect(ids).not.toContain('special-delivery');
  });
});
