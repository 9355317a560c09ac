import type { Page } from '@playwright/test';

import { fetchRecords, type Parent } from '../support';
import { getButton } from '../support/accountSteps';

/** Clicks the buttons with these exact names, in order. */
export async function clickButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

/** `documentName` completes "Preview of the …". */
export function getPreview(page: Page, documentName: string) {
  return page.frameLocator(`[title="Preview of the ${documentName}"]`).locator('body');
}

export async function clickUndo(page: Page, toastText: string): Promise<void> {
  await getButton(page.getByRole('status').filter({ hasText: toastText }), 'Undo').click();
}

/** Returns the server's plans as "12-03 Zipline, planned", in date order. */
export async function fetchPlanSummaries(parent: Parent): Promise<string[]> {
  const { dayPlans } = await fetchRecords(parent);
  return dayPlans.map((plan) => `${plan.date.slice(5)} ${plan.spotTitle}, ${plan.status}`).sort();
}
