import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Schemas } from '../../src/api/types';
import { callApi, type Account } from './accounts';
import { getField, pressButton } from './controls';

export function createWeight(account: Account, values: Schemas['WeightValues']): Promise<unknown> {
  return callApi(account, 'POST', '/weights', { id: randomUUID(), ...values });
}

export function getWeightRow(page: Page, text: string): Locator {
  return page.getByTestId('weight-row').filter({ hasText: text });
}

export async function saveWeightForm(page: Page): Promise<void> {
  await pressButton(page, 'Save');
  await expect(getField(page, 'Weight')).toBeHidden();
}

/** Starts and ends on the Weight tab. */
export async function addWeight(page: Page, text: string, unit?: 'kg' | 'lb'): Promise<void> {
  await pressButton(page, 'Add weight');
  if (unit) await page.getByRole('radio', { name: unit }).click();
  await getField(page, 'Weight').fill(text);
  await saveWeightForm(page);
}

export function refuseNewWeights(page: Page): Promise<unknown> {
  return page.route('**/weights', (route) =>
    route.fulfill({ status: 422, json: { code: 'invalid_input' } }),
  );
}
