import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import express from 'express';

import { startDevServer } from '@/dev/server/startDevServer';
import { createTestDatabase } from '@/test/support/database';

import { exportApp } from './exportApp';

const HOST = '127.0.0.1';

async function serveApp(exportDirectory: string, apiUrl: string) {
  const template = await readFile(path.join(exportDirectory, 'index.html'), 'utf8');
  const html = template.replace(/(?<=name="api-port" content=")\d+/, new URL(apiUrl).port);

  const server = express()
    .get('/', (_request, response) => void response.send(html))
    // A page on the app's origin, from which tests write localStorage before the app starts.
    .get('/blank', (_request, response) => void response.send('<link rel="icon" href="data:,">'))
    .use(express.static(exportDirectory))
    .listen(0, HOST);
  await once(server, 'listening');

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

/** Serves the exported app and the real API on free ports, with a temporary database. */
export async function startStack() {
  const cleanups: (() => unknown)[] = [];

  async function stop(): Promise<void> {
    for (const cleanUp of cleanups.reverse()) await cleanUp();
  }

  try {
    // The database comes first, so that a missing PostgreSQL is reported before the slow export.
    const database = await createTestDatabase();
    cleanups.push(() => database.drop());

    const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'merrynook-e2e-'));
    cleanups.push(() => rm(mediaDirectory, { recursive: true, force: true }));

    const databaseUrl = database.url;
    const api = await startDevServer({ databaseUrl, mediaDirectory, host: HOST, port: 0 });
    cleanups.push(() => api.stop());

    const app = await serveApp(await exportApp(), api.url);
    cleanups.push(app.stop);

    return { appUrl: app.url, apiUrl: api.url, databaseUrl, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
