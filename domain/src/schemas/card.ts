import { z } from 'zod';
import { instantSchema } from './common';

export const cardTokenSchema = z.object({ cardToken: z.string(), cardTokenExpiresAt: instantSchema });
export type CardToken = z.infer<typeof cardTokenSchema>;
