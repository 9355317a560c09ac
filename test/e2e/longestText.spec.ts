import type { Locator, Page } from '@playwright/test';

import { MAX_LENGTH } from '@/domain/limits';

import {
  clickButtons,
  createChild,
  createCoParent,
  createParent,
  createPlan,
  expect,
  getButton,
  openApp,
  sendOperation,
  test,
} from './support';
import { createPhotos, getTiles } from './support/album';
import { findOverflowingTexts } from './support/overflow';
import { getDayCard } from './support/planner';
import { saveScreenshots } from './support/screenshots';

test.use({ viewport: { width: 320, height: 568 } });

const DATE = '2026-12-02';

/** One unbreakable word of wide letters and an emoji, `length` code points in all. */
function createWord(length: number): string {
  return `É${'W'.repeat(length - 2)}🎄`;
}

/** Opens a 60-day season in which every text is at its limit, on the evening before DATE. */
async function openLongestFamily(page: Page, time = '2026-12-01T19:00'): Promise<void> {
  const parent = await createParent({
    name: createWord(MAX_LENGTH.familyName),
    elfName: createWord(MAX_LENGTH.elfName),
    seasonEnd: '2027-01-29',
  });
  const coParent = await createCoParent(parent, createWord(MAX_LENGTH.displayName));
  await createChild(parent, { name: createWord(MAX_LENGTH.childName), birthYear: 2022 });
  for (const date of ['2026-12-01', DATE]) {
    await createPlan(parent, {
      date,
      spotTitle: createWord(MAX_LENGTH.title),
      location: createWord(MAX_LENGTH.location),
      props: [{ name: createWord(MAX_LENGTH.prop), ready: false }],
      steps: [createWord(MAX_LENGTH.step)],
      elfNote: createWord(MAX_LENGTH.elfNote),
    });
  }
  await createPhotos(parent, [{ dayDate: '2026-12-01', note: createWord(MAX_LENGTH.photoNote) }]);
  await sendOperation(parent, {
    type: 'assignNight',
    input: { date: DATE, memberId: coParent.id },
  });
  await sendOperation(parent, {
    type: 'updateFamily',
    input: { storageSpot: createWord(MAX_LENGTH.storageSpot) },
  });
  await openApp(page, { user: parent, time });
}

/** Waits for `lastRendered`, so that a screen cannot pass before its texts are there. */
async function expectNoOverflow(screenName: string, lastRendered: Locator): Promise<void> {
  await expect(lastRendered).toBeVisible();
  await saveScreenshots(lastRendered.page(), `longest-${screenName}`);
  await expect.poll(() => findOverflowingTexts(lastRendered.page())).toEqual([]);
}

test('the longest texts fit the Planner, the Day Editor and Supplies', async ({ page }) => {
  await openLongestFamily(page);
  await expectNoOverflow('planner', getDayCard(page, 'Dec 2'));
  await clickButtons(page, 'Supplies');
  await expectNoOverflow('supplies', page.getByRole('checkbox'));
  await clickButtons(page, 'Back');
  await getButton(page, /^Edit plan/).click();
  await expectNoOverflow('editor', getButton(page, 'Delete'));
  await clickButtons(page, 'Move to…');
  await expectNoOverflow('move', getButton(page, /December 2,/));
});

test('the longest texts fit the Album and Make', async ({ page }) => {
  await openLongestFamily(page);
  await page.getByRole('tab', { name: 'Make' }).click();
  await expectNoOverflow('make', getButton(page, 'Generate'));
  await page.getByRole('tab', { name: 'Album' }).click();
  await expectNoOverflow('album', getTiles(page));
  await getTiles(page).click();
  await expectNoOverflow('photo', getButton(page, 'Zoom'));
  await clickButtons(page, 'Edit');
  await expectNoOverflow('photo-editor', getButton(page, /^Linked day/));
});

test('the longest texts fit the recap and Settings', async ({ page }) => {
  await openLongestFamily(page, '2027-02-01T19:00');
  await expectNoOverflow('recap', getButton(page, /packed away/));
  await clickButtons(page, 'Settings');
  await expectNoOverflow('settings', getButton(page, 'Delete account'));
  await getButton(page, /^Manage/).click();
  await expectNoOverflow('member', getButton(page, 'Make owner'));
  await clickButtons(page, 'Cancel', 'Children');
  await expectNoOverflow('children', getButton(page, 'Add child'));
});
