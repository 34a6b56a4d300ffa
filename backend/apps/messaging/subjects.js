// What a thread is about: a lesson step, a question, an Integrated Reasoning item, or nothing.
import { getTypeName } from '@ascentile/rules/examFormat';
import { getThreadTitle } from '@ascentile/rules/messages';
import { createInputError } from '../../server/errors.js';
import { findReasoningAnswer } from '../exams/service.js';
import {
  createMediaPath,
  getLesson,
  listQuestionsWithPassages,
  listTopics,
} from '../content/service.js';
import { listAttempts } from '../study/service.js';

async function getQuestion(context, questionId, transaction) {
  return (await listQuestionsWithPassages(context, [questionId], transaction))[0] ?? null;
}

async function getLastAttempt(context, learnerId, questionId, transaction) {
  const options = { where: { questionId }, limit: 1, transaction };
  return (await listAttempts(context, learnerId, options))[0] ?? null;
}

async function resolveLesson(context, { lessonId, stepIndex }, transaction) {
  const lesson = await getLesson(context, lessonId, transaction);
  if (!lesson) throw createInputError({ lessonId: 'That lesson is not in the course.' });
  // A phone may hold an older, longer version of the lesson.
  const existingStepIndex = Math.min(stepIndex ?? 1, lesson.steps.length);
  return { lessonId, stepIndex: existingStepIndex, title: getThreadTitle({ lesson }) };
}

const createUnknownQuestionError = () =>
  createInputError({ questionId: 'That question is not in the course.' });

async function resolveReasoningItem(context, learnerId, questionId, transaction) {
  const answer = await findReasoningAnswer(context, learnerId, questionId, transaction);
  if (!answer) throw createUnknownQuestionError();
  return { questionId, title: getTypeName(answer.question.type) };
}

async function resolveQuestion(context, learnerId, questionId, transaction) {
  const question = await getQuestion(context, questionId, transaction);
  if (!question) return resolveReasoningItem(context, learnerId, questionId, transaction);
  // A thread would otherwise reveal a test's question and its key.
  const isHidden =
    question.reserved && !(await getLastAttempt(context, learnerId, questionId, transaction));
  if (isHidden) throw createUnknownQuestionError();
  const topic = (await listTopics(context, transaction)).find(({ id }) => id === question.topicId);
  return { questionId, title: getThreadTitle({ topic }) };
}

/** Checks the subject of a thread's first message, and returns the fields that record it. */
export async function resolveSubject(context, learnerId, input, transaction) {
  if (input.lessonId) return resolveLesson(context, input, transaction);
  if (input.questionId) return resolveQuestion(context, learnerId, input.questionId, transaction);
  return { title: getThreadTitle({}) };
}

async function describeQuestion(context, learnerId, questionId) {
  const question = await getQuestion(context, questionId);
  if (!question) {
    const answer = await findReasoningAnswer(context, learnerId, questionId);
    return {
      question: answer && answer.question,
      attempt: answer && { responses: answer.responses, secondsSpent: answer.secondsSpent },
    };
  }
  const attempt = await getLastAttempt(context, learnerId, questionId);
  return {
    question,
    attempt: attempt && { chosenIndex: attempt.chosenIndex, secondsSpent: attempt.secondsSpent },
  };
}

/** Returns the step or question that the learner saw, with their last answer to it. */
export async function describeSubject(context, thread) {
  const lesson = thread.lessonId && (await getLesson(context, thread.lessonId));
  const step = lesson?.steps[thread.stepIndex - 1] ?? null;
  const questionId = thread.questionId ?? step?.questionId;
  const { question, attempt } = questionId
    ? await describeQuestion(context, thread.learnerId, questionId)
    : { question: step?.question ?? null, attempt: null };
  return {
    step,
    mediaPath: step?.mediaId ? createMediaPath(context, step.mediaId) : null,
    question,
    attempt,
  };
}
