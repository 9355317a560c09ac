import type { Locator, Page } from '@playwright/test';

/** A string `name` must match exactly. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

/** `documentName` completes "Preview of the …". */
export function getPreview(page: Page, documentName: string) {
  return page.frameLocator(`[title="Preview of the ${documentName}"]`).locator('body');
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(page, label).fill(value);
}

/** Clicks the buttons with these exact names, in order. */
export async function clickButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

/** Taps `buttonName` in the sheet titled `title`. */
export async function answerSheet(page: Page, title: string, buttonName: string): Promise<void> {
  await getButton(page.getByRole('dialog', { name: title }), buttonName).click();
}

export async function clickUndo(page: Page, toastText: string): Promise<void> {
  await getButton(page.getByRole('status').filter({ hasText: toastText }), 'Undo').click();
}
