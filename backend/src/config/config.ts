import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error.ts';
import { capDefaults, capVariable, settingsSchema, wholeNumber } from './settings.ts';
import type { Caps, Settings } from './settings.ts';
import { smsConfig, smsConflicts, type SmsConfig } from './sms-settings.ts';

export interface S3Config {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Config {
  port: number;
  /** Unset means every interface. */
  host?: string;
  /** Has no trailing slash. */
  publicUrl: string;
  dataDir: string;
  databaseUrl?: string;
  /** Set once `databaseUrl` has been filled in with the embedded database's. */
  isDatabaseEmbedded?: boolean;
  serverSecret?: string;
  /** Unset means that texts are printed on the console. */
  sms?: SmsConfig;
  trustProxy: boolean | number | string;
  /** PUBLIC_URL is https, which takes a proxy, and TRUST_PROXY is not set at all. */
  isProxyUndeclared: boolean;
  logLevel: Settings['LOG_LEVEL'];
  operatorContact?: string;
  /** The phone app that may open this server's links. */
  phoneApp: { id: string; appleTeamId?: string; androidCertificates?: string[] };
  journalDir: string;
  backupPassphrase?: string;
  s3?: S3Config;
  caps: Caps;
}

export type ConnectedConfig = Config & { databaseUrl: string };

type Variables = Record<string, string>;

const S3_VARIABLES = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];
const capsSchema = z.object(
  Object.fromEntries(
    Object.entries(capDefaults).map(([cap, value]) => [capVariable(cap), wholeNumber(1e9).default(value)]),
  ),
);

export function loadConfig(env: NodeJS.ProcessEnv): Config {
  const variables = filledVariables(env);
  const settings = settingsSchema.safeParse(variables);
  const caps = capsSchema.safeParse(variables);
  const problems = [...(settings.error?.issues ?? []), ...(caps.error?.issues ?? [])]
    .map((issue) => `${issue.path.join('.')} ${issue.message}`)
    .concat(conflicts(variables));
  if (!settings.success || !caps.success || problems.length > 0) {
    throw new OperatorError(['Bad settings:', ...problems].join('\n  '));
  }

  const { data } = settings;
  return {
    port: data.PORT,
    host: data.HOST,
    publicUrl: data.PUBLIC_URL ?? `http://${reachableHost(data.HOST)}:${data.PORT}`,
    dataDir: path.resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    serverSecret: data.SERVER_SECRET,
    sms: smsConfig(data),
    trustProxy: data.TRUST_PROXY,
    isProxyUndeclared: !!data.PUBLIC_URL?.startsWith('https:') && !variables.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
    operatorContact: data.OPERATOR_CONTACT,
    phoneApp: {
      id: data.APP_ID,
      appleTeamId: data.APPLE_TEAM_ID,
      androidCertificates: data.ANDROID_CERT_SHA256,
    },
    journalDir: path.resolve(data.JOURNAL_DIR ?? path.join(data.DATA_DIR, 'journal')),
    backupPassphrase: data.BACKUP_PASSPHRASE,
    s3: s3Config(data),
    caps: Object.fromEntries(
      Object.keys(capDefaults).map((cap) => [cap, caps.data[capVariable(cap)]]),
    ) as Caps,
  };
}

/** `NAME=` in a settings file means the same as leaving the line out. */
function filledVariables(env: NodeJS.ProcessEnv): Variables {
  const trimmed = Object.entries(env).map(([name, value]) => [name, value?.trim() ?? ''] as const);
  return Object.fromEntries(trimmed.filter(([, value]) => value !== ''));
}

function conflicts(variables: Variables): string[] {
  const problems = smsConflicts(variables);
  if (S3_VARIABLES.some((name) => variables[name])) {
    problems.push(
      ...S3_VARIABLES.filter((name) => !variables[name]).map((name) => `${name} is needed for S3`),
    );
  }
  return problems;
}

function s3Config(settings: Settings): S3Config | undefined {
  const { S3_ENDPOINT: endpoint, S3_BUCKET: bucket, S3_REGION: region } = settings;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  if (!endpoint || !bucket || !accessKeyId || !secretAccessKey) return undefined;
  return { endpoint: endpoint.replace(/\/+$/, ''), bucket, region, accessKeyId, secretAccessKey };
}

/** The address by which a phone on the same network finds this machine. */
function reachableHost(host: string | undefined): string {
  if (host && host !== '0.0.0.0' && host !== '::') return host.includes(':') ? `[${host}]` : host;
  const addresses = Object.values(networkInterfaces()).flatMap((list) => list ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}
