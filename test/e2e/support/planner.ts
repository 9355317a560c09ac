import { expect, type Locator, type Page } from '@playwright/test';

import type { DayPlan } from '@/domain/records';

import { fetchRecords, type Parent } from './api';

/** `shortDate` is the date as the card shows it, such as "Dec 3". */
export function getDayCard(page: Page, shortDate: string): Locator {
  return page.getByRole('button', { name: `, ${shortDate}:` });
}

/** `description` is "Empty", or the title and status, such as "Zipline, Planned". */
export async function expectDay(page: Page, shortDate: string, description: string): Promise<void> {
  await expect(page.getByRole('button', { name: `, ${shortDate}: ${description}` })).toBeVisible();
}

export async function fetchPlan(parent: Parent, date: string): Promise<DayPlan | undefined> {
  return (await fetchRecords(parent)).dayPlans.find((plan) => plan.date === date);
}

/** Returns the server's plans as "12-03 Zipline, planned", in date order. */
export async function fetchPlanSummaries(parent: Parent): Promise<string[]> {
  const { dayPlans } = await fetchRecords(parent);
  return dayPlans.map((plan) => `${plan.date.slice(5)} ${plan.spotTitle}, ${plan.status}`).sort();
}
