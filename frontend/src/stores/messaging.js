// What the message screens do. Sending needs no connection: see messageSender.js.
import { toIsoString } from '@ascentile/rules/time';
import { findActiveThread, findDraftedThread, readSubjectTitle } from '../offline/conversations.js';
import { deleteUnsentMessage, enqueueMessage, requeueMessage } from '../offline/messageOutbox.js';
import { createMessageSender } from './messageSender.js';
import { createThreadSync } from './threadSync.js';

export function createMessaging(account) {
  const { api, clock, createId, database, userId } = account;
  const { applyUpdate, pullThread, viewThread } = createThreadSync(account);
  const { flushOutbox } = createMessageSender(account, applyUpdate);

  /** Returns the active thread about this step or question, or else a new one that is not stored. */
  function prepareThread({ lessonId = null, stepIndex = null, questionId = null } = {}) {
    const subject = { lessonId, stepIndex, questionId };
    return database.read(async (sql) => {
      const thread =
        (await findActiveThread(sql, subject)) ?? (await findDraftedThread(sql, subject));
      return thread ?? { ...subject, id: createId(), title: await readSubjectTitle(sql, subject) };
    });
  }

  async function changeOutbox(task) {
    await database.write(task);
    flushOutbox();
  }

  /** Resolves once the normalized `body` is queued on the phone. */
  function sendMessage(thread, body) {
    const message = {
      clientId: createId(),
      senderId: userId,
      body,
      sentAt: toIsoString(clock.now()),
    };
    return changeOutbox((sql) => enqueueMessage(sql, thread, message));
  }

  return {
    prepareThread,
    pullThread,
    viewThread,
    sendMessage,
    retryMessage: (clientId) => changeOutbox((sql) => requeueMessage(sql, clientId)),
    deleteMessage: (clientId) => changeOutbox((sql) => deleteUnsentMessage(sql, clientId)),
    closeThread: async (threadId) => applyUpdate(await api.messaging.closeThread(threadId)),
  };
}
