import { z } from 'zod';
import { E_FORMATS, MAX_LICENCES } from '../eresources';
import { toIsbn13 } from '../isbn';
import { idSchema, pageQuery } from './common';

const LICENCES_RULE = `Licences must be a whole number from 0 to ${MAX_LICENCES.toLocaleString('en')}.`;
export const licencesSchema = z.int(LICENCES_RULE).min(0, LICENCES_RULE).max(MAX_LICENCES, LICENCES_RULE);

const text = (max: number): z.ZodString => z.string().trim().max(max, `Use at most ${max} characters.`);
const YEAR_RULE = 'Give a year of four digits.';

/** What staff may correct before a file becomes a title. */
export const mediaFieldsSchema = z.object({
  title: text(500).min(1, 'Title is required.'),
  subtitle: text(500),
  author: text(500),
  publisher: text(500),
  year: z.int(YEAR_RULE).min(1000, YEAR_RULE).max(9999, YEAR_RULE).nullable(),
  isbn: z.string().refine(toIsbn13, 'That is not a valid ISBN.').nullable(),
  language: text(40),
  category: text(100),
  description: text(20_000),
});
export type MediaFields = z.infer<typeof mediaFieldsSchema>;

const fileFacts = {
  format: z.enum(E_FORMATS),
  fileName: z.string(),
  /** Of what members download. */
  fileSize: z.number(),
  /** Such as "About 600 pages" or "12 chapters, 3 h 20 min". */
  extent: z.string(),
  warnings: z.array(z.string()),
  coverUrl: z.string().nullable(),
};

/** A file that is prepared, and waits to be given a title and licences. */
export const mediaUploadSchema = z.object({
  id: idSchema,
  ...fileFacts,
  fields: mediaFieldsSchema,
  /** The title that already lends this very file. */
  sameFileTitleId: idSchema.nullable(),
  /** A catalogue record of this book in this format that has no file yet. */
  match: z.object({ id: idSchema, title: z.string(), author: z.string() }).nullable(),
});
export type MediaUpload = z.infer<typeof mediaUploadSchema>;

export const newEResourceSchema = mediaFieldsSchema.partial().extend({
  uploadId: idSchema,
  licences: licencesSchema,
  /** A title to attach the file to. One of another format gains an edition in this one. Without it, a new title. */
  titleId: idSchema.optional(),
});
export type NewEResource = z.infer<typeof newEResourceSchema>;

export const eresourceSchema = z
  .object({
    titleId: idSchema,
    title: z.string(),
    author: z.string(),
    withdrawn: z.boolean(),
    licences: z.number(),
    activeLoans: z.number(),
    /** Holds that wait or are ready. */
    holds: z.number(),
    ...fileFacts,
  })
  .meta({ id: 'EResource' });
export type EResource = z.infer<typeof eresourceSchema>;

export const eresourceQuery = pageQuery.extend({ q: text(200).default(''), format: z.enum(E_FORMATS).optional() });
export type EResourceQuery = z.infer<typeof eresourceQuery>;
