import {
  auditScreen,
  clickButtons,
  createParent,
  createPlan,
  expect,
  fetchRecords,
  openApp,
  takeSharedItem,
  test,
} from './support';

const PLANS = [
  ['2026-12-02', 'Sock nap', ['Ruler']],
  ['2026-12-05', 'Zipline', ["Painter's tape", 'Grandpa’s kazoo']],
  ['2026-12-08', 'Tiny bakery', ['Sprinkles', "Painter's tape"]],
  ['2026-12-20', 'Reindeer snack', ['Raisins']],
] as const;

async function openSupplies(page) {
  const parent = await createParent();
  for (const [date, spotTitle, propNames] of PLANS) {
    const props = propNames.map((name) => ({ name, ready: false }));
    await createPlan(parent, { date, spotTitle, props });
  }
  await openApp(page, { user: parent, time: '2026-12-04T19:00' });
  await clickButtons(page, 'Supplies');
  return parent;
}

test('supplies merge the coming days’ props, with things to buy first', async ({ page }) => {
  await openSupplies(page);
  await expect(page.getByRole('checkbox')).toHaveText([
    /Sprinkles.*For Dec 8: Tiny bakery\s+Or: Colored sugar/,
    /Grandpa’s kazoo/,
    /Painter's tape.*For Dec 5: Zipline, and 1 more day/,
  ]);

  await page.getByRole('radio', { name: 'Whole season' }).click();
  await clickButtons(page, 'Share');
  expect((await takeSharedItem(page)).text).toContain(
    [
      'To buy',
      '☐ Sprinkles (Mon night, for Dec 8). Or: Colored sugar',
      '☐ Raisins (Sat night, for Dec 20). Or: Dried cranberries',
    ].join('\n'),
  );
});

test('a tick in supplies is the tick in each day’s checklist', async ({ page }) => {
  const parent = await openSupplies(page);
  const tapeCheckbox = page.getByRole('checkbox', { name: "Painter's tape" });
  await tapeCheckbox.click();
  await expect(page.getByText('1 of 3 ready')).toBeVisible();
  await auditScreen(page, 'supplies');

  async function fetchReadyProps() {
    const { dayPlans } = await fetchRecords(parent);
    return dayPlans.flatMap((plan) => plan.props).filter((prop) => prop.ready);
  }
  await expect.poll(fetchReadyProps).toHaveLength(2);

  await clickButtons(page, 'Back');
  await expect(page.getByRole('region', { name: 'Tonight' }).locator(tapeCheckbox)).toBeChecked();
});
