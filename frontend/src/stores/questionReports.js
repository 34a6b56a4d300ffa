// Reports of faulty questions are stored first, and sent whenever there is a connection.
import { deleteReport, listUnsentReports, saveReport } from '../offline/questionReports.js';

const PERMANENT_ERROR_CODES = ['not_found', 'invalid_input'];

export function createQuestionReports({ api, database, lifecycle, queue }) {
  async function sendReport(report) {
    try {
      await api.content.reportQuestion(report);
      await database.write((sql) => saveReport(sql, { ...report, synced: true }));
    } catch (error) {
      if (!PERMANENT_ERROR_CODES.includes(error.code)) throw error;
      await database.write((sql) => deleteReport(sql, report.questionId));
    }
  }

  async function submit({ questionId, reason, note }) {
    await database.write((sql) => saveReport(sql, { questionId, reason, note, synced: false }));
    queue.catchUp();
  }

  lifecycle.onCatchUp(async () => {
    for (const report of await database.read(listUnsentReports)) await sendReport(report);
  });

  return { submit };
}
