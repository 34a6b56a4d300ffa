export const readReport = (sql, questionId) =>
  sql.get('SELECT * FROM question_reports WHERE questionId = ?', [questionId]);

export const saveReport = (sql, report) => sql.upsert('question_reports', [report]);

export const deleteReport = (sql, questionId) =>
  sql.run('DELETE FROM question_reports WHERE questionId = ?', [questionId]);

export const listUnsentReports = (sql) =>
  sql.all('SELECT * FROM question_reports WHERE synced = 0');
