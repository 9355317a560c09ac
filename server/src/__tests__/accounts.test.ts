import {
  createApiClient,
  createSignUpInput,
  signUpUser,
  TEST_PASSWORD,
} from '@/test/support/apiClient';

import { countStatuses, setUpTestServer } from './support/testServer';

const NEW_PASSWORD = 'a brand new password';
const server = setUpTestServer();

const sendPost = (path: string, body: object) =>
  createApiClient(server.url).sendRequest('POST', path, body);
const logIn = (email: string, password: string) => sendPost('/auth/login', { email, password });
const resetPassword = (email: string, code: string) =>
  sendPost('/auth/reset', { email, code, password: NEW_PASSWORD });

async function requestResetCode(email: string): Promise<string> {
  await sendPost('/auth/forgot', { email });
  return server.sendMail.mock.lastCall![0].text.match(/\d{8}/)![0];
}

async function signUpWithResetCode() {
  const account = await signUpUser(server.url);
  const { email } = account.user;
  const code = await requestResetCode(email);
  return { account, email, code, wrongCode: code === '00000000' ? '11111111' : '00000000' };
}

describe('signing up and in', () => {
  test('a password is stored as an argon2id hash', async () => {
    const { user } = await signUpUser(server.url);
    const [row] = await server.database.query('SELECT * FROM users WHERE id = $1', [user.id]);
    expect(row?.password_hash).toMatch(/^\$argon2id\$/);
  });

  test('a session token is not stored', async () => {
    const { token } = await signUpUser(server.url);
    expect(JSON.stringify(await server.database.query('TABLE sessions'))).not.toContain(token);
  });

  test('a session lasts 400 days', async () => {
    const { user } = await signUpUser(server.url);
    const [row] = await server.database.query('SELECT * FROM sessions WHERE user_id = $1', [
      user.id,
    ]);
    expect((Date.parse(row?.expires_at) - Date.now()) / 86_400_000).toBeCloseTo(400, 0);
  });

  test('a taken address is reported beside its field, whatever its case and spaces', async () => {
    const { user } = await signUpUser(server.url);
    const email = ` ${user.email.toUpperCase()} `;
    const response = await sendPost('/auth/signup', { ...createSignUpInput(), email });
    expect(response.status).toBe(409);
    expect(response.body.error.fields).toHaveProperty('email');
  });

  test('concurrent sign-ups with one address create one account', async () => {
    const input = createSignUpInput();
    expect(await countStatuses(4, () => sendPost('/auth/signup', input))).toEqual({
      200: 1,
      409: 3,
    });
  });

  test('a wrong password and an unknown address get the same response', async () => {
    const { user } = await signUpUser(server.url);
    const wrongPassword = await logIn(user.email, 'wrong password');
    const unknownAddress = await logIn('nobody@example.com', 'wrong password');
    expect(wrongPassword.body.error.code).toBe('wrong_credentials');
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  test('logging out ends only that session', async () => {
    const account = await signUpUser(server.url);
    const { body } = await logIn(account.user.email, TEST_PASSWORD);

    await account.sendRequest('POST', '/auth/logout');

    expect((await account.sendRequest('GET', '/account')).status).toBe(401);
    const otherDevice = createApiClient(server.url, body.token);
    expect((await otherDevice.sendRequest('GET', '/account')).status).toBe(200);
  });

  test('logging out clears the push token', async () => {
    const account = await signUpUser(server.url);
    await account.sendRequest('PATCH', '/account', { pushToken: 'device-token' });
    await account.sendRequest('POST', '/auth/logout');
    expect((await logIn(account.user.email, TEST_PASSWORD)).body.user.pushToken).toBeNull();
  });

  test('logging out on another device keeps the push token', async () => {
    const account = await signUpUser(server.url);
    await account.sendRequest('PATCH', '/account', { pushToken: 'device-token' });
    const { token } = (await logIn(account.user.email, TEST_PASSWORD)).body;
    await createApiClient(server.url, token).sendRequest('POST', '/auth/logout');
    expect((await account.sendRequest('GET', '/account')).body.user.pushToken).toBe('device-token');
  });

  test('a push token is taken from the account that used its device before', async () => {
    const [previous, current] = [await signUpUser(server.url), await signUpUser(server.url)];
    await previous.sendRequest('PATCH', '/account', { pushToken: 'device-token' });
    await current.sendRequest('PATCH', '/account', { pushToken: 'device-token' });
    expect((await previous.sendRequest('GET', '/account')).body.user.pushToken).toBeNull();
  });

  test('updating the display name keeps the push token', async () => {
    const account = await signUpUser(server.url);
    await account.sendRequest('PATCH', '/account', { pushToken: 'device-token' });
    await account.sendRequest('PATCH', '/account', { displayName: 'Jo' });
    const { body } = await account.sendRequest('GET', '/account');
    expect(body.user).toMatchObject({ displayName: 'Jo', pushToken: 'device-token' });
  });
});

describe('resetting a password', () => {
  test('an unknown address gets the usual response and no mail', async () => {
    const response = await sendPost('/auth/forgot', { email: 'nobody@example.com' });
    expect(response.status).toBe(204);
    expect(server.sendMail).not.toHaveBeenCalled();
  });

  test('the code is not stored', async () => {
    const { code } = await signUpWithResetCode();
    expect(JSON.stringify(await server.database.query('TABLE reset_codes'))).not.toContain(code);
  });

  test('the new password replaces the old one', async () => {
    const { email, code } = await signUpWithResetCode();
    await resetPassword(email, code);
    expect((await logIn(email, TEST_PASSWORD)).status).toBe(401);
    expect((await logIn(email, NEW_PASSWORD)).status).toBe(200);
  });

  test('the new session is the only one left', async () => {
    const { account, email, code } = await signUpWithResetCode();
    const newSession = createApiClient(server.url, (await resetPassword(email, code)).body.token);
    expect((await account.sendRequest('GET', '/account')).status).toBe(401);
    expect((await newSession.sendRequest('GET', '/account')).status).toBe(200);
  });

  test('a code works once, even when it is sent several times at once', async () => {
    const { email, code } = await signUpWithResetCode();
    expect(await countStatuses(3, () => resetPassword(email, code))).toEqual({ 200: 1, 400: 2 });
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries the right code gets %i', async (wrongCount, expectedStatus) => {
    const { email, code, wrongCode } = await signUpWithResetCode();
    await countStatuses(wrongCount, () => resetPassword(email, wrongCode));
    expect((await resetPassword(email, code)).status).toBe(expectedStatus);
  });

  test.each([
    [14, 200],
    [15, 400],
  ])('after %i minutes the code gets %i', async (minutes, expectedStatus) => {
    const { email, code } = await signUpWithResetCode();
    await server.database.query(
      'UPDATE reset_codes SET expires_at = expires_at - make_interval(mins => $1)',
      [minutes],
    );
    expect((await resetPassword(email, code)).status).toBe(expectedStatus);
  });

  test('a new code replaces the previous one', async () => {
    const { email, code } = await signUpWithResetCode();
    const newCode = await requestResetCode(email);
    expect((await resetPassword(email, code)).body.error.fields).toHaveProperty('code');
    expect((await resetPassword(email, newCode)).status).toBe(200);
  });

  test('a code does not work for another account', async () => {
    const first = await signUpWithResetCode();
    const second = await signUpWithResetCode();
    expect((await resetPassword(second.email, first.code)).status).toBe(400);
  });

  test('a reset lifts the limit on wrong passwords', async () => {
    const { email, code } = await signUpWithResetCode();
    await countStatuses(10, () => logIn(email, 'wrong password'));
    await resetPassword(email, code);
    expect((await logIn(email, NEW_PASSWORD)).status).toBe(200);
  });
});

describe('an address with an invisible character', () => {
  /** Sign-up rejects such an address, but a released server accepted it. */
  async function signUpWithAddress(email: string): Promise<string> {
    const { user } = await signUpUser(server.url);
    await server.database.query('UPDATE users SET email = $2 WHERE id = $1', [user.id, email]);
    return user.id;
  }

  test('gets its reset code at the visible address', async () => {
    const { email } = (await signUpUser(server.url)).user;
    await sendPost('/auth/forgot', { email: `${email}\u200b` });
    expect(server.sendMail).toHaveBeenCalledWith(expect.objectContaining({ to: email }));
  });

  test('resets the password of the visible address', async () => {
    const { email, code } = await signUpWithResetCode();
    expect((await resetPassword(`${email}\u200b`, code)).status).toBe(200);
  });

  test('signs in to its own account if it has one', async () => {
    const email = `${(await signUpUser(server.url)).user.email}\u200b`;
    const userId = await signUpWithAddress(email);
    expect((await logIn(email, TEST_PASSWORD)).body.user.id).toBe(userId);
  });
});
