import type { Page } from '@playwright/test';

import {
  answerSheet,
  auditScreen,
  callApi,
  createChild,
  createCoParent,
  createParent,
  createPlan,
  expect,
  fetchRecords,
  fillFields,
  getButton,
  getHeading,
  listScheduledNotifications,
  listShownNotifications,
  openApp,
  resumeApp,
  sendOperation,
  test,
  type Parent,
} from './support';
import { addChild, openChildren, openSettings, signIn } from './support/account';
import { addPhotos, createSampleFile } from './support/album';

/** Leaves `page` offline on Settings, with the new child Mia in its outbox. */
async function queueOfflineEdit(page: Page, parent: Parent): Promise<void> {
  await openChildren(page, parent);
  await page.context().setOffline(true);
  await addChild(page, 'Mia', '2022');
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Settings')).toBeVisible();
}

async function restoreConnection(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await resumeApp(page);
}

test('acceptance 9: a co-parent’s edit reaches the other device within 10 s, with a push', async ({
  page,
  secondPage,
}) => {
  const parent = await createParent();
  const coParent = await createCoParent(parent);
  await createPlan(parent, { date: '2026-12-08', spotTitle: 'Zipline' });
  await openApp(secondPage, { user: coParent, time: '2026-12-07T19:00' });
  await openApp(page, { user: parent, time: '2026-12-07T19:00' });
  const secondTonight = secondPage.getByRole('region', { name: 'Tonight' });
  await expect(secondTonight).toContainText('Zipline');

  await getButton(page, /Dec 8: Zipline/).click();
  await fillFields(page, { 'Spot title': 'Cereal box' });
  await getButton(page, 'Save').click();

  await expect(secondPage.getByRole('status')).toHaveText(/Alex changed Dec 8/, {
    timeout: 10_000,
  });
  await expect(secondTonight).toContainText('Cereal box');
  await expect
    .poll(() => listShownNotifications(secondPage))
    .toEqual([{ title: 'Merrynook', body: 'Alex updated the plan', date: '2026-12-08' }]);
  expect(await listShownNotifications(page)).toEqual([]);
});

test('saving over an edit that no poll has brought yet names its author', async ({ page }) => {
  const parent = await createParent();
  const coParent = await createCoParent(parent);
  const id = await createPlan(parent, { date: '2026-12-08', spotTitle: 'Zipline' });
  await openApp(page, { user: parent, time: '2026-12-07T19:00' });
  await getButton(page, /Dec 8: Zipline/).click();
  await page.route(/\/changes\?cursor=/, (route) => route.fulfill({ status: 204 }));
  await sendOperation(coParent, { type: 'updateDayPlan', input: { id, spotTitle: 'Sock nap' } });

  await fillFields(page, { 'Spot title': 'Cereal box' });
  await getButton(page, 'Save').click();

  await expect(page.getByText('Sam changed Dec 8')).toBeVisible();
});

test('the header shows waiting changes until the connection returns', async ({ page }) => {
  const parent = await createParent();
  await queueOfflineEdit(page, parent);
  await getButton(page, 'Back').click();
  await getButton(page, 'Offline, 1 change waiting').click();
  await expect(page.getByRole('dialog', { name: 'Offline' })).toContainText('saved on this phone');
  await auditScreen(page, 'offline');

  await restoreConnection(page);
  await answerSheet(page, 'Up to date', 'Close');
  await expect(getButton(page, 'Settings')).toBeVisible();
  await expect(getButton(page, /waiting/)).toBeHidden();
});

test('a rejected change is kept, with its text, until it has been acknowledged', async ({
  page,
}) => {
  const parent = await createParent();
  const id = await createChild(parent, { name: 'Mia', birthYear: 2022 });
  await openChildren(page, parent);
  await page.context().setOffline(true);
  await getButton(page, /^Mia/).click();
  await fillFields(page, { Name: 'Mia Rose' });
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Mia Rose/)).toBeVisible();
  await sendOperation(parent, { type: 'deleteChild', input: { id } });
  await restoreConnection(page);

  const title = 'Not saved: a change to a child';
  await answerSheet(page, title, 'Later');
  await page.reload();
  await answerSheet(page, title, 'Copy text');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Mia Rose');
  await answerSheet(page, title, 'Got it');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Mia Rose');
});

test('a member who is removed while offline is told, and gets their unsent text back', async ({
  page,
  secondPage,
}) => {
  const parent = await createParent();
  await queueOfflineEdit(secondPage, await createCoParent(parent));
  await openSettings(page, parent);
  await getButton(page, 'Manage Sam').click();
  await answerSheet(page, 'Sam', 'Remove from family');
  await answerSheet(page, 'Remove Sam?', 'Remove');
  await expect(page.getByRole('heading', { name: /1 of 6/ })).toBeVisible();
  await restoreConnection(secondPage);

  const sheet = secondPage.getByRole('dialog', { name: 'You’re no longer in that family' });
  await expect(sheet).toContainText(/Not saved: a new child.*Mia/);
  await auditScreen(secondPage, 'removed');
  await getButton(sheet, 'Got it').click();
  await expect(getHeading(secondPage, 'Family setup')).toBeVisible();
  expect((await fetchRecords(parent)).children).toEqual([]);
});

test('unsent edits outlive an expired session, and are sent after signing in again', async ({
  page,
}) => {
  const parent = await createParent();
  const coParent = await createCoParent(parent);
  await queueOfflineEdit(page, parent);
  await callApi({ method: 'POST', path: '/auth/logout', token: parent.token });
  await restoreConnection(page);

  await expect(page.getByText('Your session has expired')).toBeVisible();
  await auditScreen(page, 'expired');
  await signIn(page, parent);
  await expect
    .poll(async () => (await fetchRecords(coParent)).children)
    .toMatchObject([{ name: 'Mia' }]);
});

test('signing out of an expired session cancels its reminders', async ({ page }) => {
  const parent = await createParent();
  await openApp(page, { user: parent });
  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(24);
  await callApi({ method: 'POST', path: '/auth/logout', token: parent.token });
  await resumeApp(page);

  await getButton(page, 'Sign out instead').click();
  await answerSheet(page, 'Sign out?', 'Sign out');

  await expect(page.getByText('Your session has expired')).toBeHidden();
  await expect.poll(() => listScheduledNotifications(page)).toEqual([]);
});

test('an account that is deleted on another device is cleared from this one', async ({ page }) => {
  const parent = await createParent();
  await queueOfflineEdit(page, parent);
  await callApi({ method: 'DELETE', path: '/account', token: parent.token });
  await restoreConnection(page);

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await auditScreen(page, 'account-deleted');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(parent.id);
});

test('signing out warns of unsent changes and photos, then clears the data and the reminders', async ({
  page,
}) => {
  const parent = await createParent();
  await openApp(page, { user: parent });
  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(24);
  await page.context().setOffline(true);
  await getButton(page, 'Suggest for all').click();
  await addPhotos(page, 'Library', [await createSampleFile()]);
  await expect(getButton(page, 'Offline, 1 change and 1 photo waiting')).toBeVisible();

  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog', { name: 'Sign out?' })).toContainText(
    '1 change and 1 photo not sent yet',
  );
  await auditScreen(page, 'sign-out');
  await answerSheet(page, 'Sign out?', 'Sign out anyway');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => listScheduledNotifications(page)).toEqual([]);
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  for (const text of [parent.token, parent.id, parent.email, parent.family.name]) {
    expect(storedText).not.toContain(text);
  }
});
