// What happens once, when a test ends: mastery, the essay and the scores.
import { getSection, QUESTION_SECTIONS } from '@ascentile/rules/examFormat';
import { listRemainingQuestions } from '@ascentile/rules/examSelection';
import { scoreTest } from '@ascentile/rules/scoring';
import { MAX_QUESTION_SECONDS } from '@ascentile/rules/selection';
import { saveTestEssay } from '../essays/service.js';
import { appendAttempts } from '../study/service.js';
import { listCandidates } from './pool.js';
import { isAnswered, listItems } from './rows.js';

async function recordAttempts(context, test, answers, transaction) {
  const attempts = answers
    .filter(({ sectionId }) => getSection(sectionId).kind === 'adaptive')
    .map(({ sectionId, number, questionId, responses, secondsSpent, answeredAt }) => ({
      id: `${test.id}:${sectionId}:${number}`,
      questionId,
      chosenIndex: responses[0],
      secondsSpent: Math.min(secondsSpent, MAX_QUESTION_SECONDS),
      context: 'test',
      answeredAt,
    }));
  await appendAttempts(context, test.userId, attempts, transaction);
}

async function submitEssay(context, { userId, essayPrompt, essayBody }, transaction) {
  if (essayBody === '') return null;
  return saveTestEssay(context, { userId, promptId: essayPrompt.id, body: essayBody }, transaction);
}

async function computeScores(context, test, allAnswers, transaction) {
  const sections = {};
  for (const section of QUESTION_SECTIONS) {
    const answers = allAnswers.filter(({ sectionId }) => sectionId === section.id);
    const candidates = await listCandidates(context, test, section, transaction);
    sections[section.id] = {
      answers,
      blanks: listRemainingQuestions(section, candidates, answers),
    };
  }
  return scoreTest(sections);
}

/** Returns the fields to store on `test`, which has just become finished or abandoned. */
export async function closeTest(context, test, transaction) {
  const answers = (await listItems(context, { testId: test.id }, transaction)).filter(isAnswered);
  await recordAttempts(context, test, answers, transaction);
  const essay = await submitEssay(context, test, transaction);
  const scores =
    test.status === 'finished' ? await computeScores(context, test, answers, transaction) : {};
  return { essayId: essay?.id ?? null, ...scores };
}
