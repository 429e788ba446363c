import { dirname, resolve } from 'node:path';

import { type CityContact, emailSchema, type MapTiles, type Position, prijedor } from '@recycling/contract';
import * as z from 'zod';

/** How many nightly copies stay in `backupDir`. */
export const keptBackups = 7;

export interface Settings {
  host: string;
  port: number;
  databaseUrl: string;
  /** Null where the server makes no backups: when they are off, and on PostgreSQL. */
  backupDir: string | null;
  smtpUrl: string | undefined;
  mailFrom: string | undefined;
  trustProxy: string | number | false;
  cityCenter: Position;
  cityTimeZone: string;
  mapTiles: MapTiles | null;
  rateLimitFactor: number;
  contact: CityContact;
  weeklyCodeLimit: number;
}

const positionSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?, *-?\d+(\.\d+)?$/, 'must be a latitude and a longitude, such as 44.9808,16.7133')
  .transform((text) => {
    const [lat, lon] = text.split(',').map(Number);
    return { lat, lon };
  })
  .pipe(z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) }));

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const trustProxySchema = z
  .string()
  .refine((text) => text !== 'true', "must name the proxy's addresses or count its hops: true would trust any caller")
  .transform((text) => (/^\d+$/.test(text) ? Number(text) : text !== 'false' && text));

// This URL is sent to every browser, so it must not contain a password.
const tilesUrlSchema = z.string().refine(
  (url) =>
    /^https?:\/\/[\w.:-]+\/\S+$/.test(url) &&
    URL.canParse(url) &&
    url
      .match(/\{.*?\}/g)
      ?.sort()
      .join('') === '{x}{y}{z}',
  'must look like https://tiles.example/{z}/{x}/{y}.png',
);

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65535).default(3001),
  DATABASE_URL: z.string().default('data/recycling-rewards.sqlite'),
  BACKUP_DIR: z.string().optional(),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error: 'must look like smtp://user:password@host:587, with the password percent-encoded',
    })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  TRUST_PROXY: trustProxySchema.default('loopback'),
  CITY_CENTER: positionSchema.default(prijedor),
  CITY_TIME_ZONE: z.string().refine(isTimeZone, 'must be a zone such as Europe/Sarajevo').default('Europe/Sarajevo'),
  MAP_TILES_URL: tilesUrlSchema.optional(),
  MAP_ATTRIBUTION: z.string().default(''),
  WEEKLY_CODE_LIMIT: z.coerce.number('must be a number').int().positive().default(25),
  OPERATOR_NAME: z.string().optional(),
  SUPPORT_EMAIL: emailSchema.optional(),
  SUPPORT_PHONE: z.string().optional(),
  RATE_LIMIT_FACTOR: z.coerce.number('must be a number').positive().default(1),
});

export const isFilePath = (databaseUrl: string): boolean => !/^\w+:\/\//.test(databaseUrl);

function chooseBackupDir(databaseUrl: string, given: string | undefined): string | null {
  if (!isFilePath(databaseUrl) || given?.toLowerCase() === 'off') return null;
  return given ? resolve(given) : resolve(dirname(databaseUrl), 'backups');
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(error.issues.map((issue) => `${issue.path.join(' ')}: ${issue.message}`).join('; '));
  }
  return {
    host: data.HOST,
    port: data.PORT,
    databaseUrl: data.DATABASE_URL,
    backupDir: chooseBackupDir(data.DATABASE_URL, data.BACKUP_DIR),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    trustProxy: data.TRUST_PROXY,
    cityCenter: data.CITY_CENTER,
    cityTimeZone: data.CITY_TIME_ZONE,
    mapTiles: data.MAP_TILES_URL ? { url: data.MAP_TILES_URL, attribution: data.MAP_ATTRIBUTION } : null,
    rateLimitFactor: data.RATE_LIMIT_FACTOR,
    contact: { name: data.OPERATOR_NAME ?? null, email: data.SUPPORT_EMAIL ?? null, phone: data.SUPPORT_PHONE ?? null },
    weeklyCodeLimit: data.WEEKLY_CODE_LIMIT,
  };
}
