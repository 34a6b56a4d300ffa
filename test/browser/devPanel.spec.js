import { test } from './support/fixtures.js';
import { openToday } from './support/practice.js';

test('the session survives a restart after the dev panel has moved the clock', async ({
  openDevice,
  server,
}) => {
  const device = await openDevice({ hasPanel: true });
  await openToday(device, await server.createLearner());
  await device.tap(/^Dev panel/);
  await device.tap('+1 day');
  await device.expectText('Trial: 6 days left');

  await device.restart();
  await device.expectText('Trial: 6 days left');
});
