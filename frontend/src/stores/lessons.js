import {
  completeLesson,
  findLessonTopicId,
  readLessonDetails,
  recordCheckAnswer,
  saveLessonPosition,
} from '../offline/lessons.js';

export function createLessons({ database, clock, course, createId }) {
  /**
   * Resolves to the lesson's details (see readLessonDetails), fetching its topic if it is not
   * stored, or to null if the lesson has left the course.
   */
  async function load(lessonId) {
    const readDetails = () => database.read((sql) => readLessonDetails(sql, lessonId));
    const stored = await readDetails();
    if (stored) return stored;
    const topicId = await database.read((sql) => findLessonTopicId(sql, lessonId));
    if (topicId) await course.storeTopic(topicId);
    return readDetails();
  }

  /** An exam-skills check is not a bank question, and stays outside mastery. */
  async function answerCheck({ questionId, question }, { chosenIndex, elapsedMs }) {
    if (!questionId) return;
    await database.write((sql) =>
      recordCheckAnswer(sql, {
        id: createId(),
        question,
        chosenIndex,
        elapsedMs,
        now: clock.now(),
      }),
    );
  }

  return {
    load,
    answerCheck,
    savePosition: (lessonId, stepIndex) =>
      database.write((sql) => saveLessonPosition(sql, { lessonId, stepIndex, now: clock.now() })),
    complete: (lesson, openedAt) =>
      database.write((sql) => completeLesson(sql, { lesson, openedAt, now: clock.now() })),
  };
}
