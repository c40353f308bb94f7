import { expect, test } from 'vitest';
import { readSettings } from '../../src/config/settings.ts';

test('the defaults are loopback, no model and no stand-in, and a blank counts as unset', () => {
  expect(readSettings({ PORT: ' ', AI_BASE_URL: '' })).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    model: null,
    databaseUrl: null,
    auth: 'code',
    billing: 'local',
    rateLimits: true,
    logLevel: 'warn',
  });
});

test('the model is read with its times in milliseconds', () => {
  const { model } = readSettings({ AI_BASE_URL: 'http://127.0.0.1:8080/v1', AI_MODEL: 'm', AI_TIMEOUT_S: '0.5' });
  expect(model).toEqual({
    baseUrl: 'http://127.0.0.1:8080/v1',
    model: 'm',
    timeoutMs: 500,
    deadlineMs: 600_000,
    parallel: 4,
    reasoningTokens: 2000,
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535'],
  [{ PORT: '70000' }, 'PORT must be'],
  [{ AUTH: 'none' }, 'AUTH must be one of: code, stand-in'],
  [{ AI_BASE_URL: 'localhost:8080', AI_MODEL: 'm' }, 'AI_BASE_URL must be an address'],
  [{ AI_BASE_URL: 'http://127.0.0.1:8080/v1' }, 'AI_MODEL must be set with AI_BASE_URL'],
  [{ AI_MODEL: 'm' }, 'AI_BASE_URL must be set with AI_MODEL'],
  [{ AI_DEADLINE_S: '0' }, 'AI_DEADLINE_S must be'],
  [{ NODE_ENV: 'production' }, 'SMTP_URL must be set in production'],
])('%o is refused by name', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

test('a bad address is not echoed, since it may hold a password', () => {
  expect(() => readSettings({ DATABASE_URL: 'mysql://me:hunter2@db/app' })).toThrow(/^DATABASE_URL(?!.*hunter2)/);
});

test('billing is off in production unless it is asked for', () => {
  const production = { NODE_ENV: 'production', SMTP_URL: 'smtp://127.0.0.1:2525', MAIL_FROM: 'codes@example.com' };
  expect(readSettings(production).billing).toBe('off');
  expect(readSettings({ ...production, BILLING: 'local' }).billing).toBe('local');
});
