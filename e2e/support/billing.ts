import { expect, type Page } from '@playwright/test';
import { getButton, pressButton } from './controls';
import { typeMeal } from './meals';

export const DRAFT_TEXT = 'a banana';

type StoreResponse =
  'Succeeds' | 'Refused' | 'Cancelled' | 'Pending' | 'Unreachable' | 'No response';

export async function setStoreResponse(page: Page, response: StoreResponse): Promise<void> {
  await pressButton(page, 'Developer panel');
  await page.getByRole('radio', { name: response }).click();
  await pressButton(page, 'Close developer panel');
}

export async function runPanelAction(page: Page, title: string): Promise<void> {
  await pressButton(page, 'Developer panel');
  await page.getByRole('button', { name: title }).click();
}

/** From Today, for an account without an allowance. Waits for the plans. */
export async function openPaywallWithDraft(page: Page): Promise<void> {
  await typeMeal(page, DRAFT_TEXT);
  await expect(getButton(page, 'Subscribe')).toBeEnabled();
}
