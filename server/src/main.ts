import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { createServer } from './createServer';
import { runMigrations } from './database/migrations';
import { createPool } from './database/pool';
import { startListener } from './http/listener';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/smtpMailer';
import { createDiskMediaStore } from './media/diskMediaStore';
import { blockUnusedDecoders } from './media/imageProcessing';
import { readSettings } from './settings';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url).href);

const logger = createLogger('info');

/** Returns a rejection handler that prefixes the error with the setting to check. */
function attributeErrorTo(setting: string) {
  return (error: NodeJS.ErrnoException): never => {
    throw new Error(`check ${setting}: ${error.message || error.code}`);
  };
}

async function startServer() {
  const settings = readSettings(process.env);
  blockUnusedDecoders();
  const mediaStore = await createDiskMediaStore(settings.MEDIA_DIR).catch(
    attributeErrorTo('MEDIA_DIR'),
  );
  await runMigrations(settings.DATABASE_URL, MIGRATIONS_DIRECTORY, logger).catch(
    attributeErrorTo('DATABASE_URL'),
  );

  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger);
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const server = createServer({
    pool,
    mailer,
    mediaStore,
    logger,
    trustProxy: settings.TRUST_PROXY,
  });
  const listener = await startListener(server.app, settings.HOST, settings.PORT).catch(
    attributeErrorTo('HOST and PORT'),
  );
  return { pool, server, listener };
}

// Node's default handler would print the error's message, which can quote users' data.
process.on('uncaughtException', (error) => {
  logger.fatal({ error }, 'Uncaught exception');
  process.exit(1);
});

const { pool, server, listener } = await startServer().catch((error: Error) => {
  console.error(`Merrynook cannot start: ${error.message}`);
  process.exit(1);
});

// The handlers stay registered, so that a repeated signal does not interrupt the drain.
const shutdown = new AbortController();
for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => shutdown.abort());
logger.info({ url: listener.url }, 'Listening');

await once(shutdown.signal, 'abort');
logger.info('Draining');
await listener.drain();
await server.stop();
await pool.end();
logger.info('Stopped');
