import fc from 'fast-check';

import { assertProperty, dateArbitrary, timeArbitrary } from '@/test/jest/properties';
import { describeInEachTimeZone } from '@/test/jest/timeZones';
import {
  applyOperations,
  buildFamily,
  buildFamilyData,
  buildPhoto,
  buildPlan,
} from '@/test/support/records';

import { addDays, getNightInstant } from '../../dates';
import { findById } from '../../familyData';
import { createSwapOperation } from '../../planning';

const TODAY = '2020-01-01';

const datePairArbitrary = fc
  .tuple(dateArbitrary, fc.integer({ min: 1, max: 59 }))
  .map(([firstDate, dayCount]) => [firstDate, addDays(firstDate, dayCount)]);

function swapPlans(dayPlans, [firstDate, secondDate], today = TODAY) {
  const family = buildFamily({ seasonStart: firstDate, seasonEnd: secondDate });
  const operation = createSwapOperation(dayPlans, firstDate, secondDate, today);
  return applyOperations(buildFamilyData({ family, dayPlans }), operation).dayPlans;
}

describeInEachTimeZone('a swap', () => {
  it('exchanges the dates of two plans and keeps their content', () => {
    assertProperty(
      fc.property(datePairArbitrary, (dates) => {
        const [first, second] = dates.map((date) => buildPlan({ date, elfNote: date }));
        expect(swapPlans([first, second], dates)).toEqual([
          { ...first, date: second.date, revision: 2 },
          { ...second, date: first.date, revision: 2 },
        ]);
      }),
    );
  });

  it('keeps the clock time of a reminder when its plan moves to an empty day', () => {
    assertProperty(
      fc.property(datePairArbitrary, timeArbitrary, (dates, time) => {
        const [reminderAt, expected] = dates.map((date) =>
          getNightInstant(date, time).toISOString(),
        );
        const [moved] = swapPlans([buildPlan({ date: dates[0], reminderAt })], dates);
        expect(moved.reminderAt).toBe(expected);
      }),
    );
  });

  it('is rejected if either day is done', () => {
    assertProperty(
      fc.property(datePairArbitrary, fc.nat(1), (dates, doneIndex) => {
        const plans = [buildPlan({ date: dates[doneIndex], status: 'done' })];
        expect(() => swapPlans(plans, dates)).toThrow('done');
      }),
    );
  });
});

const DATES = ['2027-12-05', '2027-12-06'];

it('rejects a swap of a set day whose date has passed', () => {
  expect(() => swapPlans([buildPlan({ status: 'set' })], DATES, '2027-12-06')).toThrow('done');
});

it('rejects a swap if a day no longer holds the named plan', () => {
  const operation = createSwapOperation([buildPlan()], ...DATES, TODAY);
  expect(() => applyOperations(buildFamilyData({ dayPlans: [buildPlan()] }), operation)).toThrow(
    'has changed',
  );
});

it('keeps a reminder time that another member set after the swap was queued', () => {
  const plan = buildPlan({ reminderAt: '2027-12-04T20:00:00.000Z' });
  const operation = createSwapOperation([plan], ...DATES, TODAY);
  const data = buildFamilyData({ dayPlans: [{ ...plan, reminderAt: '2027-12-04T22:30:00.000Z' }] });
  expect(applyOperations(data, operation).dayPlans[0].reminderAt).toBe('2027-12-05T22:30:00.000Z');
});

it('moves the photos of a reopened plan with it', () => {
  const plan = buildPlan();
  const photo = buildPhoto({ dayPlanId: plan.id, dayDate: plan.date });
  const data = buildFamilyData({ dayPlans: [plan], photos: [photo] });
  const { photos } = applyOperations(data, createSwapOperation([plan], ...DATES, TODAY));
  expect(findById(photos, photo.id).dayDate).toBe('2027-12-06');
});
