import { formatDate, type CalendarDate } from '@/domain/dates';
import { createJoinPush, createPlanPush } from '@/domain/push';
import { formatCount, formatList } from '@/domain/text';

import type { NotificationMessage } from '../device/platform';
import type { RemoteActivity } from '../sync/remoteActivity';

const MAX_LISTED_DATE_COUNT = 3;

function formatDates(dates: CalendarDate[]): string {
  const labels = dates.map((date) => formatDate(date, 'short'));
  if (labels.length <= MAX_LISTED_DATE_COUNT) return formatList(labels);
  return `${formatCount(labels.length, 'day')}, from ${labels[0]} to ${labels.at(-1)}`;
}

/** Returns one message per author. Without `showsDetails` they read like the server's pushes. */
export function listActivityMessages(
  { planChanges, joinedMembers }: RemoteActivity,
  { showsDetails }: { showsDetails: boolean },
): NotificationMessage[] {
  const planMessages = planChanges.map(({ author, dates }) => {
    const push = createPlanPush(author, dates);
    if (!showsDetails) return push;
    return { ...push, body: `${author.displayName} changed ${formatDates(dates)}` };
  });
  const messages = [...joinedMembers.map(createJoinPush), ...planMessages];
  return messages.map(({ title, body, date }) => ({ title, body, date }));
}
