import { invalid } from '@library/domain/errors';
import { listHomeLibraries } from '../../repositories/memberLists';
import type { Region } from '../region';

/** The names of the libraries that the form's `field` chose, all of which must exist. */
export async function requireKnownLibraries({ db }: Region, field: string, ids: string[]): Promise<string[]> {
  const names = new Map((await listHomeLibraries(db)).map(({ id, name }) => [id, name]));
  const message = 'There is no such library.';
  if (!ids.every((id) => names.has(id))) throw invalid(message, { fields: { [field]: message } });
  return ids.map((id) => names.get(id)!);
}
