import { claimEssay, returnEssay } from '@ascentile/backend/apps/essays/service.js';
import {
  answerQuestion,
  beginNextSection,
  saveEssay,
  startTest,
} from '@ascentile/backend/apps/exams/service.js';
import { getCorrectProbability } from '@ascentile/rules/estimate';
import { getSection } from '@ascentile/rules/examFormat';
import { getPaceSeconds } from '@ascentile/rules/examReview';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@ascentile/rules/time';
import { createRandom } from '../random.js';
import { createMovableClock } from '../server/movableClock.js';
import { readOpenKey } from './testKeys.js';

const SAMPLE_ESSAY = {
  promptId: 'single-supplier',
  body: [
    'The purchasing manager claims that buying every brake from Norland will cut production costs by 12 percent with no added risk. Neither half of the claim follows.',
    'The discount applies to brakes alone, which are a small part of what a bicycle costs. We are also not told Norland’s present price, so a rival may still be cheaper.',
    'As for risk, eighteen months of supplying children’s bicycles does not show that Norland can equip every model. If its factory stopped, so would the whole assembly line. The manager should ask the other three suppliers to bid before signing.',
  ].join('\n\n'),
  grade: {
    score: 4,
    feedback:
      'You found both of the main flaws under exam conditions, but each gets only two or three sentences.',
    tips: [
      'Develop each flaw with an example, such as what 12 percent off brakes saves on one bicycle.',
    ],
  },
};

const SAMPLE_TESTS = [
  { learnerIndex: 0, ageDays: 27, ability: 0.2 },
  { learnerIndex: 0, ageDays: 6, ability: 0.9, essay: SAMPLE_ESSAY },
  { learnerIndex: 3, ageDays: 7, ability: -0.3 },
];

// Answer times are log-normal, with a median below the exam's pace so that sections finish.
const MEDIAN_PACE_SHARE = 0.78;
const LOG_TIME_DEVIATION = 0.4;

async function replacePrompt({ models }, testId, promptId) {
  const essayPrompt = await models.EssayPrompt.findByPk(promptId, {
    attributes: ['id', 'title', 'text'],
    raw: true,
  });
  await models.PracticeTest.update({ essayPrompt }, { where: { id: testId } });
}

async function seedTest(serverContext, userId, tutor, { ageDays, ability, essay }) {
  const random = createRandom(ageDays);
  const clock = createMovableClock();
  clock.freeze(serverContext.clock.now() - ageDays * DAY_MS);
  const context = { ...serverContext, clock };

  async function answerOpenQuestion({ id, sectionId, question: { number } }) {
    const { difficulty, rightResponses, wrongResponses } = await readOpenKey(
      context.models,
      id,
      sectionId,
    );
    const isRight = random.nextFloat() < getCorrectProbability(ability, difficulty);
    const paceShare = MEDIAN_PACE_SHARE * Math.exp(LOG_TIME_DEVIATION * random.nextNormal());
    clock.advance(Math.round(paceShare * getPaceSeconds(getSection(sectionId))) * SECOND_MS);
    return answerQuestion(context, userId, id, {
      sectionId,
      number,
      responses: isRight ? rightResponses : wrongResponses,
    });
  }

  const { id } = await startTest(context, userId);
  if (essay) await replacePrompt(context, id, essay.promptId);
  clock.advance(25 * MINUTE_MS);
  let test = await saveEssay(context, userId, id, { body: essay?.body ?? '', isFinal: true });
  while (test.status === 'in_progress') {
    test = await (test.question
      ? answerOpenQuestion(test)
      : beginNextSection(context, userId, id, test));
  }
  if (!essay) return;
  clock.advance(DAY_MS);
  await claimEssay(context, tutor, test.essayId);
  await returnEssay(context, tutor, test.essayId, essay.grade);
}

export async function seedExams(context, { learners, tutors: [, essayTutor] }) {
  for (const sample of SAMPLE_TESTS)
    await seedTest(context, learners[sample.learnerIndex].id, essayTutor, sample);
}
