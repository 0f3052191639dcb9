import type { FastifyServerOptions } from 'fastify';
import { DatabaseAway } from '../db/postgres';

type Fault = NodeJS.ErrnoException & { constraint?: string };

/** What went wrong and where. An error's own words are left out, since they can quote a search or a member's data. */
function describe(error: Fault): { type: string; message: string; stack: string; [detail: string]: unknown } {
  if (error instanceof DatabaseAway) return { type: 'DatabaseAway', message: error.message, stack: '' };
  const { name, message = '', stack = '', code, syscall, constraint } = error;
  const frames = stack.replace(message, '').match(/^ +at .*/gm) ?? [];
  return { type: name, message: '', code, syscall, constraint, stack: frames.join('\n') };
}

/** Warnings and errors, as lines of JSON. Log an error as `err`. */
export const LOGGER: FastifyServerOptions['logger'] = {
  level: 'warn',
  stream: process.stderr,
  serializers: { err: describe, req: ({ method, routeOptions }) => ({ method, url: routeOptions?.url }) },
  // Fastify's own entries repeat an error's words, or a request's address, as their message.
  hooks: {
    logMethod([details, message], log) {
      if (typeof details !== 'object') return log.call(this, withoutAddresses(String(details)));
      const { err } = details as { err?: Error };
      log.call(this, details, !message || message === err?.message ? 'failed' : withoutAddresses(message));
    },
  },
};

const withoutAddresses = (message: string): string => message.replace(/"?\/\S*/g, '…');
