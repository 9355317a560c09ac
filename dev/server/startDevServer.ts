import path from 'node:path';

import cors from 'cors';
import express from 'express';

import { createServer } from '@/server/src/createServer';
import { createDatabase } from '@/server/src/database/database';
import { runMigrations } from '@/server/src/database/migrations';
import { createPool } from '@/server/src/database/pool';
import { getSession, requireSession } from '@/server/src/http/authentication';
import { createErrorHandler } from '@/server/src/http/errorHandler';
import { startListener } from '@/server/src/http/listener';
import { createLogger } from '@/server/src/logger';
import { createDiskMediaStore } from '@/server/src/media/diskMediaStore';

import { createLocalPushGateway } from './localPushGateway';
import { createTerminalMailer } from './terminalMailer';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../server/migrations');

// Tests run many servers against one PostgreSQL, which allows 100 connections by default.
const POOL_SIZE = 4;

type DevServerOptions = {
  databaseUrl: string;
  mediaDirectory: string;
  host: string;
  /** 0 picks a free port. */
  port: number;
  /** Receives the text of each mail. */
  printMail?: (text: string) => void;
};

export type DevServer = { url: string; stop(): Promise<void> };

/** Migrates the database and serves the real API, with CORS and the two `/dev` routes added. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const logger = createLogger('error');
  await runMigrations(options.databaseUrl, MIGRATIONS_DIRECTORY, logger);

  const mediaStore = await createDiskMediaStore(options.mediaDirectory);
  const pool = createPool(options.databaseUrl, POOL_SIZE, logger);
  const database = createDatabase(pool);
  const mailer = createTerminalMailer(options.printMail);
  const pushGateway = createLocalPushGateway(database);
  // A test sends its own X-Forwarded-For to stay under the limits per network address.
  const trustProxy = 'loopback';
  const server = createServer({ pool, mailer, mediaStore, logger, pushGateway, trustProxy });

  const app = express();
  app.use(cors({ exposedHeaders: 'Retry-After', maxAge: 600 }));
  app.get('/dev/pushes', requireSession(database), async (request, response) => {
    const afterId = Number(request.query.after) || 0;
    response.json({ pushes: await pushGateway.listPushes(getSession(request).userId, afterId) });
  });
  app.get('/dev/mail', (request, response) => {
    response.json({ mail: mailer.listMail(String(request.query.to)) });
  });
  app.use(server.app);
  app.use(createErrorHandler(logger));

  async function releaseResources() {
    await server.stop();
    await pool.end();
  }

  try {
    const listener = await startListener(app, options.host, options.port);
    return { url: listener.url, stop: () => listener.drain().then(releaseResources) };
  } catch (error) {
    await releaseResources();
    throw error;
  }
}
