import type { Page } from '@playwright/test';

import {
  auditScreen,
  clickButtons,
  createCoParent,
  createParent,
  createPlan,
  expect,
  getButton,
  getField,
  openApp,
  resumeApp,
  saveScreenshots,
  sendOperation,
  takeSharedItem,
  test,
} from './support';
import { expectDay, fetchPlan, getDayCard } from './support/planner';

const PLAN = {
  date: '2026-12-08',
  ideaId: 'zipline',
  spotTitle: 'Zipline',
  location: 'Living room',
  props: [
    { name: 'Paper', ready: false },
    { name: 'Tape', ready: false },
  ],
  steps: ['Tape a paper strip between two chairs.', 'Hang your elf halfway down.'],
  elfNote: 'Wheee! Look out below!',
};

/** Opens the editor of PLAN on the evening before its date. */
async function openEditor(page: Page) {
  const parent = await createParent({ seasonStart: '2026-12-08', seasonEnd: '2026-12-10' });
  const id = await createPlan(parent, PLAN);
  await openApp(page, { user: parent, time: '2026-12-07T19:00' });
  await getDayCard(page, 'Dec 8').click();
  await expect(getField(page, 'Spot title')).toHaveValue('Zipline');
  return { parent, id };
}

async function pickIdea(page: Page, title: string): Promise<void> {
  await getButton(page, 'Pick from Ideas').click();
  const picker = page.getByRole('dialog');
  await picker.getByRole('searchbox').fill(title);
  await expect(picker.getByRole('heading', { name: '1 idea', exact: true })).toBeVisible();
  await picker.getByRole('button').filter({ hasText: title }).click();
}

test('acceptance 10: Share sends the date, spot, props and elf note as text', async ({ page }) => {
  await openEditor(page);
  await auditScreen(page, 'editor-planned');

  await getButton(page, 'Share').click();

  expect(await takeSharedItem(page)).toEqual({
    type: 'text',
    text: expect.stringMatching(/Dec 8, 2026.*Zipline.*Paper, Tape.*Wheee! Look out below!/s),
  });
});

test('an empty day is planned by hand with every field', async ({ page }) => {
  const parent = await createParent();
  await openApp(page, { user: parent });
  await getDayCard(page, 'Dec 2').click();
  await saveScreenshots(page, 'editor-empty');

  await getField(page, 'Spot title').fill('Sock nap');
  await getField(page, 'Location').fill('Bedroom');
  await getField(page, 'Add a prop').fill('Sock');
  await getButton(page, 'Add prop').click();
  await page.getByRole('checkbox', { name: 'Sock' }).click();
  await getField(page, 'Elf note').fill('Zzz');
  await page.getByRole('button', { name: 'Reminder time' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Set time' }).click();
  await getButton(page, 'Save').click();

  await expectDay(page, 'Dec 2', 'Sock nap, Planned');
  await expect
    .poll(() => fetchPlan(parent, '2026-12-02'))
    .toMatchObject({
      location: 'Bedroom',
      props: [{ name: 'Sock', ready: true }],
      elfNote: 'Zzz',
      reminderAt: new Date('2026-12-01T21:00-05:00').toISOString(),
    });
});

test('invalid input gets a message beside its field, and nothing typed is lost', async ({
  page,
}) => {
  const overlongNote = 'Ho! '.repeat(75);
  await openApp(page, { user: await createParent() });
  await getDayCard(page, 'Dec 2').click();

  await getField(page, 'Location').fill('Bedroom');
  await getField(page, 'Elf note').fill(overlongNote);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText([
    'Enter where the elf hides.',
    'Use 280 characters or fewer.',
  ]);
  await expect(getField(page, 'Location')).toHaveValue('Bedroom');
  await expect(getField(page, 'Elf note')).toHaveValue(overlongNote);
  await saveScreenshots(page, 'editor-errors');
});

test('picking another idea saves a plan with a new id', async ({ page }) => {
  const { parent, id } = await openEditor(page);

  await pickIdea(page, 'Snow angel');
  await expect(getField(page, 'Spot title')).toHaveValue('Snow angel');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => fetchPlan(parent, PLAN.date))
    .toMatchObject({
      id: expect.not.stringContaining(id),
      ideaId: 'snow-angel',
    });
});

test('picking an idea asks before replacing typed text', async ({ page }) => {
  await openEditor(page);
  await getField(page, 'Elf note').fill('My own note');

  await pickIdea(page, 'Snow angel');
  await page
    .getByRole('dialog', { name: 'Replace what you wrote?' })
    .getByRole('button', { name: 'Cancel' })
    .click();

  await expect(getField(page, 'Elf note')).toHaveValue('My own note');
});

test('picking an idea asks before replacing a typed prop', async ({ page }) => {
  await openEditor(page);
  await getField(page, 'Add a prop').fill('Ribbon');
  await getButton(page, 'Add prop').click();

  await pickIdea(page, 'Snow angel');

  await expect(page.getByRole('dialog', { name: 'Replace what you wrote?' })).toBeVisible();
});

test('Delete asks before dropping unsaved edits', async ({ page }) => {
  await openEditor(page);
  await getField(page, 'Elf note').fill('My own note');

  await clickButtons(page, 'Delete', 'Keep editing');

  await expect(getField(page, 'Elf note')).toHaveValue('My own note');
});

test('an untouched form follows a co-parent’s edit', async ({ page }) => {
  const { parent, id } = await openEditor(page);

  const coParent = await createCoParent(parent);
  await sendOperation(coParent, { type: 'updateDayPlan', input: { id, location: 'Hall' } });
  await resumeApp(page);

  await expect(getField(page, 'Location')).toHaveValue('Hall');
});

test('a sync leaves an edited form alone, and both parents’ edits are kept', async ({ page }) => {
  const { parent, id } = await openEditor(page);
  await getField(page, 'Elf note').fill('My own note');

  const coParent = await createCoParent(parent);
  await sendOperation(coParent, { type: 'updateDayPlan', input: { id, location: 'Hall' } });
  await resumeApp(page);
  await expect(page.getByText('This day changed while you were editing.')).toBeVisible();
  await expect(getField(page, 'Location')).toHaveValue('Living room');
  await saveScreenshots(page, 'editor-outdated');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => fetchPlan(parent, PLAN.date))
    .toMatchObject({ location: 'Hall', elfNote: 'My own note' });
});

test('leaving an edited form asks first', async ({ page }) => {
  await openEditor(page);
  await getField(page, 'Location').fill('Hall');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Location')).toHaveValue('Hall');
});

test('the editor offers only the valid status moves', async ({ page }) => {
  await openEditor(page);
  const buttons = page.getByRole('group', { name: 'Status' }).getByRole('button');

  await expect(buttons).toHaveText([/Elf is hidden/]);
  await getButton(page, 'Elf is hidden').click();
  await expect(buttons).toHaveText([/Done/, /Reopen day/]);
  await getButton(page, 'Done').click();
  await expect(buttons).toHaveText([/Reopen day/]);
  await getButton(page, 'Reopen day').click();
  await expect(buttons).toHaveText([/Elf is hidden/]);
});

test('saving a blank title empties the day', async ({ page }) => {
  await openEditor(page);

  await getField(page, 'Spot title').clear();
  await getButton(page, 'Save').click();

  await expectDay(page, 'Dec 8', 'Empty');
});

test('Undo restores a deleted plan', async ({ page }) => {
  const { parent, id } = await openEditor(page);
  await getButton(page, 'Delete').click();
  await expectDay(page, 'Dec 8', 'Empty');

  await getButton(page, 'Undo').click();

  await expect
    .poll(() => fetchPlan(parent, PLAN.date))
    .toMatchObject({ ...PLAN, id: expect.not.stringContaining(id) });
});

test('"Move to…" takes unsaved edits along', async ({ page }) => {
  await openEditor(page);
  await getField(page, 'Spot title').fill('Long zipline');

  await getButton(page, 'Move to…').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Dec(ember)? 10\b/ })
    .click();

  await expectDay(page, 'Dec 8', 'Empty');
  await expectDay(page, 'Dec 10', 'Long zipline, Planned');
});

test('a night given to a member shows on the Tonight card', async ({ page }) => {
  const { parent } = await openEditor(page);
  await createCoParent(parent);
  await resumeApp(page);

  await page.getByRole('radio', { name: 'Sam' }).click();
  await getButton(page, 'Delete').scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'editor-actions');
  await getButton(page, 'Back').click();

  await expect(page.getByRole('region', { name: 'Tonight' })).toContainText('Sam’s night');
});
