import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { BUILT_IN_IDEAS } from '@/content/ideas';
import { addDays } from '@/domain/dates';
import { findById } from '@/domain/familyData';
import { createContentFromIdea } from '@/domain/plans';
import { isEffortless } from '@/domain/suggestions';

import {
  auditScreen,
  createParent,
  createPlan,
  expect,
  openApp,
  resumeApp,
  saveScreenshots,
  sendOperation,
  setClock,
  test,
} from './support';
import { expectDay, fetchPlan, getDayCard } from './support/planner';

const DATE = '2026-12-05';
const ZIPLINE = findById(BUILT_IN_IDEAS, 'zipline')!;
const EFFORTLESS_IDEAS = BUILT_IN_IDEAS.filter(
  (idea) => idea.occasion === 'any' && isEffortless(idea),
);

async function openTonight(page: Page) {
  const parent = await createParent();
  await createPlan(parent, { date: '2026-12-01', spotTitle: 'Special delivery', status: 'done' });
  await createPlan(parent, {
    ...createContentFromIdea(ZIPLINE, { elfName: 'Pip', childNames: ['Mia'] }),
    date: DATE,
  });
  await openApp(page, { user: parent, time: '2026-12-04T19:00' });
  return { parent, card: page.getByRole('region', { name: 'Tonight' }) };
}

test('the Tonight card shows the coming morning’s spot, steps, props and note', async ({
  page,
}) => {
  const { card } = await openTonight(page);

  await expect(card).toContainText('For the morning of Sat, Dec 5');
  await expect(card).toContainText('Zipline');
  await expect(card.getByRole('listitem')).toContainText(ZIPLINE.steps);
  await expect(card.getByRole('checkbox')).toContainText(ZIPLINE.props);
  await expect(card).toContainText('Mia');
  await auditScreen(page, 'tonight-planned');
});

test('a prop ticked on the Tonight card is saved', async ({ page }) => {
  const { parent, card } = await openTonight(page);
  const [name] = ZIPLINE.props;

  await card.getByRole('checkbox', { name, exact: true }).click();

  await expect
    .poll(async () => (await fetchPlan(parent, DATE))?.props)
    .toContainEqual({ name, ready: true });
});

test('"Elf is hidden" and then "Done" complete the day', async ({ page }) => {
  const { parent, card } = await openTonight(page);

  await card.getByRole('button', { name: 'Elf is hidden' }).click();
  await expectDay(page, 'Dec 5', 'Zipline, Set');
  await saveScreenshots(page, 'tonight-set');
  await card.getByRole('button', { name: 'Done' }).click();

  await expectDay(page, 'Dec 5', 'Zipline, Done');
  await expect.poll(() => fetchPlan(parent, DATE)).toMatchObject({ status: 'done' });
});

test('the Tonight card moves to the next morning at noon', async ({ page }) => {
  const { card } = await openTonight(page);
  await expect(card).toBeVisible();

  await setClock(page, '2026-12-05T00:30');
  await resumeApp(page);
  await expect(card).toContainText(/This morning.*Dec 5/);

  await setClock(page, '2026-12-05T12:00');
  await resumeApp(page);
  await expect(card).toContainText(/Tonight.*Dec 6/);
  await saveScreenshots(page, 'tonight-empty');
});

test('"Too tired?" swaps in a two-minute scene without props', async ({ page }) => {
  const { parent, card } = await openTonight(page);

  await card.getByRole('button', { name: 'Too tired?' }).click();

  await expect(card.getByRole('checkbox')).toHaveCount(0);
  await expect
    .poll(async () => findById(EFFORTLESS_IDEAS, (await fetchPlan(parent, DATE))?.ideaId))
    .toBeDefined();
});

test('an idea is repeated only after "All ideas used — repeat one?" is accepted', async ({
  page,
}) => {
  const plans = EFFORTLESS_IDEAS.map((idea, index) => ({
    id: randomUUID(),
    date: addDays('2026-12-02', index),
    ideaId: idea.id,
    spotTitle: idea.title,
  }));
  const parent = await createParent({ seasonEnd: plans.at(-1)!.date });
  await sendOperation(parent, { type: 'fillDays', input: { plans } });
  await openApp(page, { user: parent });

  await page.getByRole('button', { name: 'Too tired?' }).click();
  const question = page.getByRole('dialog', { name: 'All ideas used — repeat one?' });
  await question.getByRole('button', { name: 'Repeat' }).click();

  await expect(getDayCard(page, 'Dec 1')).toHaveAccessibleName(/, Planned$/);
});

test('out of season, the Planner counts down to the first night and shows its year', async ({
  page,
}) => {
  await openApp(page, { user: await createParent(), time: '2026-11-10T09:00' });

  const card = page.getByRole('region', { name: 'Countdown' });
  await expect(card).toContainText('20 days to go');
  await expect(card).toContainText('Dec 1, 2026');
  await auditScreen(page, 'planner-countdown');
});
