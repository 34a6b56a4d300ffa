// Formats lessons for a terminal.
import { CHOICE_LETTERS } from '@ascentile/rules/questionTypes';
import { formatQuestion } from './printing.js';

function formatStep(step, questions) {
  if (step.kind === 'text') return `${step.title}\n${step.text}`;
  if (step.kind === 'image') return `${step.title}\n[Image: ${step.alt}]\n${step.text}`;
  if (step.kind === 'video') return `${step.title}\n[Video: ${step.seconds} s]\n${step.transcript}`;
  const question = step.question ?? questions.find(({ id }) => id === step.questionId);
  const key = CHOICE_LETTERS[question.correctIndex];
  return `Check\n${formatQuestion(question)}\nKey: ${key}\n${question.explanation}`;
}

export function formatLesson({ title, steps }, questions) {
  const sections = steps.map((step, index) => `## ${index + 1}. ${formatStep(step, questions)}\n`);
  return [`# ${title}\n`, ...sections].join('\n');
}

export function formatLessonSummary({ id, level, estMinutes, steps }) {
  const kinds = steps.map(({ kind, seconds }) => (kind === 'video' ? `video ${seconds} s` : kind));
  return `${id}: level ${level}, ${estMinutes} min, ${steps.length} steps (${kinds.join(', ')})`;
}
