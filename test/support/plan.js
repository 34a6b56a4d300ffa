import { getLocalDateKey } from '@ascentile/rules/time';
import { readToday } from '../../frontend/src/offline/today.js';

export function readPhoneToday({ account: { database, identity, clock } }) {
  return database.read((sql) =>
    readToday(sql, identity.getProfile(), getLocalDateKey(clock.now())),
  );
}

/** Does what opening Today does, and returns the tasks. */
export async function buildTodayPlan(phone) {
  await phone.account.plan.buildToday();
  return (await readPhoneToday(phone)).tasks;
}

/** Answers every question of a set task and returns the attempts. */
export async function finishSet(phone, task, options) {
  let run = await phone.account.practice.startTask(task.id);
  while (run.current) run = await phone.answer(run, options);
  return run.answers;
}
