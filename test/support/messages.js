import { readConversation } from '../../frontend/src/offline/conversations.js';
import { openPhone } from './phone.js';
import { waitUntil } from './waitUntil.js';

/** Like openPhone, with background work running and the socket connected. */
export async function openRunningPhone(testContext, server, caller, adapterOverrides) {
  const phone = await openPhone(testContext, server, caller, adapterOverrides);
  phone.account.lifecycle.start();
  await waitUntil(() => phone.account.realtime.socket.connected);
  await phone.account.queue.catchUp();
  return phone;
}

/** Queues `bodies` in a new general thread, and returns the thread. */
export async function queueMessages({ account: { messaging } }, bodies) {
  const thread = await messaging.prepareThread();
  for (const body of bodies) await messaging.sendMessage(thread, body);
  return thread;
}

/** Returns the messages that the thread's screen would show, oldest first. */
export async function listShownMessages({ account: { database } }, threadId) {
  const { messages } = await database.read((sql) => readConversation(sql, threadId, 1000));
  return messages.reverse();
}

export const listShownBodies = async (phone, threadId) =>
  (await listShownMessages(phone, threadId)).map(({ body }) => body);

export async function listStoredBodies(server, threadId) {
  const messages = await server.models.Message.findAll({
    where: { threadId },
    order: ['position'],
  });
  return messages.map(({ body }) => body);
}

export const waitForEmptyOutbox = (phone) =>
  waitUntil(async () => (await phone.query('SELECT 1 FROM message_outbox')).length === 0);
