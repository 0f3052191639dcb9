import { invalid, notFound, Refusal, type RefusalKind } from '@library/domain/errors';
import type { FastifyError, FastifyInstance } from 'fastify';
import { DatabaseAway } from '../db/postgres';

const STATUS: Record<RefusalKind, number> = {
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  invalid: 422,
  throttled: 429,
  no_space: 507,
  unavailable: 503,
};

/** PostgreSQL's codes for text that it cannot store, which is text with a NUL character. */
const UNSTORABLE_TEXT = ['22021', '22P05'];

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof DatabaseAway)
    return new Refusal(error.kind, error.code, 'The service is unavailable for a moment. Please try again shortly.');
  if (error instanceof Refusal) return error;
  if (error.validationContext === 'params') return notFound('That record');
  if (error.validation) {
    const fields = error.validation.map(({ instancePath, message }) => [
      instancePath.slice(1).replaceAll('/', '.'),
      message,
    ]);
    return invalid(fields.map((field) => field.filter(Boolean).join(': ')).join('; '), {
      fields: Object.fromEntries(fields),
    });
  }
  if (UNSTORABLE_TEXT.includes(error.code)) return invalid('Text may not contain a NUL character.');
  if (error.code === 'ENOSPC')
    return new Refusal('no_space', 'no_space', "The server's disk is full. Nothing was saved.");
  return undefined;
}

/** Every failure is answered as `{code, message}`; a 422 also names its `fields`. */
export function answerErrors(app: FastifyInstance): void {
  app.setNotFoundHandler(() => {
    throw notFound('That address');
  });
  app.setErrorHandler((error: FastifyError, request, reply) => {
    reply.type('application/json');
    const refusal = asRefusal(error);
    if (refusal) {
      if (refusal.kind === 'no_space') request.log.error({ err: error }, 'the disk is full');
      return reply
        .code(STATUS[refusal.kind])
        .send({ ...refusal.details, code: refusal.code, message: refusal.message });
    }
    if (error.statusCode && error.statusCode < 500) {
      return reply
        .code(error.statusCode)
        .send({ code: error.statusCode === 413 ? 'too_large' : 'bad_request', message: error.message });
    }
    // The route's pattern only: an address can hold a search or a title.
    request.log.error({ route: request.routeOptions.url, err: error }, 'request failed');
    return reply
      .code(500)
      .send({ code: 'server_error', message: 'Something went wrong on our side. Please try again.' });
  });
}
