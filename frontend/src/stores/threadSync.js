// Keeps the phone's threads level with the server's, and raises a notice for what is unread.
import { pullChangeFeed } from '../offline/changeFeed.js';
import {
  clearThreads,
  deleteThread,
  eraseThreadContent,
  listIncompleteThreads,
  listThreadIds,
  listThreadsToNotify,
  listThreadsToReport,
  listUnsentThreadIds,
  markThreadNotified,
  markThreadSeen,
  markThreadUnavailable,
  readThread,
  saveMessages,
  saveThread,
} from '../offline/threads.js';
import { catchUpOnFailure, coalesceRuns } from './background.js';

// On a new phone, the rest follow with later catch-ups, or when they are opened.
const THREADS_PER_RUN = 20;

function composeNotice(thread, role) {
  return {
    id: `thread:${thread.id}`,
    title:
      role === 'learner'
        ? `${thread.tutorName ?? 'Your tutor'} replied`
        : `Message from ${thread.learnerName || 'a learner'}`,
    body: thread.lastSenderRole === role ? thread.title : thread.preview,
    target: { screen: 'Thread', params: { threadId: thread.id } },
  };
}

async function saveThreadList(sql, { threads }) {
  for (const thread of threads) await saveThread(sql, thread);
}

export function createThreadSync(account) {
  const { adapters, api, database, lifecycle, notifications, realtime, role, userId } = account;
  let openThreadId = null;
  let isForeground = true;

  // Looking at an unassigned thread must not mark it as read for the other tutors.
  const isOwnThread = ({ tutorId }) => role === 'learner' || tutorId === userId;

  async function markOpenThreadSeen(sql) {
    if (isForeground) await markThreadSeen(sql, openThreadId);
  }

  function storeThread(thread, messages) {
    return database.write(async (sql) => {
      await saveThread(sql, thread);
      await saveMessages(sql, thread.id, messages);
      await markOpenThreadSeen(sql);
    });
  }

  /** Stores the reply to `request`, and resolves to whether the thread has more messages to fetch. */
  async function storeReply(threadId, request) {
    try {
      const { thread, messages = [], more = false } = await request;
      await storeThread(thread, messages);
      return more;
    } catch (error) {
      if (error.code !== 'not_found') throw error;
      await database.write(async (sql) => {
        await markThreadUnavailable(sql, threadId);
        if (role === 'tutor') await eraseThreadContent(sql, threadId);
      });
      return false;
    }
  }

  async function pullMessages(threadId) {
    const stored = await database.read((sql) => readThread(sql, threadId));
    const hasMore = await storeReply(
      threadId,
      api.messaging.getThread(threadId, stored?.storedCount),
    );
    if (hasMore) await pullMessages(threadId);
  }

  async function raiseNotices() {
    for (const thread of (await database.read(listThreadsToNotify)).filter(isOwnThread)) {
      if (isForeground && thread.id === openThreadId) continue;
      await notifications.schedule('reply', null, composeNotice(thread, role));
      await database.write((sql) => markThreadNotified(sql, thread));
    }
  }

  async function reportReads() {
    const threads = (await database.read(listThreadsToReport)).filter(isOwnThread);
    for (const { id, seenCount } of threads) {
      await storeReply(id, api.messaging.markRead(id, seenCount));
    }
  }

  const reconcile = coalesceRuns(async () => {
    const incomplete = await database.read((sql) => listIncompleteThreads(sql, THREADS_PER_RUN));
    for (const { id } of incomplete) await pullMessages(id);
    await raiseNotices();
    await reportReads();
  });
  const reconcileInBackground = catchUpOnFailure(account, reconcile);

  /** Stores the `thread`, and the `message` if any, of an event or a reply. */
  async function applyUpdate({ thread, message }) {
    await storeThread(thread, message ? [message] : []);
    reconcileInBackground();
  }

  /** Fetches what the phone lacks of `threadId`, and resolves to the stored thread or null. */
  async function pullThread(threadId) {
    await pullMessages(threadId);
    reconcileInBackground();
    return database.read((sql) => readThread(sql, threadId));
  }

  /** Keeps only threads that the server confirms, so a deleted learner's messages leave the phone. */
  async function pullTutorThreads() {
    const storedIds = await database.read(listThreadIds);
    const page = await api.messaging.listInbox('mine');
    const listedIds = page.threads.map(({ id }) => id);
    const unlistedIds = storedIds.filter((id) => !listedIds.includes(id) && id !== openThreadId);
    await database.write(async (sql) => {
      await saveThreadList(sql, page);
      for (const id of unlistedIds) await deleteThread(sql, id);
    });
    // These stay even if unlisted, so each is confirmed by itself.
    if (openThreadId) await pullMessages(openThreadId);
    for (const id of await database.read(listUnsentThreadIds)) await pullMessages(id);
  }

  function pullLearnerThreads() {
    return pullChangeFeed(database, {
      cursorKey: 'threadCursor',
      fetchPage: api.messaging.listChangedThreads,
      savePage: saveThreadList,
      clearRows: clearThreads,
    });
  }

  const recordView = catchUpOnFailure(account, async () => {
    await database.write(markOpenThreadSeen);
    await reconcile();
  });

  /** Marks `threadId` as read, now and as messages arrive, until the returned function is called. */
  function viewThread(threadId) {
    openThreadId = threadId;
    recordView();
    return () => {
      if (openThreadId === threadId) openThreadId = null;
    };
  }

  const handleUpdate = catchUpOnFailure(account, async (update) => {
    if (isOwnThread(update.thread) || update.thread.id === openThreadId) await applyUpdate(update);
  });

  const handleTaken = catchUpOnFailure(account, async ({ threadId, tutorId }) => {
    if (tutorId !== userId) await database.write((sql) => markThreadUnavailable(sql, threadId));
  });

  function handleAppState(state) {
    isForeground = state === 'active';
    if (isForeground && openThreadId) recordView();
  }

  lifecycle.onCatchUp(role === 'tutor' ? pullTutorThreads : pullLearnerThreads);
  lifecycle.onCatchUp(reconcile);
  lifecycle.onStart(() => [
    realtime.subscribe('message.new', handleUpdate),
    realtime.subscribe('message.sent', handleUpdate),
    realtime.subscribe('thread.updated', handleUpdate),
    realtime.subscribe('thread.taken', handleTaken),
    adapters.appState.subscribe(handleAppState),
  ]);

  return { applyUpdate, pullThread, viewThread };
}
