import fc from 'fast-check';

import { describeInEachTimeZone } from '@/test/jest/timeZones';
import { buildFamily, buildPlan, USER_ID } from '@/test/support/records';

import { addDays, getMorningDate } from '../dates';
import { PLAN_STATUSES } from '../enums';
import { MAX_COUNT } from '../limits';
import type { DayPlan, Family } from '../records';
import { listReminders, type ReminderOptions } from '../reminders';

const CO_PARENT_ID = 'co-parent';
const DATE = '2027-12-06';
const DEFAULT_OPTIONS = {
  userId: USER_ID,
  after: new Date('2020-01-01T00:00'),
  showsDetails: false,
};

const toTimestamp = (localTime: string) => new Date(localTime).toISOString();
const toMilliseconds = (localTime: string) => new Date(localTime).getTime();

type Scenario = Partial<ReminderOptions> & { plan?: Partial<DayPlan>; family?: Partial<Family> };

/** Returns the reminder for DATE, which is empty unless `plan` is given. */
function findReminder({ plan, family, ...options }: Scenario) {
  const dayPlans = plan ? [buildPlan({ date: DATE, ...plan })] : [];
  const reminders = listReminders(
    { family: buildFamily(family), dayPlans },
    { ...DEFAULT_OPTIONS, ...options },
  );
  return reminders.find((reminder) => reminder.date === DATE);
}

describeInEachTimeZone('a reminder’s time', () => {
  it('is the family’s time on the evening before', () => {
    expect(findReminder({ plan: {} })?.fireAt).toBe(toMilliseconds('2027-12-05T21:00'));
  });

  it('is on the plan’s own date when it is before noon', () => {
    const reminder = findReminder({ plan: {}, family: { reminderTime: '05:30' } });
    expect(reminder?.fireAt).toBe(toMilliseconds('2027-12-06T05:30'));
  });

  it('is the day’s own time when it has one', () => {
    const reminder = findReminder({ plan: { reminderAt: toTimestamp('2027-12-05T22:45') } });
    expect(reminder?.fireAt).toBe(toMilliseconds('2027-12-05T22:45'));
  });

  it('follows a plan that has moved to another date', () => {
    const reminder = findReminder({ plan: { reminderAt: toTimestamp('2027-12-19T22:45') } });
    expect(reminder?.fireAt).toBe(toMilliseconds('2027-12-05T22:45'));
  });
});

describe('a reminder’s text', () => {
  it('is secret by default', () => {
    expect(findReminder({ plan: {} })?.title).toBe('One small job before bed');
  });

  it('names the elf and the spot when details are on', () => {
    expect(findReminder({ plan: { location: 'Kitchen' }, showsDetails: true })).toMatchObject({
      title: 'Time to hide Pip',
      body: expect.stringContaining('Zipline (Kitchen)'),
    });
  });

  it('is a nudge for an empty day', () => {
    expect(findReminder({})?.title).toBe('Nothing planned yet');
  });
});

describeInEachTimeZone('a day’s status', () => {
  it.each(['2027-12-05T12:00', '2027-12-05T20:30', '2027-12-06T00:30'])(
    'cancels the reminder when the elf was hidden at %s, on that night',
    (time) => {
      expect(
        findReminder({ plan: { status: 'set', hiddenAt: toTimestamp(time) } }),
      ).toBeUndefined();
    },
  );

  it.each(['2027-12-01T20:30', '2027-12-05T11:59'])(
    'keeps the reminder when the elf was marked as hidden at %s, before that night',
    (time) => {
      expect(findReminder({ plan: { status: 'set', hiddenAt: toTimestamp(time) } })).toBeDefined();
    },
  );

  it('cancels the reminder when it is done', () => {
    expect(findReminder({ plan: { status: 'done' } })).toBeUndefined();
  });
});

describe('an assigned night', () => {
  const family = { memberIds: [USER_ID, CO_PARENT_ID], nightAssignments: { [DATE]: CO_PARENT_ID } };

  it('reminds its assignee', () => {
    expect(findReminder({ plan: {}, family, userId: CO_PARENT_ID })).toBeDefined();
  });

  it('reminds nobody else', () => {
    expect(findReminder({ plan: {}, family })).toBeUndefined();
  });

  it('reminds everyone once its assignee has left', () => {
    expect(findReminder({ plan: {}, family: { ...family, memberIds: [USER_ID] } })).toBeDefined();
  });
});

it('needs no more than the 64 notifications that iOS holds, for the longest season', () => {
  const family = buildFamily({ seasonEnd: addDays('2027-12-01', MAX_COUNT.seasonDays - 1) });
  const reminders = listReminders({ family, dayPlans: [] }, DEFAULT_OPTIONS);
  expect(reminders).toHaveLength(MAX_COUNT.seasonDays);
  expect(reminders.length).toBeLessThanOrEqual(64);
});

describeInEachTimeZone('for any season', () => {
  const SECRET = 'SECRET';
  const instantArbitrary = fc.date({
    min: new Date('2027-01-01T00:00'),
    max: new Date('2028-03-01T00:00'),
    noInvalidDate: true,
  });
  const timestampArbitrary = fc.option(instantArbitrary.map((instant) => instant.toISOString()));
  const dayArbitrary = fc.option(
    fc.record({
      status: fc.constantFrom(...PLAN_STATUSES),
      reminderAt: timestampArbitrary,
      hiddenAt: timestampArbitrary,
    }),
  );
  const dataArbitrary = fc
    .record({
      seasonStart: fc.nat(364).map((offset) => addDays('2027-01-01', offset)),
      reminderTime: instantArbitrary.map((instant) => instant.toISOString().slice(11, 16)),
      days: fc.array(dayArbitrary, { minLength: 1, maxLength: MAX_COUNT.seasonDays, size: 'max' }),
    })
    .map(({ seasonStart, reminderTime, days }) => {
      const seasonEnd = addDays(seasonStart, days.length - 1);
      const texts = { spotTitle: SECRET, location: SECRET, elfNote: SECRET };
      return {
        family: buildFamily({
          name: SECRET,
          elfName: SECRET,
          seasonStart,
          seasonEnd,
          reminderTime,
        }),
        dayPlans: days.flatMap((day, index) =>
          day ? buildPlan({ ...day, ...texts, date: addDays(seasonStart, index) }) : [],
        ),
      };
    });

  function assertProperty(check: (data: Parameters<typeof listReminders>[0], after: Date) => void) {
    fc.assert(fc.property(dataArbitrary, instantArbitrary, check), { seed: 1224, numRuns: 25 });
  }

  it('fires every reminder in the night before its morning', () => {
    assertProperty((data) => {
      for (const { date, fireAt } of listReminders(data, DEFAULT_OPTIONS)) {
        expect(getMorningDate(new Date(fireAt))).toBe(date);
      }
    });
  });

  it('gives every planned day exactly one reminder', () => {
    assertProperty((data) => {
      const reminders = listReminders(data, DEFAULT_OPTIONS);
      for (const plan of data.dayPlans.filter(({ status }) => status === 'planned')) {
        expect(reminders.filter(({ date }) => date === plan.date)).toHaveLength(1);
      }
    });
  });

  it('gives each reminder an id of its own', () => {
    assertProperty((data) => {
      const ids = listReminders(data, DEFAULT_OPTIONS).map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    });
  });

  it('changes nothing over time but dropping the reminders that are due', () => {
    assertProperty((data, after) => {
      const expected = listReminders(data, DEFAULT_OPTIONS).filter(
        ({ fireAt }) => fireAt > after.getTime(),
      );
      expect(listReminders(data, { ...DEFAULT_OPTIONS, after })).toEqual(expected);
    });
  });

  it('names no elf, spot or family by default', () => {
    assertProperty((data) => {
      expect(JSON.stringify(listReminders(data, DEFAULT_OPTIONS))).not.toMatch(/secret|elf|hid/i);
    });
  });
});
