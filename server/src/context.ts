import type { PushMessage } from '@/domain/push';

import type { BackgroundTasks } from './backgroundTasks';
import type { Database } from './database/database';
import type { Logger } from './logger';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media/mediaStore';
import type { RateLimits } from './rateLimits';

export type ServerContext = {
  database: Database;
  mailer: Mailer;
  mediaStore: MediaStore;
  logger: Logger;
  rateLimits: RateLimits;
  backgroundTasks: BackgroundTasks;
  /** Call it after the commit. It returns at once, and its failure never fails the request. */
  sendPush(familyId: string, message: PushMessage): void;
};
