import { z } from 'zod';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, PASSWORD_RULE } from '../passwords';
import { idSchema, instantSchema } from './common';

export const memberStatusSchema = z.enum(['active', 'suspended']);

export const memberSchema = z
  .object({
    id: idSchema,
    memberNo: z.string(),
    name: z.string(),
    homeLibraryId: idSchema.nullable(),
    consentGiven: z.boolean(),
    cardToken: z.string().nullable(),
    cardTokenExpiresAt: instantSchema.nullable(),
    status: memberStatusSchema,
  })
  .meta({ id: 'Member' });
export type Member = z.infer<typeof memberSchema>;

export const passwordSchema = z
  .string()
  .min(1, 'A password is required.')
  .max(MAX_PASSWORD_LENGTH, `A password has at most ${MAX_PASSWORD_LENGTH} characters.`);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH, PASSWORD_RULE).pipe(passwordSchema);

export const passwordChangeSchema = z.object({ password: passwordSchema, newPassword: newPasswordSchema });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

/** One line of text that has to be filled in. `what` starts its messages. */
export const requiredLine = (what: string, most: number): z.ZodString =>
  z
    .string()
    .trim()
    .normalize()
    .min(1, `${what} is required.`)
    .max(most, `${what} has at most ${most} characters.`)
    .regex(/^\P{Cc}*$/u, `${what} must be one line of text.`);

export const memberNoSchema = requiredLine('A member ID', 64);

export const credentialsSchema = z.object({
  memberNo: memberNoSchema,
  password: passwordSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const sessionSchema = z.object({ token: z.string(), member: memberSchema });
export type Session = z.infer<typeof sessionSchema>;
