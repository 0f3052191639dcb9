import { z } from 'zod';
import { idSchema, instantSchema } from './common';
import { loanSchema } from './loan';
import { memberSchema } from './member';
import { reservationSchema } from './reservation';

const scannedSchema = z.string().trim().min(1).max(200);

export type DeskList = 'to-fetch' | 'ready' | 'to-clear';

export const waitingWorkSchema = z.object({
  toFetch: z.number(),
  ready: z.number(),
  toClear: z.number(),
  overdue: z.number(),
  undecidedRequests: z.number(),
});
export type WaitingWork = z.infer<typeof waitingWorkSchema>;

export const deskSchema = z.object({
  timeZone: z.string(),
  today: z.iso.date(),
  defaultDueDate: z.iso.date(),
  latestDueDate: z.iso.date(),
});
export type Desk = z.infer<typeof deskSchema>;

/** A mobile card's token or a member number. */
export const cardScanSchema = z.object({ code: scannedSchema });

export const borrowerSchema = memberSchema.pick({ id: true, memberNo: true, name: true, status: true }).extend({
  loans: z.array(loanSchema),
  reservations: z.array(reservationSchema),
});
export type Borrower = z.infer<typeof borrowerSchema>;

export const copyScanSchema = z.object({ barcode: scannedSchema });

export const deskLoanDraftSchema = copyScanSchema.extend({ memberId: idSchema, dueDate: z.iso.date().optional() });
export type DeskLoanDraft = z.infer<typeof deskLoanDraftSchema>;

/** `repeated` means that the member had this copy already, and nothing changed. */
export const deskLoanSchema = z.object({ loan: loanSchema, repeated: z.boolean() });
export type DeskLoan = z.infer<typeof deskLoanSchema>;

export const checkInSchema = z.object({
  title: z.string(),
  barcode: z.string(),
  /** The loan that this scan ended. */
  returned: z.object({ dueDate: z.iso.date(), wasOverdue: z.boolean() }).nullable(),
  /** What to do with the copy: shelve it here, put it on the hold shelf here, or send it to `libraryName`. */
  action: z.enum(['shelve', 'hold', 'send']),
  libraryName: z.string(),
  heldFor: memberSchema.pick({ name: true, memberNo: true }).nullable(),
});
export type CheckIn = z.infer<typeof checkInSchema>;

/** A copy to fetch from the shelves, to hand over, or to take off the hold shelf. */
export const deskTaskSchema = z.object({
  barcode: z.string(),
  title: z.string(),
  author: z.string(),
  callNumber: z.string(),
  /** The pickup library of one to fetch, or the member for whom one is ready. */
  reservedFor: z.string().nullable(),
  /** When it was reserved, when it lapses, or when it was given up. */
  at: instantSchema,
});
export type DeskTask = z.infer<typeof deskTaskSchema>;
