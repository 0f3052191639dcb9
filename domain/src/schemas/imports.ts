import { z } from 'zod';
import { idSchema, instantSchema } from './common';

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
  /** The branch codes of a catalogue file that name no library, when there are any. */
  unknownBranches: z.array(z.string()).optional(),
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
  /** A catalogue file's branch codes, each with the code, name or `#id` of the library that it stands for. */
  branches: z.record(z.string().max(200), z.string().max(200)).optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

/** A report that lists only the first of its remarks, and counts them all. */
const digestSchema = importReportSchema.extend({ rejectedCount: z.number(), warningCount: z.number() });
export type ImportDigest = z.infer<typeof digestSchema>;

export const importSummarySchema = z.object({
  id: idSchema,
  kind: importKindSchema,
  fileName: z.string(),
  staffName: z.string(),
  createdAt: instantSchema,
  state: z.enum(['draft', 'running', 'done', 'failed', 'stopped', 'interrupted']),
  /** How much of the file has been read, from 0 to 1. */
  share: z.number(),
  report: digestSchema.pick({ read: true, rejectedCount: true }).nullable(),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

export const importJobSchema = importSummarySchema.extend({
  options: importOptionsSchema,
  report: digestSchema.nullable(),
  failure: z.string().nullable(),
  /** Whether the uploaded file is still kept, so that the import can be run again. */
  hasFile: z.boolean(),
  hasRejectedRows: z.boolean(),
});
export type ImportJob = z.infer<typeof importJobSchema>;

export const importPreviewSchema = z.object({
  format: z.enum(['csv', 'marc', 'marcxml']),
  columns: z.array(z.object({ key: z.string(), label: z.string(), required: z.boolean() })),
  /** A CSV file's own headers, and the place among them of each column. */
  headers: z.array(z.string()),
  mapping: z.record(z.string(), z.number()),
  sample: z.object({ headers: z.array(z.string()), rows: z.array(z.array(z.string())) }).optional(),
  /** What the first records would do. */
  trial: digestSchema.optional(),
  /** Why the file cannot be imported with these options. */
  problem: z.string().optional(),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;
