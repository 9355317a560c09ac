import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { generateColoringPage } from '@/printables/coloring';
import { generateCraft } from '@/printables/crafts';
import { createPdfFileName } from '@/services/device/pdfFileName';

import {
  auditScreen,
  createChild,
  createCoParent,
  createParent,
  expect,
  fetchRecords,
  getButton,
  getRadio,
  openApp,
  resumeApp,
  sendOperation,
  takePrintedDocument,
  takeSharedItem,
  test,
  type Parent,
} from './support';

function getColoringImage(page: Page) {
  return page.getByRole('img', { name: /coloring page/ });
}

function getCraftTitle(page: Page) {
  return page.getByRole('heading', { level: 2 }).first();
}

async function openMakeTab(page: Page, user: Parent): Promise<void> {
  await openApp(page, { user });
  await page.getByRole('tab', { name: 'Make' }).click();
}

/** The SVG is not that of the stored seed, as after a change to the generator. */
async function createSavedPage(parent: Parent) {
  const options = { theme: 'sleigh', complexity: 'simple' } as const;
  const input = {
    ...options,
    id: randomUUID(),
    seed: 1,
    svg: generateColoringPage({ ...options, seed: 2 }),
  };
  await sendOperation(parent, { type: 'createColoringPage', input });
  return input;
}

async function createSavedCraft(parent: Parent) {
  const craft = generateCraft({
    ageBand: '6–8',
    interests: ['space'],
    difficulty: 'easy',
    seed: 1,
  });
  await sendOperation(parent, { type: 'createCraft', input: { ...craft, id: randomUUID() } });
  return craft;
}

test('acceptance 7: a toddler’s craft cannot be hard and has no scissors step', async ({
  page,
}) => {
  const parent = await createParent();
  await createChild(parent, { name: 'Mia', birthYear: 2018, interests: ['space'] });
  await createChild(parent, { name: 'Leo', birthYear: 2024, interests: ['dinosaurs', 'music'] });
  await openMakeTab(page, parent);
  await getRadio(page, 'Hard').click();

  await getRadio(page, 'Leo').click();
  await expect(getRadio(page, 'Hard')).toBeDisabled();
  await expect(getRadio(page, 'Medium')).toBeChecked();
  await auditScreen(page, 'make-crafts');

  await getButton(page, 'Generate').click();
  await expect(page.getByRole('list', { name: 'Steps' })).not.toContainText(/scissors|\bcut|snip/i);
  await expect(page.getByRole('list', { name: 'Materials' })).not.toContainText(/scissors/i);
  await auditScreen(page, 'make-craft');
});

test('acceptance 8: a saved detailed tree page reopens as the same 14 parts', async ({ page }) => {
  await openMakeTab(page, await createParent());
  await page.getByRole('tab', { name: 'Coloring' }).click();
  await getRadio(page, 'Tree').click();
  await getRadio(page, 'Detailed').click();
  await auditScreen(page, 'make-coloring');
  await getButton(page, 'Generate').click();
  const expectedMarkup = await getColoringImage(page).innerHTML();
  await auditScreen(page, 'make-coloring-page');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Saved')).toBeDisabled();

  await page.reload();
  await page.getByRole('tab', { name: 'Make' }).click();
  await getButton(page, 'Saved items').click();
  await getButton(page, /^Tree coloring page, Detailed/).click();

  expect(await getColoringImage(page).innerHTML()).toBe(expectedMarkup);
  await auditScreen(page, 'make-saved-page');
  await getButton(page, 'Print').click();
  expect((await takePrintedDocument(page)).html.match(/data-part/g)).toHaveLength(14);
});

test('a craft follows an age band and interests entered by hand', async ({ page }) => {
  const parent = await createParent();
  await openMakeTab(page, parent);
  await getRadio(page, '9–12').click();
  await page.getByRole('checkbox', { name: 'Dinosaurs' }).click();
  await getRadio(page, 'Hard').click();
  await auditScreen(page, 'make-crafts-by-hand');
  await getButton(page, 'Generate').click();
  await getButton(page, 'Save').dblclick();

  await expect
    .poll(async () => (await fetchRecords(parent)).crafts)
    .toMatchObject([
      { ageBand: '9–12', interests: ['dinosaurs'], difficulty: 'hard', childId: null },
    ]);
});

test('Print and Share export the regenerated craft', async ({ page }) => {
  await openMakeTab(page, await createParent());
  await getButton(page, 'Generate').click();
  await getButton(page, 'Regenerate').waitFor();
  const firstTitle = await getCraftTitle(page).innerText();
  await getButton(page, 'Regenerate').click();
  await expect(getCraftTitle(page)).not.toHaveText(firstTitle);
  const expectedFileName = createPdfFileName(await getCraftTitle(page).innerText());

  await getButton(page, 'Print').click();
  expect(await takePrintedDocument(page)).toMatchObject({
    fileName: expectedFileName,
    paperSize: 'letter',
  });
  await getButton(page, 'Share').click();
  expect(await takeSharedItem(page)).toMatchObject({
    type: 'document',
    fileName: expectedFileName,
  });
  await getButton(page, 'Print template only').click();
  expect((await takePrintedDocument(page)).html).not.toContain('How to make it');
});

test('a page saved offline reaches the co-parent after reconnecting', async ({
  page,
  secondPage,
}) => {
  const parent = await createParent();
  await openMakeTab(secondPage, await createCoParent(parent));
  await openMakeTab(page, parent);
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Coloring' }).click();
  await getButton(page, 'Generate').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Elf coloring page/).click();
  const expectedMarkup = await getColoringImage(page).innerHTML();

  await page.context().setOffline(false);
  await expect.poll(async () => (await fetchRecords(parent)).coloringPages).toHaveLength(1);
  await resumeApp(secondPage);
  await getButton(secondPage, /^Elf coloring page/).click();

  expect(await getColoringImage(secondPage).innerHTML()).toBe(expectedMarkup);
});

test('a drawing that has not arrived says so, and then appears by itself', async ({ page }) => {
  const parent = await createParent();
  await createSavedPage(parent);
  await createSavedCraft(parent);
  await page.route(/\/(crafts|coloring-pages)\//, (route) => route.abort());
  await openMakeTab(page, parent);
  await getButton(page, 'Saved items').click();
  await expect(getButton(page, /^Sleigh/)).toContainText('Not downloaded yet');
  await auditScreen(page, 'make-list-unavailable');
  await getButton(page, /Ages 6–8/).click();
  await expect(page.getByText('hasn’t arrived yet')).toBeVisible();
  await auditScreen(page, 'make-craft-unavailable');
  await getButton(page, 'Back').click();
  await getButton(page, /^Sleigh/).click();
  await expect(page.getByText('hasn’t arrived yet')).toBeVisible();
  await auditScreen(page, 'make-page-unavailable');

  await page.unrouteAll();

  await expect(getColoringImage(page)).toBeVisible();
});

test('a saved page prints its stored drawing', async ({ page }) => {
  const parent = await createParent();
  const { svg } = await createSavedPage(parent);
  await openMakeTab(page, parent);
  await getButton(page, /^Sleigh/).click();
  await getButton(page, 'Print').click();

  expect((await takePrintedDocument(page)).html).toContain(encodeURIComponent(svg));
});

test('deleting a saved item asks first', async ({ page }) => {
  const parent = await createParent();
  const { title } = await createSavedCraft(parent);
  await openMakeTab(page, parent);
  await getButton(page, 'Saved items').click();
  await auditScreen(page, 'make-list');

  await getButton(page, `Delete ${title}`).click();
  await auditScreen(page, 'make-delete');
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await expect.poll(async () => (await fetchRecords(parent)).crafts).toEqual([]);
  await auditScreen(page, 'make-list-empty');
});

test('an open item that the co-parent deletes says so', async ({ page }) => {
  const parent = await createParent();
  const { id } = await createSavedPage(parent);
  await openMakeTab(page, await createCoParent(parent));
  await getButton(page, /^Sleigh/).click();

  await sendOperation(parent, { type: 'deleteColoringPage', input: { id } });
  await resumeApp(page);

  await expect(page.getByText('This one was deleted')).toBeVisible();
  await auditScreen(page, 'make-deleted');
});
