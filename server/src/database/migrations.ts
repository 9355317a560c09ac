import { runner } from 'node-pg-migrate';

import type { Logger } from '../logger';

/** Safe to call from several processes at once: an advisory lock makes them take turns. */
export async function runMigrations(
  databaseUrl: string,
  migrationsDirectory: string,
  logger: Logger,
): Promise<void> {
  const migrations = await runner({
    databaseUrl,
    dir: migrationsDirectory,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
  for (const { name } of migrations) logger.info({ migration: name }, 'Migration applied');
}
