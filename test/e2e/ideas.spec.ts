import {
  auditScreen,
  createChild,
  createCoParent,
  createParent,
  createPlan,
  expect,
  fetchRecords,
  getButton,
  openApp,
  resumeApp,
  saveScreenshots,
  test,
} from './support';

const getIdeaRow = (page, title) =>
  page.getByRole('button', { name: new RegExp(`${title} \\d+ min`) });

async function openIdeas(page, user) {
  await openApp(page, { user });
  await page.getByRole('tab', { name: 'Ideas' }).click();
}

async function searchFor(page, text) {
  await page.getByRole('searchbox', { name: 'Search ideas' }).fill(text);
  await getButton(page, 'Clear all').waitFor();
}

async function openZipline(page, user) {
  await openIdeas(page, user);
  await searchFor(page, '  ZÍPLINE ');
  await getIdeaRow(page, 'Zipline').click();
}

test('an empty search result leads back to all ideas', async ({ page }) => {
  await openIdeas(page, await createParent());
  await searchFor(page, 'xylophone submarine');
  await expect(page.getByRole('heading', { name: 'No ideas match' })).toBeVisible();
  await saveScreenshots(page, 'ideas-empty');

  await getButton(page, 'Show all ideas').click();
  await expect(page.getByRole('heading', { name: /^\d{3} ideas$/ })).toBeVisible();
  await auditScreen(page, 'ideas');
});

test('filters narrow the list', async ({ page }) => {
  await openIdeas(page, await createParent());
  await getButton(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Mess-free' }).click();
  await page.getByRole('radio', { name: '2 min' }).click();
  await auditScreen(page, 'ideas-filters');
  await page.getByRole('button', { name: /^Show \d+ ideas$/ }).click();

  await expect(page.getByRole('button', { name: /^Mess-free .* [12] min/i }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /^Silly |\b([3-9]|\d\d) min/i })).toHaveCount(0);
});

test('a favorite is listed under Favorites', async ({ page }) => {
  const parent = await createParent();
  await createChild(parent, { name: 'Mia', birthYear: 2021 });
  await openZipline(page, parent);
  await getButton(page, 'Favorite').click();
  await auditScreen(page, 'idea-detail');

  await getButton(page, 'Back').click();
  await getButton(page, 'Clear all').click();
  await page.getByRole('checkbox', { name: 'Favorites' }).click();
  await expect(page.getByRole('heading', { name: '1 idea', exact: true })).toBeVisible();
  await expect(getIdeaRow(page, 'Zipline')).toBeVisible();
});

test('"Not for us" hides an idea', async ({ page }) => {
  await openZipline(page, await createParent());
  await page.getByRole('switch', { name: 'Not for us' }).click();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(getButton(page, 'Favorite Zipline')).toBeHidden();
});

test('"Add to day…" asks before it replaces a plan', async ({ page }) => {
  const parent = await createParent();
  await createPlan(parent, { date: '2026-12-02', spotTitle: 'In the sock drawer' });
  await openZipline(page, parent);
  await getButton(page, 'Add to day…').click();
  await expect(getButton(page, 'Tuesday, December 1, Free')).toBeVisible();
  await auditScreen(page, 'idea-day-picker');

  await getButton(page, 'Wednesday, December 2, In the sock drawer').click();
  await getButton(page, 'Replace').click();
  await expect(page.getByText('Planned Dec 2').filter({ visible: true })).toBeVisible();
  await expect
    .poll(async () => (await fetchRecords(parent)).dayPlans)
    .toMatchObject([{ date: '2026-12-02', ideaId: 'zipline' }]);
});

test('an own idea reaches the co-parent, who can edit and delete it', async ({
  page,
  secondPage,
}) => {
  const parent = await createParent();
  await openIdeas(secondPage, await createCoParent(parent));
  await openIdeas(page, parent);
  await getButton(page, 'New idea').click();
  await getButton(page, 'Save idea').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Enter a title.' })).toBeVisible();
  await auditScreen(page, 'idea-editor');
  await page.getByRole('textbox', { name: 'Title' }).fill('Tuba solo');
  await getButton(page, 'Save idea').click();

  await resumeApp(secondPage);
  await getIdeaRow(secondPage, 'Tuba solo').click();
  await getButton(secondPage, 'Edit idea').click();
  await secondPage.getByRole('textbox', { name: 'Title' }).fill('Tuba duet');
  await getButton(secondPage, 'Save idea').click();
  await expect
    .poll(async () => (await fetchRecords(parent)).ideas)
    .toMatchObject([{ title: 'Tuba duet' }]);

  await getButton(secondPage, 'Edit idea').click();
  await getButton(secondPage, 'Delete idea').click();
  await getButton(secondPage.getByRole('dialog'), 'Delete').click();
  await expect.poll(async () => (await fetchRecords(parent)).ideas).toEqual([]);
});
