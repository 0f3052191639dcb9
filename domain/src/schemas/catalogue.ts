import { z } from 'zod';
import { languageCode } from '../catalogue/languages';
import { FORMATS, MEDIUMS } from '../formats';
import { toIsbn13 } from '../isbn';
import { idSchema, pageQuery } from './common';
import { titleSchema } from './title';

export const MAX_LENGTHS = { line: 1000, description: 20_000, list: 100, callNumber: 200, barcode: 64 };
export const MAX_NEW_COPIES = 1000;

const line = z.string().trim().max(MAX_LENGTHS.line);
const list = z.array(line.min(1)).max(MAX_LENGTHS.list);

/** What staff type about a title. */
export const titleDraftSchema = z.object({
  title: line.min(1, 'Enter a title.'),
  format: z.enum(FORMATS),
  medium: z.enum(MEDIUMS).optional(),
  subtitle: line.optional(),
  volume: line.optional(),
  edition: line.optional(),
  author: line.optional(),
  contributors: list.optional(),
  originalTitle: line.optional(),
  originalAuthor: line.optional(),
  publisher: line.optional(),
  year: z.number('Enter a year such as 1999.').int().min(-9999).max(2200).nullable().optional(),
  isbn: line
    .refine((typed) => !typed || toIsbn13(typed), 'That is not a valid ISBN. Check it against the book.')
    .nullable()
    .optional(),
  language: line.refine((typed) => !typed || languageCode(typed), 'Enter a language such as English or en.').optional(),
  series: line.optional(),
  subjects: list.optional(),
  category: line.optional(),
  description: z.string().trim().max(MAX_LENGTHS.description).optional(),
});
export type TitleDraft = z.infer<typeof titleDraftSchema>;

export const catalogueQuerySchema = pageQuery.extend({
  /** Words, an ISBN or a copy's barcode. */
  q: z.string().trim().max(200).default(''),
  format: z.enum(FORMATS).optional(),
  withdrawn: z.stringbool().default(false),
});
export type CatalogueQuery = z.infer<typeof catalogueQuerySchema>;

export const catalogueRowSchema = titleSchema
  .pick({
    id: true,
    workId: true,
    title: true,
    subtitle: true,
    volume: true,
    author: true,
    publisher: true,
    year: true,
    isbn: true,
    format: true,
    medium: true,
    coverUrl: true,
  })
  .extend({ copies: z.number(), withdrawn: z.boolean() });
export type CatalogueRow = z.infer<typeof catalogueRowSchema>;

const COPY_STATES = ['on_shelf', 'on_loan', 'in_transit', 'set_aside', 'unavailable', 'withdrawn'] as const;

export const copySchema = z.object({
  id: idSchema,
  libraryId: idSchema,
  callNumber: z.string(),
  barcode: z.string(),
  state: z.enum(COPY_STATES),
});
export type Copy = z.infer<typeof copySchema>;

const callNumber = z.string().trim().max(MAX_LENGTHS.callNumber);
const barcode = z.string().trim().max(MAX_LENGTHS.barcode);

export const newCopiesSchema = z
  .object({
    libraryId: idSchema,
    callNumber: callNumber.default(''),
    /** Generated when empty. */
    barcode: barcode.default(''),
    count: z.number().int().min(1).max(MAX_NEW_COPIES).default(1),
  })
  .refine((copies) => !copies.barcode || copies.count === 1, {
    path: ['barcode'],
    message: 'A barcode belongs to one copy. Add the copies one at a time, or leave it empty.',
  });
export type NewCopies = z.infer<typeof newCopiesSchema>;

export const copyChangesSchema = z
  .object({
    libraryId: idSchema,
    callNumber,
    barcode: barcode.min(1, 'Enter a barcode.'),
    state: z.enum(['on_shelf', 'unavailable', 'withdrawn']),
  })
  .partial();
export type CopyChanges = z.infer<typeof copyChangesSchema>;

/** A title as staff edit it. */
export const catalogueRecordSchema = titleSchema.omit({ addedAt: true, loanCount30d: true }).extend({
  withdrawn: z.boolean(),
  copies: z.array(copySchema),
  /** The other titles of its work. */
  grouped: z.array(catalogueRowSchema),
});
export type CatalogueRecord = z.infer<typeof catalogueRecordSchema>;
