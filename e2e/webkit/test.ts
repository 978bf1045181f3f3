import { test as base, expect } from '../support/test.ts';
import { WebKitDevice } from './device.ts';

export const test = base.extend<{ device: WebKitDevice }>({
  device: async ({ server }, use, testInfo) => {
    const device = await WebKitDevice.start(server.url);
    try {
      await use(device);
      if (testInfo.status !== 'passed')
        await testInfo.attach('screen', { body: await device.run<string>('return document.body.innerText') });
      expect(await device.run('return window.errors ?? []'), 'errors in the page').toEqual([]);
    } finally {
      await device.close();
    }
  },
});

export { expect };
