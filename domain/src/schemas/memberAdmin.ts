import { z } from 'zod';
import { idSchema } from './common';
import { consentDecisionSchema } from './consent';
import { memberNoSchema, memberSchema, memberStatusSchema, newPasswordSchema, requiredLine } from './member';
import { textQuery } from './staff';

export const memberListingSchema = memberSchema.omit({ cardToken: true, cardTokenExpiresAt: true });
export type MemberListing = z.infer<typeof memberListingSchema>;

export const memberFileSchema = memberListingSchema.extend({
  /** Newest first. */
  consentDecisions: z.array(consentDecisionSchema),
  passkeys: z.array(z.object({ createdAt: z.string() })),
});
export type MemberFile = z.infer<typeof memberFileSchema>;

export const memberQuery = textQuery.extend({ library: idSchema.optional(), status: memberStatusSchema.optional() });
export type MemberQuery = z.infer<typeof memberQuery>;

export const memberDetailsSchema = z.object({
  memberNo: memberNoSchema,
  name: requiredLine('A name', 120),
  homeLibraryId: idSchema.nullable().default(null),
});
export type MemberDetails = z.infer<typeof memberDetailsSchema>;

export const newMemberSchema = memberDetailsSchema.extend({ password: newPasswordSchema });
export type NewMember = z.infer<typeof newMemberSchema>;
