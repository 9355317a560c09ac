import {
  auditScreen,
  clickButtons,
  createChild,
  createCoParent,
  createParent,
  createPlan,
  expect,
  fillFields,
  getField,
  getPreview,
  openApp,
  sendOperation,
  takePrintedDocument,
  takeSharedItem,
  test,
} from './support';
import { getDayCard } from './support/planner';

test('the season plan shows whose night it is, and is shared as a PDF', async ({ page }) => {
  const parent = await createParent();
  const { id: memberId } = await createCoParent(parent);
  await createPlan(parent, { date: '2026-12-03', spotTitle: 'Zipline' });
  await sendOperation(parent, { type: 'assignNight', input: { date: '2026-12-03', memberId } });
  await openApp(page, { user: parent });
  await clickButtons(page, 'Print');
  await auditScreen(page, 'print-menu');

  await clickButtons(page, 'Season plan');
  await expect(getPreview(page, 'season plan')).toContainText(/Zipline\s*Sam’s night/);
  await auditScreen(page, 'season-plan');
  await clickButtons(page, 'Share');
  expect((await takeSharedItem(page)).fileName).toMatch(/^Season.plan.2026\.pdf$/);
});

test('note cards print for all days or for one', async ({ page }) => {
  const parent = await createParent();
  await createPlan(parent, { date: '2026-12-02', spotTitle: 'Sock', elfNote: 'I am in a sock!' });
  await createPlan(parent, { date: '2026-12-03', spotTitle: 'Zipline', elfNote: 'Wheee!' });
  await openApp(page, { user: parent });
  await clickButtons(page, 'Print', 'Note cards');
  await expect(getPreview(page, 'note cards')).toContainText(/I am in a sock![^]*Wheee!/);
  await auditScreen(page, 'note-cards');

  await page.getByRole('radio', { name: 'One day…' }).click();
  await clickButtons(page, 'Thursday, December 3, Zipline', 'Print');
  const { html } = await takePrintedDocument(page);
  expect(html).toContain('Wheee!');
  expect(html).not.toContain('I am in a sock!');
});

test('a day without a note offers to write one instead of a blank card', async ({ page }) => {
  const parent = await createParent();
  await createPlan(parent, { date: '2026-12-02', spotTitle: 'Sock' });
  await openApp(page, { user: parent });
  await getDayCard(page, 'Dec 2').click();
  await clickButtons(page, 'Print note card');
  await expect(page.getByRole('heading', { name: 'No note for Dec 2' })).toBeVisible();

  await clickButtons(page, 'Write a note');
  await expect(page.getByRole('textbox', { name: 'Elf note' })).toBeVisible();
});

test('an arrival letter has the family’s names and prints as edited', async ({ page }) => {
  const parent = await createParent();
  await createChild(parent, { name: 'Mia', birthYear: 2021 });
  await openApp(page, { user: parent });
  await clickButtons(page, 'Print', 'Arrival letter');
  const letter = page.getByRole('textbox', { name: 'Letter' });
  await expect(letter).toHaveValue(/^Dear Mia,\s+Hello! My name is Pip/);
  await auditScreen(page, 'letter-editor');

  await letter.fill(`${await letter.inputValue()}\n\nP.S. Hello to the hamster.`);
  await clickButtons(page, 'Preview and print');
  await expect(getPreview(page, 'letter')).toContainText('Hello to the hamster.');
  await auditScreen(page, 'letter-preview');
  await clickButtons(page, 'Print');
  expect((await takePrintedDocument(page)).html).toContain('Hello to the hamster.');
});

test('an edited letter is not replaced without a question', async ({ page }) => {
  await openApp(page, { user: await createParent() });
  await clickButtons(page, 'Print', 'Goodbye letter');
  await expect(page.getByRole('radio', { name: 'Until next year' })).toBeChecked();
  const letter = page.getByRole('textbox', { name: 'Letter' });
  await letter.fill('See you soon!');

  await page.getByRole('radio', { name: 'Last goodbye' }).click();
  await clickButtons(page, 'Keep editing');
  await expect(letter).toHaveValue('See you soon!');
});

test('an edited letter survives a restart', async ({ page }) => {
  await openApp(page, { user: await createParent() });
  await clickButtons(page, 'Print', 'Goodbye letter');
  await fillFields(page, { Letter: 'See you soon!' });
  await clickButtons(page, 'Back');

  await page.reload();
  await clickButtons(page, 'Print', 'Goodbye letter');
  await expect(getField(page, 'Letter')).toHaveValue('See you soon!');
});
