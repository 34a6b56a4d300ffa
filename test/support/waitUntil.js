import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `condition` until it returns a truthy value, and returns that value. */
export async function waitUntil(condition, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await condition();
    if (value) return value;
    await sleep(20);
  }
  throw new Error(`condition was not met within ${timeoutMs} ms: ${condition}`);
}
