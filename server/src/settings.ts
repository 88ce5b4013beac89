import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { DatabaseAddress } from './db/connection';

type Environment = Record<string, string | undefined>;

export interface Settings {
  host: string;
  port: number;
  /** With no slash at its end. When unset, it follows the port that the server gets. */
  publicUrl: string | undefined;
  dataDir: string;
  database: DatabaseAddress;
  operatorToken: string;
  /** Addresses and ranges whose X-Forwarded-* headers are believed. */
  trustedProxies: string[];
  corsOrigins: string[];
  /** Requests per minute from one address. */
  rateLimit: number;
  logLevel: string;
  webDir: string;
  /** For the settings that only one subject reads. */
  env: Environment;
}

/** Something that whoever runs the server has to put right. The message says what. */
export class SettingError extends Error {}

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const PROXY_NAMES = ['loopback', 'linklocal', 'uniquelocal'];
const ADDRESS_BITS: Record<number, number> = { 4: 32, 6: 128 };
const MIN_TOKEN_LENGTH = 8;

function refuse(name: string, expected: string): never {
  throw new SettingError(`${name} must be ${expected}.`);
}

function wholeNumber(name: string, text: string, min: number, max: number): number {
  const isValid = /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
  return isValid ? Number(text) : refuse(name, `a whole number from ${min} to ${max}`);
}

function origin(name: string, text: string): string {
  const url = URL.canParse(text) ? new URL(text) : undefined;
  return url && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`
    ? url.origin
    : refuse(name, 'an address with no path, such as https://crm.example.com');
}

function isAddressOrRange(text: string): boolean {
  const [, address = '', prefix = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  return Number(prefix) <= (ADDRESS_BITS[isIP(address)] ?? 0);
}

function proxy(text: string): string {
  return PROXY_NAMES.includes(text) || isAddressOrRange(text)
    ? text
    : refuse('TRUST_PROXY', 'a list of addresses or ranges, such as loopback or 10.0.0.0/8');
}

/** A token with a space or an accent could never be sent as a bearer token. */
function givenToken(text: string): string {
  return text.length >= MIN_TOKEN_LENGTH && /^[!-~]+$/.test(text)
    ? text
    : refuse('OPERATOR_TOKEN', `at least ${MIN_TOKEN_LENGTH} ASCII characters, with no spaces`);
}

function webFolder(path: string | undefined): string {
  // Beside the bundled command.
  if (!path) return fileURLToPath(new URL('web', import.meta.url));
  return existsSync(join(path, 'index.html'))
    ? resolve(path)
    : refuse('WEB_DIR', 'a folder that holds a build of the web app');
}

export const isPostgresUrl = (text: string): boolean => /^postgres(ql)?:\/\//.test(text);

function databaseAddress(url: string | undefined, dataDir: string): DatabaseAddress {
  if (!url) return { kind: 'file', path: join(dataDir, 'clinic-crm.sqlite') };
  if (url === 'memory') return { kind: 'memory' };
  return isPostgresUrl(url)
    ? { kind: 'postgres', url }
    : refuse('DATABASE_URL', 'a postgres:// address, "memory", or unset for SQLite');
}

function privateFolder(path: string): string {
  try {
    mkdirSync(path, { recursive: true, mode: 0o700 });
    return path;
  } catch (error) {
    return refuse('DATA_DIR', `a folder that this user can write to (${String(error)})`);
  }
}

function generatedToken(dataDir: string): string {
  const path = join(dataDir, 'operator-token');
  const stored = existsSync(path) ? readFileSync(path, 'utf8').trim() : '';
  if (stored) return stored;
  const token = randomBytes(32).toString('base64url');
  writeFileSync(path, `${token}\n`, { mode: 0o600 });
  return token;
}

const listIn = (text = '') => text.split(/[\s,]+/).filter(Boolean);

/** Also makes the data folder and, unless one is given, the operator's token. */
export function readSettings(given: Environment): Settings {
  const env: Environment = Object.fromEntries(Object.entries(given).filter(([, value]) => value));
  const { LOG_LEVEL = 'info', OPERATOR_TOKEN } = env;
  if (!LOG_LEVELS.includes(LOG_LEVEL)) refuse('LOG_LEVEL', `one of ${LOG_LEVELS.join(', ')}`);
  const dataDir = resolve(env.DATA_DIR ?? 'data');
  return {
    host: env.HOST ?? '127.0.0.1',
    port: wholeNumber('PORT', env.PORT ?? '3000', 0, 65_535),
    publicUrl: env.PUBLIC_URL && origin('PUBLIC_URL', env.PUBLIC_URL),
    database: databaseAddress(env.DATABASE_URL, dataDir),
    trustedProxies: listIn(env.TRUST_PROXY).map(proxy),
    corsOrigins: listIn(env.CORS_ORIGINS).map(each => origin('CORS_ORIGINS', each)),
    rateLimit: wholeNumber('RATE_LIMIT', env.RATE_LIMIT ?? '120000', 1, 1_000_000_000),
    logLevel: LOG_LEVEL,
    webDir: webFolder(env.WEB_DIR),
    dataDir: privateFolder(dataDir),
    operatorToken: OPERATOR_TOKEN ? givenToken(OPERATOR_TOKEN) : generatedToken(dataDir),
    env,
  };
}
