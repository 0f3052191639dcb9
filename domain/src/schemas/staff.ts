import { z } from 'zod';
import { idSchema, instantSchema, pageQuery } from './common';
import { newPasswordSchema, passwordSchema } from './member';

const usernameSchema = z
  .string()
  .trim()
  .min(1, 'A user name is required.')
  .max(64, 'A user name has at most 64 characters.');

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
export type TextQuery = z.infer<typeof textQuery>;

export const auditQuery = textQuery.extend({ from: z.iso.date().optional(), to: z.iso.date().optional() });
export type AuditQuery = z.infer<typeof auditQuery>;

export const auditEntrySchema = z.object({
  id: idSchema,
  at: instantSchema,
  staffName: z.string(),
  action: z.string(),
  subject: z.string(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
