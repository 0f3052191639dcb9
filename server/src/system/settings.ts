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
  /** The phone apps that may use this server's passkeys. */
  phoneApps: { iosAppIds: string[]; androidPackage?: string; androidCertificates: string[] };
  demo: boolean;
}

const commaList = (item: z.ZodString): z.ZodType<string[]> =>
  z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(item))
    .default([]);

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
  TRUSTED_PROXIES: commaList(z.string()),
  IOS_APP_IDS: commaList(z.string().regex(/^\w{10}\.[\w.-]+$/, 'must be a team id, a dot and a bundle id')),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: commaList(
    z.string().regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be a fingerprint as keytool prints it'),
  ),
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
    trustedProxies: env.TRUSTED_PROXIES,
    phoneApps: {
      iosAppIds: env.IOS_APP_IDS,
      androidPackage: env.ANDROID_PACKAGE,
      androidCertificates: env.ANDROID_CERT_SHA256,
    },
    demo: false,
  };
}
