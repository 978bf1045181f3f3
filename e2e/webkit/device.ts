// WebKitGTK speaks WebDriver and not Playwright's protocol, so these tests drive it through Selenium's client.
import { spawn } from 'node:child_process';
import { expect } from '@playwright/test';
import { api } from '@school-family/contract';
import { Builder, type WebDriver, type WebElement } from 'selenium-webdriver';
import type { Client } from '../../backend/test/support/client.ts';
import { freePort } from '../../backend/test/support/command.ts';

/** Runs in the page. Screens behind the top one stay in it, hidden, and a dialog comes last. */
const FIND = `const [selector, name] = arguments;
  return [...document.querySelectorAll(selector)].findLast((element) =>
    !element.closest('[aria-hidden=true]') && element.getClientRects().length > 0 &&
    (element.getAttribute('aria-label') ?? element.innerText).replace(/\\p{Co}/gu, '').trim().startsWith(name))`;

const SCROLL_TO_AND_WATCH = `const [element] = arguments;
  element.scrollIntoView({ block: 'center' });
  const { top } = element.getBoundingClientRect();
  return new Promise((resolve) => setTimeout(() => resolve(top === element.getBoundingClientRect().top), 200))`;

const NOTE_ERRORS = `window.errors = [];
  addEventListener('error', ({ message }) => errors.push(message));
  addEventListener('unhandledrejection', ({ reason }) => errors.push(String(reason)))`;

/** One person's WebKit, at a phone's width. Each action is tried again until the screen allows it. */
export class WebKitDevice {
  private driver: WebDriver;
  private serverUrl: string;
  close: () => Promise<void>;

  constructor(driver: WebDriver, serverUrl: string, close: () => Promise<void>) {
    this.driver = driver;
    this.serverUrl = serverUrl;
    this.close = close;
  }

  static async start(serverUrl: string) {
    const port = await freePort();
    const env = {
      ...process.env,
      LANGUAGE: 'en',
      TZ: 'Asia/Seoul',
      WEBKIT_DISABLE_DMABUF_RENDERER: '1',
      LIBGL_ALWAYS_SOFTWARE: '1',
    };
    const command = ['--', 'xvfb-run', '-a', 'WebKitWebDriver', `--port=${port}`];
    const group = spawn('dbus-run-session', command, { env, detached: true, stdio: 'ignore' });
    const stop = () => void process.kill(-group.pid!);
    try {
      const address = `http://127.0.0.1:${port}`;
      await expect(() => fetch(`${address}/status`)).toPass({ timeout: 30_000 });
      const driver = await new Builder()
        .usingServer(address)
        .withCapabilities({ browserName: 'MiniBrowser' })
        .build();
      await driver.manage().window().setRect({ width: 450, height: 900 });
      return new WebKitDevice(driver, serverUrl, () => driver.quit().finally(stop));
    } catch (error) {
      stop();
      throw error;
    }
  }

  run<Result>(script: string, ...values: unknown[]) {
    return this.driver.executeScript<Result>(script, ...values);
  }

  /** Relative to the app. */
  async open(address: string) {
    await this.driver.get(new URL(address, `${this.serverUrl}/app/`).href);
    await this.run(NOTE_ERRORS);
  }

  async openAs(account: Client, address: string) {
    const { accessToken, refreshToken, signOutToken } = account;
    const stored = {
      user: await account.call(api.getMe),
      tokens: { accessToken, refreshToken, signOutToken },
    };
    await this.open('/privacy');
    await this.run(
      'for (const [name, value] of Object.entries(arguments[0])) localStorage[name] = JSON.stringify(value)',
      stored,
    );
    await this.open(address);
  }

  private act(selector: string, name: string, action: (element: WebElement) => Promise<unknown>) {
    return expect(async () => {
      const element = await this.run<WebElement | null>(FIND, selector, name);
      expect(element, `"${name}" on screen`).toBeTruthy();
      await action(element!);
    }).toPass({ timeout: 30_000, intervals: [200] });
  }

  tap(name: string) {
    return this.act('button:enabled:not([aria-disabled=true]), a', name, async (control) => {
      expect(await this.run(SCROLL_TO_AND_WATCH, control), `"${name}" at rest`).toBe(true);
      await control.click();
    });
  }

  type(label: string, text: string) {
    return this.act('input, textarea', label, (field) => field.sendKeys(text));
  }

  /** Taps a button that opens the file chooser, and chooses this file. */
  async choose(name: string, file: string) {
    await this.run(
      `addEventListener('click', (event) => event.target.type === 'file' && event.preventDefault(), true)`,
    );
    await this.tap(name);
    await this.driver.findElement({ css: 'input[type=file]' }).sendKeys(file);
  }

  sees(text: string) {
    return expect.poll(() => this.run('return document.body.innerText'), { timeout: 60_000 }).toContain(text);
  }

  /** Waits for a picture with this label to have been decoded. */
  seesPicture(label: string) {
    return this.act('[aria-label]:has(img)', label, async (frame) => {
      expect(await this.run('return arguments[0].querySelector("img").naturalWidth', frame)).toBeGreaterThan(
        0,
      );
    });
  }
}
