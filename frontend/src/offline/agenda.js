// The user's bookings, kept so that they can be read with no connection.
import { findFocusBooking } from '@ascentile/rules/bookings';
import { readDocument, writeDocument } from './documents.js';
import { writeFocusTopics } from './plan.js';

export const AGENDA_KEY = 'agenda';

/** Returns `{ bookings, nextCursor, hasVideo }`, or null before the first fetch. */
export const readAgenda = (sql) => readDocument(sql, AGENDA_KEY);

/** Stores `agenda`, and hands the focus topics that are in force to the planner. */
export async function writeAgenda(sql, agenda, now) {
  const { focusTopicIds = [], tutorName } = findFocusBooking(agenda.bookings, now) ?? {};
  await writeDocument(sql, AGENDA_KEY, agenda);
  await writeFocusTopics(
    sql,
    focusTopicIds.map((topicId) => ({ topicId, tutorName })),
  );
}
