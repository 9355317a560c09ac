import { buildColoringPageCreation, buildIdeaCreation } from '@/test/support/apiFixtures';

import {
  auditScreen,
  clickButtons,
  createChild,
  createParent,
  expect,
  fetchRecords,
  getPreview,
  openApp,
  resumeApp,
  sendOperation,
  setClock,
  takePrintedDocument,
  test,
} from './support';
import { addPhotos, createSampleFile, expectPictureLoaded, getTiles } from './support/album';
import { expectDay, fetchPlan } from './support/planner';

const STORAGE_SPOT = 'Blue suitcase in the attic';
const FAVORITE_IDEA_ID = 'zipline';

async function advanceClock(page, time: string): Promise<void> {
  await setClock(page, time);
  await resumeApp(page);
}

async function fetchPlansOfYear(parent, year: number) {
  const { dayPlans } = await fetchRecords(parent);
  return dayPlans
    .filter((plan) => plan.date.startsWith(`${year}-`))
    .sort((first, second) => first.date.localeCompare(second.date));
}

test('two years: a family plans, hides, photographs, misses a night, prints, rolls over and finds the first year whole', async ({
  page,
}) => {
  test.slow();
  const parent = await createParent();
  await createChild(parent, { name: 'Mia', birthYear: 2020 });
  await sendOperation(parent, buildIdeaCreation());
  await sendOperation(parent, buildColoringPageCreation());
  await sendOperation(parent, { type: 'addFavoriteIdea', input: { id: FAVORITE_IDEA_ID } });

  const [firstPlan, missedPlan] = await test.step('plan the first season', async () => {
    await openApp(page, { user: parent, time: '2026-11-20T10:00' });
    await clickButtons(page, 'Suggest for all');
    await expect.poll(() => fetchPlansOfYear(parent, 2026)).toHaveLength(24);
    return fetchPlansOfYear(parent, 2026);
  });

  await test.step('hide the elf, and photograph it in the morning', async () => {
    await advanceClock(page, '2026-11-30T20:00');
    await clickButtons(page, 'Elf is hidden');
    await expectDay(page, 'Dec 1', `${firstPlan.spotTitle}, Set`);

    await advanceClock(page, '2026-12-01T07:00');
    await addPhotos(page, 'Camera', [await createSampleFile()]);
    await expect
      .poll(async () => (await fetchRecords(parent)).photos)
      .toMatchObject([{ dayDate: '2026-12-01', uploadState: 'uploaded' }]);
  });

  await test.step('miss a night, and rescue it at breakfast', async () => {
    await openApp(page, { time: '2026-12-02T07:00' });
    await clickButtons(page, 'Rescue', "The elf didn't move", 'Swap with tonight’s');
    await page.getByText('Back on track').waitFor();
    await clickButtons(page, 'Put on tonight’s plan');
    await expect
      .poll(() => fetchPlan(parent, '2026-12-03'))
      .toMatchObject({ id: missedPlan.id, elfNote: expect.stringContaining('not moved an inch') });
  });

  await test.step('print the note for tonight', async () => {
    await clickButtons(page, 'Print note card', 'Print');
    expect((await takePrintedDocument(page)).html).toContain('hiding spot, Mia');
  });

  const firstYear = await fetchRecords(parent);
  const firstYearPlans = await fetchPlansOfYear(parent, 2026);

  await test.step('pack the elf away and roll over on the last afternoon', async () => {
    await openApp(page, { time: '2026-12-24T15:00' });
    await expect(page.getByRole('region', { name: 'Season recap' })).toContainText(
      /24\s*spots\s*1\s*photo/,
    );
    await auditScreen(page, 'recap');

    await page.getByRole('button', { name: 'Where is Pip packed away?' }).click();
    await page.getByRole('textbox', { name: 'Hiding place' }).fill(STORAGE_SPOT);
    await auditScreen(page, 'storage-spot');
    await clickButtons(page, 'Save', 'Start next season');
    await expect(page.getByRole('button', { name: 'Season start, Dec 1, 2027' })).toBeVisible();
    await auditScreen(page, 'next-season');

    await clickButtons(page, 'Season end, Dec 24, 2027', 'Dec 20, 2027', 'Start next season');
    await expect(page.getByText('0 of 20 days planned')).toBeVisible();
  });

  await test.step('find the elf and plan new ideas a year later', async () => {
    await openApp(page, { time: '2027-11-25T10:00' });
    await expect(page.getByRole('region', { name: 'Countdown' })).toContainText(STORAGE_SPOT);
    await auditScreen(page, 'second-countdown');

    await clickButtons(page, 'Suggest for all');
    await expect.poll(() => fetchPlansOfYear(parent, 2027)).toHaveLength(20);
    const usedIdeaIds = new Set(firstYearPlans.map((plan) => plan.ideaId));
    const repeatedPlans = (await fetchPlansOfYear(parent, 2027)).filter(
      ({ ideaId }) => ideaId !== FAVORITE_IDEA_ID && usedIdeaIds.has(ideaId),
    );
    expect(repeatedPlans).toEqual([]);
  });

  await test.step('find every record of the first year on the server', async () => {
    const { children, ideas, photos, coloringPages } = firstYear;
    expect(await fetchPlansOfYear(parent, 2026)).toEqual(firstYearPlans);
    expect(await fetchRecords(parent)).toMatchObject({
      family: { favoriteIdeaIds: [FAVORITE_IDEA_ID] },
      children,
      ideas,
      photos,
      coloringPages,
    });
  });

  await test.step('browse and print the first year', async () => {
    await clickButtons(page, 'Past seasons');
    await auditScreen(page, 'past-seasons');
    await page.getByRole('button', { name: '2026 season' }).click();
    await expect(
      page.getByRole('heading', { name: firstPlan.spotTitle, exact: true }),
    ).toBeVisible();
    await expectPictureLoaded(getTiles(page));
    await auditScreen(page, 'past-season');

    await clickButtons(page, 'Season plan');
    const titles = firstYearPlans.map((plan) => plan.spotTitle);
    await expect(getPreview(page, 'season plan').locator('h2')).toHaveText(titles);

    await clickButtons(page, 'Back', 'Keepsake book');
    await expect(page.getByRole('radio', { name: '2026' })).toBeChecked();
    await clickButtons(page, 'Make the book', 'Print');
    expect((await takePrintedDocument(page)).html).toContain('data:image/jpeg');
    const book = getPreview(page, 'keepsake book');
    for (const title of titles) await expect(book).toContainText(title);
    await expect(book).not.toContainText(firstYearPlans.flatMap((plan) => plan.steps)[0]);
  });
});
