import {
  auditScreen,
  clickButtons,
  clickUndo,
  createParent,
  createPlan,
  expect,
  openApp,
  test,
} from './support';
import { fetchPlan, fetchPlanSummaries } from './support/planner';

const BREAKFAST_TIME = '2026-12-06T07:15';

async function openRescue(page, time, plans) {
  const parent = await createParent();
  for (const plan of plans) await createPlan(parent, plan);
  await openApp(page, { user: parent, time });
  await clickButtons(page, 'Rescue');
  return parent;
}

test('a missed plan that was marked hidden swaps with tonight’s after midnight, with Undo', async ({
  page,
}) => {
  const parent = await openRescue(page, '2026-12-07T00:30', [
    { date: '2026-12-06', spotTitle: 'Zipline', status: 'set' },
    { date: '2026-12-07', spotTitle: 'Snow angel' },
  ]);
  await auditScreen(page, 'rescue');
  await clickButtons(page, "The elf didn't move");
  await expect(page.getByRole('listitem').first()).toContainText('Pip booked a second night');
  await auditScreen(page, 'rescue-guide');

  await clickButtons(page, 'Swap with tonight’s');
  await expect
    .poll(() => fetchPlanSummaries(parent))
    .toEqual(['12-06 Snow angel, planned', '12-07 Zipline, planned']);

  await clickUndo(page, 'Moved from Dec 6 to Dec 7');
  await expect
    .poll(() => fetchPlanSummaries(parent))
    .toEqual(['12-06 Zipline, set', '12-07 Snow angel, planned']);
});

test('a missed plan moves to the next free day', async ({ page }) => {
  const parent = await openRescue(page, BREAKFAST_TIME, [
    { date: '2026-12-06', spotTitle: 'Zipline' },
    { date: '2026-12-07', spotTitle: 'Snow angel' },
  ]);
  await clickButtons(page, "The elf didn't move", 'Move to the next free day');
  await expect
    .poll(() => fetchPlanSummaries(parent))
    .toEqual(['12-07 Snow angel, planned', '12-08 Zipline, planned']);
});

test('a rescue note goes on an empty day, and Undo takes a second one back', async ({ page }) => {
  const parent = await openRescue(page, BREAKFAST_TIME, []);
  const fetchNote = async () => (await fetchPlan(parent, '2026-12-07'))?.elfNote;

  await clickButtons(page, 'The elf fell', 'Put on tonight’s plan');
  await expect.poll(fetchNote).toContain('Tumbling Pinecone');

  await clickButtons(page, 'Back', 'The elf met the dog', 'Put on tonight’s plan');
  await expect.poll(fetchNote).toContain('waggy reindeer');

  await clickUndo(page, 'Note added to Dec 7');
  await expect.poll(fetchNote).toContain('Tumbling Pinecone');
});

test('“We’re away” covers planned and empty days but no done day, with Undo', async ({ page }) => {
  const parent = await openRescue(page, BREAKFAST_TIME, [
    { date: '2026-12-07', spotTitle: 'Zipline' },
    { date: '2026-12-09', spotTitle: 'Snow angel', status: 'done' },
  ]);
  await clickButtons(page, "We're away");
  await page.getByRole('checkbox', { name: 'Tue, Dec 8' }).click();
  await expect(page.getByRole('checkbox', { name: 'Wed, Dec 9' })).toBeDisabled();
  await auditScreen(page, 'cover-days');

  await clickButtons(page, 'Cover 2 days');
  await expect
    .poll(() => fetchPlanSummaries(parent))
    .toEqual(["12-07 We're away, planned", "12-08 We're away, planned", '12-09 Snow angel, done']);

  await clickUndo(page, 'covers 2 days');
  await expect
    .poll(() => fetchPlanSummaries(parent))
    .toEqual(['12-07 Zipline, planned', '12-09 Snow angel, done']);
});
