import fc from 'fast-check';

import { assertProperty, dateArbitrary, timeArbitrary } from '@/test/jest/properties';
import { describeInEachTimeZone } from '@/test/jest/timeZones';

import {
  addDays,
  countDaysBetween,
  formatDate,
  getLastMorningDate,
  getMorningDate,
  getNightInstant,
  toClockTime,
} from '../dates';
import { findSeasonError, getDefaultSeason, listSeasonDates } from '../season';

describeInEachTimeZone('dates', (timeZone) => {
  it('runs in the requested time zone', () => {
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });

  it('adds days as the calendar does', () => {
    assertProperty(
      fc.property(dateArbitrary, fc.integer({ min: -400, max: 400 }), (date, dayCount) => {
        const expected = new Date(Date.parse(date) + dayCount * 86_400_000)
          .toISOString()
          .slice(0, 10);
        expect(addDays(date, dayCount)).toBe(expected);
      }),
    );
  });

  it('counts whole days across daylight-saving changes', () => {
    assertProperty(
      fc.property(dateArbitrary, fc.integer({ min: 1, max: 400 }), (date, dayCount) => {
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      }),
    );
  });

  it.each([
    ['2027-12-05T11:59', '2027-12-05'],
    ['2027-12-05T12:00', '2027-12-06'],
    ['2027-12-05T21:00', '2027-12-06'],
    ['2027-12-06T00:30', '2027-12-06'],
    ['2027-12-31T23:00', '2028-01-01'],
  ])('maps %s to the morning of %s', (localTime, expected) => {
    expect(getMorningDate(new Date(localTime))).toBe(expected);
  });

  it.each(['2027-12-06T05:00', '2027-12-06T21:00', '2027-12-07T04:59'])(
    'counts December 6 as the last morning at %s',
    (localTime) => {
      expect(getLastMorningDate(new Date(localTime))).toBe('2027-12-06');
    },
  );

  it('maps a time in the night before a date back to that date and time', () => {
    assertProperty(
      fc.property(dateArbitrary, timeArbitrary, (date, time) => {
        const instant = getNightInstant(date, time);
        expect([getMorningDate(instant), toClockTime(instant)]).toEqual([date, time]);
      }),
    );
  });

  it('formats a date without shifting its day', () => {
    assertProperty(
      fc.property(dateArbitrary, (date) => {
        expect(formatDate(date, 'short')).toMatch(new RegExp(`\\b${Number(date.slice(8))}\\b`));
      }),
    );
  });

  it('lists each date of a season once', () => {
    assertProperty(
      fc.property(dateArbitrary, fc.integer({ min: 1, max: 60 }), (seasonStart, dayCount) => {
        const seasonEnd = addDays(seasonStart, dayCount - 1);
        const dates = listSeasonDates({ seasonStart, seasonEnd });
        expect([new Set(dates).size, dates[0], dates.at(-1)]).toEqual([
          dayCount,
          seasonStart,
          seasonEnd,
        ]);
      }),
    );
  });

  it('accepts exactly the seasons of 1 to 60 days', () => {
    assertProperty(
      fc.property(dateArbitrary, fc.constantFrom(-1, 0, 1, 24, 60, 61), (seasonStart, dayCount) => {
        const error = findSeasonError({
          seasonStart,
          seasonEnd: addDays(seasonStart, dayCount - 1),
        });
        expect(error === null).toBe(dayCount >= 1 && dayCount <= 60);
      }),
    );
  });
});

it.each([
  ['2027-01-08', '2027'],
  ['2027-12-24', '2027'],
  ['2027-12-25', '2028'],
])('defaults on %s to December of %s', (today, year) => {
  expect(getDefaultSeason(today)).toEqual({
    seasonStart: `${year}-12-01`,
    seasonEnd: `${year}-12-24`,
  });
});
