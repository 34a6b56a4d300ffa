// For each route: `text` that its loaded screen shows with the sample data, and `getParams(phone)`.
import { startTopicSet } from '../../../frontend/src/stores/extraSets.js';

const TOPIC_ID = 'ps-rates';

async function findBooking({ account }, status) {
  const { bookings } = await account.api.tutoring.getAgenda();
  const { id, kind, tutorId } = bookings.find((booking) => booking.status === status);
  return { bookingId: id, kind, tutorId };
}

const findUpcomingBooking = (phone) => findBooking(phone, 'booked');
const findPastBooking = (phone) => findBooking(phone, 'completed');

async function findLessonThread(phone) {
  const [thread] = await phone.query(
    'SELECT id AS threadId, title, lessonId, stepIndex FROM threads WHERE lessonId IS NOT NULL',
  );
  return thread;
}

async function findFinishedTest({ account }) {
  const { tests } = await account.api.exams.listTests();
  return { testId: tests.find(({ status }) => status === 'finished').id };
}

async function findTestAnswer(phone) {
  return { ...(await findFinishedTest(phone)), sectionId: 'ir', number: 1 };
}

async function startTest({ account }) {
  return { testId: (await account.api.exams.startTest()).test.id };
}

async function findPrompt({ account }) {
  return { prompt: (await account.api.essays.listPrompts()).prompts[0] };
}

async function findReturnedEssay(phone) {
  const [essay] = await phone.query(`SELECT id AS essayId FROM essays WHERE status = 'returned'`);
  return essay;
}

async function findQueuedEssay({ account }) {
  return { essayId: (await account.api.essays.listQueue('queue')).essays[0].id };
}

async function startSet({ account }) {
  return { runId: (await startTopicSet(account, TOPIC_ID)).id };
}

async function finishSet(phone) {
  const { practice, createId } = phone.account;
  const run = await practice.startRun(createId(), () =>
    practice.loadTopicSet({ topicId: TOPIC_ID }, 1),
  );
  await phone.answer(run);
  return { runId: run.id };
}

async function findDiagnostic({ account }) {
  return { runId: (await account.practice.startDiagnostic()).id };
}

async function findAttempt(phone) {
  const [attempt] = await phone.query('SELECT questionId, chosenIndex, secondsSpent FROM attempts');
  return attempt;
}

const COMMON_CASES = {
  Call: { text: 'Video is not set up', getParams: findUpcomingBooking },
  Thread: { text: /Total distance over total time/, getParams: findLessonThread },
  ThreadSubject: { text: 'Step 3', getParams: findLessonThread },
};

const LEARNER_CASES = {
  ...COMMON_CASES,
  Today: { text: /Today’s plan|Rest day/ },
  Diagnostic: { text: 'Find your starting point' },
  DiagnosticResult: { text: 'Where you can gain most', getParams: findDiagnostic },
  Practice: { text: 'Confirm', getParams: startSet },
  Summary: { text: 'Mastery', getParams: finishSet },
  Question: { text: /The answer is [A-E]/, getParams: findAttempt },
  Tutors: { text: 'Ananya Rao' },
  TutorDetails: { text: /not touched maths since school/, getParams: findUpcomingBooking },
  Sessions: { text: /Helen Marsh/ },
  Session: { text: /Good work today/, getParams: findPastBooking },
  Reschedule: { text: 'Marcus Bell', getParams: findUpcomingBooking },
  Learn: { text: 'Problem Solving' },
  Topic: { text: 'Practice set', getParams: () => ({ topicId: TOPIC_ID }) },
  Lesson: { text: 'Ask a tutor', getParams: findLessonThread },
  Mistakes: { text: /^Redo/ },
  Storage: { text: /By topic|No downloads/ },
  Progress: { text: 'Weakest topics' },
  Mastery: { text: /Every topic starts at 50%/ },
  Messages: { text: /Marcus Bell/ },
  Essays: { text: /4\.5/ },
  EssayPrompts: { text: 'A bonus for safety' },
  WriteEssay: { text: 'Hide the argument', getParams: findPrompt },
  Essay: { text: 'Tips for next time', getParams: findReturnedEssay },
  Exam: { text: /Essays/ },
  TestIntro: { text: 'Good to know' },
  Test: { text: 'Hide the argument', getParams: startTest },
  TestList: { text: /Quant \d+/ },
  TestResult: { text: /These scores are estimates/, getParams: findFinishedTest },
  TestReview: { text: 'Accuracy by type', getParams: findFinishedTest },
  TestAnswer: { text: /Question 1 of/, getParams: findTestAnswer },
  Account: { text: 'Maya Okafor' },
  EditGoal: { text: 'Target score' },
  Paywall: { text: 'Subscribing is not available yet' },
};

const TUTOR_CASES = {
  ...COMMON_CASES,
  Today: { text: 'Read brief' },
  Availability: { text: 'Weekly hours' },
  Sessions: { text: /Daniel Reyes/ },
  Session: { text: 'Weakest topics', getParams: findUpcomingBooking },
  FollowUp: { text: 'Focus topics', getParams: findPastBooking },
  TutorProfile: { text: 'Specialities' },
  Inbox: { text: /Priya Nair/ },
  Grading: { text: /Priya Nair/ },
  GradeEssay: { text: 'Claim this essay', getParams: findQueuedEssay },
  Account: { text: 'Helen Marsh' },
};

export const ROUTE_CASES = { learner: LEARNER_CASES, tutor: TUTOR_CASES };
