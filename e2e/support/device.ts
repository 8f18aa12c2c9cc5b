import { expect, type Page, type WebSocketRoute } from '@playwright/test';
import { createAccount, type Account, type AccountOptions } from './accounts';
import { API_URL } from './addresses';

/** One phone: a page in its own browser context, with a switch for its connection to the API. */
export class Device {
  private isOffline = false;
  private sockets: WebSocketRoute[] = [];

  private constructor(readonly page: Page) {}

  static async create(page: Page): Promise<Device> {
    const device = new Device(page);
    await page.addInitScript((apiUrl) => localStorage.setItem('dev.apiUrl', apiUrl), API_URL);
    await page.route(`${API_URL}/**`, (route) =>
      device.isOffline ? route.abort('internetdisconnected') : route.fallback(),
    );
    await page.routeWebSocket(/\/events$/, async (socket) => {
      if (device.isOffline) return socket.close();
      socket.connectToServer();
      device.sockets.push(socket);
    });
    // Keeps a running Metro from reloading the page in the middle of a test.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    return device;
  }

  /** Creates an account and opens the app signed in to it. */
  async signUp(options: AccountOptions = {}): Promise<Account> {
    const account = await createAccount(options);
    await this.signIn(account);
    return account;
  }

  async signIn({ profile }: Account): Promise<void> {
    await this.page.goto(`/?signInAs=${encodeURIComponent(profile.email)}`);
    if (profile.guideSetupDone) {
      await expect(this.page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
    }
  }

  /** Unlike the browser's offline mode, this lets the app itself reload, as an installed app does. */
  async setOffline(isOffline: boolean): Promise<void> {
    this.isOffline = isOffline;
    if (isOffline) await Promise.all(this.sockets.splice(0).map((socket) => socket.close()));
    else await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }
}
