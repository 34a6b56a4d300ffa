// Converts a video step into timed frames: everything that the renderer draws.
import { sumBy } from '@ascentile/rules/collections';
import { listLeafSpans, parseMarkup } from '@ascentile/rules/markup';
import { CHOICE_LETTERS } from '@ascentile/rules/questionTypes';
import { countWords, formatAnswer } from './lessonText.js';

export const VIDEO_SIZE = { width: 720, height: 960 };

const MIN_SECONDS = 45;
const MAX_SECONDS = 90;
const WORDS_PER_SECOND = 3;
const FRAME_PAUSE_SECONDS = 1.5;

const PROBLEM_CAPTION = 'Read it first. Pause to try it yourself.';
const CHOICES_CAPTION = 'Which would you choose?';

/** A frame lasts as long as its new text takes to read. */
function computeFrameSeconds(newTexts) {
  return Math.round(FRAME_PAUSE_SECONDS + sumBy(newTexts, countWords) / WORDS_PER_SECOND);
}

function assertValidScene({ highlight = [], choice, draw }, { problem, choices = [], figure }) {
  const spans = parseMarkup(problem).flatMap(listLeafSpans);
  for (const phrase of highlight) {
    const matchCount = sumBy(spans, ({ text = '' }) => text.split(phrase).length - 1);
    if (matchCount !== 1) {
      throw new Error(`highlight "${phrase}" matches problem ${matchCount} times, expected 1`);
    }
  }
  if (choice && CHOICE_LETTERS.indexOf(choice) >= choices.length) {
    throw new Error(`choice ${choice} is not in choices`);
  }
  if (draw && !figure) throw new Error('draw requires a figure');
}

function createProblemFrame({ problem, figure }) {
  return {
    caption: PROBLEM_CAPTION,
    seconds: computeFrameSeconds([problem]),
    figure,
    highlight: [],
    lines: [],
    judgedLetters: [],
    showsChoices: false,
  };
}

function createChoicesFrame(previous, { choices }) {
  const seconds = computeFrameSeconds(choices);
  return { ...previous, caption: CHOICES_CAPTION, seconds, highlight: [], showsChoices: true };
}

function createSceneFrame(previous, { caption, line, clear, highlight = [], draw, choice }) {
  const { figure, lines, judgedLetters } = previous;
  const newLines = line ? [line] : [];
  return {
    caption,
    seconds: computeFrameSeconds([caption, ...newLines]),
    figure: draw ? { ...figure, shapes: [...figure.shapes, ...draw] } : figure,
    highlight,
    lines: clear ? newLines : [...lines, ...newLines],
    judgedLetters: choice ? [...judgedLetters, choice] : judgedLetters,
    showsChoices: Boolean(choice),
  };
}

function createAnswerFrame(previous, step) {
  return {
    ...previous,
    caption: step.takeaway,
    seconds: computeFrameSeconds([step.takeaway, step.answer]),
    highlight: [],
    lines: step.choices ? [] : previous.lines.slice(-1),
    showsChoices: false,
    answerText: formatAnswer(step),
  };
}

function listFrames(step) {
  const frames = [createProblemFrame(step)];
  const firstChoiceScene = step.scenes.find(({ choice }) => choice);
  for (const scene of step.scenes) {
    assertValidScene(scene, step);
    if (scene === firstChoiceScene) frames.push(createChoicesFrame(frames.at(-1), step));
    frames.push(createSceneFrame(frames.at(-1), scene));
  }
  return [...frames, createAnswerFrame(frames.at(-1), step)];
}

/** `topic` is null in a skills lesson. */
export function buildStoryboard(step, topic) {
  const frames = listFrames(step);
  const seconds = sumBy(frames, (frame) => frame.seconds);
  if (seconds < MIN_SECONDS || seconds > MAX_SECONDS) {
    throw new Error(`video lasts ${seconds} seconds, expected ${MIN_SECONDS} to ${MAX_SECONDS}`);
  }
  const { title, problem, choices, answer } = step;
  return { title, section: topic?.section ?? 'skills', problem, choices, answer, frames, seconds };
}
