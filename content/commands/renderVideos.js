// Usage: npm run content:videos -- [--force] [--preview DIRECTORY] [FILE...]
// Renders the missing and stale videos of the given lessons, or of all. Needs Chromium and ffmpeg.
import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { listLessonFiles, readLessonSource } from '../build/lessonSource.js';
import { getVideoFileName, VIDEO_DIRECTORY } from '../build/media.js';
import { listFiles } from '../build/sources.js';
import { buildStoryboard } from '../build/storyboard.js';
import { readTopics } from '../build/topics.js';
import { captureFrames, openFramePage } from '../renderer/capture.js';
import { getLaunchOptions } from '../renderer/chromium.js';
import { saveContactSheet } from '../renderer/contactSheet.js';
import { encodeVideo } from '../renderer/encode.js';

const { values: options, positionals } = parseArgs({
  options: { force: { type: 'boolean' }, preview: { type: 'string' } },
  allowPositionals: true,
});

/** Returns the video's path, and its captures if it was encoded or a preview needs them. */
async function renderVideo(page, lesson, step) {
  const storyboard = buildStoryboard(step, lesson.topic);
  const videoPath = path.join(VIDEO_DIRECTORY, getVideoFileName(lesson.id, storyboard));
  const needsEncoding = options.force || !existsSync(videoPath);
  const captures = needsEncoding || options.preview ? await captureFrames(page, storyboard) : [];
  if (needsEncoding) {
    encodeVideo(captures, videoPath);
    console.log(`Rendered ${path.basename(videoPath)} (${storyboard.seconds} s)`);
  }
  return { videoPath, captures };
}

function removeStaleVideos(lessonId, currentVideos) {
  for (const filePath of listFiles(VIDEO_DIRECTORY)) {
    const isCurrent = currentVideos.some(({ videoPath }) => videoPath === filePath);
    if (path.basename(filePath).startsWith(`${lessonId}.`) && !isCurrent) rmSync(filePath);
  }
}

async function savePreview(browser, lesson, videos) {
  const captures = videos.flatMap((video) => video.captures);
  const diagrams = lesson.steps.flatMap(({ image, figure }) => image ?? figure ?? []);
  if (captures.length + diagrams.length === 0) return;
  const outputPath = path.join(options.preview, `${lesson.id}.png`);
  await saveContactSheet(browser, { captures, diagrams }, outputPath);
  console.log(`Saved ${outputPath}`);
}

async function renderLesson(browser, page, lesson) {
  const videos = [];
  for (const step of lesson.steps.filter(({ kind }) => kind === 'video')) {
    try {
      videos.push(await renderVideo(page, lesson, step));
    } catch (error) {
      throw new Error(`${lesson.id}: video "${step.title}": ${error.message}`, { cause: error });
    }
  }
  removeStaleVideos(lesson.id, videos);
  if (options.preview) await savePreview(browser, lesson, videos);
}

const topics = readTopics();
const browser = await chromium.launch(getLaunchOptions());
const page = await openFramePage(browser);
for (const filePath of positionals.length > 0 ? positionals : listLessonFiles()) {
  try {
    await renderLesson(browser, page, readLessonSource(filePath, topics));
  } catch (error) {
    console.error(`${filePath}: ${error.message}`);
    process.exitCode = 1;
  }
}
await browser.close();
