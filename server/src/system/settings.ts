import { resolve } from 'node:path';
import { invalid } from '@library/domain/errors';
import { IANAZone } from 'luxon';
import { z } from 'zod';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  /** Absent for the embedded database. */
  databaseUrl?: string;
  /** The region's time zone until staff choose one. */
  timeZone: string;
  /** The address that members use, without a closing slash. */
  publicUrl: string;
  /** Addresses or ranges of the proxies whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  demo: boolean;
}

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z.string().optional(),
  TIME_ZONE: z
    .string()
    .refine((zone) => IANAZone.isValidZone(zone), 'must be a time zone such as Europe/London')
    .default(Intl.DateTimeFormat().resolvedOptions().timeZone),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  TRUSTED_PROXIES: z.string().optional(),
});

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = environmentSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, set]) => set)));
  if (!parsed.success) {
    throw invalid(parsed.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'));
  }
  const env = parsed.data;
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    timeZone: env.TIME_ZONE,
    publicUrl: new URL(env.PUBLIC_URL ?? `http://localhost:${env.PORT}`).origin,
    trustedProxies: env.TRUSTED_PROXIES?.split(',').map((proxy) => proxy.trim()) ?? [],
    demo: false,
  };
}
