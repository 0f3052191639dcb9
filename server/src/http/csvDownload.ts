import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

/** The `response` of a route that answers with `sendCsv`. */
export const csvResponse = {
  200: { description: 'A CSV file', content: { 'text/csv': { schema: z.unknown().meta({ type: 'string' }) } } },
};

/** Streams what `writeCsv` makes as a download. `name` is ours, never a user's text. */
export function sendCsv(reply: FastifyReply, name: string, csv: AsyncIterable<string | Buffer>): FastifyReply {
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}.csv"`)
    .send(Readable.from(csv));
}
