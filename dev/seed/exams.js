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

const SAMPLE_TESTS = [
  { learnerIndex: 0, ageDays: 27, ability: 0.2 },
  { learnerIndex: 0, ageDays: 6, ability: 0.9 },
  { learnerIndex: 3, ageDays: 7, ability: -0.3 },
];

// Answer times are log-normal, with a median below the exam's pace so that sections finish.
const MEDIAN_PACE_SHARE = 0.78;
const LOG_TIME_DEVIATION = 0.4;

async function seedTest(serverContext, userId, { ageDays, ability }) {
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
  clock.advance(MINUTE_MS);
  let test = await saveEssay(context, userId, id, { body: '', isFinal: true });
  while (test.status === 'in_progress') {
    test = await (test.question
      ? answerOpenQuestion(test)
      : beginNextSection(context, userId, id, test));
  }
}

export async function seedExams(context, { learners }) {
  for (const sample of SAMPLE_TESTS)
    await seedTest(context, learners[sample.learnerIndex].id, sample);
}
