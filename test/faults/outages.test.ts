import fs from 'node:fs/promises';

import { signUpOwner, TEST_FAMILY, TEST_PASSWORD, type ApiMember } from '@/test/support/apiClient';
import {
  addUploadedPhoto,
  buildPlanCreation,
  createJpeg,
  createSolidImage,
} from '@/test/support/apiFixtures';
import type { ServerProcess } from '@/test/support/builtServer';
import { waitUntil } from '@/test/support/waitUntil';

import {
  cutDatabaseConnections,
  runDuringDatabaseOutage,
  setUpDeployment,
} from './support/deployment';
import { startSmtpServer, type SmtpServer } from './support/smtpServer';
import { expectNothingLost, startWorkload } from './support/workload';

const deployment = setUpDeployment();
let smtpServer: SmtpServer;
let server: ServerProcess;
let owner: ApiMember;

beforeAll(async () => {
  smtpServer = await startSmtpServer();
  server = await deployment.startServer({ SMTP_URL: smtpServer.url, TZ: 'Pacific/Auckland' });
});
beforeEach(async () => {
  owner = await signUpOwner(server.url);
});
afterAll(() => smtpServer.stop());

const requestReset = () => owner.sendRequest('POST', '/auth/forgot', { email: owner.user.email });

async function waitForResetCode(): Promise<string> {
  const { source } = await smtpServer.waitForMessage(owner.user.email);
  return source.match(/code is (\d{8})/)![1]!;
}

describe('with every dependency up', () => {
  test('a code that arrives by SMTP resets the password', async () => {
    const credentials = { email: owner.user.email, password: 'a brand new password' };
    await requestReset();
    await owner.sendRequest('POST', '/auth/reset', {
      ...credentials,
      code: await waitForResetCode(),
    });
    expect((await owner.sendRequest('POST', '/auth/login', credentials)).status).toBe(200);
  });

  test.each(['jpeg', 'png', 'webp'] as const)('the %s decoder is not blocked', async (format) => {
    const file = await createSolidImage().toFormat(format).toBuffer();
    expect((await owner.uploadFile(file)).status).toBe(200);
  });

  test('dates are unchanged by a server east of UTC', async () => {
    expect((await owner.pullChanges()).records.family).toMatchObject(TEST_FAMILY);
  });
});

describe('when the database fails', () => {
  test('cut connections cause nothing but 503s, and lose nothing acknowledged', async () => {
    const workload = await startWorkload(Array(6).fill(owner));
    try {
      for (let round = 0; round < 3; round += 1) {
        await workload.waitForUploads(4);
        await cutDatabaseConnections(deployment);
      }
      await workload.waitForUploads(4);
    } finally {
      await workload.stop();
    }

    expect([200, 503]).toEqual(expect.arrayContaining([...workload.statuses]));
    await expectNothingLost(workload, owner);
  });

  test('every kind of request gets 503', async () => {
    const { cursor } = await owner.pullChanges();
    const responses = await runDuringDatabaseOutage(deployment, async () => [
      await owner.sendRequest('GET', '/health'),
      await owner.sendRequest('POST', '/auth/login', { email: owner.user.email, password: 'any' }),
      await owner.pollChanges(cursor),
      await owner.sendOperation(buildPlanCreation()),
      await owner.uploadFile(await createJpeg()),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([503, 503, 503, 503, 503]);
  });

  test('the server recovers without a restart', async () => {
    await runDuringDatabaseOutage(deployment, () => owner.pollChanges());
    expect((await owner.sendOperation(buildPlanCreation())).status).toBe(200);
  });
});

describe('when the media volume is unmounted', () => {
  async function runDuringMediaOutage<Result>(action: () => Promise<Result>): Promise<Result> {
    const mediaDirectory = deployment.settings.MEDIA_DIR;
    await fs.rename(mediaDirectory, `${mediaDirectory}-unmounted`);
    await fs.mkdir(mediaDirectory);
    try {
      return await action();
    } finally {
      // This fails if the server wrote to the empty mount point.
      await fs.rename(`${mediaDirectory}-unmounted`, mediaDirectory);
    }
  }

  const deletePhoto = (id: string) => owner.applyOperation({ type: 'deletePhoto', input: { id } });

  test('media requests and the health check get 503', async () => {
    const { mediaId } = await addUploadedPhoto(owner);
    const responses = await runDuringMediaOutage(async () => [
      await owner.uploadFile(await createJpeg()),
      await owner.sendRequest('GET', `/media/${mediaId}`),
      await owner.sendRequest('GET', '/health'),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([503, 503, 503]);
  });

  test('plans can still be saved', async () => {
    const response = await runDuringMediaOutage(() => owner.sendOperation(buildPlanCreation()));
    expect(response.status).toBe(200);
  });

  test('uploads recover without a restart', async () => {
    const file = await createJpeg();
    await runDuringMediaOutage(() => owner.uploadFile(file));
    expect((await owner.uploadFile(file)).status).toBe(200);
  });

  test('the files of a photo deleted meanwhile are removed afterwards', async () => {
    const [first, second] = [await addUploadedPhoto(owner), await addUploadedPhoto(owner)];
    await runDuringMediaOutage(() => deletePhoto(first.id));
    await deletePhoto(second.id);
    const paths = await fs.readdir(deployment.settings.MEDIA_DIR, { recursive: true });
    expect(paths.join()).not.toContain(first.mediaId);
  });
});

describe('when SMTP is down', () => {
  async function requestResetDuringOutage() {
    const logOffset = server.getOutput().length;
    smtpServer.setDown(true);
    const response = await requestReset();
    await waitUntil(() => server.getOutput().includes('"task":"mail"', logOffset));
    smtpServer.setDown(false);
    return response;
  }

  test('the response does not reveal that the address has an account', async () => {
    expect((await requestResetDuringOutage()).status).toBe(204);
  });

  test('mail recovers without a restart', async () => {
    await requestResetDuringOutage();
    await requestReset();
    expect(await waitForResetCode()).toHaveLength(8);
  });
});

test('the log holds no token, code, address or family text', async () => {
  const { token, user, family } = owner;
  const logOffset = server.getOutput().length;
  await requestReset();
  const resetCode = await waitForResetCode();
  await owner.sendRequest('POST', '/families/join', { code: family.inviteCode });
  await owner.sendOperation(buildPlanCreation({ spotTitle: 'Zipline' }));
  await owner.sendRequest('PATCH', owner.familyPath, '{"name": Zipline}');
  await owner.sendRequest('GET', `/Zipline?token=${token}`);
  await runDuringDatabaseOutage(deployment, () => owner.sendOperation(buildPlanCreation()));
  await waitUntil(() => server.getOutput().includes('"status":503', logOffset));

  const secrets = [token, TEST_PASSWORD, resetCode, family.inviteCode];
  const privateTexts = [user.email, user.displayName, family.name, family.elfName, 'Zipline'];
  for (const value of [...secrets, ...privateTexts])
    expect(server.getOutput()).not.toContain(value);
});
