import {
  answerSheet,
  auditScreen,
  callApi,
  createAccount,
  createChild,
  createCoParent,
  createParent,
  expect,
  fetchRecords,
  fillFields,
  getButton,
  getField,
  getHeading,
  openApp,
  resumeApp,
  sendOperation,
  takeSharedItem,
  test,
} from './support';
import { addChild, openChildren, openSettings } from './support/account';

test('acceptance 11: a wrong invite code shows "Code not found" and joins no family', async ({
  page,
}) => {
  const account = await createAccount();
  await openApp(page, { user: account });
  await page.getByRole('tab', { name: 'I have a code' }).click();
  await fillFields(page, { 'Invite code': 'ZZZZZZ' });
  await getButton(page, 'Join family').click();

  await expect(page.getByRole('alert')).toHaveText('Code not found');
  const response = await callApi({ method: 'GET', path: '/account', token: account.token });
  expect(response).toMatchObject({ user: { familyId: null } });
  await auditScreen(page, 'join-family');
});

test('a shared invite code admits a co-parent, and the owner is told', async ({
  page,
  secondPage,
}) => {
  const parent = await createParent();
  const { inviteCode } = parent.family;
  await openSettings(page, parent);
  await getButton(page, 'Share').click();
  expect(await takeSharedItem(page)).toEqual({
    type: 'text',
    text: expect.stringContaining(inviteCode),
  });

  await openApp(secondPage, { user: await createAccount('Sam') });
  await secondPage.getByRole('tab', { name: 'I have a code' }).click();
  await fillFields(secondPage, {
    'Invite code': `${inviteCode.slice(0, 3)}-${inviteCode.slice(3)} `.toLowerCase(),
  });
  await getButton(secondPage, 'Join family').click();
  await expect(page.getByRole('status')).toHaveText(/Sam joined your family/);
  await getButton(secondPage, 'Skip for now').click();
  await expect(secondPage.getByRole('tab', { name: 'Planner' })).toBeVisible();
});

test('Family Setup shows each error beside its field and keeps what was typed', async ({
  page,
}) => {
  await openApp(page, { user: await createAccount() });
  const longName = 'Pip'.repeat(11);
  await fillFields(page, { 'Elf name': longName });
  await getButton(page, /^Season start/).click();
  await answerSheet(page, 'Season start', 'Dec 25, 2026');
  await getButton(page, 'Create family').click();
  await expect(page.getByRole('alert')).toHaveText([
    /Enter your family’s name/,
    /30 characters or fewer/,
    /can’t be before the first day/,
  ]);
  await auditScreen(page, 'family-setup-errors');

  await getButton(page, 'End on Jan 17, 2027').click();
  await expect(page.getByText('That makes 24 mornings.')).toBeVisible();
  await getButton(page, /^Season end/).click();
  await answerSheet(page, 'Season end', 'Next month');
  await answerSheet(page, 'Season end', 'Feb 23, 2027');
  await expect(page.getByRole('alert').last()).toHaveText(/up to 60 days long. This one is 61/);

  await page.getByRole('tab', { name: 'I have a code' }).click();
  await page.getByRole('tab', { name: 'New family' }).click();
  await expect(getField(page, 'Elf name')).toHaveValue(longName);
});

test('a child is added, edited and deleted', async ({ page }) => {
  const parent = await createParent();
  await createChild(parent, { name: 'Leo', birthYear: 2018, interests: ['space', 'dinosaurs'] });
  await openChildren(page, parent);
  await addChild(page, 'Mia', '2022');

  await getButton(page, /^Mia/).click();
  await page.getByRole('checkbox', { name: 'Baking' }).click();
  await getButton(page, 'Back').click();
  await answerSheet(page, 'Discard changes?', 'Keep editing');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Mia.*baking/)).toBeVisible();
  await auditScreen(page, 'children');

  await getButton(page, /^Leo/).click();
  await getButton(page, 'Delete child').click();
  await answerSheet(page, 'Delete Leo’s profile?', 'Delete');
  await expect(getHeading(page, 'Children')).toBeVisible();
  await expect
    .poll(async () => (await fetchRecords(parent)).children)
    .toMatchObject([{ name: 'Mia', birthYear: 2022, interests: ['baking'] }]);
});

test('a sixth interest and a future birth year are rejected beside their fields', async ({
  page,
}) => {
  await openChildren(page, await createParent());
  await getButton(page, 'Add child').click();
  await fillFields(page, { Name: 'Mia', 'Birth year': '2999' });
  for (const name of ['Animals', 'Space', 'Music', 'Sports', 'Baking', 'Books']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await expect(page.getByRole('alert')).toHaveText('Choose up to 5 interests.');

  await page.getByRole('checkbox', { name: 'Books' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('A birth year can’t be in the future.');
  await auditScreen(page, 'child-editor');
});

test('the child editor says so when a co-parent has deleted the child', async ({ page }) => {
  const parent = await createParent();
  const coParent = await createCoParent(parent);
  const id = await createChild(parent, { name: 'Mia', birthYear: 2022 });
  await openChildren(page, parent);
  await getButton(page, /^Mia/).click();
  await sendOperation(coParent, { type: 'deleteChild', input: { id } });
  await resumeApp(page);

  await expect(page.getByText(/deleted this profile/)).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('household settings are saved for the family', async ({ page }) => {
  const parent = await createParent();
  await openChildren(page, parent);
  await page.getByRole('switch', { name: 'We have pets' }).click();
  await page.getByRole('switch', { name: 'Quick scenes on school nights' }).click();
  await page.getByRole('checkbox', { name: 'Nuts' }).click();

  await expect
    .poll(async () => (await fetchRecords(parent)).family.household)
    .toEqual({ hasPets: true, prefersQuickSchoolNights: true, avoidedFoods: ['nuts'] });
});
