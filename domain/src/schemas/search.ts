import { z } from 'zod';
import { FORMATS, MEDIUMS } from '../formats';
import { idSchema, pageOf } from './common';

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
