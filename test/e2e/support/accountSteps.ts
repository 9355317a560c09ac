import { expect, type Locator, type Page } from '@playwright/test';

import { expectNoAxeViolations } from './accessibility';
import type { Parent } from './api';
import { openApp } from './device';
import { saveScreenshots } from './screenshots';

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

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(page, label).fill(value);
}

export async function signIn(
  page: Page,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await fillFields(page, { 'E-mail': email, Password: password });
  await getButton(page, 'Sign in').click();
}

/** Taps `buttonName` in the sheet titled `title`. */
export async function answerSheet(page: Page, title: string, buttonName: string): Promise<void> {
  await getButton(page.getByRole('dialog', { name: title }), buttonName).click();
}

export async function openSettings(page: Page, user: Parent): Promise<void> {
  await openApp(page, { user });
  await getButton(page, 'Settings').click();
  await expect(getHeading(page, 'Settings')).toBeVisible();
}

export async function openChildren(page: Page, user: Parent): Promise<void> {
  await openSettings(page, user);
  await getButton(page, 'Children').click();
}

export async function addChild(page: Page, name: string, birthYear: string): Promise<void> {
  await getButton(page, 'Add child').click();
  await fillFields(page, { Name: name, 'Birth year': birthYear });
  await getButton(page, 'Save').click();
  await expect(getButton(page, new RegExp(`^${name}, Born ${birthYear}`))).toBeVisible();
}

export async function auditScreen(page: Page, screenshotName: string): Promise<void> {
  await saveScreenshots(page, screenshotName);
  await expectNoAxeViolations(page);
}
