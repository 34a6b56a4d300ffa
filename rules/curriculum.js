// The parts of the course that a learner opens by choice, outside the daily plan.
import { clamp } from './collections.js';

/** Stands in for a topic id wherever the exam-skills lessons are stored or shown like a topic. */
export const SKILLS_TOPIC_ID = 'skills';

export const TOPIC_SET_LENGTH = 6;

/** "Test out" ends sooner if the topic becomes known. */
export const MAX_TEST_OUT_LENGTH = 16;

export const MAX_REDO_LENGTH = 10;

/** The most media files that one request may ask links for. */
export const MAX_MEDIA_LINKS = 200;

export const getLessonTopicId = ({ topicId }) => topicId ?? SKILLS_TOPIC_ID;

/**
 * Returns the step at which a lesson opens, counted from 1 as the learner sees it. A lesson that was
 * played to its end starts again. The result is in range even if the lesson has been shortened.
 */
export function getOpeningStepIndex({ requestedIndex, progress, stepCount }) {
  if (requestedIndex) return clamp(requestedIndex, 1, stepCount);
  if (!progress || (progress.completed && progress.stepIndex >= stepCount)) return 1;
  return clamp(progress.stepIndex, 1, stepCount);
}
