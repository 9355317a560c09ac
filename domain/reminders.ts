import {
  formatDate,
  getMorningDate,
  getNightInstant,
  toClockTime,
  type CalendarDate,
} from './dates';
import { findPlanOnDate, type FamilyData } from './familyData';
import { getAssigneeId } from './plans';
import type { DayPlan, Family } from './records';
import { listSeasonDates } from './season';

export const SECRET_REMINDER_TITLE = 'One small job before bed';

export type Reminder = {
  /** One per date, so that scheduling it again replaces it. */
  id: string;
  date: CalendarDate;
  /** Milliseconds since the epoch. */
  fireAt: number;
  title: string;
  body: string;
};

export type ReminderOptions = {
  userId: string;
  /** Reminders that are due at or before this instant are left out. */
  after: Date;
  /** When false, no text names the elf, a spot or a child: a child may read the lock screen. */
  showsDetails: boolean;
};

/** A day marked as hidden ahead of its night still needs its reminder. */
function isNightFinished({ date, status, hiddenAt }: DayPlan): boolean {
  if (status === 'done') return true;
  return status === 'set' && hiddenAt !== null && getMorningDate(new Date(hiddenAt)) === date;
}

/** Only the clock time of a day's own reminder counts, so it always falls in the right night. */
function getFireTime(family: Family, date: CalendarDate, plan: DayPlan | undefined): number {
  const time = plan?.reminderAt ? toClockTime(new Date(plan.reminderAt)) : family.reminderTime;
  return getNightInstant(date, time).getTime();
}

function createText(
  family: Family,
  date: CalendarDate,
  plan: DayPlan | undefined,
  showsDetails: boolean,
): Pick<Reminder, 'title' | 'body'> {
  const morning = `the morning of ${formatDate(date, 'medium')}`;
  if (!plan) return { title: 'Nothing planned yet', body: `Pick something quick for ${morning}.` };
  if (!showsDetails) return { title: SECRET_REMINDER_TITLE, body: `It’s for ${morning}.` };

  const spot = plan.location ? `${plan.spotTitle} (${plan.location})` : plan.spotTitle;
  return { title: `Time to hide ${family.elfName}`, body: `${spot}, for ${morning}.` };
}

/** Returns the user's reminders in date order: one per night that is theirs to prepare. */
export function listReminders(
  { family, dayPlans }: Pick<FamilyData, 'family' | 'dayPlans'>,
  { userId, after, showsDetails }: ReminderOptions,
): Reminder[] {
  return listSeasonDates(family).flatMap((date) => {
    const assigneeId = getAssigneeId(family, date);
    if (assigneeId !== null && assigneeId !== userId) return [];

    const plan = findPlanOnDate(dayPlans, date);
    if (plan && isNightFinished(plan)) return [];

    const fireAt = getFireTime(family, date, plan);
    if (fireAt <= after.getTime()) return [];
    return {
      id: `reminder-${date}`,
      date,
      fireAt,
      ...createText(family, date, plan, showsDetails),
    };
  });
}
