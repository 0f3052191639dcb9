import { z } from 'zod';
import { FORMATS, MEDIUMS } from '../formats';
import { idSchema } from './common';
import { searchItemSchema } from './search';

export const holdingSchema = z.object({
  id: z.string(),
  titleId: idSchema,
  libraryId: idSchema,
  callNumber: z.string(),
  copiesTotal: z.number(),
  copiesAvailable: z.number(),
});
export type Holding = z.infer<typeof holdingSchema>;

export const titleSchema = z
  .object({
    id: idSchema,
    workId: idSchema,
    isbn: z.string().nullable(),
    title: z.string(),
    subtitle: z.string(),
    volume: z.string(),
    edition: z.string(),
    author: z.string(),
    contributors: z.array(z.string()),
    /** The title and author in their own script, where the record is romanised. */
    originalTitle: z.string(),
    originalAuthor: z.string(),
    publisher: z.string(),
    year: z.number().nullable(),
    /** The two-letter ISO 639 code where there is one, else the three-letter one; empty when unknown. */
    language: z.string(),
    series: z.string(),
    subjects: z.array(z.string()),
    category: z.string(),
    format: z.enum(FORMATS),
    medium: z.enum(MEDIUMS),
    coverUrl: z.string().nullable(),
    description: z.string(),
    addedAt: z.iso.date(),
    loanCount30d: z.number(),
  })
  .meta({ id: 'Title' });
export type Title = z.infer<typeof titleSchema>;

const standing = { held: z.boolean(), available: z.boolean() };

export const editionSchema = titleSchema
  .pick({ id: true, format: true, medium: true, edition: true, publisher: true, year: true })
  .extend(standing);
export type Edition = z.infer<typeof editionSchema>;

export const titleDetailSchema = titleSchema.extend({
  ...standing,
  holdings: z.array(holdingSchema),
  eresource: z
    .object({
      titleId: idSchema,
      licences: z.number(),
      activeLoans: z.number(),
      fileSize: z.number(),
      mimeType: z.string(),
    })
    .nullable(),
  /** Waiting reservations. */
  queueLength: z.number(),
  /** Days until a hold placed now turns ready if every loan before it runs its term; null when there is no wait. */
  waitDays: z.number().nullable(),
  /** Every title of the work, this one included. */
  editions: z.array(editionSchema),
  moreByAuthor: z.array(searchItemSchema),
});
export type TitleDetail = z.infer<typeof titleDetailSchema>;

/** What a loan or reservation shows of its title. Here `title` includes the volume. */
export const titleBriefSchema = titleSchema.pick({
  id: true,
  title: true,
  author: true,
  format: true,
  medium: true,
  coverUrl: true,
});
export type TitleBrief = z.infer<typeof titleBriefSchema>;
