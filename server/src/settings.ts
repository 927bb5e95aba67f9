import { join, resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './errors';

export interface S3Settings {
  /** The bucket's address, with no slash at the end. */
  url: string;
  accessKeyId: string;
  secretAccessKey: string;
  region: string;
}

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  /** PostgreSQL. Without it the database is a SQLite file in `dataDir`. */
  databaseUrl?: string;
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom: string;
  /** The most emails of reminders and Activity in a day. Codes and the operator's own mail are not counted. */
  mailPerDay: number;
  operatorContact?: string;
  /** Where new reports are announced. */
  operatorEmail?: string;
  minimumAge: number;
  /** How soon members are promised an answer to a report. Null when they are promised none. */
  reportResponseHours: number | null;
  starterVerses: boolean;
  trustedProxies: string[];
  photoDir: string;
  backupDir: string;
  s3?: S3Settings;
  logLevel: string;
  /** Keeps the database in memory and accepts any password. No variable sets it: only the `stand-in` command does. */
  standIn?: true;
}

const address = (protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> =>
  z.url({ protocol, hostname: /./, error: `must be an address such as ${example}` }).optional();

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  const rule = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(rule).int(rule).min(min, rule).max(max, rule);
}

const emailAddress = z.email({ pattern: z.regexes.html5Email, error: 'must be an email address' });

const PROXY_RULE = 'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8';

export const environmentSchema = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  // Not parsed as a URL: the form that names a socket folder has no host.
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@localhost/social')
    .optional(),
  PUBLIC_URL: address(/^https?$/, 'https://men.example.org'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: emailAddress.optional(),
  MAIL_PER_DAY: wholeNumber(1, 1_000_000).default(400),
  OPERATOR_CONTACT: z.string().max(200, 'must be at most 200 characters').optional(),
  OPERATOR_EMAIL: emailAddress.optional(),
  MINIMUM_AGE: wholeNumber(13, 99).default(16),
  REPORT_RESPONSE_HOURS: wholeNumber(1, 720).optional(),
  STARTER_VERSES: z.stringbool('must be on or off').default(true),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], PROXY_RULE)))
    .default([]),
  PHOTO_DIR: z.string().optional(),
  BACKUP_DIR: z.string().optional(),
  S3_URL: address(/^https?$/, 'https://s3.example.org/bucket'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
});

function readS3(env: z.infer<typeof environmentSchema>): S3Settings | undefined {
  const { S3_URL: url, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = env;
  if (!url && !accessKeyId && !secretAccessKey) return undefined;
  if (!url || !accessKeyId || !secretAccessKey)
    throw new OperatorError('S3_URL, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set together.');
  return { url: url.replace(/\/+$/, ''), accessKeyId, secretAccessKey, region: env.S3_REGION };
}

/** An empty variable counts as unset. A message never repeats a value, which may hold a password. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) throw new OperatorError(error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`)[0]);

  const dataDir = resolve(env.DATA_DIR);
  const operatorEmail = env.OPERATOR_EMAIL ?? emailAddress.safeParse(env.OPERATOR_CONTACT).data;
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir,
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `no-reply@${new URL(env.PUBLIC_URL ?? 'http://localhost').hostname}`,
    mailPerDay: env.MAIL_PER_DAY,
    operatorContact: env.OPERATOR_CONTACT ?? env.OPERATOR_EMAIL,
    operatorEmail,
    minimumAge: env.MINIMUM_AGE,
    // An answer is promised only if the operator is emailed each report, or has made the promise himself.
    reportResponseHours: env.REPORT_RESPONSE_HOURS ?? (operatorEmail && env.SMTP_URL ? 24 : null),
    starterVerses: env.STARTER_VERSES,
    trustedProxies: env.TRUST_PROXY,
    photoDir: resolve(env.PHOTO_DIR ?? join(dataDir, 'photos')),
    backupDir: resolve(env.BACKUP_DIR ?? join(dataDir, 'backups')),
    s3: readS3(env),
    logLevel: env.LOG_LEVEL,
  };
}
