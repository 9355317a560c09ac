import type { Express } from 'express';
import type { Pool } from 'pg';

import type { PushGateway } from '@/domain/push';

import { createBackgroundTasks } from './backgroundTasks';
import type { ServerContext } from './context';
import { createApi } from './createApi';
import { createDatabase } from './database/database';
import type { Logger } from './logger';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media/mediaStore';
import { createRateLimits } from './rateLimits';
import { sweepExpiredData } from './sweep';

const SWEEP_INTERVAL_MS = 10 * 60 * 1000;

type ServerDependencies = {
  /** From createPool, on a migrated database. */
  pool: Pool;
  mailer: Mailer;
  mediaStore: MediaStore;
  logger: Logger;
  pushGateway?: Pick<PushGateway, 'notifyMembers'>;
  /** Express's `trust proxy` setting: a hop count, or a list of addresses and subnets. */
  trustProxy?: number | string;
};

type Server = {
  app: Express;
  /** Runs the periodic sweep now. */
  runSweep(): Promise<void>;
  /** Stops sweeping and waits for mail and pushes. Call it before ending the pool. */
  stop(): Promise<void>;
};

export function createServer(dependencies: ServerDependencies): Server {
  const { pool, mailer, mediaStore, logger, pushGateway, trustProxy } = dependencies;
  const backgroundTasks = createBackgroundTasks(logger);
  const context: ServerContext = {
    database: createDatabase(pool),
    rateLimits: createRateLimits(pool),
    mailer,
    mediaStore,
    logger,
    backgroundTasks,
    sendPush(familyId, message) {
      if (!pushGateway) return;
      backgroundTasks.start('push', () => pushGateway.notifyMembers(familyId, message));
    },
  };

  const app = createApi(context).set('trust proxy', trustProxy ?? false);
  const runSweep = () => sweepExpiredData(context);
  const sweepTimer = setInterval(() => backgroundTasks.start('sweep', runSweep), SWEEP_INTERVAL_MS);

  return {
    app,
    runSweep,
    async stop() {
      clearInterval(sweepTimer);
      await backgroundTasks.waitUntilIdle();
    },
  };
}
