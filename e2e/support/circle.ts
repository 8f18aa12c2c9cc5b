import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import type { Meal, Schemas } from '../../src/api/types';
import { type Account, type AccountOptions, callApi, createAccount } from './accounts';
import { createHandle, pressButton } from './accountScreens';
import { API_URL } from './addresses';
import { getField } from './meals';

export function createMember(options: AccountOptions = {}): Promise<Account> {
  return createAccount({ handle: createHandle(), ...options });
}

export function sendRequest(requester: Account, addressee: Account): Promise<void> {
  return callApi(requester, 'POST', '/friendships', { handle: addressee.profile.handle });
}

export async function createFriend(account: Account, options?: AccountOptions): Promise<Account> {
  const friend = await createMember(options);
  await sendRequest(friend, account);
  await sendRequest(account, friend);
  return friend;
}

/** Logs a meal of 420 kcal and 21 g of protein, by default on the current UTC date. */
export function postMeal(
  account: Account,
  name: string,
  overrides: Partial<Schemas['NewKnownMeal']> = {},
): Promise<Meal> {
  const nutrients = { kcal: 420, proteinG: 21, carbsG: 50, fatG: 14, fiberG: 6 };
  return callApi(account, 'POST', '/meals', {
    id: randomUUID(),
    localDate: new Date().toISOString().slice(0, 10),
    slot: 'lunch',
    source: 'manual',
    name,
    foods: [{ id: randomUUID(), name, amount: 1, unit: 'serving', nutrients }],
    ...overrides,
  });
}

export async function uploadSamplePhoto(account: Account): Promise<string> {
  const body = new FormData();
  body.append('file', new Blob([await readFile('backend/dev/photos/coffee.jpg')]), 'meal.jpg');
  const headers = { Authorization: `Bearer ${account.token}` };
  const response = await fetch(`${API_URL}/media`, { method: 'POST', headers, body });
  return (await response.json()).photoKey;
}

/** Selects a bottom tab or one of Circle's own. */
export function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function searchHandle(page: Page, handle: string): Promise<void> {
  await getField(page, 'A friend’s handle').fill(handle);
  await pressButton(page, 'Search');
}

export function getSharedMeals(page: Page): Locator {
  return page.getByTestId('shared-meal');
}

export function openSharedMeal(page: Page, name: string): Promise<void> {
  return getSharedMeals(page)
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .click();
}

export async function chooseMenuAction(page: Page, action: string): Promise<void> {
  await page
    .getByRole('button', { name: /^Options for/ })
    .first()
    .click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}
