import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { subYears } from 'date-fns';
import { callApi } from './accounts';
import { getField } from './meals';

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export function createHandle(): string {
  return `user_${randomUUID().slice(0, 8)}`;
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export async function getLatestCode(email: string): Promise<string> {
  const path = `/dev/latest-code?email=${encodeURIComponent(email)}`;
  return (await callApi<{ code: string }>(null, 'GET', path)).code;
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await getField(page, 'Email address').fill(email);
  await pressButton(page, 'Send my code');
}

export async function openSettings(page: Page): Promise<void> {
  await pressButton(page, 'Settings');
  await getHeading(page, 'Settings').waitFor();
}

export async function confirmDialog(page: Page, name: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

export async function fillBirthDate(page: Page, age: number): Promise<void> {
  await getField(page, 'Day').fill('1');
  await getField(page, 'Month').fill('1');
  await getField(page, 'Year').fill(String(subYears(new Date(), age).getFullYear()));
}

export async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}

/** Completes the steps for a lightly active woman, and stops on the review screen. */
export async function completeSetupSteps(
  page: Page,
  { age = 30, heightCm = '165', weightKg = '60', goal = 'Maintain' } = {},
): Promise<void> {
  await fillBirthDate(page, age);
  await pressButton(page, 'Continue');
  await chooseOption(page, 'Female');
  await pressButton(page, 'Continue');
  await getField(page, 'Height').fill(heightCm);
  await getField(page, 'Weight').fill(weightKg);
  await pressButton(page, 'Continue');
  await chooseOption(page, 'Lightly active');
  await pressButton(page, 'Continue');
  await chooseOption(page, goal);
  await pressButton(page, 'Continue');
}
