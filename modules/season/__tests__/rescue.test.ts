import { applyOperations, buildFamily, buildFamilyData, buildPlan } from '@/test/support/records';

import { listComingDays, listCoverableDates } from '../rescue/breakScenes';
import {
  createMoveOperations,
  createMoveUndoOperations,
  findMissedPlanOptions,
} from '../rescue/missedPlan';

const SEASON = buildFamily();
const LAST_MORNING = '2027-12-06';
const TONIGHT = '2027-12-07';

describe('findMissedPlanOptions', () => {
  const missedPlan = buildPlan({ date: LAST_MORNING });

  it('offers the next free day and a swap with tonight’s plan', () => {
    const tonightPlan = buildPlan({ date: TONIGHT });
    expect(findMissedPlanOptions([tonightPlan, missedPlan], SEASON, LAST_MORNING)).toEqual({
      missedPlan,
      nextFreeDate: '2027-12-08',
      swappablePlan: tonightPlan,
    });
  });

  it('offers no swap once tonight’s plan is set up', () => {
    const plans = [missedPlan, buildPlan({ date: TONIGHT, status: 'set' })];
    expect(findMissedPlanOptions(plans, SEASON, LAST_MORNING)?.swappablePlan).toBeUndefined();
  });

  it('offers no date past the end of the season', () => {
    const season = { ...SEASON, seasonEnd: LAST_MORNING };
    const plans = [missedPlan, buildPlan({ date: TONIGHT })];
    expect(findMissedPlanOptions(plans, season, LAST_MORNING)).toEqual({ missedPlan });
  });

  it('falls back to an earlier plan when the last morning was empty', () => {
    expect(findMissedPlanOptions([missedPlan], SEASON, '2027-12-08')?.missedPlan).toBe(missedPlan);
  });

  it('never offers a done day', () => {
    const plans = [buildPlan({ date: LAST_MORNING, status: 'done' })];
    expect(findMissedPlanOptions(plans, SEASON, LAST_MORNING)).toBeNull();
  });
});

describe('swapping a missed plan that was marked hidden', () => {
  const hiddenAt = '2027-12-05T21:00:00.000Z';
  const missedPlan = buildPlan({ date: LAST_MORNING, status: 'set', hiddenAt });
  const dayPlans = [missedPlan, buildPlan({ date: TONIGHT })];
  const swapped = applyOperations(
    buildFamilyData({ dayPlans }),
    ...createMoveOperations(dayPlans, missedPlan, TONIGHT),
  );

  it('makes it planned again on its new date', () => {
    expect(swapped.dayPlans).toMatchObject([
      { date: TONIGHT, status: 'planned', hiddenAt: null },
      { date: LAST_MORNING },
    ]);
  });

  it('restores the dates and the status on undo', () => {
    const undoOperations = createMoveUndoOperations(swapped.dayPlans, missedPlan, TONIGHT);
    expect(applyOperations(swapped, ...undoOperations).dayPlans).toMatchObject([
      { date: LAST_MORNING, status: 'set', hiddenAt },
      { date: TONIGHT },
    ]);
  });
});

describe('listCoverableDates', () => {
  it('keeps planned and empty days, and drops past, done and out-of-season ones', () => {
    const plans = [buildPlan({ date: TONIGHT }), buildPlan({ date: '2027-12-08', status: 'done' })];
    const selectedDates = [LAST_MORNING, TONIGHT, '2027-12-08', '2027-12-09', '2027-12-25'];
    expect(listCoverableDates(listComingDays(plans, SEASON, TONIGHT), selectedDates)).toEqual([
      TONIGHT,
      '2027-12-09',
    ]);
  });
});
