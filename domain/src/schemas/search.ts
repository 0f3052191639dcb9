import { z } from 'zod';
import { FORMATS, MEDIUMS } from '../formats';
import { SORTS } from '../sorts';
import { idSchema, pageOf, pageQuery } from './common';

export const MAX_QUERY_LENGTH = 300;
const MAX_FILTER_VALUES = 200;

/** A filter's values, given by repeating the parameter or, where none can hold a comma, with commas between. */
function several<Value extends z.ZodType>(value: Value, separator?: ','): z.ZodType<z.output<Value>[]> {
  const listed = (given: unknown): string[] =>
    [given]
      .flat()
      .flatMap((text) => (separator ? String(text).split(separator) : String(text)))
      .map((text) => text.trim())
      .filter(Boolean);
  return z.preprocess(listed, z.array(value).max(MAX_FILTER_VALUES)).default(() => []);
}

/** A form sends a field that was left alone as empty text. */
const blankAsAbsent = (given: unknown): unknown => (given === '' ? undefined : given);

const yearRange = z
  .string()
  .regex(/^\d{1,4}(-\d{1,4})?$/, 'must be a year such as 1999, or a range such as 1990-1999')
  .transform((range): [from: number, to: number] => {
    const years = range.split('-').map(Number);
    return [Math.min(...years), Math.max(...years)];
  });

export const searchQuerySchema = z.object({
  q: z.string().max(MAX_QUERY_LENGTH, `may be at most ${MAX_QUERY_LENGTH} characters long`).default(''),
  library: several(idSchema, ','),
  format: several(z.enum(FORMATS), ','),
  category: several(z.string().max(MAX_QUERY_LENGTH)),
  language: several(z.string().max(MAX_QUERY_LENGTH), ','),
  year: several(yearRange, ','),
  available: z.preprocess(blankAsAbsent, z.stringbool().default(false)),
  sort: z.preprocess(blankAsAbsent, z.enum(SORTS).default('relevance')),
  page: z.preprocess(blankAsAbsent, pageQuery.shape.page),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type SearchFilters = Omit<SearchQuery, 'q' | 'sort' | 'page'>;

export const searchItemSchema = z
  .object({
    workId: idSchema,
    title: z.string(),
    subtitle: z.string(),
    volume: z.string(),
    author: z.string(),
    year: z.number().nullable(),
    category: z.string(),
    coverUrl: z.string().nullable(),
    /** One entry for each format and medium. `titleId` is the edition to open; `holdings` add up all its editions. */
    formats: z.array(
      z.object({
        format: z.enum(FORMATS),
        medium: z.enum(MEDIUMS),
        titleId: idSchema,
        held: z.boolean(),
        available: z.boolean(),
        holdings: z.array(z.object({ libraryId: idSchema, copiesAvailable: z.number(), copiesTotal: z.number() })),
      }),
    ),
  })
  .meta({ id: 'SearchItem' });
export type SearchItem = z.infer<typeof searchItemSchema>;

/** An item of a top list. `id` and `format` are of its most borrowed format; the date and loans are the whole work's. */
export const listedItemSchema = searchItemSchema.extend({
  id: idSchema,
  format: z.enum(FORMATS),
  addedAt: z.iso.date(),
  loanCount30d: z.number(),
});
export type ListedItem = z.infer<typeof listedItemSchema>;

/** Each value's number of works, given the query and the other filters. */
const facetSchema = z.array(z.object({ value: z.string(), count: z.number() }));

export const searchResultSchema = pageOf(searchItemSchema).extend({
  facets: z.object({
    library: facetSchema,
    format: facetSchema,
    category: facetSchema,
    language: facetSchema,
    /** Values are ranges such as `1990-1999`, which the `year` filter takes as they are. */
    year: facetSchema,
    available: z.number(),
  }),
  correctedQuery: z.string().optional(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export const suggestionSchema = z.object({ kind: z.enum(['title', 'author']), text: z.string() });
export type Suggestion = z.infer<typeof suggestionSchema>;

export const categorySchema = z.object({ name: z.string(), ebooks: z.number(), audiobooks: z.number() });
export type Category = z.infer<typeof categorySchema>;
