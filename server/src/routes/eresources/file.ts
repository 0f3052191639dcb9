import { open } from 'node:fs/promises';
import { errorSchema, idSchema } from '@library/domain/schemas/common';
import type { FastifyRequest } from 'fastify';
import parseRange, { type Range } from 'range-parser';
import { z } from 'zod';
import type { Routes } from '../../http/types';
import { fileOnLoan } from '../../services/eresources/download';

export const titleIdParams = z.object({ titleId: idSchema });

const UNSATISFIABLE = -1;
const READ_BYTES = 256 * 1024;
const zipAnswer = (description: string): object => ({
  description,
  content: { 'application/zip': { schema: z.any().meta({ type: 'string', format: 'binary' }) } },
});

/** The one range to send. Several, a malformed one, or one of an older file get the whole file instead. */
function rangeAsked({ headers }: FastifyRequest, size: number, etag: string): Range | 'beyond' | undefined {
  if (!headers.range?.startsWith('bytes=') || (headers['if-range'] ?? etag) !== etag) return undefined;
  // The last N bytes of a shorter file are all of it.
  const range = headers.range.replace(/^bytes=-(\d+)$/, (_all, last) => `bytes=-${Math.min(Number(last), size)}`);
  const ranges = parseRange(size, range, { combine: true });
  if (ranges === UNSATISFIABLE) return 'beyond';
  return typeof ranges === 'object' && ranges.length === 1 ? ranges[0] : undefined;
}

export const fileRoutes: Routes = async (app, { region }) => {
  app.get(
    '/eresources/:titleId/file',
    {
      config: { access: 'member' },
      schema: {
        tags: ['E-resources'],
        summary: 'The prepared book or audiobook of an active loan',
        description: 'A zip with `manifest.json`. Its ETag is its MD5; `Range` and `If-Range` resume a download.',
        params: titleIdParams,
        response: {
          200: zipAnswer('The whole file'),
          206: zipAnswer('The range asked for'),
          304: z.undefined(),
          403: errorSchema,
          416: errorSchema,
        },
      },
    },
    async (request, reply) => {
      const { fileKey, fileSize, fileMd5 } = await fileOnLoan(region, request.member.id, request.params.titleId);
      const etag = `"${fileMd5}"`;
      reply.header('etag', etag).header('accept-ranges', 'bytes');
      if (request.headers['if-none-match'] === etag) return reply.code(304).send();

      const range = rangeAsked(request, fileSize, etag);
      if (range === 'beyond') {
        reply.code(416).header('content-range', `bytes */${fileSize}`);
        return { code: 'bad_range', message: 'That range is beyond the end of the file.' };
      }
      const file = await open(region.media.pathOf(fileKey));
      if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${fileSize}`);
      reply.type('application/zip').header('content-length', range ? range.end - range.start + 1 : fileSize);
      return reply.send(file.createReadStream({ ...range, highWaterMark: READ_BYTES }));
    },
  );
};
