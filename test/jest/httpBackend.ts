import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startDevServer } from '@/dev/server/startDevServer';
import { createHttpBackend } from '@/services/backend/httpBackend';
import { createTestDatabase } from '@/test/support/database';

/** The app's own HTTP client, connected to the real server on a throw-away database. */
export async function startHttpBackend() {
  const database = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'merrynook-media-'));
  const server = await startDevServer({
    databaseUrl: database.url,
    mediaDirectory,
    host: '127.0.0.1',
    port: 0,
  });
  return {
    backend: createHttpBackend(server.url),
    async stop() {
      await server.stop();
      await database.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
