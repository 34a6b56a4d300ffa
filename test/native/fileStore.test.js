// Runs the phone's FileStore on the in-memory file system that expo-file-system provides for Jest.
import { Paths } from 'expo-file-system';
import { expoFileStore } from '../../frontend/src/adapters/expoFileStore.js';

const FILE_NAME = 'video.mp4';
const FILE_URL = `http://127.0.0.1/media/${FILE_NAME}`;

// The mock makes no request, and writes this text as the body.
const SOURCE = { url: FILE_URL, byteSize: `mock:${FILE_URL}`.length, onProgress() {} };

test('a downloaded file is stored under the documents directory', async () => {
  await expoFileStore.download('media/stored', FILE_NAME, SOURCE);
  expect(await expoFileStore.getUri('media/stored', FILE_NAME)).toBe(
    Paths.join(Paths.document, 'media/stored', FILE_NAME),
  );
});

test('a body of the wrong size stores nothing', async () => {
  const download = expoFileStore.download('media/truncated', FILE_NAME, { ...SOURCE, byteSize: 1 });
  await expect(download).rejects.toThrow('expected 1 bytes');
  expect(await expoFileStore.listNames('media/truncated')).toEqual([]);
});

test('removing a file leaves the others listed', async () => {
  await expoFileStore.download('media/pruned', FILE_NAME, SOURCE);
  await expoFileStore.download('media/pruned', 'other.mp4', SOURCE);
  await expoFileStore.remove('media/pruned', FILE_NAME);
  expect(await expoFileStore.listNames('media/pruned')).toEqual(['other.mp4']);
});
