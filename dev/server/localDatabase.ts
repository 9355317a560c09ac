import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg';

const SOCKET_DIRECTORY = '/var/run/postgresql';
const INVALID_CATALOG_NAME = '3D000';

/** Returns the URL of a database on the local PostgreSQL, as the operating-system user. */
export function getLocalDatabaseUrl(databaseName: string): string {
  const user = process.env.PGUSER || userInfo().username;
  const port = process.env.PGPORT || '5432';
  // Linux packages admit the operating-system user without a password only on the Unix socket.
  const hasSocket = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.${port}`);
  const host = process.env.PGHOST || (hasSocket ? SOCKET_DIRECTORY : '127.0.0.1');
  return `postgres://${encodeURIComponent(user)}@${encodeURIComponent(host)}:${port}/${databaseName}`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on its own connection. A failure to connect says what to set, in one line. */
export async function runStatement<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 20_000 });
  try {
    await client.connect().catch((error: NodeJS.ErrnoException) => {
      throw new Error(
        `Cannot connect to PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
        { cause: error },
      );
    });
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    const { cause } = error as Error;
    if (!(cause instanceof DatabaseError) || cause.code !== INVALID_CATALOG_NAME) throw error;

    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}
