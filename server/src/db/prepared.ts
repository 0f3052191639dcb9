import { createHash } from 'node:crypto';
import { sql } from 'kysely';

const MARK = '/* prepared */';

/**
 * Put in a query, it has each PostgreSQL connection plan that query once. It is for frequent look-ups by key, which
 * take longer to plan than to run, and whose text and best plan are the same for every value.
 */
export const PREPARED = sql.raw(MARK);

const names = new Map<string, string>();

export function statementName(text: string): string | undefined {
  if (!text.includes(MARK)) return undefined;
  if (!names.has(text)) names.set(text, createHash('sha256').update(text).digest('base64url'));
  return names.get(text);
}
