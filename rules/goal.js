import { isDateKey } from './time.js';

export const GOAL_RANGES = {
  targetScore: { min: 200, max: 800, step: 10 },
  daysPerWeek: { min: 1, max: 7, step: 1 },
  minutesPerDay: { min: 15, max: 240, step: 1 },
};

const RANGE_MESSAGES = {
  targetScore: 'Choose a target score from 200 to 800, in steps of 10.',
  daysPerWeek: 'Choose from 1 to 7 days a week.',
  minutesPerDay: 'Choose from 15 to 240 minutes a day.',
};

function isInRange(value, { min, max, step }) {
  return Number.isInteger(value) && value >= min && value <= max && value % step === 0;
}

/** Returns a message for each invalid field of `goal`. `today` is the learner's date key. */
export function findGoalErrors(goal, today) {
  const errors = {};
  for (const [field, range] of Object.entries(GOAL_RANGES)) {
    if (!isInRange(goal[field], range)) errors[field] = RANGE_MESSAGES[field];
  }
  if (goal.testDate !== null && !(isDateKey(goal.testDate) && goal.testDate > today)) {
    errors.testDate = 'Choose a test date in the future.';
  }
  return errors;
}

/** A test date that has passed counts as unset. */
export const getUpcomingTestDate = ({ testDate }, today) =>
  testDate && testDate >= today ? testDate : null;

/** Returns the topics that count toward the plan and the projection of `profile`. */
export function listGoalTopics(topics, profile) {
  return profile.currentExamOnly ? topics.filter((topic) => !topic.classicOnly) : topics;
}
