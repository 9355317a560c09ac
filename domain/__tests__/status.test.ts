import fc from 'fast-check';

import { assertProperty, dateArbitrary, timeArbitrary } from '@/test/jest/properties';
import { describeInEachTimeZone } from '@/test/jest/timeZones';

import { addDays, toCalendarDate } from '../dates';
import { getDayStatus, listStatusTransitions } from '../status';

const dayOffsetArbitrary = fc.integer({ min: -3, max: 3 });

describeInEachTimeZone('day status', () => {
  it('turns set into done once the local date has passed', () => {
    assertProperty(
      fc.property(dateArbitrary, dayOffsetArbitrary, timeArbitrary, (date, dayOffset, time) => {
        const today = toCalendarDate(new Date(`${addDays(date, dayOffset)}T${time}`));
        expect(getDayStatus({ date, status: 'set' }, today)).toBe(dayOffset > 0 ? 'done' : 'set');
      }),
    );
  });

  it.each(['planned', 'done'])('leaves a %s day as it is on every date', (status) => {
    assertProperty(
      fc.property(dateArbitrary, dayOffsetArbitrary, (date, dayOffset) => {
        expect(getDayStatus({ date, status }, addDays(date, dayOffset))).toBe(status);
      }),
    );
  });
});

it('calls a date without a plan empty', () => {
  expect(getDayStatus(undefined, '2027-12-05')).toBe('empty');
});

it.each([
  ['planned', '2027-12-05', ['set']],
  ['planned', '2027-12-06', ['done']],
  ['set', '2027-12-05', ['done', 'planned']],
  ['set', '2027-12-06', ['planned']],
  ['done', '2027-12-04', ['planned']],
])('lets a %s plan for December 5 move, on %s, to %j', (status, today, expected) => {
  expect(listStatusTransitions({ date: '2027-12-05', status }, today)).toEqual(expected);
});
