import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { MINUTE_MS } from '@ascentile/rules/time';
import { createStore } from 'zustand/vanilla';
import { createLifecycle } from './lifecycle.js';
import { createQueue } from './queue.js';

const SILENT_SOURCE = { subscribe: () => () => {} };

/** Starts a queue on a stub database, whose outbox each sync empties. */
async function startQueue({ mock }) {
  mock.timers.enable({ apis: ['setTimeout'] });
  const outbox = createStore(() => ({ unsentCount: 0 }));
  const lifecycle = createLifecycle();
  const sync = mock.fn();
  const catchUpJob = mock.fn();
  createQueue({
    role: 'learner',
    adapters: { appState: SILENT_SOURCE, network: SILENT_SOURCE },
    api: { study: { sync } },
    clock: Date,
    connection: SILENT_SOURCE,
    database: {
      subscribe: outbox.subscribe,
      read: async () => outbox.getState(),
      async write() {
        outbox.setState({ unsentCount: 0 });
        return 'done';
      },
    },
    lifecycle,
  });
  lifecycle.onCatchUp(catchUpJob);
  lifecycle.start();
  await setImmediate();
  catchUpJob.mock.resetCalls();

  async function advanceOneMinute() {
    await setImmediate();
    mock.timers.tick(MINUTE_MS);
    await setImmediate();
  }

  return { outbox, sync, catchUpJob, advanceOneMinute };
}

test('an answer every minute does not postpone the five-minute catch-up', async (t) => {
  const { outbox, catchUpJob, advanceOneMinute } = await startQueue(t);
  for (let minute = 0; minute < 5; minute++) {
    outbox.setState({ unsentCount: 1 });
    await advanceOneMinute();
  }
  assert.equal(catchUpJob.mock.callCount(), 1);
});

test('a failed push is retried', async (t) => {
  const { outbox, sync, advanceOneMinute } = await startQueue(t);
  sync.mock.mockImplementationOnce(() => Promise.reject(new Error('the request failed')));
  outbox.setState({ unsentCount: 1 });
  await advanceOneMinute();
  assert.equal(outbox.getState().unsentCount, 1);
  await advanceOneMinute();
  assert.equal(outbox.getState().unsentCount, 0);
});
