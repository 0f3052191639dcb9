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

export const importKindSchema = z.enum(['catalogue', 'libraries', 'members']);
export type ImportKind = z.infer<typeof importKindSchema>;

export const importOptionsSchema = z.object({
  encoding: z.string().max(40).optional(),
  /** Each column's place in a CSV row, counted from 0, instead of the matching of headers. */
  mapping: z.record(z.string().max(40), z.number().int().min(0)).optional(),
  /** The MARC field that holds items, such as `952`, or with its subfields: `945:library=l,barcode=i,call=a`. */
  itemField: z.string().max(200).optional(),
  /** A catalogue file's branch codes, each with the code or name of the library that it stands for. */
  branches: z.record(z.string().max(200), z.string().max(200)).optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;
