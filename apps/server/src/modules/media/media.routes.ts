import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { Request, Response } from 'express';
import { z } from 'zod';

import { ApiError, createNotFoundError } from '../../infra/api-error';
import type { ServerContext } from '../../infra/context';
import { getErrorCode } from '../../infra/error-code';
import type { RawRoute } from '../../infra/http/route';
import { type ByteRange, MEDIA_PATH } from '../../infra/storage';

const signedQuerySchema = z.object({ expires: z.coerce.number(), signature: z.string() });

/** Returns undefined, which selects the whole object, unless the header holds one byte range. */
function parseRangeHeader(
  request: Request,
  sizeBytes: number,
): ByteRange | 'unsatisfiable' | undefined {
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === -1) return 'unsatisfiable';
  const isSingleRange = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
  return isSingleRange ? ranges[0] : undefined;
}

async function sendMedia(
  { storage, mediaUrlSigner, clock }: ServerContext,
  request: Request,
  response: Response,
): Promise<void> {
  const key = request.path.slice(`${MEDIA_PATH}/`.length);
  const query = signedQuerySchema.safeParse(request.query).data;
  if (!query || !mediaUrlSigner.isSignatureValid(key, query.expires, query.signature)) {
    throw new ApiError('forbidden', 'The media URL has expired or its signature is invalid');
  }

  const sizeBytes = await storage.getObjectSize(key);
  if (sizeBytes === null) throw createNotFoundError('Media', key);
  const range = parseRangeHeader(request, sizeBytes);
  if (range === 'unsatisfiable') {
    response.status(416).set('Content-Range', `bytes */${sizeBytes}`).end();
    return;
  }

  const content =
    request.method === 'HEAD' ? Readable.from([]) : await storage.readObject(key, range);
  if (!content) throw new ApiError('not_found', `Media ${key} was deleted`);
  const maxAgeSeconds = Math.floor(query.expires - clock.now().getTime() / 1000);
  response.type(path.extname(key)).set({
    'Accept-Ranges': 'bytes',
    'Cache-Control': `private, max-age=${maxAgeSeconds}, immutable`,
    'Content-Length': range ? range.end - range.start + 1 : sizeBytes,
  });
  if (range) {
    response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  }
  await pipeline(content, response).catch((error) => {
    content.destroy();
    // Video players routinely close a response before its end.
    if (!/^ERR_STREAM_(PREMATURE_CLOSE|UNABLE_TO_PIPE)$/.test(getErrorCode(error))) throw error;
  });
}

/** Public, because video elements send no headers: the URL's signature authorizes the request. */
export function createMediaRoute(context: ServerContext): RawRoute {
  return {
    methods: ['GET'],
    path: `${MEDIA_PATH}/*key`,
    access: 'public',
    handle: (request, response) => sendMedia(context, request, response),
  };
}
