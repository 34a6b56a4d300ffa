// Creates the pack's media rows and locates the committed videos.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CONTENT_DIRECTORY } from './sources.js';

export const VIDEO_DIRECTORY = path.join(CONTENT_DIRECTORY, 'videos');

const CONTENT_TYPES = { svg: 'image/svg+xml', mp4: 'video/mp4' };
const HASH_LENGTH = 12;

const hashData = (data) => createHash('sha256').update(data).digest('hex').slice(0, HASH_LENGTH);

/** The id holds a hash of `buffer`, so a downloaded file never needs revalidation. */
export function createMedia(lessonId, extension, buffer) {
  return {
    id: `${lessonId}.${hashData(buffer)}.${extension}`,
    contentType: CONTENT_TYPES[extension],
    byteSize: buffer.length,
    data: buffer.toString('base64'),
  };
}

/** The name holds a hash of `storyboard`, so an edited script no longer matches its old video. */
export function getVideoFileName(lessonId, storyboard) {
  return `${lessonId}.${hashData(JSON.stringify(storyboard))}.mp4`;
}

export function readVideo(filePath) {
  if (!existsSync(filePath)) {
    throw new Error(
      `video ${path.basename(filePath)} is missing or stale: run npm run content:videos`,
    );
  }
  return readFileSync(filePath);
}
