import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

/** The browser in CHROMIUM_PATH, else the one on PATH, else Playwright's own. */
export function chromiumWith(...args: string[]): LaunchOptions {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.join(folder, 'chromium'));
  return { executablePath: process.env.CHROMIUM_PATH || onPath.find(existsSync), args };
}
