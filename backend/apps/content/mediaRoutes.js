import { MAX_MEDIA_LINKS } from '@ascentile/rules/curriculum';
import { Router } from 'express';
import { z } from 'zod';
import { ApiError } from '../../server/errors.js';
import { requireAccess, requireUser } from '../../server/guards.js';
import { parseId, parseInput } from '../../server/validation.js';
import { assertAccess, authenticate } from '../accounts/service.js';
import { assertMediaSignature, createMediaLinks, getMediaFile, readMediaBytes } from './media.js';
import { mediaIdSchema } from './schemas.js';

// What Express's request.range() returns for a range that lies outside the file.
const UNSATISFIABLE_RANGE = -1;

const linksSchema = z.object({ ids: z.array(mediaIdSchema).max(MAX_MEDIA_LINKS) });

async function authorizeRequest(context, { params, query, headers }) {
  if (query.signature) return assertMediaSignature(context, params.id, query);
  const { user } = await authenticate(context, headers.authorization);
  await assertAccess(context, user.id, 'study');
}

/** Returns the one byte range that was asked for, or null if the whole file should be sent. */
function parseRange(request, response, byteSize) {
  const ranges = request.range(byteSize, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${byteSize}`);
    throw new ApiError(416, 'invalid_range', `Range: The file has ${byteSize} bytes.`);
  }
  return ranges?.type === 'bytes' && ranges.length === 1 ? ranges[0] : null;
}

export function createMediaRouter(context) {
  const router = Router();

  router.post(
    '/media/links',
    requireUser(context),
    requireAccess(context, 'study'),
    async (request, response) => {
      const { ids } = parseInput(linksSchema, request.body);
      response.json({ links: await createMediaLinks(context, ids) });
    },
  );

  router.get('/media/:id', async (request, response) => {
    await authorizeRequest(context, request);
    const mediaId = parseId(request.params.id, 'file', mediaIdSchema);
    const { contentType, byteSize } = await getMediaFile(context, mediaId);
    const range = parseRange(request, response, byteSize);
    const bytes = await readMediaBytes(context, mediaId, range ?? { start: 0, end: byteSize - 1 });

    if (range)
      response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${byteSize}`);
    response.set({
      'Accept-Ranges': 'bytes',
      // An id holds a hash of the content. `no-transform` keeps compression from shifting ranges.
      'Cache-Control': 'private, max-age=31536000, immutable, no-transform',
      'Content-Type': contentType,
      'Cross-Origin-Resource-Policy': 'cross-origin',
      ETag: `"${mediaId}"`,
    });
    response.send(bytes);
  });

  return router;
}
