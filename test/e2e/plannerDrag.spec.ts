import type { Page } from '@playwright/test';

import { createParent, createPlan, expect, openApp, saveScreenshots, test } from './support';
import { expectDay, fetchPlan, getDayCard } from './support/planner';

type Point = { x: number; y: number };
type Pointer = {
  press(point: Point): Promise<unknown>;
  moveTo(point: Point): Promise<unknown>;
  release(): Promise<unknown>;
};

async function createMouse({ mouse }: Page): Promise<Pointer> {
  return {
    press: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
    moveTo: ({ x, y }) => mouse.move(x, y, { steps: 4 }),
    release: () => mouse.up(),
  };
}

async function createTouch(page: Page): Promise<Pointer> {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    press: (point) => sendTouch('touchStart', [point]),
    moveTo: (point) => sendTouch('touchMove', [point]),
    release: () => sendTouch('touchEnd', []),
  };
}

async function getCardCenter(page: Page, shortDate: string): Promise<Point> {
  const { x, y, width, height } = (await getDayCard(page, shortDate).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function scrollToCard(page: Page, shortDate: string): Promise<void> {
  await expect(getDayCard(page, 'Dec 24')).toBeAttached();
  await getDayCard(page, shortDate).evaluate((card) => card.scrollIntoView({ block: 'center' }));
  await expect(getDayCard(page, shortDate)).toBeInViewport();
}

/** Holds a card until its lifted copy shows, which repeats the card's date. */
async function liftCard(page: Page, pointer: Pointer, shortDate: string): Promise<void> {
  await scrollToCard(page, shortDate);
  await pointer.press(await getCardCenter(page, shortDate));
  await expect(page.getByText(new RegExp(`, ${shortDate}$`))).toHaveCount(2);
}

async function dragCard(
  page: Page,
  pointer: Pointer,
  fromDate: string,
  toDate: string,
): Promise<void> {
  await liftCard(page, pointer, fromDate);
  await pointer.moveTo(await getCardCenter(page, toDate));
  await pointer.release();
}

async function openPlannedSeason(page: Page) {
  const parent = await createParent();
  await createPlan(parent, { date: '2026-12-02', spotTitle: 'Sock nap', status: 'done' });
  await createPlan(parent, { date: '2026-12-04', spotTitle: 'Tea party' });
  await createPlan(parent, { date: '2026-12-05', spotTitle: 'Zipline', ideaId: 'zipline' });
  await createPlan(parent, { date: '2026-12-06', spotTitle: 'Snow angel', ideaId: 'snow-angel' });
  await openApp(page, { user: parent });
  return parent;
}

for (const [name, createPointer] of Object.entries({ mouse: createMouse, touch: createTouch })) {
  test(`acceptance 3: a drag by ${name} swaps two days and keeps their dates`, async ({ page }) => {
    const parent = await openPlannedSeason(page);

    await dragCard(page, await createPointer(page), 'Dec 5', 'Dec 6');

    await expectDay(page, 'Dec 5', 'Snow angel, Planned');
    await expectDay(page, 'Dec 6', 'Zipline, Planned');
    await expect
      .poll(() => fetchPlan(parent, '2026-12-06'))
      .toMatchObject({ spotTitle: 'Zipline' });
  });
}

for (const [fromDate, toDate] of [
  ['Dec 2', 'Dec 4'],
  ['Dec 4', 'Dec 2'],
] as const) {
  test(`acceptance 4: dragging ${fromDate} onto ${toDate} is rejected, since Dec 2 is done`, async ({
    page,
  }) => {
    await openPlannedSeason(page);

    await dragCard(page, await createMouse(page), fromDate, toDate);

    await expect(page.getByRole('status')).toContainText('A day that is done can’t be swapped.');
    await expectDay(page, 'Dec 2', 'Sock nap, Done');
    await expectDay(page, 'Dec 4', 'Tea party, Planned');
    await saveScreenshots(page, 'planner-swap-rejected');
  });
}

test('Undo reverses a drag onto an empty day', async ({ page }) => {
  await openPlannedSeason(page);
  await dragCard(page, await createMouse(page), 'Dec 6', 'Dec 7');
  await expectDay(page, 'Dec 7', 'Snow angel, Planned');

  await page.getByRole('button', { name: 'Undo' }).click();

  await expectDay(page, 'Dec 6', 'Snow angel, Planned');
  await expectDay(page, 'Dec 7', 'Empty');
});

test('holding a card at either edge scrolls the list', async ({ page }) => {
  await openPlannedSeason(page);
  const touch = await createTouch(page);
  const { width, height } = page.viewportSize()!;
  await liftCard(page, touch, 'Dec 5');

  await touch.moveTo({ x: width / 2, y: 150 });
  await expect(getDayCard(page, 'Dec 1')).toBeInViewport({ ratio: 1 });
  await touch.moveTo({ x: width / 2, y: height - 40 });
  await expect(page.getByText('Each date is the morning')).toBeInViewport();
  // Waits until the card has stopped moving.
  await getDayCard(page, 'Dec 21').scrollIntoViewIfNeeded();
  await touch.moveTo(await getCardCenter(page, 'Dec 21'));
  await touch.release();

  await expectDay(page, 'Dec 21', 'Zipline, Planned');
});

test('a swipe that starts on a card scrolls the list instead of dragging', async ({ page }) => {
  await openPlannedSeason(page);
  await scrollToCard(page, 'Dec 6');
  const touch = await createTouch(page);
  const { x, y } = await getCardCenter(page, 'Dec 6');

  // Sent together, so that a slow machine cannot turn the swipe into a long press.
  await Promise.all([
    touch.press({ x, y }),
    ...[30, 150, 280].map((distance) => touch.moveTo({ x, y: y - distance })),
  ]);
  await touch.release();

  await expect(getDayCard(page, 'Dec 12')).toBeInViewport();
  await expectDay(page, 'Dec 6', 'Snow angel, Planned');
});
