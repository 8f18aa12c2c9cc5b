import type { Page } from '@playwright/test';
import { parseISO } from 'date-fns';
import { chooseOption, getField, getHeading, pressButton } from './controls';
import { getToday } from './dates';

export async function submitEmail(page: Page, email: string): Promise<void> {
  await getField(page, 'Email address').fill(email);
  await pressButton(page, 'Send my code');
}

export async function openSettings(page: Page): Promise<void> {
  await pressButton(page, 'Settings');
  await getHeading(page, 'Settings').waitFor();
}

export async function fillBirthDate(page: Page, age: number): Promise<void> {
  await getField(page, 'Day').fill('1');
  await getField(page, 'Month').fill('1');
  await getField(page, 'Year').fill(String(parseISO(getToday()).getFullYear() - age));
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
