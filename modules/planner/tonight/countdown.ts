import { addDays, countDaysBetween, type CalendarDate } from '@/domain/dates';
import { formatCount } from '@/domain/text';

/** Counts to the first night, which is the evening before `seasonStart`. */
export function formatCountdown(today: CalendarDate, seasonStart: CalendarDate): string {
  const dayCount = countDaysBetween(today, addDays(seasonStart, -1));
  return dayCount === 0 ? 'It starts tonight' : `${formatCount(dayCount, 'day')} to go`;
}
