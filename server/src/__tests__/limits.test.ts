import { MAX_COUNT, MAX_JSON_BYTES } from '@/domain/limits';
import {
  createApiClient,
  createSignUpInput,
  signUpOwner,
  signUpUser,
  TEST_PASSWORD,
  type ApiClient,
} from '@/test/support/apiClient';
import {
  buildChildCreation,
  buildColoringPageCreation,
  buildCraftCreation,
  buildIdeaCreation,
  buildPhotoCreation,
  buildPlanCreation,
  createJpeg,
} from '@/test/support/apiFixtures';

import { hashLookupKey } from '../hashing';
import { countStatuses, setUpTestServer } from './support/testServer';

// Generated codes have no zero.
const WRONG_INVITE_CODE = 'ZZZZZ0';

const server = setUpTestServer();

const sendPost = (path: string, body: unknown, headers?: Record<string, string>) =>
  createApiClient(server.url).sendRequest('POST', path, body, headers);
const logIn = (email: string, password: string) => sendPost('/auth/login', { email, password });
const joinFamily = (client: ApiClient, code: string, address: string) =>
  client.sendRequest('POST', '/families/join', { code }, { 'X-Forwarded-For': address });

async function setCounter(limitName: string, key: string, count: number): Promise<void> {
  await server.database.query('UPDATE rate_limits SET points = $2 WHERE key = $1', [
    `${limitName}:${hashLookupKey(key)}`,
    count,
  ]);
}

describe('rate limits', () => {
  test('an account allows 10 wrong passwords, even when they arrive at once', async () => {
    const { user } = await signUpUser(server.url);
    expect(await countStatuses(14, () => logIn(user.email, 'wrong'))).toEqual({ 401: 10, 429: 4 });
  });

  test('a limited request is told why and for how long', async () => {
    const { user } = await signUpUser(server.url);
    await countStatuses(10, () => logIn(user.email, 'wrong'));
    const { body, headers } = await logIn(user.email, TEST_PASSWORD);
    expect(body.error.message).toBe('Too many wrong passwords. Try again in 15 minutes.');
    expect(Math.ceil(Number(headers.get('Retry-After')) / 60)).toBe(15);
  });

  test('a limit ends with its window', async () => {
    const { user } = await signUpUser(server.url);
    await countStatuses(11, () => logIn(user.email, 'wrong'));
    await server.database.query('UPDATE rate_limits SET expire = expire - 15 * 60 * 1000');
    expect((await logIn(user.email, TEST_PASSWORD)).status).toBe(200);
  });

  test('correct passwords are not counted', async () => {
    const { user } = await signUpUser(server.url);
    await countStatuses(10, () => logIn(user.email, TEST_PASSWORD));
    expect((await logIn(user.email, TEST_PASSWORD)).status).toBe(200);
  });

  test('an address gets 5 reset mails an hour', async () => {
    const { email } = (await signUpUser(server.url)).user;
    const statuses = await countStatuses(6, () => sendPost('/auth/forgot', { email }));
    expect(statuses).toEqual({ 204: 5, 429: 1 });
    expect(server.sendMail).toHaveBeenCalledTimes(5);
  });

  test('a user gets 10 wrong invite codes, from any networks', async () => {
    const account = await signUpUser(server.url);
    const statuses = await countStatuses(11, (index) =>
      joinFamily(account, WRONG_INVITE_CODE, `127.0.1.${index}`),
    );
    expect(statuses).toEqual({ 404: 10, 429: 1 });
  });

  test.each([
    ['an IPv4 address', () => '127.0.2.1'],
    ['an IPv6 /64 prefix', (index: number) => `2001:db8:0:1::${index}`],
  ])('%s gets 20 wrong invite codes, from any users', async (_name, getAddress) => {
    const accounts = await Promise.all([1, 2, 3].map(() => signUpUser(server.url)));
    const statuses = await countStatuses(21, (index) =>
      joinFamily(accounts[index % 3]!, WRONG_INVITE_CODE, getAddress(index)),
    );
    expect(statuses).toEqual({ 404: 20, 429: 1 });
  });

  test('a network gets 100 sign-ups an hour', async () => {
    const address = '127.0.3.1';
    const signUp = () =>
      sendPost('/auth/signup', createSignUpInput(), { 'X-Forwarded-For': address });
    await signUp();
    await setCounter('sign-up', address, 99);
    expect(await countStatuses(2, signUp)).toEqual({ 200: 1, 429: 1 });
  });

  test('a user who exceeds the write limit can still read', async () => {
    const owner = await signUpOwner(server.url);
    await setCounter('write', owner.user.id, 10_000);
    expect((await owner.sendOperation(buildPlanCreation())).status).toBe(429);
    expect((await owner.pollChanges()).status).toBe(200);
  });
});

describe('family quotas', () => {
  test.each([
    ['children', MAX_COUNT.children, buildChildCreation, buildChildCreation],
    ['ideas', MAX_COUNT.ideas, buildIdeaCreation, buildIdeaCreation],
    ['photos', MAX_COUNT.photos, buildPhotoCreation, buildPhotoCreation],
    ['crafts', MAX_COUNT.savedItems, buildCraftCreation, buildColoringPageCreation],
  ])('%s count toward a quota of %i', async (table, maxCount, buildExisting, buildAdditional) => {
    const owner = await signUpOwner(server.url);
    await owner.applyOperation(buildExisting());
    // Copies that row until the family has room for one more.
    await server.database.query(
      `INSERT INTO ${table}
       SELECT copy.* FROM ${table} AS original, generate_series(1, $2) AS number,
         jsonb_populate_record(original, jsonb_build_object('id', md5(number::text))) AS copy
       WHERE original.family_id = $1`,
      [owner.family.id, maxCount - 2],
    );

    const statuses = await countStatuses(3, () => owner.sendOperation(buildAdditional()));

    expect(statuses).toEqual({ 200: 1, 409: 2 });
  });

  test('a day holds at most 30 props', async () => {
    const owner = await signUpOwner(server.url);
    const props = Array.from({ length: 31 }, (_, index) => ({
      name: `Prop ${index}`,
      ready: false,
    }));
    const { body } = await owner.sendOperation(buildPlanCreation({ props }));
    expect(body.error.fields).toEqual({ props: 'List up to 30 props.' });
  });

  test('a family holds at most 200 uploads that no photo claims', async () => {
    const owner = await signUpOwner(server.url);
    await server.database.query(
      'INSERT INTO media SELECT $1, gen_random_uuid(), now() FROM generate_series(1, 199)',
      [owner.family.id],
    );
    const file = await createJpeg();
    expect(await countStatuses(2, () => owner.uploadFile(file))).toEqual({ 200: 1, 409: 1 });
  });
});

describe('request bodies', () => {
  test('a long run of combining marks is rejected before it is normalized', async () => {
    const { body } = await logIn('jo@example.com', 'a' + '\u0301\u0323'.repeat(251));
    expect(body.error).toEqual({
      code: 'invalid_input',
      message: 'That request couldn’t be read.',
    });
  });

  test.each([
    [MAX_JSON_BYTES, 200],
    [MAX_JSON_BYTES + 1, 413],
  ])('JSON of %i bytes gets %i', async (byteLength, expectedStatus) => {
    const body = JSON.stringify(createSignUpInput()).padEnd(byteLength);
    expect((await sendPost('/auth/signup', body)).status).toBe(expectedStatus);
  });

  test.each(['{"name":', '[]', 'null', 'name=Lee'])('the body %s is rejected', async (body) => {
    const owner = await signUpOwner(server.url);
    const response = await owner.sendRequest('PATCH', owner.familyPath, body);
    expect(response.body.error.code).toBe('invalid_input');
  });
});

describe('the sweep', () => {
  const countRows = async (table: string) => (await server.database.query(`TABLE ${table}`)).length;

  test.each([
    ['sessions', `expires_at = now() - interval '1 second'`],
    ['reset_codes', `expires_at = now() - interval '1 second'`],
    ['deleted_account_tokens', `expires_at = now() - interval '1 second'`],
    ['rate_limits', 'expire = 1'],
  ])('removes %s only once they have expired', async (table, expiryAssignment) => {
    const { user } = await signUpUser(server.url);
    await sendPost('/auth/forgot', { email: user.email });
    await (await signUpUser(server.url)).sendRequest('DELETE', '/account');
    await server.runSweep();
    expect(await countRows(table)).toBeGreaterThan(0);

    await server.database.query(`UPDATE ${table} SET ${expiryAssignment}`);
    await server.runSweep();
    expect(await countRows(table)).toBe(0);
  });
});
