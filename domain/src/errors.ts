/** Why something was refused. The HTTP layer maps each kind to a status; the command line prints the message. */
export type RefusalKind =
  | 'unauthenticated'
  | 'forbidden'
  | 'not_found'
  | 'conflict'
  | 'too_large'
  | 'invalid'
  | 'throttled'
  | 'no_space'
  | 'unavailable';

/** An expected "no". Its message is written for the person who asked; `details` join it in the answer. */
export class Refusal extends Error {
  constructor(
    readonly kind: RefusalKind,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export const notFound = (what: string): Refusal => new Refusal('not_found', 'not_found', `${what} was not found.`);

export const invalid = (message: string, details?: Record<string, unknown>): Refusal =>
  new Refusal('invalid', 'invalid', message, details);

export const conflict = (code: string, message: string, details?: Record<string, unknown>): Refusal =>
  new Refusal('conflict', code, message, details);
