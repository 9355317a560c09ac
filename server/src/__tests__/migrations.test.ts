import fs from 'node:fs/promises';
import path from 'node:path';

import { runner } from 'node-pg-migrate';

import { runStatement } from '@/dev/server/localDatabase';
import { createApiClient, requireOkBody, TEST_PASSWORD } from '@/test/support/apiClient';

// The owner's session in schemaVersion4.sql, and the released server's response to a full pull.
import { changes, email, token } from './support/schemaVersion4.json';
import { MIGRATIONS_DIRECTORY, setUpTestServer } from './support/testServer';

const CHANGES_PATH = `/families/${changes.records.family.id}/changes`;

async function restoreSchemaVersion4(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    count: 4,
    migrationsTable: 'migrations',
    log: () => {},
  });
  const inserts = await fs.readFile(path.join(__dirname, 'support/schemaVersion4.sql'), 'utf8');
  await runStatement(databaseUrl, inserts);
  await runStatement(databaseUrl, "UPDATE sessions SET expires_at = now() + interval '1 day'");
}

const server = setUpTestServer({ beforeMigrations: restoreSchemaVersion4 });

describe('a database upgraded from migration 0004', () => {
  const sendGet = (url: string) => createApiClient(server.url, token).sendRequest('GET', url);

  test('returns every record to an existing session', async () => {
    expect(await requireOkBody(sendGet(CHANGES_PATH))).toMatchObject(changes);
  });

  test('accepts an existing cursor', async () => {
    expect((await sendGet(`${CHANGES_PATH}?cursor=${changes.cursor}`)).status).toBe(204);
  });

  test('accepts an existing password', async () => {
    const input = { email, password: TEST_PASSWORD };
    const { status } = await createApiClient(server.url).sendRequest('POST', '/auth/login', input);
    expect(status).toBe(200);
  });
});
