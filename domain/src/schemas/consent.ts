import { z } from 'zod';
import { instantSchema } from './common';
import { credentialsSchema } from './member';

export const consentNoticeSchema = z.object({
  version: z.number(),
  text: z.string(),
  publishedAt: instantSchema.nullable(),
});
export type ConsentNotice = z.infer<typeof consentNoticeSchema>;

export const noticeTextSchema = z.object({
  text: z.string().trim().min(1, 'The notice cannot be empty.').max(50_000, 'A notice has at most 50,000 characters.'),
});

/** `noticeVersion` is null for consent given elsewhere, which an import reported. */
export const consentDecisionSchema = z.object({
  at: instantSchema,
  given: z.boolean(),
  noticeVersion: z.number().nullable(),
});
export type ConsentDecision = z.infer<typeof consentDecisionSchema>;

export const consentStandingSchema = z.object({
  name: z.string(),
  consentGiven: z.boolean(),
  /** Newest first. */
  decisions: z.array(consentDecisionSchema),
  notice: consentNoticeSchema,
});
export type ConsentStanding = z.infer<typeof consentStandingSchema>;

/** `noticeVersion` is the wording that the member was shown. */
export const consentChoiceSchema = credentialsSchema.extend({ given: z.boolean(), noticeVersion: z.number().int() });
export type ConsentChoice = z.infer<typeof consentChoiceSchema>;
