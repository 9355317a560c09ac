import path from 'node:path';

import type { Page } from '@playwright/test';

const TRANSITION_DURATION_MS = 500;

/**
 * Writes `NAME-WIDTH-dark.png` and `NAME-WIDTH-light.png` to SCREENSHOT_DIR, and does nothing
 * when that is unset. SCREENSHOT_WIDTHS, such as "320,390,820", overrides the viewport's width.
 */
export async function saveScreenshots(page: Page, name: string): Promise<void> {
  const outputDirectory = process.env.SCREENSHOT_DIR;
  const viewport = page.viewportSize();
  if (!outputDirectory || !viewport) return;

  // A sheet may still be opening, and pictures render after the text beside them.
  await page.waitForTimeout(2 * TRANSITION_DURATION_MS);
  for (const width of process.env.SCREENSHOT_WIDTHS?.split(',').map(Number) ?? [viewport.width]) {
    await page.setViewportSize({ ...viewport, width });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({
        path: path.join(outputDirectory, `${name}-${width}-${colorScheme}.png`),
      });
    }
  }
  await page.setViewportSize(viewport);
}
