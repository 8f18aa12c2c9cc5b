import type { Page } from '@playwright/test';
import { createEmail, getLatestCode } from '../support/accounts';
import {
  completeSetupSteps,
  fillBirthDate,
  openSettings,
  submitEmail,
} from '../support/accountScreens';
import { chooseOption, getField, getHeading, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

async function scrollToHeading(page: Page, name: string) {
  await getHeading(page, name).evaluate((heading) => heading.scrollIntoView());
}

test('sign-in', async ({ page, device }) => {
  const email = createEmail();
  await page.goto('/');
  await getField(page, 'Email address').waitFor();
  await captureScreen(page, 'welcome');
  await submitEmail(page, 'ana@example');
  await captureScreen(page, 'welcome-invalid');
  await device.setOffline(true);
  await submitEmail(page, email);
  await captureScreen(page, 'welcome-offline');
  await device.setOffline(false);
  await pressButton(page, 'Try again');
  await getField(page, '6-digit code').fill('482');
  await captureScreen(page, 'code');
  await getField(page, '6-digit code').fill(
    (await getLatestCode(email)) === '000000' ? '111111' : '000000',
  );
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'code-incorrect');
});

test('a failed startup', async ({ page }) => {
  await page.route('**/*.wasm*', (route) => route.abort());
  await page.goto('/');
  await getHeading(page, 'Forkful couldn’t open').waitFor();
  await captureScreen(page, 'startup-failed');
});

test('guide setup', async ({ page, device }) => {
  await device.signUp({ age: null, plan: 'free' });
  await getField(page, 'Year').waitFor();
  await captureScreen(page, 'setup-birth-date');
  await fillBirthDate(page, 15);
  await captureScreen(page, 'setup-minor');
  await fillBirthDate(page, 10);
  await pressButton(page, 'Save');
  await captureScreen(page, 'setup-too-young');
  await fillBirthDate(page, 30);
  await pressButton(page, 'Continue');
  await chooseOption(page, 'Female');
  await captureScreen(page, 'setup-sex');
  await pressButton(page, 'Continue');
  await chooseOption(page, 'ft');
  await getField(page, 'Feet').fill('5');
  await getField(page, 'Inches').fill('5');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'setup-body');
  await getField(page, 'Weight').fill('60');
  await pressButton(page, 'Continue');
  await chooseOption(page, 'Lightly active');
  await captureScreen(page, 'setup-activity');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'setup-goal');
  await pressButton(page, 'Continue');
  await page.getByText('kcal at rest').waitFor();
  await captureScreen(page, 'setup-review');
});

test('guide at the calorie floor', async ({ page, device }) => {
  await device.signUp({ age: null });
  await completeSetupSteps(page, { age: 60, heightCm: '155', goal: 'Lose steadily' });
  await page.getByText('never go below').waitFor();
  await captureScreen(page, 'setup-floor');
});

test('guides and sources', async ({ page, device }) => {
  await device.signUp();
  await openSettings(page);
  await pressButton(page, /^Your guide/);
  await page.getByText('kcal at rest').waitFor();
  await captureScreen(page, 'guides');
  await pressButton(page, /^Height and weight/);
  await captureScreen(page, 'guides-edit');
  await device.setOffline(true);
  await getField(page, 'Weight').fill('71');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await captureScreen(page, 'guides-offline');
  await page.getByRole('switch').click();
  await captureScreen(page, 'guides-off');
  await pressButton(page, 'Sources');
  await captureScreen(page, 'sources');
});

test('settings', async ({ page, device }) => {
  await page.addInitScript(() => localStorage.setItem('dev.notificationPermission', 'denied'));
  await device.signUp();
  await openSettings(page);
  await page.getByText('kcal a day').waitFor();
  await captureScreen(page, 'settings');
  await pressButton(page, /^Handle/);
  await captureScreen(page, 'settings-handle');
  await pressButton(page, 'Close');
  await pressButton(page, /^Lunch reminder time/);
  await captureScreen(page, 'settings-time');
  await pressButton(page, 'Remind me');
  await scrollToHeading(page, 'Reminders');
  await captureScreen(page, 'settings-reminders');
  await pressButton(page, /^Export/);
  await captureScreen(page, 'settings-export');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete my account and data');
  await captureScreen(page, 'settings-delete');
});

test('settings of a free account', async ({ page, device }) => {
  await device.signUp({ plan: 'freeUsed' });
  await openSettings(page);
  await captureScreen(page, 'settings-free');
});
