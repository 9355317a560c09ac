import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { PushMessage } from '@/domain/push';
import type { ApiResponse } from '@/test/support/apiClient';
import { createTestDatabase } from '@/test/support/database';

import { createServer } from '../../createServer';
import { createDatabase } from '../../database/database';
import { runMigrations } from '../../database/migrations';
import { createPool } from '../../database/pool';
import { startListener } from '../../http/listener';
import { createLogger } from '../../logger';
import type { Mail } from '../../mail/mailer';
import { createDiskMediaStore } from '../../media/diskMediaStore';

const POOL_SIZE = 6;

export const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../../migrations');

type TestServerOptions = { beforeMigrations?: (databaseUrl: string) => Promise<void> };

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

async function startTestServer({ beforeMigrations }: TestServerOptions) {
  const testDatabase = await createTestDatabase();
  const mediaDirectory = await fs.mkdtemp(path.join(tmpdir(), 'merrynook-media-'));
  const logger = createLogger('silent');
  await beforeMigrations?.(testDatabase.url);
  await runMigrations(testDatabase.url, MIGRATIONS_DIRECTORY, logger);

  const pool = createPool(testDatabase.url, POOL_SIZE, logger);
  const sendMail = jest.fn(async (_mail: Mail) => {});
  const notifyMembers = jest.fn(async (_familyId: string, _message: PushMessage) => {});
  const server = createServer({
    pool,
    logger,
    mailer: { sendMail },
    mediaStore: await createDiskMediaStore(mediaDirectory),
    pushGateway: { notifyMembers },
    trustProxy: 1,
  });
  const listener = await startListener(server.app, '127.0.0.1', 0);

  return {
    ...server,
    url: listener.url,
    database: createDatabase(pool),
    mediaDirectory,
    sendMail,
    notifyMembers,
    /** Returns the relative paths in the media directory that contain `substring`. */
    async listMediaFiles(substring: string) {
      const paths = await fs.readdir(mediaDirectory, { recursive: true });
      return paths.filter((relativePath) => relativePath.includes(substring));
    },
    async stop() {
      await listener.drain();
      await server.stop();
      await pool.end();
      await testDatabase.drop();
      await fs.rm(mediaDirectory, { recursive: true });
    },
  };
}

/** Runs one server for the calling test file. The result is populated before its first test. */
export function setUpTestServer(options: TestServerOptions = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)), 60_000);
  afterEach(() => jest.clearAllMocks());
  afterAll(() => server.stop?.(), 60_000);
  return server;
}

/** Sends `count` requests at once, and returns how many responses had each status. */
export async function countStatuses(
  count: number,
  sendRequest: (index: number) => Promise<ApiResponse>,
): Promise<Record<number, number>> {
  const requests = Array.from({ length: count }, (_, index) => sendRequest(index));
  const counts: Record<number, number> = {};
  for (const { status } of await Promise.all(requests)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
