import type { Suggestion } from '@library/domain/schemas/search';
import { itemOf } from '../card';
import { analyse, unitsOf } from '../text/words';
import type { WorkIndex } from '../workIndex';
import { matchText } from './match';
import { byRelevance } from './rank';

const MAX_SUGGESTIONS = 8;
const MAX_AUTHORS = 3;
const WORKS_READ = 30;

/** The authors and titles of the best matches, where the typed words are in them. */
export function suggest(index: WorkIndex, typed: string): Suggestion[] {
  const { docs, query } = matchText(index, typed);
  if (!query) return [];
  const wanted = query.words.flatMap(unitsOf);
  const suggestions = new Map<string, Suggestion>();
  let authors = 0;
  const offer = (kind: Suggestion['kind'], text: string, context = ''): boolean => {
    const { units } = analyse(text);
    const { units: around, aliases } = analyse(`${text} ${context}`);
    const has = (unit: string, at: number): boolean =>
      [...around, ...aliases].some((term) => (at === wanted.length - 1 ? term.startsWith(unit) : term === unit));
    const key = `${kind} ${(kind === 'author' ? units.toSorted() : units).join(' ')}`;
    if (suggestions.has(key) || !wanted.every(has)) return false;
    suggestions.set(key, { kind, text });
    return true;
  };
  for (const doc of byRelevance(index, docs, query, 0, WORKS_READ)) {
    const { title, subtitle, author } = itemOf(index.card(doc));
    if (authors < MAX_AUTHORS && offer('author', author)) authors++;
    offer('title', title, `${subtitle} ${author}`);
    if (suggestions.size >= MAX_SUGGESTIONS) break;
  }
  return [...suggestions.values()].slice(0, MAX_SUGGESTIONS);
}
