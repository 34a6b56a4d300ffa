import { indexBy } from '@ascentile/rules/collections';
import { saveLocalRow } from './mutableRows.js';

/** Returns the tasks from `firstDate` to `lastDate`, inclusive, in plan order. */
export function listTasks(sql, firstDate, lastDate = firstDate) {
  return sql.all('SELECT * FROM tasks WHERE date BETWEEN ? AND ? ORDER BY date, position, id', [
    firstDate,
    lastDate,
  ]);
}

export const completeTask = (sql, task, now) =>
  saveLocalRow(sql, 'tasks', { ...task, done: true }, now);

export async function countPlanDaysBefore(sql, date) {
  const row = await sql.get(
    'SELECT count(DISTINCT date) AS dayCount FROM tasks WHERE done = 1 AND date < ?',
    [date],
  );
  return row.dayCount;
}

/** Drops the unfinished tasks of a local plan whose date has another plan on the server. */
export async function deleteSupersededTasks(sql, serverTasks) {
  for (const { date, planId } of indexBy(serverTasks, (task) => task.date).values()) {
    await sql.run('DELETE FROM tasks WHERE date = ? AND planId <> ? AND done = 0', [date, planId]);
  }
}

export const readTask = (sql, taskId) => sql.get('SELECT * FROM tasks WHERE id = ?', [taskId]);
