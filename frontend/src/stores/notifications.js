// The Notifier, behind the user's own switch.
import { Mutex } from 'async-mutex';
import { readDocument, writeDocument } from '../offline/documents.js';

const MUTED_KEY = 'notificationsMuted';

export function createNotifications({ adapters: { notifier }, database, clock, queue }) {
  // Keeps cancelAll from missing a notice that is still being scheduled.
  const mutex = new Mutex();

  const isMuted = async () => Boolean(await database.read((sql) => readDocument(sql, MUTED_KEY)));

  /** Shows the system's prompt if it has not been answered. Call it when the benefit is plain. */
  async function offerPermission() {
    if ((await isMuted()) || (await notifier.getPermission()) !== 'undetermined') return;
    // Catching up schedules the reminders that had no permission before.
    if ((await notifier.requestPermission()) === 'granted') queue.catchUp();
  }

  /** `at` is on the server's clock, or null for now. */
  function schedule(kind, at, notice) {
    return mutex.runExclusive(async () => {
      if (!(await isMuted())) await notifier.schedule(kind, at && at - clock.getOffset(), notice);
    });
  }

  async function setMuted(value) {
    await database.write((sql) => writeDocument(sql, MUTED_KEY, value));
    if (value) await cancelAll();
    else queue.catchUp();
  }

  function cancelAll() {
    return mutex.runExclusive(async () => {
      for (const id of await notifier.listScheduledIds()) await notifier.cancel(id);
    });
  }

  return { isMuted, setMuted, offerPermission, schedule, cancelAll };
}
