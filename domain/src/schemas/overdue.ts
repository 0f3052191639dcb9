import { z } from 'zod';
import { idSchema } from './common';

export const overdueLoanSchema = z.object({
  id: idSchema,
  title: z.string(),
  barcode: z.string(),
  memberName: z.string(),
  memberNo: z.string(),
  /** The lending library's calendar day. */
  dueDate: z.iso.date(),
  daysLate: z.number(),
});
export type OverdueLoan = z.infer<typeof overdueLoanSchema>;
