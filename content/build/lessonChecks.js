// The limits on a step, a lesson and the course.
import { groupBy, sortBy, sumBy } from '@ascentile/rules/collections';
import { parseMarkup } from '@ascentile/rules/markup';
import { countWords } from './lessonText.js';

const MAX_WORDS_BY_KIND = { text: 130, image: 90, example: 200 };
const MAX_TABLE_COLUMNS = 4;
// In thousandths of an em: the text column of a 320-point screen.
const MAX_FORMULA_WIDTH = 14_500;
const STEP_COUNT_RANGE = [8, 14];
const MINUTES_RANGE = [10, 15];
const MIN_CHECK_COUNT = 3;
const MAX_MEDIA_BYTES = 25_000_000;

export function assertFitsPhone(kind, text, graphics) {
  const wordCount = countWords(text);
  if (wordCount > MAX_WORDS_BY_KIND[kind]) {
    throw new Error(`has ${wordCount} words, expected at most ${MAX_WORDS_BY_KIND[kind]}`);
  }
  for (const { header } of parseMarkup(text).filter(({ type }) => type === 'table')) {
    if (header.length > MAX_TABLE_COLUMNS) {
      throw new Error(`table has ${header.length} columns, expected at most ${MAX_TABLE_COLUMNS}`);
    }
  }
  for (const [tex, { viewBox }] of Object.entries(graphics?.formulas ?? {})) {
    const [, , width] = viewBox;
    if (width > MAX_FORMULA_WIDTH) throw new Error(`formula "${tex}" is wider than a phone`);
  }
}

function assertInRange(value, [min, max], unit) {
  if (value < min || value > max)
    throw new Error(`has ${value} ${unit}, expected ${min} to ${max}`);
}

export function assertLessonStructure(sourceSteps, estMinutes) {
  const countSteps = (...kinds) => sourceSteps.filter(({ kind }) => kinds.includes(kind)).length;
  assertInRange(sourceSteps.length, STEP_COUNT_RANGE, 'steps');
  const checkCount = countSteps('check', 'question');
  if (checkCount < MIN_CHECK_COUNT) {
    throw new Error(`has ${checkCount} checks, expected at least ${MIN_CHECK_COUNT}`);
  }
  if (countSteps('example', 'video') === 0) throw new Error('has no example or video step');
  if (sourceSteps.at(-1).kind !== 'text') throw new Error('last step must be a text recap');
  assertInRange(estMinutes, MINUTES_RANGE, 'estimated minutes');
}

/** `lessons` are those of one topic, or the skills lessons, in order. */
function findTopicFaults(lessons) {
  const faults = [];
  const usedQuestionIds = new Set();
  for (const [index, lesson] of lessons.entries()) {
    const addFault = (cause) => faults.push({ lesson, cause });
    const earlierLessons = lessons.slice(0, index);
    const previous = earlierLessons.at(-1);
    if (earlierLessons.some(({ id }) => id === lesson.id)) addFault('id is already used');
    if (previous?.order === lesson.order) addFault(`has the same order as ${previous.id}`);
    if (lesson.topicId && previous && lesson.level <= previous.level) {
      addFault(`level ${lesson.level} must exceed level ${previous.level} of ${previous.id}`);
    }
    for (const { questionId } of lesson.steps.filter((step) => step.questionId)) {
      if (usedQuestionIds.has(questionId)) addFault(`check "${questionId}" is already used`);
      usedQuestionIds.add(questionId);
    }
  }
  const [first] = lessons;
  const hasVideo = lessons.some(({ steps }) => steps.some(({ kind }) => kind === 'video'));
  if (first.topicId && !hasVideo) {
    faults.push({ lesson: first, cause: `no lesson of ${first.topicId} has a video` });
  }
  return faults;
}

/** Returns a `{ lesson, cause }` for each fault that involves several lessons. */
export function findSequenceFaults(lessons) {
  const orderedLessons = sortBy(lessons, ({ order }) => order);
  return [...groupBy(orderedLessons, ({ topicId }) => topicId).values()].flatMap(findTopicFaults);
}

export function findMediaSizeFaults(media) {
  const byteCount = sumBy(media, ({ byteSize }) => byteSize);
  if (byteCount <= MAX_MEDIA_BYTES) return [];
  return [`lesson media total ${byteCount} bytes, expected at most ${MAX_MEDIA_BYTES}`];
}
