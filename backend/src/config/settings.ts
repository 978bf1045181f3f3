import express from 'express';
import { z } from 'zod';
import { smsSettings, webUrl } from './sms-settings.ts';

export const capDefaults = {
  codesPerNumberPerDay: 10,
  codesPerAddressPerHour: 1000,
  verifiesPerAddressPerHour: 3000,
  /** These three are all that a server with no families sends. Each grows as families join: see docs/texts.md. */
  codesPerDay: 750,
  reservedCodesPerDay: 250,
  commonTextsPerDay: 1000,
  invitationTextsPerTeacherPerDay: 5000,
  invitationTextsPerRecipientPerDay: 10,
  invitationTextsPerDay: Infinity,
  followUpTextsPerDay: Infinity,
  urgentNoticesPerClassPerDay: 3,
  followUpGapHours: 3,
  requestsPerParentPerDay: 100,
  /** Sign-up is open to any number, so this bounds one account's share of the storage. */
  uploadMegabytesPerUserPerDay: 20_000,
  /** The same, for what an account adds to the database and the journal. */
  writtenMegabytesPerUserPerDay: 50,
};
export type Caps = typeof capDefaults;

/** `codesPerDay` is set by `CODES_PER_DAY`. */
export const capVariable = (cap: string): string => cap.replace(/[A-Z]/g, '_$&').toUpperCase();

export function wholeNumber(max: number): z.ZodType<number, string> {
  const message = `must be a whole number from 0 to ${max}`;
  return z.string().regex(/^\d+$/, message).transform(Number).pipe(z.number().max(max, message));
}

const origin = webUrl
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, 'must have no path, such as https://notices.example.org')
  .transform((url) => url.origin);

const trustProxy = z
  .string()
  .transform((text): boolean | number | string => {
    if (/^(true|on)$/i.test(text)) return true;
    if (/^(false|off)$/i.test(text)) return false;
    return /^\d+$/.test(text) ? Number(text) : text;
  })
  .refine((value) => {
    try {
      return Boolean(express().set('trust proxy', value));
    } catch {
      return false;
    }
  }, 'must be a number of proxies, "loopback", or a list of addresses');

const certificateFingerprints = z
  .string()
  .transform((list) => list.toUpperCase().split(/[\s,]+/))
  .refine(
    (prints) => prints.every((print) => /^[\dA-F]{2}(?::[\dA-F]{2}){31}$/.test(print)),
    'must be SHA-256 fingerprints, such as 14:6D:E9:…, with commas between them',
  );

const logLevels = ['silent', 'fatal', 'error', 'warn', 'info', 'debug'] as const;

export const settingsSchema = z.object({
  PORT: wholeNumber(65_535).default(3000),
  HOST: z.string().optional(),
  PUBLIC_URL: origin.optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgresql://')
    // The host may be left empty, for a socket.
    .refine((url) => URL.canParse(url.replace('@/', '@host/')), 'is not a URL; percent-encode the password')
    .optional(),
  SERVER_SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
  ...smsSettings.shape,
  TRUST_PROXY: trustProxy.default(false),
  LOG_LEVEL: z.enum(logLevels, `must be one of ${logLevels.join(', ')}`).default('info'),
  OPERATOR_CONTACT: z.string().optional(),
  APP_ID: z.string().default('kr.schoolfamily.app'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'must be ten capital letters and digits')
    .optional(),
  ANDROID_CERT_SHA256: certificateFingerprints.optional(),
  // Hangul typed on a Mac and on Linux can differ in form.
  BACKUP_PASSPHRASE: z.string().normalize().optional(),
  JOURNAL_DIR: z.string().optional(),
  S3_ENDPOINT: webUrl.optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});
export type Settings = z.infer<typeof settingsSchema>;
