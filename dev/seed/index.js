import { seedEssays } from './essays.js';
import { seedExams } from './exams.js';
import { LEARNERS, seedLearner } from './learners.js';
import { seedMessages } from './messages.js';
import { seedTutors, TUTORS } from './tutors.js';

export const TEST_LOGINS = [...LEARNERS, ...TUTORS];

/** Adds the sample people and their history, once for each database. */
export async function seedSampleData(serverContext) {
  const context = { ...serverContext, mail: { async send() {} } };
  if (await context.models.User.findOne({ where: { email: LEARNERS[0].email } })) return;
  const learners = [];
  for (const learner of LEARNERS) learners.push(await seedLearner(context, learner));
  const tutors = await seedTutors(context, { learners });
  for (const seed of [seedMessages, seedEssays, seedExams])
    await seed(context, { learners, tutors });
}
