// The parts of the course that a learner opens by choice, outside the daily plan.

/** Stands in for a topic id wherever the exam-skills lessons are stored or shown like a topic. */
export const SKILLS_TOPIC_ID = 'skills';

export const TOPIC_SET_LENGTH = 6;

/** "Test out" ends sooner if the topic becomes known. */
export const MAX_TEST_OUT_LENGTH = 16;

export const MAX_REDO_LENGTH = 10;

export const getLessonTopicId = ({ topicId }) => topicId ?? SKILLS_TOPIC_ID;

/** Returns the distinct values of `field`, such as `mediaId`, in the steps of `lessons`. */
export function listStepValues(lessons, field) {
  return [...new Set(lessons.flatMap(({ steps }) => steps.flatMap((step) => step[field] ?? [])))];
}
