import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, beforeEach, test } from 'node:test';
import { promisify } from 'node:util';
import { listReports } from '../../backend/apps/content/service.js';
import { openPhone } from '../support/phone.js';
import { importSampleCourse, QUESTIONS } from '../support/sampleCourse.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.close);
beforeEach(async () => {
  await server.context.database.query('DELETE FROM question_reports');
  await importSampleCourse(server);
});
const learner = await server.createLearner();

const [QUESTION] = QUESTIONS;
const REPORT_PATH = `/questions/${QUESTION.id}/report`;
const REPORT = { reason: 'wrong_answer', note: 'It is 4.\nSurely.' };

const countReports = async () => (await listReports(server.context)).length;

const correctQuestion = () =>
  importSampleCourse(server, { questions: [{ ...QUESTION, correctIndex: 3 }] });

async function runListCommand(...args) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['backend/commands/listReports.js', ...args],
    {
      env: { ...process.env, DATABASE_URL: server.databaseUrl },
    },
  );
  return stdout;
}

test('the command lists a report under its question, on one line', async () => {
  await learner.put(REPORT_PATH, REPORT);
  assert.match(
    await runListCommand(),
    /^sums\.0: What is 1 \+ 2\?\n +[\d-]{10} +Wrong answer +'It is 4\.\\nSurely\.'\n$/,
  );
});

test('correcting a question closes its reports', async () => {
  await learner.put(REPORT_PATH, REPORT);
  await correctQuestion();
  const [openOutput, allOutput] = await Promise.all([runListCommand(), runListCommand('--all')]);
  assert.equal(openOutput, 'No open reports\n');
  assert.match(allOutput, /\(closed\)/);
});

test('a repeated request stores one report', async () => {
  await Promise.all([learner.put(REPORT_PATH, REPORT), learner.put(REPORT_PATH, REPORT)]);
  assert.equal(await countReports(), 1);
});

test('the reply holds nothing of the question but its id', async () => {
  const { report } = (await learner.put(REPORT_PATH, REPORT)).body;
  assert.deepEqual(Object.keys(report), ['questionId', 'reason', 'note', 'reportedAt']);
});

test('a learner whose access has ended can still report', async () => {
  const expiredLearner = await server.createLearner({ trialEndsAt: '2020-01-01' });
  assert.equal((await expiredLearner.put(REPORT_PATH, REPORT)).status, 200);
});

test('an invalid report names its fields', async () => {
  const { body } = await learner.put(REPORT_PATH, { reason: 'boring', note: 'x'.repeat(501) });
  assert.deepEqual(Object.keys(body.error.fields), ['reason', 'note']);
});

test('a report of an unknown question answers 404', async () => {
  assert.equal((await learner.put('/questions/unknown/report', REPORT)).status, 404);
});

test('a report made offline survives a restart and is sent on reconnecting', async (t) => {
  const phone = await openPhone(t, server, learner);
  phone.setOffline(true);
  await phone.account.course.reports.submit({ questionId: QUESTION.id, ...REPORT });
  await phone.account.queue.catchUp();
  await phone.restart();
  assert.equal(await countReports(), 0);
  phone.setOffline(false);
  await phone.account.queue.catchUp();
  assert.equal(await countReports(), 1);
});

test('a refused report does not hold back the next one', async (t) => {
  const { account } = await openPhone(t, server, learner);
  await account.course.reports.submit({ questionId: 'a-missing-question', ...REPORT });
  await account.course.reports.submit({ questionId: QUESTION.id, ...REPORT });
  await account.queue.catchUp();
  assert.equal(await countReports(), 1);
});
