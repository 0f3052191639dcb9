import { IANAZone } from 'luxon';
import { z } from 'zod';
import { LIBRARY_LIMITS as MAX } from '../libraryFacts';
import { idSchema, instantSchema } from './common';
import {
  datedExceptionSchema,
  dateSchema,
  hoursRulesSchema,
  scheduleQuerySchema,
  timeSchema,
  weekSchema,
} from './hours';

// What staff write. Everything but a library's name has a default.

const nameSchema = z.string().trim().min(1, 'is required').max(MAX.name);
const lineSchema = z.string().trim().max(MAX.line).default('');
/** Formatted text, as richText.ts reads it. */
const textSchema = z.string().trim().max(MAX.text).default('');
const factSchema = z.boolean().nullable().default(null);

function blankOr(format: z.ZodType, message: string): z.ZodDefault<z.ZodString> {
  return lineSchema
    .unwrap()
    .refine((text) => !text || format.safeParse(text).success, message)
    .default('');
}

export const noticeSchema = z
  .object({
    title: nameSchema,
    text: textSchema,
    important: z.boolean().default(false),
    /** The first day it shows, or null for at once. */
    from: dateSchema.nullable().default(null),
    /** The last day it shows. */
    until: dateSchema,
  })
  .refine(({ from, until }) => !from || from <= until, {
    path: ['until'],
    message: 'must not be before the first day',
  });
export type LibraryNotice = z.infer<typeof noticeSchema>;

const eventSchema = z.object({
  title: nameSchema,
  text: textSchema,
  place: lineSchema,
  date: dateSchema,
  starts: timeSchema.nullable().default(null),
  ends: timeSchema.nullable().default(null),
});
export type LibraryEvent = z.infer<typeof eventSchema>;

const floorSchema = z.object({
  name: nameSchema,
  description: lineSchema,
  rooms: z
    .array(z.object({ name: nameSchema, description: lineSchema, week: weekSchema.nullable().default(null) }))
    .max(MAX.roomsPerFloor)
    .default([]),
});

/** The parts of a library that no other feature reads, which are stored as one document. */
export const libraryProfileSchema = z.object({
  area: lineSchema,
  address: lineSchema,
  phone: lineSchema,
  email: blankOr(z.email(), 'must be an e-mail address'),
  website: blankOr(z.url({ protocol: /^https?$/ }), 'must be a web address that starts with https:// or http://'),
  joining: textSchema,
  transit: textSchema,
  parking: textSchema,
  hours: hoursRulesSchema.prefault({}),
  services: z
    .array(z.object({ name: nameSchema, detail: lineSchema }))
    .max(MAX.services)
    .default([]),
  access: z
    .object({
      stepFree: factSchema,
      lift: factSchema,
      toilet: factSchema,
      hearingLoop: factSchema,
      parking: factSchema,
    })
    .prefault({}),
  accessNote: textSchema,
  floors: z.array(floorSchema).max(MAX.floors).default([]),
  notices: z.array(noticeSchema).max(MAX.notices).default([]),
  events: z.array(eventSchema).max(MAX.events).default([]),
});
export type LibraryProfile = z.infer<typeof libraryProfileSchema>;

const photoSchema = z.object({
  /** From an upload, or from the library as it was read. */
  id: idSchema,
  caption: lineSchema,
  alt: z.string().trim().min(1, 'must describe the photo for those who cannot see it').max(MAX.line),
});

export const libraryFieldsSchema = libraryProfileSchema.extend({
  name: nameSchema,
  code: z.string().trim().max(40).nullable().default(null),
  intro: textSchema,
  lat: z.number().min(-90).max(90).nullable().default(null),
  lng: z.number().min(-180).max(180).nullable().default(null),
  /** Null for the region's. */
  timeZone: z
    .string()
    .max(MAX.name)
    .refine((zone) => IANAZone.isValidZone(zone), 'must be a time zone such as Europe/London')
    .nullable()
    .default(null),
  /** In the order shown. */
  photos: z.array(photoSchema).max(MAX.photos).default([]),
});

export const libraryDraftSchema = libraryFieldsSchema.refine(({ lat, lng }) => (lat === null) === (lng === null), {
  path: ['lng'],
  message: 'give both latitude and longitude, or neither',
});
export type LibraryDraft = z.infer<typeof libraryDraftSchema>;
export type LibraryDraftInput = z.input<typeof libraryDraftSchema>;

/** `version` is the one that the editor read. A save is refused with 409 `edit_conflict` if it is no longer current. */
export const libraryEditSchema = libraryDraftSchema.safeExtend({ version: z.int32() });
export type LibraryEdit = z.infer<typeof libraryEditSchema>;

export const uploadedPhotoSchema = z.object({ id: idSchema, url: z.string(), thumbnailUrl: z.string() });
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;

/** A library as staff read it. It can be sent back as it is, as an edit. */
export const libraryRecordSchema = libraryFieldsSchema.extend({
  id: idSchema,
  version: z.number(),
  updatedAt: instantSchema.nullable(),
  photos: z.array(photoSchema.extend(uploadedPhotoSchema.shape)),
});
export type LibraryRecord = z.infer<typeof libraryRecordSchema>;

export const schedulePreviewSchema = scheduleQuerySchema.extend({
  hours: hoursRulesSchema,
  timeZone: libraryFieldsSchema.shape.timeZone,
});
export type SchedulePreview = z.infer<typeof schedulePreviewSchema>;

/** One closure (or special opening), one notice or both, for many libraries at once. */
export const announcementSchema = z
  .object({
    libraryIds: z.array(idSchema).min(1, 'choose at least one library').max(MAX.librariesPerAnnouncement),
    exception: datedExceptionSchema.optional(),
    notice: noticeSchema.optional(),
  })
  .refine(({ exception, notice }) => exception ?? notice, 'give a closure or a notice');
export type Announcement = z.infer<typeof announcementSchema>;
