import { z } from 'zod';

/** `at` is the record's number in a MARC file, or the row's line in a CSV file. */
const remarkSchema = z.object({ at: z.number(), reason: z.string() });
export type Remark = z.infer<typeof remarkSchema>;

export const importReportSchema = z.object({
  read: z.number(),
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  rejected: z.array(remarkSchema),
  warnings: z.array(remarkSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;
