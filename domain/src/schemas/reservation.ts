import { z } from 'zod';
import { idSchema, instantSchema } from './common';
import { titleBriefSchema } from './title';

export const reservationSchema = z
  .object({
    id: idSchema,
    memberId: idSchema,
    titleId: idSchema,
    title: titleBriefSchema,
    /** Null for a hold on an e-resource. */
    pickupLibraryId: idSchema.nullable(),
    pickupLibraryName: z.string().nullable(),
    createdAt: instantSchema,
    /** Earlier waiting reservations of the title, plus one; 0 once this one no longer waits. */
    position: z.number(),
    state: z.enum(['waiting', 'ready', 'fulfilled', 'cancelled', 'lapsed']),
    /** A copy has been found and is travelling to the pickup library. */
    inTransit: z.boolean(),
    readyUntil: instantSchema.nullable(),
  })
  .meta({ id: 'Reservation' });
export type Reservation = z.infer<typeof reservationSchema>;

/** Without a pickup library, print goes to the member's home library. */
export const reservationDraftSchema = z.object({ titleId: idSchema, pickupLibraryId: idSchema.nullish() });
export type ReservationDraft = z.infer<typeof reservationDraftSchema>;
