import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { Device } from './device';

interface Fixtures {
  /** The device that shows `page`. */
  device: Device;
  createDevice: () => Promise<Device>;
}

function collectPageErrors(page: Page, errors: Error[]): void {
  page.on('pageerror', (error) => errors.push(error));
}

/** A test fails if the app throws an uncaught error on any of its devices. */
export const test = baseTest.extend<Fixtures>({
  device: [
    async ({ page }, provide) => {
      const pageErrors: Error[] = [];
      collectPageErrors(page, pageErrors);
      await provide(await Device.create(page));
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
  createDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      collectPageErrors(page, pageErrors);
      return Device.create(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
