import { isIPv4 } from 'node:net';
import path from 'node:path';
import dotenv from 'dotenv';
import * as z from 'zod';

const count = z.coerce.number().int().min(0);
const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const ORIGIN_HINT = 'Expected an address with no path, like https://fleet.example.com';
const origin = z
  .url({ protocol: /^https?$/, error: ORIGIN_HINT })
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, ORIGIN_HINT)
  .transform((url) => url.origin);
const proxy = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected loopback, uniquelocal, an IP address or a range like 10.0.0.0/8',
);
const fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'Expected 32 bytes, as AB:CD:…');

const environmentSchema = z.object({
  PORT: count.max(65_535).default(4000),
  HOST: z.union([z.ipv6(), z.hostname()], 'Expected an IP address or a host name, with no port').default('127.0.0.1'),
  PUBLIC_URL: origin.optional(),
  DATA_DIR: z.string().default('trucking-data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL')
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  SIGNIN_STAND_IN: z.stringbool().default(false),
  RATE_LIMIT_PER_MINUTE: count.min(1).default(1200),
  TRUSTED_PROXIES: list.pipe(z.array(proxy)).default(['loopback']),
  ALLOWED_ORIGINS: list.pipe(z.array(origin)).default([]),
  APPLE_APP_ID: z.string().optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: list.pipe(z.array(fingerprint)).default([]),
  SENTRY_DSN: z.url().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

const isLoopback = (host) => host === 'localhost' || host === '::1' || (isIPv4(host) && host.startsWith('127.'));

/** Adds ./.env to the environment. Passing over one that cannot be read would start a server on the wrong data. */
export function loadEnvironment() {
  const { error } = dotenv.config({ quiet: true });
  if (error && error.code !== 'ENOENT') throw new Error('The settings in .env cannot be read.', { cause: error });
  return process.env;
}

export function readSettings(environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => String(value).trim() !== ''));
  const { data: env, error } = environmentSchema.safeParse(given);
  if (error) throw new Error(`The settings are not valid.\n${z.prettifyError(error)}`);

  const publicHost = env.PUBLIC_URL ? new URL(env.PUBLIC_URL).hostname : 'localhost';
  if (env.SIGNIN_STAND_IN && !(isLoopback(env.HOST) && isLoopback(publicHost))) {
    throw new Error(
      'SIGNIN_STAND_IN lets anyone sign in as anyone, so HOST and PUBLIC_URL must be loopback addresses.',
    );
  }
  return {
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL,
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `Trucking Management <no-reply@${publicHost}>`,
    signInStandIn: env.SIGNIN_STAND_IN,
    rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
    trustedProxies: env.TRUSTED_PROXIES,
    allowedOrigins: env.ALLOWED_ORIGINS,
    appleAppId: env.APPLE_APP_ID,
    androidPackage: env.ANDROID_PACKAGE,
    androidCertificates: env.ANDROID_CERT_SHA256,
    sentryDsn: env.SENTRY_DSN,
    logLevel: env.LOG_LEVEL,
  };
}
