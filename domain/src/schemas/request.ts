import { z } from 'zod';
import { REQUEST_RULES, REQUEST_STATES, type FieldRule } from '../requests';
import { idSchema, instantSchema, listOf, pageQuery } from './common';

const ruled = (rule: FieldRule): z.ZodString =>
  z
    .string()
    .trim()
    .superRefine((text, context) => {
      const message = rule(text);
      if (message) context.addIssue({ code: 'custom', message });
    });

/** The year's range depends on the library's calendar, so the service checks it. */
export const requestDraftSchema = z.object({
  title: ruled(REQUEST_RULES.title),
  author: ruled(REQUEST_RULES.author),
  publisher: ruled(REQUEST_RULES.publisher).nullish(),
  isbn: ruled(REQUEST_RULES.isbn).nullish(),
  year: z.number().nullish(),
  note: ruled(REQUEST_RULES.note).nullish(),
});
export type RequestDraft = z.infer<typeof requestDraftSchema>;

export const purchaseRequestSchema = z
  .object({
    id: idSchema,
    memberId: idSchema,
    title: z.string(),
    author: z.string(),
    publisher: z.string(),
    isbn: z.string().nullable(),
    year: z.number().nullable(),
    note: z.string(),
    createdAt: instantSchema,
    state: z.enum(REQUEST_STATES),
    staffNote: z.string().nullable(),
  })
  .meta({ id: 'PurchaseRequest' });
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;

export const ownRequestsSchema = listOf(purchaseRequestSchema).extend({ leftThisMonth: z.number() });
export type OwnRequests = z.infer<typeof ownRequestsSchema>;

export const isbnMatchSchema = purchaseRequestSchema
  .pick({ title: true, author: true, publisher: true, year: true })
  .extend({ titleId: idSchema, held: z.boolean() });
export type IsbnMatch = z.infer<typeof isbnMatchSchema>;

export const queuedRequestSchema = purchaseRequestSchema.extend({
  memberName: z.string(),
  memberNo: z.string(),
  libraryName: z.string().nullable(),
});
export type QueuedRequest = z.infer<typeof queuedRequestSchema>;

/** `open` is every request that has neither arrived nor been rejected. */
export const requestQueueQuery = pageQuery.extend({ state: z.enum(['open', ...REQUEST_STATES]).default('open') });
export type RequestQueueQuery = z.infer<typeof requestQueueQuery>;

export const requestDecisionSchema = z.object({
  state: z.enum(REQUEST_STATES),
  staffNote: ruled(REQUEST_RULES.note).nullish(),
});
export type RequestDecision = z.infer<typeof requestDecisionSchema>;
