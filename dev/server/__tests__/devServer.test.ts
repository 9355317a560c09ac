import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { changesSchema } from '@/domain/changes';
import {
  createApiClient,
  requireOkBody,
  signUpCoParent,
  signUpOwner,
  type ApiClient,
} from '@/test/support/apiClient';
import { buildPlanCreation } from '@/test/support/apiFixtures';
import { createTestDatabase, type TestDatabase } from '@/test/support/database';

import { createDatabaseIfMissing } from '../localDatabase';
import { SAMPLE_PARENTS, seedSampleFamily } from '../sampleFamily';
import { startDevServer, type DevServer } from '../startDevServer';

let database: TestDatabase;
let mediaDirectory: string;
let server: DevServer;

beforeAll(async () => {
  // As on a first run, the database does not exist yet.
  database = await createTestDatabase();
  await database.drop();
  await createDatabaseIfMissing(database.url);

  mediaDirectory = await fs.mkdtemp(path.join(tmpdir(), '.merrynook-media-'));
  server = await startDevServer({
    databaseUrl: database.url,
    mediaDirectory,
    host: '127.0.0.1',
    port: 0,
  });
  await seedSampleFamily(server.url, true);
}, 60_000);

afterAll(async () => {
  await server.stop();
  await database.drop();
  await fs.rm(mediaDirectory, { recursive: true });
}, 60_000);

async function openSampleFamily() {
  const { token, user } = await requireOkBody(
    createApiClient(server.url).sendRequest('POST', '/auth/login', SAMPLE_PARENTS[1]),
  );
  const client = createApiClient(server.url, token);
  const { body } = await client.sendRequest('GET', `/families/${user.familyId}/changes`);
  return { client, changes: changesSchema.parse(body) };
}

test('the sample family has two parents, two children and half a season planned', async () => {
  const { members, children, dayPlans } = (await openSampleFamily()).changes.records;
  expect([members.length, children.length, dayPlans.length]).toEqual([2, 2, 12]);
});

test('a sample photo is served from below a hidden directory', async () => {
  const { client, changes } = await openSampleFamily();
  expect((await client.sendRequest('GET', changes.records.photos[0]!.thumbUrl)).status).toBe(200);
});

test('seeding a second time changes nothing', async () => {
  const before = await openSampleFamily();
  await seedSampleFamily(server.url, false);
  expect((await openSampleFamily()).changes).toEqual(before.changes);
});

test('a push is listed for the other member only, and only until it has been read', async () => {
  const listPushes = async (client: ApiClient, afterId = 0) =>
    (await client.sendRequest('GET', `/dev/pushes?after=${afterId}`)).body.pushes;
  const owner = await signUpOwner(server.url);
  const coParent = await signUpCoParent(owner);
  await owner.applyOperation(buildPlanCreation());

  const pushes = await listPushes(coParent);

  expect(pushes).toMatchObject([{ body: 'Alex updated the plan', date: '2026-12-05' }]);
  expect(await listPushes(coParent, pushes[0].id)).toEqual([]);
  expect(await listPushes(owner)).toMatchObject([{ body: 'Sam joined your family' }]);
});
