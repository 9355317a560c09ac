import { expect, type Page } from '@playwright/test';

import type { Parent } from './api';
import { fillFields, getButton, getHeading } from './controls';
import { openApp } from './device';

export async function signIn(
  page: Page,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await fillFields(page, { 'E-mail': email, Password: password });
  await getButton(page, 'Sign in').click();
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
