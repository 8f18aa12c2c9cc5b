import { expect, type Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const ANIMATION_DURATION_MS = 600;
const UNNAMED_CONTROL =
  /^\s*- (button|link|textbox|switch|checkbox|radio|tab|menuitem)( \[.*)?:?$/gm;

/**
 * Saves the current screen as screenshots/<name>.<scheme>.<width>.png in both color schemes and
 * sizes, and fails if one of its controls has no accessible name.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS / 2);
      await page.screenshot({
        path: `screenshots/${name}.${colorScheme}.${viewport.width}.png`,
        style: '[data-testid="developer-panel"] { display: none !important }',
      });
    }
  }
  await expectNamedControls(page);
}

async function expectNamedControls(page: Page): Promise<void> {
  const accessibilityTree = await page.locator('body').ariaSnapshot();
  expect(accessibilityTree.match(UNNAMED_CONTROL), accessibilityTree).toBeNull();
}
