// Compiles lesson source files into the pack's lessons and media.
import { indexBy } from '@ascentile/rules/collections';
import { assertLessonStructure, findMediaSizeFaults, findSequenceFaults } from './lessonChecks.js';
import { listLessonFiles, readLessonSource } from './lessonSource.js';
import { compileStep } from './lessonSteps.js';
import { estimateLessonMinutes } from './lessonTime.js';
import { VIDEO_DIRECTORY } from './media.js';
import { compileEach, hashText, listFiles } from './sources.js';

const INT32_LIMIT = 2 ** 31;

function listCheckPassages(steps, { questionsById, passages }) {
  const passageIds = steps.map(({ questionId }) => questionsById.get(questionId)?.passageId);
  return passages.filter(({ id }) => passageIds.includes(id));
}

function compileLesson(source, context) {
  const { id, topic, title, order, level } = source;
  const results = compileEach(
    source.steps,
    ({ kind }, index) => `step ${index + 1} (${kind})`,
    (step) => compileStep(step, { ...context, lessonId: id, topic }),
  );
  const steps = results.map(({ step }) => step);
  const estMinutes = estimateLessonMinutes(source, listCheckPassages(steps, context));
  assertLessonStructure(source.steps, estMinutes);
  const fields = { id, topicId: topic?.id ?? null, title, order, level, estMinutes, steps };
  return {
    lesson: { ...fields, version: hashText(JSON.stringify(fields)) % INT32_LIMIT },
    media: results.flatMap(({ media }) => media ?? []),
    videoPaths: results.flatMap(({ videoPath }) => videoPath ?? []),
  };
}

function compileFile(filePath, context) {
  const source = readLessonSource(filePath, context.topics);
  try {
    return { filePath, ...compileLesson(source, context) };
  } catch (error) {
    throw new Error(`${source.id}: ${error.message}`, { cause: error });
  }
}

function findCrossFileFaults(files) {
  const filesByLesson = indexBy(files, ({ lesson }) => lesson);
  return findSequenceFaults([...filesByLesson.keys()]).map(
    ({ lesson, cause }) => `${filesByLesson.get(lesson).filePath}: ${lesson.id}: ${cause}`,
  );
}

/**
 * Returns `{ lessons, media, videoPaths, faults }`. Each fault names its file, id and cause.
 * `filePaths` must hold every lesson of the topics that it covers.
 */
export function compileLessonFiles(
  filePaths,
  { topics, questions, passages, videoDirectory = VIDEO_DIRECTORY },
) {
  const questionsById = indexBy(questions, ({ id }) => id);
  const files = [];
  const fileFaults = [];
  for (const filePath of filePaths) {
    try {
      files.push(compileFile(filePath, { topics, questionsById, passages, videoDirectory }));
    } catch (error) {
      fileFaults.push(`${filePath}: ${error.message}`);
    }
  }
  const allMedia = files.flatMap(({ media }) => media);
  return {
    lessons: files.map(({ lesson }) => lesson),
    media: [...indexBy(allMedia, ({ id }) => id).values()],
    videoPaths: files.flatMap(({ videoPaths }) => videoPaths),
    // A lesson that failed to compile would cause false cross-file faults.
    faults: fileFaults.length > 0 ? fileFaults : findCrossFileFaults(files),
  };
}

/** Compiles every lesson, and also checks the media as a whole. */
export function compileLessons(bank) {
  const { lessons, media, videoPaths, faults } = compileLessonFiles(listLessonFiles(), bank);
  if (faults.length > 0) return { lessons, media, faults };
  const unusedVideoFaults = listFiles(VIDEO_DIRECTORY)
    .filter((videoPath) => !videoPaths.includes(videoPath))
    .map((videoPath) => `${videoPath}: no lesson uses this video`);
  return { lessons, media, faults: [...unusedVideoFaults, ...findMediaSizeFaults(media)] };
}
