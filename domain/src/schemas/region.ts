import { z } from 'zod';
import { IANAZone } from 'luxon';
import { requiredLine } from './member';

export const regionInfoSchema = z.object({
  name: z.string(),
  timeZone: z.string(),
  /** Where members consent, from a computer. */
  consentUrl: z.string(),
  demo: z.boolean(),
});
export type RegionInfo = z.infer<typeof regionInfoSchema>;

export const regionEditSchema = z.object({
  name: requiredLine('A name', 100),
  timeZone: z
    .string()
    .max(64)
    .refine((zone) => IANAZone.isValidZone(zone), 'Choose a time zone such as Europe/London.'),
});
export type RegionEdit = z.infer<typeof regionEditSchema>;
