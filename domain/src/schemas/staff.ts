import { z } from 'zod';
import { idSchema, instantSchema, pageOf, pageQuery } from './common';
import { newPasswordSchema, passwordSchema, requiredLine } from './member';

const usernameSchema = requiredLine('A user name', 64);

export const staffCredentialsSchema = z.object({ username: usernameSchema, password: passwordSchema });
export type StaffCredentials = z.infer<typeof staffCredentialsSchema>;

export const staffDutiesSchema = z.object({
  role: z.enum(['librarian', 'admin']),
  /** A librarian's own libraries. An administrator works at all of them. */
  libraryIds: z.array(idSchema).max(5000).default([]),
});
export type StaffDuties = z.infer<typeof staffDutiesSchema>;

export const staffAccountSchema = staffDutiesSchema
  .extend({ id: idSchema, username: z.string() })
  .meta({ id: 'StaffAccount' });
export type StaffAccount = z.infer<typeof staffAccountSchema>;

export const newStaffSchema = staffDutiesSchema.extend({ username: usernameSchema, password: newPasswordSchema });
export type NewStaff = z.infer<typeof newStaffSchema>;

export const textQuery = pageQuery.extend({ q: z.string().trim().max(200).default('') });

export const auditQuery = textQuery.extend({ until: z.iso.date().optional() });
export type AuditQuery = z.infer<typeof auditQuery>;

export const auditEntrySchema = z.object({
  id: idSchema,
  at: instantSchema,
  staffName: z.string(),
  action: z.string(),
  subject: z.string(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

/** A long log is not counted to its end: `more` says that there are entries beyond `total`. */
export const auditPageSchema = pageOf(auditEntrySchema).extend({ more: z.boolean() });
export type AuditPage = z.infer<typeof auditPageSchema>;
