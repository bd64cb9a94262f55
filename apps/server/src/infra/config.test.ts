import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';

import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';

import { parseConfig, readEnvironment } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgresql:///riffcue',
  PUBLIC_URL: 'https://api.example.com/',
  STORAGE_URL: 'file:///var/lib/riffcue',
  SIGNING_SECRET: 's'.repeat(32),
};

it('applies defaults to absent and blank variables', () => {
  expect(parseConfig({ ...REQUIRED_VARIABLES, PORT: ' ', SMTP_URL: '' })).toMatchObject({
    publicUrl: 'https://api.example.com',
    host: '127.0.0.1',
    port: 4000,
    roles: ['api', 'worker', 'relay'],
    trustProxy: false,
    smtpUrl: undefined,
  });
});

it('defaults the database role to the operating system user when $USER is not set', () => {
  const { user } = pg.defaults;
  onTestFinished(() => {
    pg.defaults.user = user;
    vi.unstubAllEnvs();
  });
  pg.defaults.user = undefined;
  vi.stubEnv('PGUSER', undefined);

  expect(new pg.Client(parseConfig(REQUIRED_VARIABLES).databaseUrl).user).toBe(userInfo().username);
});

it('names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(
    /DATABASE_URL: is required\s+PUBLIC_URL: is required\s+STORAGE_URL: is required\s+SIGNING_SECRET/,
  );
});

it('requires RELAY_URL for a relay that runs apart from the API', () => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, SERVER_ROLES: 'relay' })).toThrow(
    'RELAY_URL: is required',
  );
});

it.each([
  ['DATABASE_URL', 'mysql://user:hunter2@db'],
  ['DATABASE_URL', 'postgresql://user:hunter#2@db/riffcue'],
  ['PUBLIC_URL', 'api.example.com'],
  ['STORAGE_URL', '/var/lib/riffcue'],
  ['SIGNING_SECRET', 'hunter2'],
  ['PORT', '70000'],
  ['SERVER_ROLES', 'api,web'],
  ['TRUST_PROXY', 'nginx'],
  ['RELAY_URL', 'https://relay.example.com'],
])('rejects %s=%s without printing the value', (name, value) => {
  const parseInvalidConfig = () => parseConfig({ ...REQUIRED_VARIABLES, [name]: value });
  expect(parseInvalidConfig).toThrow(`${name}: `);
  expect(parseInvalidConfig).not.toThrow(value);
});

it.each([
  ['true', true],
  ['2', 2],
  ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
])('parses TRUST_PROXY=%s', (value, expected) => {
  expect(parseConfig({ ...REQUIRED_VARIABLES, TRUST_PROXY: value }).trustProxy).toBe(expected);
});

it('reads a .env file with a BOM and CRLF, overridden by the environment', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'riffcue-config-'));
  onTestFinished(() => {
    rmSync(directory, { recursive: true });
    vi.unstubAllEnvs();
  });
  const filePath = path.join(directory, '.env');
  writeFileSync(
    filePath,
    '\ufeffFIRST_SETTING=1\r\n# comment\r\nSECOND_SETTING="a b"\r\nPORT=1\r\n',
  );
  vi.stubEnv('PORT', '2');

  const { FIRST_SETTING, SECOND_SETTING, PORT } = readEnvironment(filePath);
  expect([FIRST_SETTING, SECOND_SETTING, PORT]).toEqual(['1', 'a b', '2']);
});
