import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Schemas } from '../../src/api/types';
import { callApi, type Account } from './accounts';

const MILLISECONDS_PER_DAY = 86_400_000;

/** In UTC, the time zone of the browser and of test accounts. */
export function getDateDaysAgo(dayCount: number): string {
  return new Date(Date.now() - dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function createWeight(account: Account, values: Schemas['WeightValues']): Promise<unknown> {
  return callApi(account, 'POST', '/weights', { id: randomUUID(), ...values });
}

/** The server's copy of an account that fits in one page. */
export function fetchAccountData(account: Account): Promise<Schemas['SyncPage']> {
  return callApi(account, 'GET', '/sync?cursor=0');
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function getWeightField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Weight', exact: true });
}

export function getWeightRow(page: Page, text: string): Locator {
  return page.getByTestId('weight-row').filter({ hasText: text });
}

export async function saveWeightForm(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getWeightField(page)).toBeHidden();
}

/** Starts and ends on the Weight tab. */
export async function addWeight(page: Page, text: string, unit?: 'kg' | 'lb'): Promise<void> {
  await page.getByRole('button', { name: 'Add weight' }).click();
  if (unit) await page.getByRole('radio', { name: unit }).click();
  await getWeightField(page).fill(text);
  await saveWeightForm(page);
}

export function refuseNewWeights(page: Page): Promise<unknown> {
  return page.route('**/weights', (route) =>
    route.fulfill({ status: 422, json: { code: 'invalid_input' } }),
  );
}
