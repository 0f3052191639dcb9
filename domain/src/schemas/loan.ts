import { z } from 'zod';
import { idSchema, instantSchema } from './common';
import { titleBriefSchema } from './title';

export const loanSchema = z
  .object({
    id: idSchema,
    memberId: idSchema,
    titleId: idSchema,
    title: titleBriefSchema,
    kind: z.enum(['print', 'eresource']),
    libraryId: idSchema.nullable(),
    libraryName: z.string().nullable(),
    loanedAt: instantSchema,
    dueAt: instantSchema,
    /** The day of `dueAt` in the library's time zone. */
    dueDate: z.iso.date(),
    returnedAt: instantSchema.nullable(),
    state: z.enum(['active', 'overdue', 'returned', 'expired']),
    /** What `GET /eresources/:titleId/file` gives while an e-loan is active; null for every other loan. */
    file: z.object({ size: z.number(), unpackedSize: z.number(), md5: z.string() }).nullable(),
  })
  .meta({ id: 'Loan' });
export type Loan = z.infer<typeof loanSchema>;
