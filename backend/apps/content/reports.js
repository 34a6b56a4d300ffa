// Learners' reports of faulty questions.
import { findReportErrors } from '@ascentile/rules/questionReports';
import { toIsoString } from '@ascentile/rules/time';
import { selectRows } from '../../server/database.js';
import { createInputError, createNotFoundError } from '../../server/errors.js';

const REPORT_COLUMNS = 'question_id AS "questionId", reason, note, reported_at AS "reportedAt"';

/** Stores the learner's one report of a question, so a repeated request adds nothing. */
export async function saveReport({ database, clock }, userId, questionId, { reason, note }) {
  const errors = findReportErrors({ reason, note });
  if (Object.keys(errors).length > 0) throw createInputError(errors);
  const [report] = await selectRows(
    database,
    `INSERT INTO question_reports (user_id, question_id, question_checksum, reason, note, reported_at)
     SELECT $userId, id, checksum, $reason, $note, $now FROM questions WHERE id = $questionId
     ON CONFLICT (user_id, question_id) DO UPDATE SET question_checksum = excluded.question_checksum,
       reason = excluded.reason, note = excluded.note, reported_at = excluded.reported_at
     RETURNING ${REPORT_COLUMNS}`,
    { userId, questionId, reason, note, now: toIsoString(clock.now()) },
  );
  if (!report) throw createNotFoundError('question');
  return report;
}

/** Returns every report, newest first. One `isOpen` until its question is corrected or retired. */
export function listReports({ database }) {
  return selectRows(
    database,
    `SELECT ${REPORT_COLUMNS}, stem, question_checksum = checksum AND NOT retired AS "isOpen"
     FROM question_reports JOIN questions ON id = question_id ORDER BY reported_at DESC`,
  );
}

export async function exportReports({ database }, userId) {
  const questionReports = await selectRows(
    database,
    `SELECT ${REPORT_COLUMNS} FROM question_reports WHERE user_id = $userId ORDER BY reported_at`,
    { userId },
  );
  return { questionReports };
}
