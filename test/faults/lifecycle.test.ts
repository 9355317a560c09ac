import fs from 'node:fs/promises';
import path from 'node:path';

import { createApiClient, createMemberClient, signUpOwner } from '@/test/support/apiClient';
import { buildPlanCreation, createJpeg } from '@/test/support/apiFixtures';
import { runNpm, type ServerProcess } from '@/test/support/builtServer';
import { startPartialUpload } from '@/test/support/partialUpload';
import { waitUntil } from '@/test/support/waitUntil';

import { setUpDeployment } from './support/deployment';
import { expectNothingLost, startWorkload } from './support/workload';

const deployment = setUpDeployment();

describe('two processes that start together on an empty database', () => {
  let servers: [ServerProcess, ServerProcess];

  beforeAll(async () => {
    servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
  });
  afterAll(() => deployment.killServers());

  async function createClientPerProcess() {
    const owner = await signUpOwner(servers[0].url);
    return [owner, createMemberClient(owner, owner.family, servers[1].url)] as const;
  }

  test('apply each migration once', () => {
    const output = servers.map((server) => server.getOutput()).join('');
    expect(output.match(/0001_accounts/g)).toHaveLength(1);
  });

  test('are healthy with only the production dependencies installed', async () => {
    for (const { url } of servers) {
      expect((await createApiClient(url).sendRequest('GET', '/health')).status).toBe(200);
    }
  });

  test('serve one family without losing a write', async () => {
    const clients = await createClientPerProcess();
    const workload = await startWorkload([...clients, ...clients]);
    await workload.waitForUploads(20).finally(workload.stop);

    expect([...workload.statuses]).toEqual([200]);
    await expectNothingLost(workload, clients[0]);
  });

  test('apply an operation once when both receive it', async () => {
    const clients = await createClientPerProcess();
    const operation = buildPlanCreation();
    const [first, second] = await Promise.all(
      clients.map((client) => client.applyOperation(operation, { idempotencyKey: 'operation-1' })),
    );
    expect(second).toEqual(first);
  });

  test('share one limit on wrong passwords', async () => {
    const clients = await createClientPerProcess();
    const input = { email: clients[0].user.email, password: 'wrong' };
    const statuses: number[] = [];
    for (let index = 0; index < 12; index += 1) {
      statuses.push((await clients[index % 2]!.sendRequest('POST', '/auth/login', input)).status);
    }
    expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
  });
});

describe('one process', () => {
  afterEach(() => deployment.killServers());

  test('exits at start-up without a required setting, and names it', async () => {
    const server = deployment.spawnServer({ MEDIA_DIR: undefined, MAIL_FROM: undefined });
    expect(await server.waitForExit()).toBe(1);
    expect(server.getOutput()).toContain('MEDIA_DIR is not set; MAIL_FROM is not set');
  });

  test('finishes an upload in progress before it exits on SIGTERM', async () => {
    const server = await deployment.startServer();
    const incomingDirectory = path.join(deployment.settings.MEDIA_DIR, 'incoming');
    const upload = await startPartialUpload(await signUpOwner(server.url), await createJpeg());
    await waitUntil(async () => (await fs.readdir(incomingDirectory)).length > 0);

    const exitCode = server.stop('SIGTERM');
    await waitUntil(() => server.getOutput().includes('Draining'));

    expect(await upload.finish()).toBe(200);
    expect(await exitCode).toBe(0);
  });

  test('loses nothing acknowledged when it is killed during writes and uploads', async () => {
    let server = await deployment.startServer();
    let owner = await signUpOwner(server.url);

    for (const uploadCount of [3, 10]) {
      const workload = await startWorkload(Array(6).fill(owner));
      await workload
        .waitForUploads(uploadCount)
        .finally(() => Promise.all([workload.stop(), server.stop('SIGKILL')]));

      server = await deployment.startServer();
      owner = createMemberClient(owner, owner.family, server.url);
      await expectNothingLost(workload, owner);
    }
  });
});

test('the server’s production dependencies include no React Native or Expo package', async () => {
  const packagePaths = await runNpm(
    'ls',
    '--workspace=server',
    '--omit=dev',
    '--all',
    '--parseable',
  );
  expect(packagePaths).toContain('node_modules/express');
  expect(packagePaths).not.toMatch(/node_modules\/@?(react|expo)\b/);
});
