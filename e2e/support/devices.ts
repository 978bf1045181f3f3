import { api, type Language } from '@school-family/contract';
import type { Browser, BrowserContext, BrowserContextOptions } from '@playwright/test';
import type { Client } from '../../backend/test/support/client.ts';
import { WITHOUT_NEWER_FEATURES } from './oldest-browsers.ts';
import type { Server } from './server.ts';

export const viewports = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  desktop: { width: 1280, height: 800 },
};

export interface DeviceOptions extends BrowserContextOptions {
  language?: Language;
}

/** Browsers that share nothing, one for each person in a test. `page.goto('inbox')` is relative to the app. */
export class Devices {
  /** Uncaught errors and blocked content, from every page. */
  pageErrors: string[] = [];
  private contexts: BrowserContext[] = [];
  private browser: Browser;
  private server: Pick<Server, 'url'>;

  constructor(browser: Browser, server: Pick<Server, 'url'>) {
    this.browser = browser;
    this.server = server;
  }

  /** A fresh install. */
  async signedOut(path = '', { language = 'en', ...options }: DeviceOptions = {}) {
    const context = await this.browser.newContext({
      baseURL: `${this.server.url}/app/`,
      locale: language === 'ko' ? 'ko-KR' : 'en-US',
      timezoneId: 'Asia/Seoul',
      viewport: viewports.phone,
      ...options,
    });
    this.contexts.push(context);
    context.on('weberror', (event) => this.pageErrors.push(event.error().stack ?? event.error().message));
    context.on('console', (message) => {
      if (message.type() === 'error' && message.text().includes('Content Security Policy'))
        this.pageErrors.push(message.text());
    });
    await context.addInitScript(WITHOUT_NEWER_FEATURES);
    const page = await context.newPage();
    await page.goto(path);
    return page;
  }

  /** A device that holds this account's sign-in, as it would after the sign-in screens. */
  async signedIn(account: Client, path = '', options: DeviceOptions = {}) {
    const { data: user } = await account.attempt(api.getMe);
    const { accessToken, refreshToken, signOutToken } = account;
    const tokens = { accessToken, refreshToken, signOutToken };
    const localStorage = Object.entries({ user, tokens }).map(([name, value]) => ({
      name,
      value: JSON.stringify(value),
    }));
    const storageState = { cookies: [], origins: [{ origin: this.server.url, localStorage }] };
    return this.signedOut(path, { storageState, ...options });
  }

  async close() {
    await Promise.all(this.contexts.splice(0).map((context) => context.close()));
  }
}
