import dayjs from 'dayjs';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and sorts and compares as a string. */
export type CalendarDate = string;

/** A wall-clock time as `HH:mm`. */
export type ClockTime = string;

const NOON: ClockTime = '12:00';
const EARLIEST_WAKE_TIME: ClockTime = '05:00';

// Midnight is skipped by daylight saving in some zones; noon exists on every date.
function parseAtNoon(date: CalendarDate) {
  return dayjs(`${date}T${NOON}`);
}

// The two functions below run on every render, where dayjs's format is measurably slow.
function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

export function toCalendarDate(instant: Date): CalendarDate {
  return `${instant.getFullYear()}-${padNumber(instant.getMonth() + 1)}-${padNumber(instant.getDate())}`;
}

export function toClockTime(instant: Date): ClockTime {
  return `${padNumber(instant.getHours())}:${padNumber(instant.getMinutes())}`;
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(parseAtNoon(date).add(dayCount, 'day').toDate());
}

export function addYears(date: CalendarDate, yearCount: number): CalendarDate {
  return toCalendarDate(parseAtNoon(date).add(yearCount, 'year').toDate());
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return parseAtNoon(to).diff(parseAtNoon(from), 'day');
}

export function isWeekday(date: CalendarDate): boolean {
  const dayOfWeek = parseAtNoon(date).day();
  return dayOfWeek >= 1 && dayOfWeek <= 5;
}

/**
 * Returns the date of the morning that `instant` prepares for. A plan is dated by the morning on
 * which the elf is found, so 21:00 on the 5th and 00:30 on the 6th both give the 6th.
 */
export function getMorningDate(instant: Date): CalendarDate {
  const date = toCalendarDate(instant);
  return toClockTime(instant) < NOON ? date : addDays(date, 1);
}

/**
 * Returns the latest morning on which the children have looked for the elf: 07:00 and 21:00 on the
 * 6th and 00:30 on the 7th all give the 6th.
 */
export function getLastMorningDate(instant: Date): CalendarDate {
  const date = toCalendarDate(instant);
  return toClockTime(instant) < EARLIEST_WAKE_TIME ? addDays(date, -1) : date;
}

/** The inverse of getMorningDate: the instant at which `time` occurs in the night before `date`. */
export function getNightInstant(date: CalendarDate, time: ClockTime): Date {
  const calendarDate = time < NOON ? date : addDays(date, -1);
  return dayjs(`${calendarDate}T${time}`).toDate();
}

const FORMAT_OPTIONS = {
  /** Dec 6 */
  short: { month: 'short', day: 'numeric' },
  /** Mon, Dec 6 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Monday, December 6 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Dec 6, 2027 */
  full: { month: 'short', day: 'numeric', year: 'numeric' },
  /** December 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Mon */
  weekday: { weekday: 'short' },
  /** 9:00 PM */
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;
type DateFormat = Exclude<FormatName, 'time'>;

const formatters: Partial<Record<FormatName, Intl.DateTimeFormat>> = {};

// Parsing and formatting in the same fixed zone keeps the device's offset from shifting the value.
function formatWallClock(date: CalendarDate, time: ClockTime, name: FormatName): string {
  formatters[name] ??= new Intl.DateTimeFormat(undefined, {
    ...FORMAT_OPTIONS[name],
    timeZone: 'UTC',
  });
  return formatters[name].format(new Date(`${date}T${time}:00Z`));
}

/** Formats in the device's locale. */
export function formatDate(date: CalendarDate, format: DateFormat): string {
  return formatWallClock(date, NOON, format);
}

/** Formats in the device's locale. */
export function formatTime(time: ClockTime): string {
  return formatWallClock('2000-01-01', time, 'time');
}
