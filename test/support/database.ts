import { randomBytes } from 'node:crypto';

import { getLocalDatabaseUrl, replaceDatabaseName, runStatement } from '@/dev/server/localDatabase';

export type TestDatabase = { url: string; drop(): Promise<void> };

/** The database through which test databases are created and dropped. It is never written to. */
export function getMaintenanceUrl(): string {
  return process.env.DATABASE_URL || getLocalDatabaseUrl('postgres');
}

/** Creates an empty database with a random name. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const maintenanceUrl = getMaintenanceUrl();
  const name = `merrynook_test_${randomBytes(6).toString('hex')}`;
  await runStatement(maintenanceUrl, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return {
    url: replaceDatabaseName(maintenanceUrl, name),
    async drop() {
      await runStatement(maintenanceUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}
