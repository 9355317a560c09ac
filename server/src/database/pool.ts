import { Pool, TypeOverrides, types } from 'pg';

import type { Logger } from '../logger';

const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 30_000;

/** Returns dates and timestamps as the strings that the domain's records hold. */
function createTypeParsers(): TypeOverrides {
  const parseTimestamp: (text: string) => Date = types.getTypeParser(types.builtins.TIMESTAMPTZ);
  const parsers = new TypeOverrides();
  // By default pg turns a DATE into local midnight, which is the previous day in UTC for some zones.
  parsers.setTypeParser(types.builtins.DATE, (text) => text);
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return parsers;
}

export function createPool(databaseUrl: string, maxConnections: number, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    application_name: 'merrynook',
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // A process that hangs or loses its network must not hold a family's lock indefinitely.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeParsers(),
  });

  // An `error` event without a listener ends the process, and the pool listens only to idle clients.
  const logLostConnection = (error: Error) => logger.warn({ error }, 'Database connection lost');
  pool.on('error', logLostConnection);
  pool.on('acquire', (client) => client.on('error', logLostConnection));
  pool.on('release', (_error, client) => client.off('error', logLostConnection));
  return pool;
}
