import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import express from 'express';
import { z } from 'zod';

import { addDefaultRole } from './database/connect-client';
import { StartupError } from './startup-error';
import { storageUrlSchema } from './storage';

export type Environment = Record<string, string | undefined>;

const SERVER_ROLES = ['api', 'worker', 'relay'] as const;
const MIN_SIGNING_SECRET_LENGTH = 32;

const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const portSchema = z.coerce.number('must be a port number').int().min(0).max(65_535);
const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
  .transform((url) => url.replace(/\/+$/, ''));

const databaseUrlSchema = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// address')
  .transform((url, context) => {
    try {
      return addDefaultRole(url);
    } catch (error) {
      context.addIssue(`cannot be read (${String(error)}); a password must be percent-encoded`);
      return z.NEVER;
    }
  });

const trustProxySchema = z
  .string()
  .transform((text) => {
    if (text === 'true' || text === 'false') return text === 'true';
    return /^\d+$/.test(text) ? Number(text) : text;
  })
  .refine((value) => {
    try {
      express().set('trust proxy', value);
      return true;
    } catch {
      return false;
    }
  }, 'must be true, false, a hop count or a list of addresses and subnets');

const configSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(8),
    PUBLIC_URL: httpUrlSchema,
    STORAGE_URL: storageUrlSchema,
    SIGNING_SECRET: z
      .string()
      .min(MIN_SIGNING_SECRET_LENGTH, `must have ${MIN_SIGNING_SECRET_LENGTH} or more characters`),
    PORT: portSchema.default(4000),
    HOST: z.string().default('127.0.0.1'),
    SERVER_ROLES: listSchema.pipe(z.array(z.enum(SERVER_ROLES)).min(1)).default([...SERVER_ROLES]),
    TRUST_PROXY: trustProxySchema.default(false),
    LIVE_UDP_PORT: portSchema.default(4002),
    LIVE_PUBLIC_IP: z.union([z.ipv4(), z.ipv6()], 'must be an IP address').optional(),
    RELAY_URL: httpUrlSchema.optional(),
    GOOGLE_CLIENT_IDS: listSchema.default([]),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' })
      .optional(),
    MAIL_FROM: z.string().optional(),
    FFMPEG_PATH: z.string().default('ffmpeg'),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .superRefine(({ SERVER_ROLES: roles, RELAY_URL: relayUrl }, context) => {
    // Without RELAY_URL the relay takes a random port, which only its own process knows.
    const isRelayReachable = relayUrl ? /^http:/i.test(relayUrl) : roles.includes('api');
    if (!roles.includes('relay') || isRelayReachable) return;
    const message = 'must be an http:// address, since the relay role listens there without TLS';
    context.addIssue({ code: 'custom', path: ['RELAY_URL'], message });
  })
  .transform((settings) => ({
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    publicUrl: settings.PUBLIC_URL,
    storageUrl: settings.STORAGE_URL,
    signingSecret: settings.SIGNING_SECRET,
    port: settings.PORT,
    host: settings.HOST,
    roles: settings.SERVER_ROLES,
    trustProxy: settings.TRUST_PROXY,
    liveUdpPort: settings.LIVE_UDP_PORT,
    livePublicIp: settings.LIVE_PUBLIC_IP,
    relayUrl: settings.RELAY_URL,
    googleClientIds: settings.GOOGLE_CLIENT_IDS,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM ?? `Riffcue <no-reply@${new URL(settings.PUBLIC_URL).hostname}>`,
    ffmpegPath: settings.FFMPEG_PATH,
    logLevel: settings.LOG_LEVEL,
  }));

export type ServerConfig = z.output<typeof configSchema>;

/** Returns environment with trimmed values and without the variables that are blank. */
function removeBlankVariables(environment: Environment): Environment {
  return Object.fromEntries(
    Object.entries(environment).flatMap(([name, value]) =>
      value?.trim() ? [[name, value.trim()]] : [],
    ),
  );
}

/** Returns the variables of the file at filePath, if it exists, overridden by process.env. */
export function readEnvironment(filePath = '.env'): Environment {
  const fileText = existsSync(filePath) ? new TextDecoder().decode(readFileSync(filePath)) : '';
  return removeBlankVariables({ ...parseEnv(fileText), ...process.env });
}

/** Throws a StartupError that names each missing or invalid variable, never its value. */
export function parseConfig(environment: Environment): ServerConfig {
  const variables = removeBlankVariables(environment);
  const result = configSchema.safeParse(variables);
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `  ${name}: ${name in variables ? issue.message : 'is required'}`;
  });
  throw new StartupError(
    ['Correct these settings in the environment or .env:', ...lines].join('\n'),
  );
}
