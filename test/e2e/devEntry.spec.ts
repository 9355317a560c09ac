import { createParent, expect, openApp, test } from './support';

test('a desktop window centers the app at phone width, and a tablet window is all app', async ({
  page,
}) => {
  await openApp(page, { user: await createParent() });
  await expect(page.getByRole('tab', { name: 'Planner' })).toBeVisible();
  const root = page.locator('#root');

  await page.setViewportSize({ width: 1430, height: 900 });
  expect(await root.boundingBox()).toMatchObject({ x: 500, width: 430 });

  await page.setViewportSize({ width: 820, height: 1180 });
  expect(await root.boundingBox()).toMatchObject({ x: 0, width: 820 });
});
