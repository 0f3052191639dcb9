import { z } from 'zod';
import { ACCESS_FACTS } from '../libraryFacts';
import { idSchema, instantSchema } from './common';
import { outlookSchema, scheduleDaySchema } from './hours';

// What members see. What staff write is in libraryDraft.ts.

export const librarySchema = z
  .object({
    id: idSchema,
    code: z.string().nullable(),
    name: z.string(),
    /** In a list, the plain opening of the introduction. In a detail, all of it, as formatted text. */
    intro: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    hours: z.string(),
    closedDays: z.array(z.string()),
    services: z.array(z.string()),
    contact: z.string(),
    address: z.string(),
    /** The town, district or authority, which tells apart libraries of one name. */
    area: z.string(),
    timeZone: z.string(),
    thumbnailUrl: z.string().nullable(),
    /** The facts that are known to hold. */
    accessible: z.array(z.enum(ACCESS_FACTS)),
    /** Null when no hours are listed. */
    outlook: outlookSchema.nullable(),
  })
  .meta({ id: 'Library' });
export type Library = z.infer<typeof librarySchema>;

const roomSchema = z.object({
  name: z.string(),
  description: z.string(),
  /** Empty, with a null outlook, for a room that is open whenever the library is. */
  hours: z.string(),
  outlook: outlookSchema.nullable(),
});

export const libraryDetailSchema = librarySchema
  .extend({
    phone: z.string(),
    email: z.string(),
    website: z.string(),
    joining: z.string(),
    transit: z.string(),
    parking: z.string(),
    photos: z.array(z.object({ url: z.string(), caption: z.string(), alt: z.string() })),
    serviceDetails: z.array(z.object({ name: z.string(), detail: z.string() })),
    /** Null is unknown, which is not "no". */
    access: z.record(z.enum(ACCESS_FACTS), z.boolean().nullable()),
    accessNote: z.string(),
    floors: z.array(z.object({ name: z.string(), description: z.string(), rooms: z.array(roomSchema) })),
    notices: z.array(z.object({ title: z.string(), text: z.string(), important: z.boolean(), endsAt: instantSchema })),
    events: z.array(
      z.object({
        title: z.string(),
        text: z.string(),
        place: z.string(),
        date: z.string(),
        starts: z.string().nullable(),
        ends: z.string().nullable(),
        endsAt: instantSchema,
      }),
    ),
    seasons: z.array(z.object({ name: z.string(), from: z.string(), to: z.string(), hours: z.string() })),
    /** The library's date when this was answered, which is where `schedule` starts. */
    today: z.string(),
    schedule: z.array(scheduleDaySchema),
  })
  .meta({ id: 'LibraryDetail' });
export type LibraryDetail = z.infer<typeof libraryDetailSchema>;

/** Closed rings of `[longitude, latitude]`, as in GeoJSON. None when staff have given no outline. */
export const outlineSchema = z.object({ rings: z.array(z.array(z.tuple([z.number(), z.number()]))) });
export type Outline = z.infer<typeof outlineSchema>;
