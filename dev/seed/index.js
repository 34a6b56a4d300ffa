import { seedEssays } from './essays.js';
import { seedExams } from './exams.js';
import { LEARNERS, seedLearner } from './learners.js';
import { seedMessages } from './messages.js';
import { seedTutors, TUTORS } from './tutors.js';

export const TEST_LOGINS = [...LEARNERS, ...TUTORS];

// Exists only while seeding is unfinished, so that an interrupted run is repeated.
const MARKER_TABLE = 'sample_data_incomplete';

/** Adds the sample people and their history, once for each database. */
export async function seedSampleData(serverContext) {
  const context = { ...serverContext, mail: { async send() {} } };
  const { database, models } = context;
  if (await database.getQueryInterface().tableExists(MARKER_TABLE)) {
    await models.User.destroy({ where: { email: TEST_LOGINS.map(({ email }) => email) } });
  }
  if (await models.User.findOne({ where: { email: LEARNERS[0].email } })) return;

  await database.query(`CREATE TABLE IF NOT EXISTS ${MARKER_TABLE} ()`);
  const learners = [];
  for (const learner of LEARNERS) learners.push(await seedLearner(context, learner));
  const tutors = await seedTutors(context, { learners });
  for (const seed of [seedMessages, seedEssays, seedExams])
    await seed(context, { learners, tutors });
  await database.query(`DROP TABLE ${MARKER_TABLE}`);
}
