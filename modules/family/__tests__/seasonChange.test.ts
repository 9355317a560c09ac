import { buildFamily, buildPlan } from '@/test/support/records';

import { createSeasonChangeQuestion } from '../details/seasonChange';

const dayPlans = ['2026-12-05', '2027-12-01', '2027-12-23', '2027-12-24'].map((date) =>
  buildPlan({ date }),
);
const data = { family: buildFamily(), dayPlans };
const NEXT_YEAR = { seasonStart: '2028-12-01', seasonEnd: '2028-12-24' };

describe('createSeasonChangeQuestion', () => {
  it('counts only the current season’s plans that the new dates hide', () => {
    const shorter = { seasonStart: '2027-12-01', seasonEnd: '2027-12-20' };
    expect(createSeasonChangeQuestion(data, shorter, '2027-11-20')?.title).toBe('Hide 2 plans?');
  });

  it('asks nothing when every plan stays in the season', () => {
    const longer = { seasonStart: '2027-11-26', seasonEnd: '2027-12-24' };
    expect(createSeasonChangeQuestion(data, longer, '2027-11-20')).toBeNull();
  });

  it('treats later dates as the next season once this one has ended', () => {
    expect(createSeasonChangeQuestion(data, NEXT_YEAR, '2027-12-25')?.title).toBe(
      'Start next season?',
    );
  });

  it('treats later dates as an edit until the season has ended', () => {
    expect(createSeasonChangeQuestion(data, NEXT_YEAR, '2027-12-24')?.title).toBe('Hide 3 plans?');
  });
});
