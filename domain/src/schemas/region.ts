import { z } from 'zod';

export const regionInfoSchema = z.object({
  name: z.string(),
  timeZone: z.string(),
  /** Where members consent, from a computer. */
  consentUrl: z.string(),
  demo: z.boolean(),
});
export type RegionInfo = z.infer<typeof regionInfoSchema>;
