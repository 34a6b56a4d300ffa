import { test as base, expect } from '@playwright/test';
import { startServer } from '../../support/server.js';
import { createDevice } from './device.js';

/** Gives each test its own `server`, a `device`, and `openDevice` for more. A console error fails it. */
export const test = base.extend({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startServer(serverOptions);
    await provide(server);
    await server.close();
  },

  async openDevice({ browser, server }, provide) {
    const devices = [];
    await provide(async ({ hasPanel, ...contextOptions } = {}) => {
      devices.push(
        await createDevice(await browser.newContext(contextOptions), server, { hasPanel }),
      );
      return devices.at(-1);
    });
    for (const { page } of devices) await page.context().close();
    expect(devices.flatMap(({ consoleFaults }) => consoleFaults)).toEqual([]);
  },

  device: async ({ openDevice }, provide) => provide(await openDevice()),
});

export { expect };
