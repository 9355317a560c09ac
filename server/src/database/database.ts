import { DatabaseError, type Pool, type PoolClient, type QueryResultRow } from 'pg';

import { UnavailableError } from '../unavailableError';

type PreparedStatement = { name: string; text: string };

export type Queryable = {
  query<Row extends QueryResultRow>(
    statement: string | PreparedStatement,
    values?: unknown[],
  ): Promise<Row[]>;
};

type TransactionBody<Result> = (transaction: Queryable) => Promise<Result>;

export type Database = Queryable & {
  /** Commits when `body` resolves, and rolls back when it throws. */
  runTransaction<Result>(body: TransactionBody<Result>): Promise<Result>;
  /** Every query of `body` sees the same committed state. */
  readSnapshot<Result>(body: TransactionBody<Result>): Promise<Result>;
};

const TRANSIENT_SQLSTATE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only transaction, as during a failover
  '25P03', // idle-in-transaction timeout
  '28', // invalid authorization
  '3D', // the database does not exist, as during a restore
  '40', // transaction rollback
  '53', // insufficient resources
  '55', // object not in prerequisite state
  '57', // operator intervention
  '58', // system error
];

/** Rethrows an error from pg, as an UnavailableError unless the statement itself is at fault. */
export function rethrowDatabaseError(error: unknown): never {
  const isStatementError =
    error instanceof DatabaseError &&
    !TRANSIENT_SQLSTATE_PREFIXES.some((prefix) => error.code?.startsWith(prefix));
  throw isStatementError ? error : new UnavailableError('database', error);
}

function createQueryable(client: Pool | PoolClient): Queryable {
  return {
    async query(statement, values) {
      const config = typeof statement === 'string' ? { text: statement } : statement;
      const result = await client.query({ ...config, values }).catch(rethrowDatabaseError);
      return result.rows;
    },
  };
}

export function createDatabase(pool: Pool): Database {
  async function runInTransaction<Result>(beginStatement: string, body: TransactionBody<Result>) {
    const client = await pool.connect().catch(rethrowDatabaseError);
    const transaction = createQueryable(client);
    let isConnectionBroken = false;
    try {
      await transaction.query(beginStatement);
      const result = await body(transaction);
      await transaction.query('COMMIT');
      return result;
    } catch (error) {
      await transaction.query('ROLLBACK').catch(() => (isConnectionBroken = true));
      throw error;
    } finally {
      client.release(isConnectionBroken);
    }
  }

  return {
    ...createQueryable(pool),
    runTransaction: (body) => runInTransaction('BEGIN ISOLATION LEVEL READ COMMITTED', body),
    readSnapshot: (body) =>
      runInTransaction('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', body),
  };
}
