import path from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { fillFields, getField, getHeading, pressButton } from './controls';

const PHOTO_DIRECTORY = path.join(__dirname, '../../backend/dev/photos');

/** Unlike `getByTestId` alone, excludes the screens below the top of the stack. */
function getOnScreen(page: Page, testId: string): Locator {
  return page.locator(`[data-testid="${testId}"]:not([aria-hidden="true"] *)`);
}

export function getMealRow(page: Page, text: string | RegExp = ''): Locator {
  return getOnScreen(page, 'meal-row').filter({ hasText: text });
}

export function getFoodRow(page: Page, text: string | RegExp = ''): Locator {
  return getOnScreen(page, 'food-row').filter({ hasText: text });
}

export function getDayKcal(page: Page): Locator {
  return getOnScreen(page, 'day-kcal');
}

export function getMealSummary(page: Page): Locator {
  return getOnScreen(page, 'meal-summary');
}

/** The first number that is followed by "kcal". */
export async function readKcal(locator: Locator): Promise<number> {
  const pattern = /([\d,]+)\s*kcal/;
  await expect(locator).toContainText(pattern);
  return Number(pattern.exec(await locator.innerText())?.[1]?.replaceAll(',', ''));
}

export async function expectToday(page: Page): Promise<void> {
  await expect(getHeading(page, 'Today')).toBeVisible();
}

/** From Today. */
export async function typeMeal(page: Page, text: string): Promise<void> {
  await pressButton(page, 'Type');
  await submitDescription(page, text);
}

/** From Type meal. */
export async function submitDescription(page: Page, text: string): Promise<void> {
  await getField(page, 'What did you eat?').fill(text);
  await pressButton(page, 'Estimate');
}

/** From Today, which lists the newest meal first. Waits for the estimate. */
export async function typeAndOpenMeal(page: Page, text: string): Promise<void> {
  const rowCount = await getMealRow(page).count();
  await typeMeal(page, text);
  await expect(getMealRow(page)).toHaveCount(rowCount + 1);
  await expect(getMealRow(page).first()).not.toContainText('Estimating');
  await getMealRow(page).first().click();
}

export async function openMeal(page: Page, text: string | RegExp): Promise<void> {
  await getMealRow(page, text).first().click();
}

export async function chooseAddOption(page: Page, title: string): Promise<void> {
  await pressButton(page, 'Add a meal');
  await page.getByRole('button', { name: new RegExp(`^${title} \\w`) }).click();
}

/** From any tab. `numbers` is keyed by field label, such as `Calories`. */
export async function logManualMeal(
  page: Page,
  name: string,
  numbers: Record<string, string>,
): Promise<void> {
  await chooseAddOption(page, 'Enter manually');
  await fillFields(page, { Name: name, ...numbers });
  await pressButton(page, 'Save');
}

export async function chooseMenuAction(page: Page, label: string): Promise<void> {
  await pressButton(page, 'More options');
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}

/** From Capture. `fileName` is in backend/dev/photos. */
async function choosePhoto(page: Page, fileName: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await (await fileChooser).setFiles(path.join(PHOTO_DIRECTORY, fileName));
}

/** From Today. */
export async function snapMeal(page: Page, fileName: string, note?: string): Promise<void> {
  await pressButton(page, 'Snap');
  if (note) await getField(page, 'Note, like “fried in butter”').fill(note);
  await choosePhoto(page, fileName);
}
