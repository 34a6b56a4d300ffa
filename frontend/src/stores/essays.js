// A learner's essays. A tutor grades online, through the API alone.
import { MAX_SCORE } from '@ascentile/rules/essays';
import { pullChangeFeed } from '../offline/changeFeed.js';
import {
  clearEssays,
  listUnreadGrades,
  markEssayNotified,
  markEssaySeen,
  readEssay,
  readPrompts,
  saveEssay,
  writePrompts,
} from '../offline/essays.js';
import { catchUpOnFailure, coalesceRuns } from './background.js';

const composeNotice = ({ id, title, score }) => ({
  id: `essay:${id}`,
  title: 'Essay graded',
  body: `${score} out of ${MAX_SCORE} for “${title}”`,
  target: { screen: 'Essay', params: { essayId: id } },
});

async function saveEssayList(sql, { essays }) {
  for (const essay of essays) await saveEssay(sql, essay);
}

export function createEssays(account) {
  const { api, database, lifecycle, notifications, realtime } = account;
  let hasFetchedPrompts = false;

  const storeEssay = ({ essay }) => database.write((sql) => saveEssay(sql, essay));

  async function fetchPrompts() {
    const { prompts } = await api.essays.listPrompts();
    await database.write((sql) => writePrompts(sql, prompts));
    hasFetchedPrompts = true;
    return prompts;
  }

  const getPrompts = async () => (await database.read(readPrompts)) ?? fetchPrompts();

  async function getEssay(essayId) {
    const readStored = () => database.read((sql) => readEssay(sql, essayId));
    if (!(await readStored())) await storeEssay(await api.essays.getEssay(essayId));
    return readStored();
  }

  /** `submission` is `{ id, promptId, body }`. */
  const submitEssay = async (submission) => storeEssay(await api.essays.submitEssay(submission));

  async function settleUnreadGrade(essay) {
    if (essay.isSeen) {
      await storeEssay(await api.essays.markRead(essay.id));
    } else if (!essay.isNotified) {
      await notifications.schedule('essay', null, composeNotice(essay));
      await database.write((sql) => markEssayNotified(sql, essay.id));
    }
  }

  const syncEssays = coalesceRuns(async () => {
    await pullChangeFeed(database, {
      cursorKey: 'essayCursor',
      fetchPage: api.essays.listChangedEssays,
      savePage: saveEssayList,
      clearRows: clearEssays,
    });
    for (const essay of await database.read(listUnreadGrades)) await settleUnreadGrade(essay);
  });

  const markSeen = catchUpOnFailure(account, async (essayId) => {
    await database.write((sql) => markEssaySeen(sql, essayId));
    await syncEssays();
  });

  if (account.role === 'learner') {
    const syncInBackground = catchUpOnFailure(account, syncEssays);
    lifecycle.onCatchUp(syncEssays);
    lifecycle.onCatchUp(() => hasFetchedPrompts || fetchPrompts());
    lifecycle.onStart(() => [
      realtime.subscribe('essay.returned', syncInBackground),
      realtime.subscribe('essay.updated', syncInBackground),
    ]);
  }

  return { getPrompts, getEssay, submitEssay, markSeen };
}
