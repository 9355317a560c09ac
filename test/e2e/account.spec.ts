import {
  answerSheet,
  auditScreen,
  callApi,
  createAccount,
  createParent,
  expect,
  fillFields,
  getButton,
  getField,
  getHeading,
  openApp,
  test,
} from './support';
import { addChild, signIn } from './support/account';

test('a new parent gets from Welcome to a planned season, which another device then shows', async ({
  page,
  secondPage,
}) => {
  const credentials = {
    email: `robin-${crypto.randomUUID()}@example.com`,
    password: 'candy canes',
  };
  await openApp(page);
  await expect(getHeading(page, 'Merrynook')).toBeVisible();
  await auditScreen(page, 'welcome');
  await getButton(page, 'Create account').click();
  await fillFields(page, {
    'Your name': 'Robin',
    'E-mail': credentials.email,
    Password: credentials.password,
  });
  await getButton(page, 'Create account').click();

  await expect(getButton(page, 'Season start, Dec 1, 2026')).toBeVisible();
  await expect(getButton(page, 'Season end, Dec 24, 2026')).toBeVisible();
  await auditScreen(page, 'family-setup');
  await fillFields(page, { 'Family name': 'The Robins', 'Elf name': 'Twig' });
  await getButton(page, 'Create family').click();

  await expect(getHeading(page, 'Add a child to tailor crafts')).toBeVisible();
  await auditScreen(page, 'children-empty');
  await addChild(page, 'Mia', '2022');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Suggest for all').click();
  await expect(getButton(page, /Dec 2: .*Planned/)).toBeVisible();

  await openApp(secondPage);
  await signIn(secondPage, { ...credentials, email: ` ${credentials.email.toUpperCase()}` });
  await expect(getButton(secondPage, /Dec 2: .*Planned/)).toBeVisible();
  await expect(getButton(secondPage, /Fill remaining|Suggest for all/)).toBeHidden();
});

test('a failed sign-in says why and keeps what was typed', async ({ page }) => {
  const { email } = await createAccount();
  await openApp(page);
  await signIn(page, { email, password: 'not the password' });
  await expect(page.getByRole('alert')).toHaveText(/Wrong e-mail or password/);

  await page.context().setOffline(true);
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText(/can’t connect/);
  await expect(getField(page, 'Password')).toHaveValue('not the password');
});

test('Create account shows each error beside its field', async ({ page }) => {
  const { email: takenEmail } = await createAccount();
  await openApp(page);
  await fillFields(page, { 'E-mail': 'robin@' });
  await getButton(page, 'Create account').click();
  await fillFields(page, { 'Your name': ' ', Password: 'short' });
  await expect(getField(page, 'E-mail')).toHaveValue('robin@');
  await getButton(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText([
    /Enter your name/,
    /Enter an e-mail address/,
    /at least 8 characters/,
  ]);
  await auditScreen(page, 'create-account');

  await fillFields(page, { 'Your name': 'Robin', 'E-mail': takenEmail, Password: 'candy canes' });
  await getButton(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText(/already exists/);
  await expect(getField(page, 'Your name')).toHaveValue('Robin');
});

test('a forgotten password is replaced with the mailed code', async ({ page }) => {
  const { email } = await createParent();
  await openApp(page);
  await fillFields(page, { 'E-mail': email });
  await getButton(page, 'Forgot password').click();
  await expect(getHeading(page, 'Forgot password')).toBeVisible();
  await auditScreen(page, 'forgot-password');
  await getButton(page, 'Send code').click();
  await expect(getHeading(page, 'Check your e-mail')).toBeVisible();
  await auditScreen(page, 'reset-password');

  const { mail } = await callApi<{ mail: { text: string }[] }>({
    method: 'GET',
    path: `/dev/mail?to=${email}`,
  });
  const code = /\d{8}/.exec(mail.at(-1)!.text)![0];
  const wrongCode = code.replace(/\d$/, (digit) => String((Number(digit) + 1) % 10));
  await fillFields(page, { Code: wrongCode, 'New password': 'a new password' });
  await getButton(page, 'Change password').click();
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');

  await fillFields(page, { Code: code });
  await getButton(page, 'Change password').click();
  await expect(page.getByRole('tab', { name: 'Planner' })).toBeVisible();
  const body = { email, password: 'a new password' };
  expect(await callApi({ method: 'POST', path: '/auth/login', body })).toHaveProperty('token');
});

test('an account without a family is deleted from Family Setup', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, { user: account });
  await getButton(page, 'Delete account').click();
  await answerSheet(page, 'Delete your account?', 'Delete account');

  await signIn(page, account);
  await expect(page.getByRole('alert')).toHaveText(/Wrong e-mail or password/);
});
