import type { Locator, Page } from '@playwright/test';

import { BUILT_IN_IDEAS } from '@/content/ideas';
import { findById } from '@/domain/familyData';

import {
  auditScreen,
  createAccount,
  createChild,
  createParent,
  createPlan,
  expect,
  fetchRecords,
  openApp,
  test,
  type Parent,
} from './support';
import { expectDay, fetchPlan, getDayCard } from './support/planner';

const MAX_TAB_COUNT = 80;

async function waitForPlans(parent: Parent, count: number) {
  await expect.poll(async () => (await fetchRecords(parent)).dayPlans.length).toBe(count);
  return (await fetchRecords(parent)).dayPlans;
}

async function tabTo(page: Page, target: Locator): Promise<void> {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${target} was not focused after ${MAX_TAB_COUNT} presses of Tab`);
}

test('acceptance 1: a new family sees 24 empty days and "Suggest for all"', async ({ page }) => {
  await openApp(page, { user: await createAccount(), time: '2026-11-20T19:00' });

  await page.getByRole('textbox', { name: 'Family name' }).fill('The Riveras');
  await page.getByRole('textbox', { name: 'Elf name' }).fill('Pip');
  await page.getByRole('button', { name: 'Create family' }).click();
  await page.getByRole('button', { name: 'Skip for now' }).click();

  await expect(page.getByRole('button', { name: /, Dec \d+: Empty$/ })).toHaveCount(24);
  await expect(page.getByRole('button', { name: 'Suggest for all' })).toBeInViewport();
});

test('acceptance 2: Suggest plans a fitting idea that no other day uses', async ({ page }) => {
  const parent = await createParent();
  await createChild(parent, { name: 'Mia', birthYear: 2022 });
  await openApp(page, { user: parent });

  await page.getByRole('button', { name: 'Suggest for Dec 3' }).click();
  await expect(getDayCard(page, 'Dec 3')).toHaveAccessibleName(/, Planned$/);
  await page.getByRole('button', { name: 'Fill remaining' }).click();

  const plans = await waitForPlans(parent, 24);
  const ideas = plans.map((plan) => findById(BUILT_IN_IDEAS, plan.ideaId)!);
  expect(ideas.filter((idea) => idea.minAge > 4)).toEqual([]);
  expect(new Set(ideas).size).toBe(24);
  await auditScreen(page, 'planner-filled');
});

test('Undo restores the idea that Another replaced', async ({ page }) => {
  const parent = await createParent();
  await createPlan(parent, { date: '2026-12-02', ideaId: 'zipline', spotTitle: 'Zipline' });
  await openApp(page, { user: parent });

  await page.getByRole('button', { name: 'Another idea for Dec 2' }).click();
  await expect(getDayCard(page, 'Dec 2')).not.toContainText('Zipline');
  await page.getByRole('button', { name: 'Undo' }).click();

  await expectDay(page, 'Dec 2', 'Zipline, Planned');
});

test('Undo empties the days that "Suggest for all" planned', async ({ page }) => {
  await openApp(page, { user: await createParent() });

  await page.getByRole('button', { name: 'Suggest for all' }).click();
  await expect(page.getByText('24 of 24 days planned')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByText('0 of 24 days planned')).toBeVisible();
});

test('"From tonight" leaves the past days empty', async ({ page }) => {
  const parent = await createParent();
  await openApp(page, { user: parent, time: '2026-12-10T19:00' });

  await page.getByRole('button', { name: 'Suggest for all' }).click();
  await expect(page.getByRole('button', { name: 'All days' })).toBeVisible();
  await auditScreen(page, 'planner-fill-range');
  await page.getByRole('button', { name: 'From tonight' }).click();

  const plans = await waitForPlans(parent, 14);
  expect(plans.filter((plan) => plan.date < '2026-12-11')).toEqual([]);
});

test('the last day offers the goodbye scenes', async ({ page }) => {
  await openApp(page, { user: await createParent({ seasonEnd: '2026-12-03' }) });

  await page
    .getByRole('group', { name: 'Dec 3' })
    .getByRole('button', { name: 'Goodbye scenes' })
    .click();
  await expect(page.getByRole('dialog', { name: 'Goodbye scenes' })).toBeVisible();
  await auditScreen(page, 'planner-goodbye-scenes');
  await page.getByRole('button', { name: 'A heart to keep' }).click();

  await expectDay(page, 'Dec 3', 'A heart to keep, Planned');
});

test('a missed day moves to a free one with "Move to…"', async ({ page }) => {
  const parent = await createParent();
  const id = await createPlan(parent, { date: '2026-12-02', spotTitle: 'Zipline' });
  await openApp(page, { user: parent, time: '2026-12-03T19:00' });

  await page.getByRole('button', { name: 'Move to…' }).click();
  const picker = page.getByRole('dialog', { name: 'Move to…' });
  await expect(picker).toBeVisible();
  await auditScreen(page, 'planner-move');
  await picker.getByRole('button', { name: /Dec(ember)? 5\b/ }).click();

  await expectDay(page, 'Dec 2', 'Empty');
  await expect.poll(() => fetchPlan(parent, '2026-12-05')).toMatchObject({ id });
});

test('a missed day can be marked done from its card', async ({ page }) => {
  const parent = await createParent();
  await createPlan(parent, { date: '2026-12-02', spotTitle: 'Zipline' });
  await openApp(page, { user: parent, time: '2026-12-03T19:00' });

  await page.getByRole('button', { name: 'Done', exact: true }).click();

  await expectDay(page, 'Dec 2', 'Zipline, Done');
});

test('a date in the calendar strip scrolls to its card', async ({ page }) => {
  await openApp(page, { user: await createParent() });
  await expect(getDayCard(page, 'Dec 24')).toBeAttached();

  await page.getByRole('button', { name: 'Jump to Friday, December 18' }).click();

  await expect(getDayCard(page, 'Dec 18')).toBeInViewport();
  await expect(page.getByRole('group', { name: 'Calendar' })).toBeInViewport();
});

test('a card far down the list gets its picture once it is scrolled to', async ({ page }) => {
  const parent = await createParent();
  await createPlan(parent, { date: '2026-12-20', ideaId: 'zipline', spotTitle: 'Zipline' });
  await openApp(page, { user: parent });

  await getDayCard(page, 'Dec 20').scrollIntoViewIfNeeded();

  await expect(getDayCard(page, 'Dec 20').locator('svg, img')).toBeVisible();
});

test('a season can be planned by keyboard alone', async ({ page }) => {
  const parent = await createParent({ seasonEnd: '2026-12-03' });
  await openApp(page, { user: parent, time: '2026-11-20T19:00' });

  await tabTo(page, page.getByRole('button', { name: 'Suggest for all' }));
  await page.keyboard.press('Enter');
  await waitForPlans(parent, 3);
  await tabTo(page, getDayCard(page, 'Dec 2'));
  await page.keyboard.press('Enter');
  await tabTo(page, page.getByRole('textbox', { name: 'Spot title' }));
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type('Sock nap');
  await tabTo(page, page.getByRole('button', { name: 'Save' }));
  await page.keyboard.press('Enter');

  await expectDay(page, 'Dec 2', 'Sock nap, Planned');
});

test('the plan survives a reload and shows in another browser', async ({ page, secondPage }) => {
  const parent = await createParent();
  await openApp(page, { user: parent });
  await page.getByRole('button', { name: 'Suggest for all' }).click();
  await waitForPlans(parent, 24);
  const plan = await fetchPlan(parent, '2026-12-08');

  await page.reload();
  await openApp(secondPage, { user: parent });

  await expectDay(page, 'Dec 8', `${plan?.spotTitle}, Planned`);
  await expectDay(secondPage, 'Dec 8', `${plan?.spotTitle}, Planned`);
});
