import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { createHttpBackend } from '@/services/backend/httpBackend';
import type { Session } from '@/services/session/createSession';
import {
  createMemberClient,
  signUpOwner,
  TEST_PASSWORD,
  type ApiMember,
} from '@/test/support/apiClient';
import { addUploadedPhoto, buildIdeaCreation } from '@/test/support/apiFixtures';
import { ROOT_DIRECTORY } from '@/test/support/builtServer';
import { createTestDatabase, type TestDatabase } from '@/test/support/database';
import { createMemoryDevice } from '@/test/support/memoryDevice';
import { unwrapValue } from '@/test/support/results';

import { runDuringDatabaseOutage, setUpDeployment } from './support/deployment';

const deployment = setUpDeployment();
let restoredDatabase: TestDatabase;
let restoredMember: ApiMember;
let session: Session;
let mediaId: string;

/** Runs the first shell block under `heading` in the server's manual. */
async function runDocumentedCommands(heading: string, variables: Record<string, string>) {
  const manual = await fs.readFile(path.join(ROOT_DIRECTORY, 'docs/server.md'), 'utf8');
  const script = manual.split(`# ${heading}\n`)[1]!.match(/```sh\n(.+?)```/s)![1]!;
  await promisify(execFile)('sh', ['-euc', script], { env: { ...process.env, ...variables } });
}

beforeAll(async () => {
  const BACKUP_DIR = path.join(deployment.directory, 'backup');
  const device = createMemoryDevice();
  const originalServer = await deployment.startServer();
  const owner = await signUpOwner(originalServer.url);
  ({ mediaId } = await addUploadedPhoto(owner));
  await owner.applyOperation(buildIdeaCreation({ title: 'In the backup' }));

  session = await device.launchSession(createHttpBackend(originalServer.url));
  await unwrapValue(session.signIn({ email: owner.user.email, password: TEST_PASSWORD }));
  await unwrapValue(session.synchronize());

  await runDocumentedCommands('Back up', { ...deployment.settings, BACKUP_DIR });

  await unwrapValue(session.dispatch(buildIdeaCreation({ title: 'Sent after the backup' })));
  await unwrapValue(session.synchronize());
  await runDuringDatabaseOutage(deployment, async () => {
    await unwrapValue(session.dispatch(buildIdeaCreation({ title: 'Unsent' })));
    await session.synchronize();
    await originalServer.stop();
  });

  restoredDatabase = await createTestDatabase();
  const restoredSettings = {
    DATABASE_URL: restoredDatabase.url,
    MEDIA_DIR: path.join(deployment.directory, 'restored-media'),
  };
  await runDocumentedCommands('Restore', { ...restoredSettings, BACKUP_DIR });
  const restoredServer = await deployment.startServer(restoredSettings);

  // This write reuses the version number that is in the device's cursor.
  restoredMember = createMemberClient(owner, owner.family, restoredServer.url);
  await restoredMember.applyOperation(buildIdeaCreation({ title: 'Sent after the restore' }));

  session = await device.launchSession(createHttpBackend(restoredServer.url));
  await unwrapValue(session.synchronize());
});

afterAll(() => restoredDatabase?.drop());

test('a photo from before the backup is served again', async () => {
  expect((await restoredMember.sendRequest('GET', `/media/${mediaId}`)).status).toBe(200);
});

test('an unsent edit reaches the restored server', async () => {
  const { ideas } = (await restoredMember.pullChanges()).records;
  expect(ideas.map(({ title }) => title)).toContain('Unsent');
});

test('a client that was ahead of the backup converges on the server’s records', () => {
  const titles = session.store.getState().data?.ideas.map(({ title }) => title);
  expect(titles?.sort()).toEqual(['In the backup', 'Sent after the restore', 'Unsent']);
});

test('the user is told that recent changes may be missing', () => {
  expect(session.store.getState().alerts).toMatchObject([{ kind: 'restored' }]);
});
