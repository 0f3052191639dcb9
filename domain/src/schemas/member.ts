import { z } from 'zod';
import { idSchema, instantSchema } from './common';

export const memberSchema = z
  .object({
    id: idSchema,
    memberNo: z.string(),
    name: z.string(),
    homeLibraryId: idSchema.nullable(),
    consentGiven: z.boolean(),
    cardToken: z.string().nullable(),
    cardTokenExpiresAt: instantSchema.nullable(),
    status: z.enum(['active', 'suspended']),
  })
  .meta({ id: 'Member' });
export type Member = z.infer<typeof memberSchema>;

export const credentialsSchema = z.object({
  memberNo: z.string().trim().min(1).max(64),
  password: z.string().min(1).max(256),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const sessionSchema = z.object({ token: z.string(), member: memberSchema });
export type Session = z.infer<typeof sessionSchema>;
