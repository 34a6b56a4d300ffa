import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMediaFiles } from './mediaFiles.js';

const LINK = { id: 'video.mp4', path: '/media/video.mp4', byteSize: 100 };

/** Starts a download that never ends, and resolves to the source that the FileStore received. */
function startEndlessDownload() {
  return new Promise((resolve) => {
    const download = (directory, name, source) => new Promise(() => resolve(source));
    const files = createMediaFiles({
      adapters: { apiUrl: '', fileStore: { listNames: async () => [], download } },
      api: { content: { createMediaLinks: async () => ({ links: [LINK] }) } },
    });
    files.storeFiles([LINK.id]);
  });
}

test('a download that receives nothing for 30 seconds is aborted', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const { signal } = await startEndlessDownload();
  t.mock.timers.tick(30_000);
  assert.equal(signal.aborted, true);
});

test('a slow download continues while bytes arrive', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const { signal, onProgress } = await startEndlessDownload();
  t.mock.timers.tick(20_000);
  onProgress(1);
  t.mock.timers.tick(20_000);
  assert.equal(signal.aborted, false);
});
