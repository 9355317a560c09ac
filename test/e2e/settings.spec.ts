import {
  answerSheet,
  auditScreen,
  createCoParent,
  createParent,
  createPlan,
  expect,
  fetchRecords,
  fillFields,
  getButton,
  getHeading,
  openApp,
  sendOperation,
  test,
} from './support';
import { openSettings } from './support/account';

test('shortening the season says how many plans it hides, and deletes none', async ({ page }) => {
  const parent = await createParent();
  await createPlan(parent, { date: '2026-12-23', spotTitle: 'Zipline' });
  await createPlan(parent, { date: '2026-12-24', spotTitle: 'Snow angel' });
  await openSettings(page, parent);
  await getButton(page, 'Season dates').click();
  await getButton(page, /^Season end/).click();
  await answerSheet(page, 'Season end', 'Dec 20, 2026');
  await auditScreen(page, 'family-details');
  await getButton(page, 'Save').click();
  await answerSheet(page, 'Hide 2 plans?', 'Change dates');

  await expect(getButton(page, 'Season dates')).toContainText('Dec 1 – Dec 20, 2026');
  await expect
    .poll(() => fetchRecords(parent))
    .toMatchObject({ family: { seasonEnd: '2026-12-20' }, dayPlans: [{}, {}] });
});

test('a new invite code replaces the old one, and can be copied', async ({ page }) => {
  const parent = await createParent();
  await openSettings(page, parent);
  await expect(page.getByText(/^Works until/)).toBeVisible();
  await getButton(page, 'New code').click();
  await answerSheet(page, 'Get a new code?', 'New code');
  await expect(page.getByText(parent.family.inviteCode, { exact: true })).toBeHidden();

  await getButton(page, 'Copy').click();
  const { inviteCode } = (await fetchRecords(parent)).family;
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(inviteCode);
});

test('an expired invite code cannot be shared', async ({ page }) => {
  await openApp(page, { user: await createParent(), time: '2126-11-30T19:00' });
  await getButton(page, 'Settings').click();
  await expect(page.getByText(/^Expired on/)).toBeVisible();
  await expect(getButton(page, 'Share')).toBeHidden();
  await auditScreen(page, 'invite-expired');
});

test('the owner passes on ownership and leaves', async ({ page }) => {
  const parent = await createParent();
  const coParent = await createCoParent(parent);
  await openSettings(page, parent);
  await auditScreen(page, 'settings');
  await getButton(page, 'Manage Sam').click();
  await auditScreen(page, 'member');
  await answerSheet(page, 'Sam', 'Make owner');
  await answerSheet(page, 'Make Sam the owner?', 'Make owner');
  await expect(getButton(page, 'Leave family')).toBeVisible();
  await expect(getButton(page, /Delete family|Manage Sam/)).toHaveCount(0);

  await getButton(page, 'Leave family').click();
  await answerSheet(page, 'Leave this family?', 'Leave');
  await expect(getHeading(page, 'Family setup')).toBeVisible();
  expect((await fetchRecords(coParent)).family).toMatchObject({
    ownerId: coParent.id,
    memberIds: [coParent.id],
  });
});

test('a new display name reaches the family', async ({ page }) => {
  const parent = await createParent();
  await openSettings(page, parent);
  await getButton(page, 'Your name, Alex').click();
  await fillFields(page, { Name: 'Dad' });
  await auditScreen(page, 'display-name');
  await answerSheet(page, 'Your name', 'Save');

  await expect(page.getByText('Dad (you)')).toBeVisible();
  expect((await fetchRecords(parent)).members).toMatchObject([{ displayName: 'Dad' }]);
});

test('this phone’s settings survive a restart', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await openSettings(page, await createParent());
  const controls = [
    page.getByRole('radio', { name: 'Dark' }),
    page.getByRole('radio', { name: 'A4' }),
    page.getByRole('switch', { name: 'Save photo location' }),
  ];
  for (const control of controls) {
    await control.click();
    await expect(control).toBeChecked();
  }

  await page.reload();
  await getButton(page, 'Settings').click();
  for (const control of controls) await expect(control).toBeChecked();
});

test('"Save photo location" stays off when its permission is denied', async ({ page }) => {
  await openSettings(page, await createParent());
  const locationSwitch = page.getByRole('switch', { name: 'Save photo location' });
  await locationSwitch.click();
  await answerSheet(page, 'Location is off', 'Open settings');
  await answerSheet(page, 'System settings', 'Return to Merrynook');
  await expect(locationSwitch).not.toBeChecked();
});

for (const { subject, nextHeading } of [
  { subject: 'family', nextHeading: 'Family setup' },
  { subject: 'account', nextHeading: 'Merrynook' },
]) {
  test(`deleting the last member’s ${subject} counts the photos and needs the family’s name`, async ({
    page,
  }) => {
    const parent = await createParent({ name: 'The Müllers' });
    const input = { id: crypto.randomUUID(), mediaId: crypto.randomUUID(), takenOn: '2026-11-30' };
    await sendOperation(parent, { type: 'createPhoto', input });
    await openSettings(page, parent);
    await getButton(page, `Delete ${subject}`).click();
    const sheet = page.getByRole('dialog', { name: `Delete your ${subject}?` });
    await expect(sheet).toContainText('1 photo');
    await getButton(sheet, `Delete ${subject}`).click();
    await expect(sheet.getByRole('alert')).toHaveText('That doesn’t match “The Müllers”.');
    await auditScreen(page, `delete-${subject}`);

    await sheet.getByRole('textbox').fill(' themullers');
    await getButton(sheet, `Delete ${subject}`).click();
    await expect(getHeading(page, nextHeading)).toBeVisible();
    await expect(fetchRecords(parent)).rejects.toThrow(/returned 40[14]/);
  });
}
