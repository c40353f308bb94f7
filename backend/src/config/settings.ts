import envPaths from 'env-paths';
import { z } from 'zod';
import type { ModelSettings } from '../services/ai/model.ts';
import { hostOf, isLoopback, isPublic } from './hosts.ts';

const oneOf = <const Choices extends readonly string[]>(choices: Choices) =>
  z.enum(choices, `must be one of: ${choices.join(', ')}`);

function whole(min: number, max: number) {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

const SECONDS = 'must be a number of seconds, above 0 and up to 86400';
const seconds = z.coerce.number(SECONDS).positive(SECONDS).max(86_400, SECONDS);

const address = (scheme: RegExp, example: string) =>
  z.string().refine((text) => scheme.test(text) && URL.canParse(text), `must be an address such as ${example}`);

const hasPublicUrl = ({ PUBLIC_URL: url }: { PUBLIC_URL?: string }) => url !== undefined && isPublic(hostOf(url));

const variables = z
  .object({
    NODE_ENV: z.string().optional(),
    PORT: whole(0, 65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    TRUST_PROXY: whole(0, 10).optional(),
    DATA_DIR: z.string().default(() => envPaths('cma-study-planner', { suffix: '' }).data),
    DATABASE_URL: address(/^postgres(ql)?:\/\//, 'postgres://user:password@host/database').optional(),
    AI_BASE_URL: address(/^https?:\/\//, 'http://127.0.0.1:8080/v1').optional(),
    AI_MODEL: z.string().optional(),
    AI_API_KEY: z.string().optional(),
    AI_TIMEOUT_S: seconds.default(60),
    AI_DEADLINE_S: seconds.default(600),
    AI_PARALLEL: whole(1, 256).default(4),
    AI_REASONING_TOKENS: whole(0, 100_000).default(2000),
    AUTH: oneOf(['code', 'stand-in']).default('code'),
    SMTP_URL: address(/^smtps?:\/\//, 'smtps://user:password@host').optional(),
    MAIL_FROM: z.string().regex(/@/, 'must be a sender such as CMA Planner <codes@example.com>').optional(),
    PUBLIC_URL: address(/^https?:\/\//, 'https://study.example.com').optional(),
    OIDC_ISSUER: address(
      /^https:\/\/|^http:\/\/(?:localhost|127\.0\.0\.1)(?::\d+)?(?:\/|$)/,
      'https://id.example.com',
    ).optional(),
    OIDC_CLIENT_ID: z.string().optional(),
    OIDC_CLIENT_SECRET: z.string().optional(),
    OIDC_NAME: z.string().optional(),
    SENTRY_DSN: address(/^https?:\/\/\w+@.+\/\d+$/, 'https://key@sentry.example.com/1').optional(),
    BILLING: oneOf(['local', 'off']).optional(),
    RATE_LIMITS: oneOf(['on', 'off']).default('on'),
    LOG_LEVEL: oneOf(['silent', 'error', 'warn', 'info', 'debug']).optional(),
  })
  .superRefine((env, check) => {
    const needs = (name: keyof typeof env, when: string) => {
      if (!env[name]) check.addIssue({ code: 'custom', path: [name], message: `must be set ${when}` });
    };
    if (env.AI_BASE_URL) needs('AI_MODEL', 'with AI_BASE_URL');
    if (env.AI_MODEL) needs('AI_BASE_URL', 'with AI_MODEL');
    if (env.NODE_ENV === 'production') needs('SMTP_URL', 'in production');
    const mailLeaves = env.SMTP_URL && (env.NODE_ENV === 'production' || !isLoopback(hostOf(env.SMTP_URL)));
    if (mailLeaves && !hasPublicUrl(env))
      needs('MAIL_FROM', 'with SMTP_URL, unless PUBLIC_URL gives a domain to send from');
    if (env.OIDC_ISSUER) for (const name of ['OIDC_CLIENT_ID', 'PUBLIC_URL'] as const) needs(name, 'with OIDC_ISSUER');
    if (env.OIDC_CLIENT_ID) needs('OIDC_ISSUER', 'with OIDC_CLIENT_ID');
  });

function modelOf(env: z.output<typeof variables>): ModelSettings | null {
  if (!env.AI_BASE_URL || !env.AI_MODEL) return null;
  return {
    baseUrl: env.AI_BASE_URL,
    model: env.AI_MODEL,
    apiKey: env.AI_API_KEY,
    timeoutMs: Math.ceil(env.AI_TIMEOUT_S * 1000),
    deadlineMs: Math.ceil(env.AI_DEADLINE_S * 1000),
    parallel: env.AI_PARALLEL,
    reasoningTokens: env.AI_REASONING_TOKENS,
  };
}

function oidcOf(env: z.output<typeof variables>) {
  const {
    OIDC_ISSUER: issuer,
    OIDC_CLIENT_ID: clientId,
    OIDC_CLIENT_SECRET: clientSecret,
    PUBLIC_URL: publicUrl,
  } = env;
  if (!issuer || !clientId || !publicUrl) return null;
  return { issuer, clientId, clientSecret, publicUrl, name: env.OIDC_NAME ?? new URL(issuer).hostname };
}

const settings = variables.transform((env) => {
  const production = env.NODE_ENV === 'production' || hasPublicUrl(env) || isPublic(env.HOST) || !!env.TRUST_PROXY;
  return {
    production,
    port: env.PORT,
    host: env.HOST,
    proxies: env.TRUST_PROXY ?? ('loopback' as const),
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL ?? null,
    model: modelOf(env),
    auth: env.AUTH,
    smtpUrl: env.SMTP_URL ?? null,
    mailFrom: env.MAIL_FROM ?? `CMA Planner <no-reply@${new URL(env.PUBLIC_URL ?? 'http://localhost').hostname}>`,
    oidc: oidcOf(env),
    sentryDsn: env.SENTRY_DSN ?? null,
    billing: env.BILLING ?? (production ? 'off' : 'local'),
    rateLimits: env.RATE_LIMITS === 'on',
    logLevel: env.LOG_LEVEL ?? (production ? 'info' : 'warn'),
  };
});

export type Settings = z.output<typeof settings>;

/** A blank variable counts as unset. The error names each bad setting but never its value, which may hold a password. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settings.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('\n'));
}
