import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { saveScreenshots } from './screenshots';

const SETTLE_TIMEOUT_MS = 20_000;

async function findProblems(page: Page): Promise<string[]> {
  // Legacy mode runs in the page itself, and skips the extra tab that frames would need.
  const { violations, passes } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .analyze();

  const problems = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));

  const isContrastEvaluated = passes.some(({ id }) => id === 'color-contrast');
  return isContrastEvaluated ? problems : [...problems, 'color-contrast: no text was evaluated'];
}

/** Fails on serious and critical violations. Retries, since text may be in mid-fade. */
async function expectNoAxeViolations(page: Page): Promise<void> {
  await expect.poll(() => findProblems(page), { timeout: SETTLE_TIMEOUT_MS }).toEqual([]);
}

export async function auditScreen(page: Page, screenshotName: string): Promise<void> {
  await saveScreenshots(page, screenshotName);
  await expectNoAxeViolations(page);
}
