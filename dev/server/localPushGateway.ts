import { Mutex } from 'async-mutex';

import type { PushGateway, PushMessage } from '@/domain/push';
import type { Queryable } from '@/server/src/database/database';

type LocalPush = Omit<PushMessage, 'authorId'> & { id: number };

type LocalPushGateway = Pick<PushGateway, 'notifyMembers'> & {
  /** Returns the pushes addressed to `userId` whose id exceeds `afterId`, oldest first. */
  listPushes(userId: string, afterId: number): Promise<LocalPush[]>;
};

/** Records each push in memory, for the other members' dev apps to fetch. */
export function createLocalPushGateway(database: Queryable): LocalPushGateway {
  const deliveries: { userId: string; push: LocalPush }[] = [];
  // Pushes are sent in the background. The mutex makes a listing wait for those in progress.
  const mutex = new Mutex();
  // Starting from the clock keeps ids increasing across restarts of the dev server.
  let lastId = Date.now();

  return {
    notifyMembers: (familyId, { authorId, ...message }) =>
      mutex.runExclusive(async () => {
        const recipients = await database.query<{ userId: string }>(
          'SELECT user_id AS "userId" FROM memberships WHERE family_id = $1 AND user_id <> $2',
          [familyId, authorId],
        );
        lastId += 1;
        const push = { ...message, id: lastId };
        deliveries.push(...recipients.map(({ userId }) => ({ userId, push })));
      }),
    listPushes: (userId, afterId) =>
      mutex.runExclusive(() =>
        deliveries
          .filter((delivery) => delivery.userId === userId && delivery.push.id > afterId)
          .map((delivery) => delivery.push),
      ),
  };
}
