// Downloads topics with their video, all or nothing, and keeps the images of every stored lesson.
import { findAccessDenial } from '@ascentile/rules/access';
import { getLocalDateKey } from '@ascentile/rules/time';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import {
  listMediaSteps,
  listStorableTopics,
  readCatalog,
  readTopicVersions,
} from '../offline/content.js';
import {
  deleteDownload,
  deleteTopicIfUnused,
  listDownloads,
  saveDownload,
} from '../offline/downloads.js';
import { createMediaFiles } from './mediaFiles.js';

// The text arrives in one request, and is roughly this share of a topic's size.
const TEXT_SHARE = 0.4;

const waitForAbort = (signal) =>
  new Promise((resolve) => signal.addEventListener('abort', resolve));

export function createDownloads(account) {
  const { database, clock, course, identity, lifecycle } = account;
  const files = createMediaFiles(account);
  // By topic id: `{ status: 'downloading', share }`, `{ status: 'failed', error }`,
  // `{ status: 'missing' }` or nothing. Finished downloads are in the database.
  const store = createStore(() => ({}));
  const controllers = new Map();
  // Pruning must not delete the files of a download that has no row yet.
  const filesMutex = new Mutex();

  const setTransfer = (topicId, transfer) => store.setState({ [topicId]: transfer });

  async function listMediaIds(predicate) {
    return (await database.read(listMediaSteps)).filter(predicate).map(({ mediaId }) => mediaId);
  }

  const listImageIds = () => listMediaIds(({ kind }) => kind === 'image');

  /** Runs `task` alone. Afterwards, even if it failed, deletes the files that nothing refers to. */
  function changeFiles(task) {
    return filesMutex.runExclusive(async () => {
      try {
        await task();
      } finally {
        const downloadedIds = (await database.read(listDownloads)).flatMap(
          ({ mediaIds }) => mediaIds,
        );
        await files.removeFilesExcept([...downloadedIds, ...(await listImageIds())]);
      }
    });
  }

  async function storeWholeTopic(topicId, { signal, onProgress } = {}) {
    if (signal?.aborted) return;
    await course.storeTopic(topicId);
    onProgress?.(TEXT_SHARE);
    const version = (await database.read(readTopicVersions)).get(topicId);
    const mediaIds = await files.storeFiles(
      await listMediaIds((step) => step.topicId === topicId),
      {
        signal,
        onProgress: (share) => onProgress?.(TEXT_SHARE + (1 - TEXT_SHARE) * share),
      },
    );
    if (signal?.aborted) return;
    await database.write((sql) => saveDownload(sql, { topicId, version, mediaIds }));
  }

  /** Resolves when the download ends or is cancelled. Rejects only with the paywall's 403. */
  async function download(topicId) {
    if (controllers.has(topicId)) return;
    controllers.set(topicId, new AbortController());
    const { signal } = controllers.get(topicId);
    function onProgress(share) {
      if (!signal.aborted) setTransfer(topicId, { status: 'downloading', share });
    }
    onProgress(0);
    try {
      const transfer = changeFiles(() => storeWholeTopic(topicId, { signal, onProgress }));
      await Promise.race([transfer, waitForAbort(signal)]);
      setTransfer(topicId, undefined);
    } catch (error) {
      setTransfer(topicId, { status: 'failed', error });
      if (error.code === 'subscription_required') throw error;
    } finally {
      controllers.delete(topicId);
    }
  }

  const cancel = (topicId) => controllers.get(topicId)?.abort();

  function remove(topicIds) {
    return changeFiles(() =>
      database.write(async (sql) => {
        for (const topicId of topicIds) {
          await deleteDownload(sql, topicId);
          await deleteTopicIfUnused(sql, topicId, getLocalDateKey(clock.now()));
        }
      }),
    );
  }

  /** Turns off each download that has lost a file. */
  async function verify() {
    const downloads = await database.read(listDownloads);
    const storedIds = await files.listStoredIds();
    for (const { topicId, mediaIds } of downloads) {
      if (mediaIds.every((id) => storedIds.includes(id))) continue;
      await database.write((sql) => deleteDownload(sql, topicId));
      setTransfer(topicId, { status: 'missing' });
    }
  }

  async function updateDownloads() {
    const topics = listStorableTopics(await database.read(readCatalog));
    for (const { topicId, version } of await database.read(listDownloads)) {
      const topic = topics.find(({ id }) => id === topicId);
      if (!topic) await database.write((sql) => deleteDownload(sql, topicId));
      else if (topic.version !== version) await storeWholeTopic(topicId);
    }
  }

  async function refresh() {
    await verify();
    // The other catch-up jobs must not wait behind the learner's own downloads.
    if (filesMutex.isLocked()) return;
    if (findAccessDenial(identity.getProfile(), 'study', clock.now())) return;
    await changeFiles(async () => {
      await files.storeFiles(await listImageIds());
      await updateDownloads();
    });
  }

  /** Returns the stored file's URI, else a URL to stream from, else null. */
  async function resolveMediaUri(mediaId) {
    const localUri = await files.getLocalUri(mediaId);
    if (localUri) return localUri;
    await verify();
    return files.fetchRemoteUri(mediaId);
  }

  lifecycle.onCatchUp(refresh);
  lifecycle.onStart(() => {
    // Catch-up jobs do not run offline. They repeat this check, and report it if it fails.
    verify().catch(() => {});
    return [() => controllers.forEach((controller) => controller.abort())];
  });

  const removeAllFiles = () => filesMutex.runExclusive(() => files.removeFilesExcept([]));

  return { store, download, cancel, remove, resolveMediaUri, removeAllFiles };
}
