import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sumBy } from './collections.js';
import { isKnown } from './mastery.js';
import { buildPlan, CARRY_WINDOW_DAYS } from './plan.js';
import { sumMinutes } from './planTasks.js';
import { QUESTION_TYPES } from './questionTypes.js';
import { addDays } from './time.js';

const DATE = '2027-03-01';
const TYPES = Object.keys(QUESTION_TYPES);

function createTopic(index, { lessonMinutes, ...fields } = {}) {
  const type = TYPES[index % TYPES.length];
  const lessons = lessonMinutes
    ? [{ id: `lesson-${index}`, level: 0, estMinutes: lessonMinutes }]
    : [];
  const state = { theta: 0, ability: 0, attempts: 0, updatedAt: null, availableCount: 200 };
  return {
    id: `topic-${index}`,
    order: index,
    type,
    section: QUESTION_TYPES[type].section,
    lessons,
    ...state,
    ...fields,
  };
}

const createTopics = (states) => states.map((state, index) => createTopic(index, state));
const FRESH_TOPICS = createTopics(Array(36).fill({}));
const planDay = (input) =>
  buildPlan({ date: DATE, minutesPerDay: 60, topics: FRESH_TOPICS, ...input });
const filterByReason = (tasks, expected) => tasks.filter(({ reason }) => reason === expected);
const findTopic = (topics, { refId }) =>
  topics.find(({ id, lessons }) => id === refId || lessons[0]?.id === refId);

const levelArbitrary = fc.integer({ min: -30, max: 30 }).map((value) => value / 10);

/** Checks `assertRule(tasks, input)` on plans of 15 to 240 minutes with known and dry topics. */
function checkPlans(
  assertRule,
  { state, minTopicCount = 1, reviewCount = fc.oneof(fc.constant(0), fc.nat(120)) } = {},
) {
  const stateArbitrary = fc.record({
    theta: levelArbitrary,
    ability: levelArbitrary,
    attempts: fc.nat(40),
    availableCount: fc.oneof(fc.nat(3), fc.nat(180)),
    lessonMinutes: fc.option(fc.integer({ min: 10, max: 15 }), { freq: 2 }),
    ...state,
  });
  const inputArbitrary = fc.record({
    minutesPerDay: fc.integer({ min: 15, max: 240 }),
    topics: fc
      .array(stateArbitrary, { minLength: minTopicCount, maxLength: 36, size: 'max' })
      .map(createTopics),
    reviewCount,
    focusTopicIds: fc.subarray(['topic-0', 'topic-1', 'topic-2']),
  });
  const property = fc.property(inputArbitrary, (input) => assertRule(planDay(input), input));
  fc.assert(property, { seed: 3, numRuns: 400 });
}

test('the plan fills minutesPerDay exactly', () => {
  checkPlans((tasks, { minutesPerDay }) => assert.equal(sumMinutes(tasks), minutesPerDay));
});

test('task ids are unique', () => {
  checkPlans((tasks) => assert.equal(new Set(tasks.map(({ id }) => id)).size, tasks.length));
});

test('no task is empty or longer than 20 minutes', () => {
  checkPlans((tasks) =>
    assert.ok(
      tasks.every(({ minutes }) => Number.isInteger(minutes) && minutes >= 1 && minutes <= 20),
    ),
  );
});

test('the plan does not depend on the order of its input', () => {
  checkPlans((tasks, input) =>
    assert.deepEqual(planDay({ ...input, topics: [...input.topics].reverse() }), tasks),
  );
});

test('known topics appear only as keep-sharp sets', () => {
  checkPlans((tasks, { topics }) => {
    const regularTasks = tasks.filter(({ reason }) => reason !== 'sharp' && reason !== 'review');
    assert.ok(regularTasks.every((task) => !isKnown(findTopic(topics, task))));
  });
});

const countPlannedQuestions = (tasks, { id }) =>
  sumBy(
    tasks.filter(({ refId, reason }) => refId === id && reason !== 'sharp'),
    ({ questionCount }) => questionCount,
  );

test('a topic is never asked for more questions than it has', () => {
  checkPlans((tasks, { topics }) =>
    assert.ok(topics.every((topic) => countPlannedQuestions(tasks, topic) <= topic.availableCount)),
  );
});

test('keep-sharp sets appear only when every topic is known or dry', () => {
  checkPlans((tasks, { topics }) => {
    const isExhausted = (topic) =>
      isKnown(topic) || countPlannedQuestions(tasks, topic) === topic.availableCount;
    assert.ok(filterByReason(tasks, 'sharp').length === 0 || topics.every(isExhausted));
  });
});

test('a weak-share topic never outranks a lower theta that was left out', () => {
  checkPlans((tasks, { topics }) => {
    const planned = tasks.map((task) => findTopic(topics, task));
    const omitted = topics.filter(
      (topic) => !isKnown(topic) && topic.availableCount > 0 && !planned.includes(topic),
    );
    const weakThetas = filterByReason(tasks, 'weak').map((task) => findTopic(topics, task).theta);
    assert.ok(Math.max(...weakThetas) <= Math.min(...omitted.map(({ theta }) => theta)));
  });
});

test('the weakest topics get 70% of a day, to within half a lesson', () => {
  const ampleCourse = {
    state: { attempts: fc.constant(0), availableCount: fc.constant(200) },
    minTopicCount: 36,
    reviewCount: fc.constant(0),
  };
  checkPlans((tasks, { minutesPerDay }) => {
    assert.ok(Math.abs(sumMinutes(filterByReason(tasks, 'weak')) - 0.7 * minutesPerDay) <= 8);
  }, ampleCourse);
});

for (const minutesPerDay of [15, 20, 30, 45]) {
  test(`days of ${minutesPerDay} minutes carry the balance, so the share averages 70%`, () => {
    const history = [];
    for (let dayIndex = 0; dayIndex < 60; dayIndex++) {
      const date = addDays(DATE, dayIndex);
      const topics = createTopics(
        Array(36).fill({ lessonMinutes: dayIndex % 3 === 0 ? 12 : null }),
      );
      const recentTasks = history.filter((task) => task.date >= addDays(date, -CARRY_WINDOW_DAYS));
      history.push(
        ...planDay({ date, minutesPerDay, topics, recentTasks }).map((task) => ({
          ...task,
          done: true,
        })),
      );
    }
    const share = sumMinutes(filterByReason(history, 'weak')) / sumMinutes(history);
    assert.ok(Math.abs(share - 0.7) < 0.03, `share is ${share}`);
  });
}

test('equal thetas are ordered by the pooled estimate', () => {
  assert.equal(
    planDay({ topics: createTopics([{ ability: 0.5 }, { ability: -0.5 }]) })[0].refId,
    'topic-1',
  );
});

test('full ties take the two sections in turn', () => {
  const sections = planDay()
    .slice(0, 3)
    .map((task) => findTopic(FRESH_TOPICS, task).section);
  assert.deepEqual(sections, ['quant', 'verbal', 'quant']);
});

test('a topic’s next lesson comes before its set', () => {
  const tasks = planDay({ topics: createTopics([{ theta: -1, lessonMinutes: 12 }, {}]) });
  assert.deepEqual(
    tasks.slice(0, 2).map(({ refId }) => refId),
    ['lesson-0', 'topic-0'],
  );
});

test('a lesson below the learner’s level is skipped', () => {
  const tasks = planDay({ topics: createTopics([{ ability: 2, lessonMinutes: 12 }]) });
  assert.ok(tasks.every(({ kind }) => kind === 'set'));
});

test('a tutor’s topic leads the other 30%', () => {
  const [task] = planDay({ focusTopicIds: ['topic-30'] }).filter(({ reason }) => reason !== 'weak');
  assert.deepEqual([task.refId, task.reason], ['topic-30', 'tutor']);
});

test('a review comes first and the usual plan fills what is left', () => {
  const [review, next] = planDay({ reviewCount: 4 });
  assert.deepEqual([review.reason, review.questionCount, next.reason], ['review', 4, 'weak']);
});
