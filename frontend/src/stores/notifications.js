// The Notifier, behind the user's own switch.
import { readDocument, writeDocument } from '../offline/documents.js';

const MUTED_KEY = 'notificationsMuted';

export function createNotifications({ adapters: { notifier }, database, clock, queue }) {
  const isMuted = async () => Boolean(await database.read((sql) => readDocument(sql, MUTED_KEY)));

  /** Shows the system's prompt if it has not been answered. Call it when the benefit is plain. */
  async function offerPermission() {
    if ((await isMuted()) || (await notifier.getPermission()) !== 'undetermined') return;
    // Catching up schedules the reminders that had no permission before.
    if ((await notifier.requestPermission()) === 'granted') queue.catchUp();
  }

  /** `at` is on the server's clock, or null for now. */
  async function schedule(kind, at, notice) {
    if (!(await isMuted())) await notifier.schedule(kind, at && at - clock.getOffset(), notice);
  }

  async function setMuted(value) {
    await database.write((sql) => writeDocument(sql, MUTED_KEY, value));
    if (value) await cancelAll();
    else queue.catchUp();
  }

  async function cancelAll() {
    for (const id of await notifier.listScheduledIds()) await notifier.cancel(id);
  }

  return { isMuted, setMuted, offerPermission, schedule, cancelAll };
}
