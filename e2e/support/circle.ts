import type { Locator, Page } from '@playwright/test';
import {
  type Account,
  type AccountOptions,
  callApi,
  createAccount,
  createHandle,
} from './accounts';
import { getField, pressButton } from './controls';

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

export async function chooseMemberAction(page: Page, action: string): Promise<void> {
  await page
    .getByRole('button', { name: /^Options for/ })
    .first()
    .click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}
