// Lesson images and video. They are kept in PostgreSQL, so that servers hold no state.
import { timingSafeEqual } from 'node:crypto';
import { HOUR_MS } from '@ascentile/rules/time';
import { selectRows } from '../../server/database.js';
import { ApiError, createNotFoundError } from '../../server/errors.js';
import { computeKeyedHash } from '../accounts/service.js';

const LINK_LIFETIME_MS = HOUR_MS;

const computeSignature = (context, mediaId, expires) =>
  computeKeyedHash(context, 'media', `${mediaId}:${expires}`);

/** Returns a short-lived path that needs no token. The caller decides whether the user may have it. */
export function createMediaPath(context, mediaId) {
  const expires = context.clock.now() + LINK_LIFETIME_MS;
  const signature = computeSignature(context, mediaId, expires);
  return `/media/${mediaId}?${new URLSearchParams({ expires, signature })}`;
}

/** Throws a 403 unless `expires` and `signature` come from createMediaPath and are still valid. */
export function assertMediaSignature(context, mediaId, { expires, signature }) {
  const expected = Buffer.from(computeSignature(context, mediaId, expires));
  const actual = Buffer.from(String(signature));
  const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
  if (!isAuthentic || context.clock.now() >= Number(expires)) {
    throw new ApiError(403, 'invalid_link', 'This link is not valid or has expired.');
  }
}

// Retired files are still served, because a phone may hold the lesson's previous version.
function listMediaFiles({ models }, mediaIds) {
  return models.MediaFile.unscoped().findAll({
    attributes: ['id', 'contentType', 'byteSize'],
    where: { id: mediaIds },
    order: ['id'],
    raw: true,
  });
}

/** Returns `{ id, contentType, byteSize, path }` for those of `mediaIds` that exist. */
export async function createMediaLinks(context, mediaIds) {
  const files = await listMediaFiles(context, mediaIds);
  return files.map((file) => ({ ...file, path: createMediaPath(context, file.id) }));
}

export async function getMediaFile(context, mediaId) {
  const [file] = await listMediaFiles(context, [mediaId]);
  if (!file) throw createNotFoundError('file');
  return file;
}

/** Returns the bytes from `start` to `end`, inclusive and counted from 0. */
export async function readMediaBytes({ database }, mediaId, { start, end }) {
  const [{ bytes }] = await selectRows(
    database,
    'SELECT substr(data, $position, $length) AS bytes FROM media_files WHERE id = $mediaId',
    { mediaId, position: start + 1, length: end - start + 1 },
  );
  return bytes;
}
