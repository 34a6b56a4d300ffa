// One user's lesson images and videos in the FileStore, named by media id.
import { chunk, sumBy } from '@ascentile/rules/collections';
import { MAX_MEDIA_LINKS } from '@ascentile/rules/curriculum';

const STALL_TIMEOUT_MS = 30_000;

export function createMediaFiles({ adapters: { apiUrl, fileStore }, api, userId }) {
  const directory = `media/${userId}`;

  const listStoredIds = () => fileStore.listNames(directory);

  async function fetchLinks(mediaIds) {
    const replies = await Promise.all(
      chunk(mediaIds, MAX_MEDIA_LINKS).map(api.content.createMediaLinks),
    );
    return replies.flatMap(({ links }) => links);
  }

  /** Rejects when `signal` aborts, or when no byte has arrived for STALL_TIMEOUT_MS. */
  async function downloadFile({ id, path, byteSize }, { signal, onProgress }) {
    if (signal?.aborted) throw new Error(`download of ${id} was cancelled`);
    const controller = new AbortController();
    const abort = () => controller.abort();
    let stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
    signal?.addEventListener('abort', abort);
    try {
      await fileStore.download(directory, id, {
        url: apiUrl + path,
        byteSize,
        signal: controller.signal,
        onProgress(receivedByteCount) {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
          onProgress(receivedByteCount);
        },
      });
    } finally {
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', abort);
    }
  }

  /**
   * Downloads those of `mediaIds` that are not stored. Returns the ones that then are, which leaves
   * out any that the server does not have. `onProgress` receives a share from 0 to 1.
   */
  async function storeFiles(mediaIds, { signal, onProgress } = {}) {
    const storedIds = new Set(await listStoredIds());
    const links = await fetchLinks(mediaIds.filter((id) => !storedIds.has(id)));
    const totalByteCount = sumBy(links, ({ byteSize }) => byteSize);
    let finishedByteCount = 0;
    const reportProgress = (byteCount) =>
      onProgress?.((finishedByteCount + byteCount) / totalByteCount);
    for (const link of links) {
      await downloadFile(link, { signal, onProgress: reportProgress });
      finishedByteCount += link.byteSize;
      storedIds.add(link.id);
    }
    return mediaIds.filter((id) => storedIds.has(id));
  }

  async function removeFilesExcept(keptIds) {
    for (const id of await listStoredIds()) {
      if (!keptIds.includes(id)) await fileStore.remove(directory, id);
    }
  }

  /** Returns a short-lived URL to stream from, or null if the server does not have the file. */
  async function fetchRemoteUri(mediaId) {
    const [link] = await fetchLinks([mediaId]);
    return link ? apiUrl + link.path : null;
  }

  const getLocalUri = (mediaId) => fileStore.getUri(directory, mediaId);

  return { listStoredIds, storeFiles, removeFilesExcept, getLocalUri, fetchRemoteUri };
}
