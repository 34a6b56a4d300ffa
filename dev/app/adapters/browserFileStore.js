// A FileStore on the Cache API, because expo-file-system does not run in a browser.

// An object URL keeps its blob in memory, so each file gets only one.
const objectUrls = new Map();

const getKey = (name) => `/${name}`;

async function fetchBlob({ url, signal, onProgress }) {
  const response = await fetch(url, { signal, cache: 'no-store' });
  if (!response.ok) throw new Error(`download failed with status ${response.status}`);
  let receivedByteCount = 0;
  const progressStream = new TransformStream({
    transform(bytes, controller) {
      receivedByteCount += bytes.length;
      onProgress(receivedByteCount);
      controller.enqueue(bytes);
    },
  });
  return new Response(response.body.pipeThrough(progressStream), {
    headers: response.headers,
  }).blob();
}

/** @type {import('@ascentile/frontend/src/ports/media.js').FileStore} */
export const browserFileStore = {
  async listNames(directory) {
    const requests = await (await caches.open(directory)).keys();
    return requests.map(({ url }) => url.split('/').at(-1));
  },

  async getUri(directory, name) {
    const response = await (await caches.open(directory)).match(getKey(name));
    if (!response) return null;
    if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(await response.blob()));
    return objectUrls.get(name);
  },

  async download(directory, name, source) {
    const blob = await fetchBlob(source);
    if (blob.size !== source.byteSize)
      throw new Error(`${name}: expected ${source.byteSize} bytes, received ${blob.size}`);
    await (await caches.open(directory)).put(getKey(name), new Response(blob));
  },

  async remove(directory, name) {
    await (await caches.open(directory)).delete(getKey(name));
  },
};
