import type { FastifyReply } from 'fastify';
import { z } from 'zod';

/** The `response` of a route that answers with `sendDone`. */
export const doneResponse = { 204: z.undefined().describe('Done') };

export const sendDone = (reply: FastifyReply): FastifyReply => reply.code(204).send();
