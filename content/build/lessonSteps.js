// Compiles each kind of source step into the pack's format.
import path from 'node:path';
import { CHOICE_LETTERS } from '@ascentile/rules/questionTypes';
import { renderImage, renderThemedFigure } from './diagrams.js';
import { buildGraphics } from './graphics.js';
import { assertFitsPhone } from './lessonChecks.js';
import { FIGURE_ID, formatExample, formatStem, formatTranscript } from './lessonText.js';
import { createMedia, getVideoFileName, readVideo } from './media.js';
import { buildStoryboard, VIDEO_SIZE } from './storyboard.js';

/** Validates the markup of a source step, and renders its formulas and its figure. */
function buildStepGraphics(source) {
  const { text, problem, answer, takeaway, explanation, figure } = source;
  const { choices = [], working = [], scenes = [] } = source;
  const sceneTexts = scenes.flatMap(({ caption, line }) => [caption, line]);
  const texts = [
    text,
    problem,
    ...choices,
    ...working,
    ...sceneTexts,
    answer,
    takeaway,
    explanation,
  ];
  const graphics = buildGraphics(texts.filter(Boolean));
  if (!figure) return graphics;
  const figures = { [FIGURE_ID]: renderThemedFigure(figure) };
  return { formulas: {}, glyphs: {}, ...graphics, figures };
}

function createTextStep(source, text) {
  const graphics = buildStepGraphics(source);
  assertFitsPhone(source.kind, text, graphics);
  return { kind: 'text', title: source.title, text, graphics };
}

function compileImage(source, { lessonId }) {
  const { svg, width, height } = renderImage(source.image);
  const media = createMedia(lessonId, 'svg', Buffer.from(svg));
  const imageFields = { kind: 'image', mediaId: media.id, alt: source.image.alt, width, height };
  return { step: { ...createTextStep(source, source.text), ...imageFields }, media };
}

function compileVideo(source, { lessonId, topic, videoDirectory }) {
  const graphics = buildStepGraphics(source);
  const storyboard = buildStoryboard(source, topic);
  const videoPath = path.join(videoDirectory, getVideoFileName(lessonId, storyboard));
  const media = createMedia(lessonId, 'mp4', readVideo(videoPath));
  const step = {
    kind: 'video',
    title: source.title,
    mediaId: media.id,
    ...VIDEO_SIZE,
    seconds: storyboard.seconds,
    transcript: formatTranscript(source),
    graphics,
  };
  return { step, media, videoPath };
}

function compileCheck({ questionId }, { topic, questionsById }) {
  if (!topic) throw new Error('a skills lesson uses kind "question", not "check"');
  const question = questionsById.get(questionId);
  if (!question || question.reserved || question.topicId !== topic.id) {
    throw new Error(`"${questionId}" is not a practice question of ${topic.id}`);
  }
  return { step: { kind: 'check', questionId } };
}

function compileQuestion(source, { topic }) {
  if (topic) throw new Error('a topic lesson uses kind "check", not "question"');
  const question = {
    stem: formatStem(source),
    choices: source.choices,
    correctIndex: CHOICE_LETTERS.indexOf(source.answer),
    explanation: source.explanation,
    graphics: buildStepGraphics(source),
  };
  return { step: { kind: 'check', question } };
}

const STEP_COMPILERS = {
  text: (source) => ({ step: createTextStep(source, source.text) }),
  example: (source) => ({ step: createTextStep(source, formatExample(source)) }),
  image: compileImage,
  video: compileVideo,
  check: compileCheck,
  question: compileQuestion,
};

/** Returns `{ step, media?, videoPath? }`. */
export const compileStep = (source, context) => STEP_COMPILERS[source.kind](source, context);
