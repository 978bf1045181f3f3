import { test as base, expect } from '@playwright/test';
import { Devices } from './devices.ts';
import { Scenes } from './scenes.ts';
import { Server } from './server.ts';

interface WorkerFixtures {
  /** The operator's settings. A file that sets them gets a server of its own. */
  settings: Record<string, string>;
  server: Server;
  scenes: Scenes;
}

export const test = base.extend<{ devices: Devices }, WorkerFixtures>({
  settings: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ settings }, use) => {
      const server = new Server();
      try {
        await use(await server.open(settings));
      } finally {
        await server.close();
      }
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  scenes: [({ server }, use) => use(new Scenes(server)), { scope: 'worker' }],
  devices: async ({ browser, server }, use, testInfo) => {
    const devices = new Devices(browser, server);
    const printedBefore = server.output.length;
    await use(devices);
    await devices.close();
    if (testInfo.status !== 'passed')
      await testInfo.attach('server', { body: server.output.slice(printedBefore) });
    expect(devices.pageErrors, 'errors in the page').toEqual([]);
  },
});

export { expect };
export { viewports } from './devices.ts';
export * from './screens.ts';
