// Encodes captured frames as a silent H.264 video.
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sumBy } from '@ascentile/rules/collections';

const FRAME_RATE = 5;
// Keyframes dominate the size of a video of still frames.
const KEYFRAME_INTERVAL_SECONDS = 30;

const OUTPUT_ARGUMENTS = [
  ['-vf', `scale=out_color_matrix=bt709,format=yuv420p,fps=${FRAME_RATE}`],
  ['-c:v', 'libx264', '-profile:v', 'main', '-preset', 'veryfast', '-crf', '21'],
  ['-g', String(FRAME_RATE * KEYFRAME_INTERVAL_SECONDS)],
  ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
  ['-movflags', '+faststart', '-an'],
].flat();

/** Writes the frames and their concat playlist to `directory`, and returns the playlist's path. */
function writePlaylist(captures, directory) {
  // The concat demuxer ignores the duration of its last entry, so the last frame is repeated.
  const entries = [...captures, captures.at(-1)].map(({ png, seconds }, index) => {
    writeFileSync(path.join(directory, `${index}.png`), png);
    return `file ${index}.png\nduration ${seconds}\n`;
  });
  const playlistPath = path.join(directory, 'playlist.txt');
  writeFileSync(playlistPath, entries.join(''));
  return playlistPath;
}

/** Writes `outputPath` only if ffmpeg succeeds, so a partial video is never taken as current. */
export function encodeVideo(captures, outputPath) {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'ascentile-video-'));
  const temporaryPath = path.join(temporaryDirectory, 'video.mp4');
  const totalSeconds = sumBy(captures, ({ seconds }) => seconds);
  try {
    const input = ['-f', 'concat', '-i', writePlaylist(captures, temporaryDirectory)];
    const output = [...OUTPUT_ARGUMENTS, '-t', String(totalSeconds), temporaryPath];
    execFileSync('ffmpeg', ['-loglevel', 'error', ...input, ...output]);
    copyFileSync(temporaryPath, outputPath);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
