import type { CalendarDate } from './dates';

export type PushMessage = {
  /** The member whose action caused the push. They don't receive it. */
  authorId: string;
  title: string;
  body: string;
  /** The day that a tap opens, or null for the Planner. */
  date: CalendarDate | null;
};

export type PushGateway = {
  /** Called on the device. The result is stored as the user's `pushToken`. */
  register(): Promise<string | null>;
  /** Called on the server, after the commit. */
  notifyMembers(familyId: string, message: PushMessage): Promise<void>;
};

type Author = { id: string; displayName: string };

const PUSH_TITLE = 'Merrynook';

/** Names no elf, spot or child, since a child may read the lock screen. */
export function createPlanPush(author: Author, dates: readonly CalendarDate[]): PushMessage {
  return {
    authorId: author.id,
    title: PUSH_TITLE,
    body: `${author.displayName} updated the plan`,
    date: dates.length === 1 ? (dates[0] ?? null) : null,
  };
}

export function createJoinPush(author: Author): PushMessage {
  return {
    authorId: author.id,
    title: PUSH_TITLE,
    body: `${author.displayName} joined your family`,
    date: null,
  };
}
