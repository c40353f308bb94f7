import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { email } from './fields.ts';

export const credentials = z.object({ token: z.string(), accountId: z.string() });
export type Credentials = z.infer<typeof credentials>;

/** Where a provider's reply is sent on to, when sign-in began in the phone app. */
export const APP_RETURN_URL = 'cmaplanner://sign-in';
/** On our server: the one redirect address that the operator registers with the provider. */
export const SOCIAL_CALLBACK_PATH = '/sign-in/callback';

const SIX_DIGITS = 'Enter the six digits from the email';
/** As people paste it: `123 456` and `123-456` count. An email that has been sent many codes gets ones of twelve digits. */
const code = z
  .string(SIX_DIGITS)
  .max(100, { error: SIX_DIGITS, abort: true })
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^(?:\d{6}){1,2}$/, SIX_DIGITS);

const open = { access: 'public', method: 'POST' } as const;

export const signInApi = {
  serverInfo: {
    ...open,
    method: 'GET',
    path: '/server',
    summary: 'Tell what this server offers an app before sign-in',
    reply: z.object({
      socialProvider: z.string().nullable(),
      mailsCodes: z.boolean(),
      sentryDsn: z.string().nullable(),
    }),
  },
  byEmail: {
    ...open,
    path: '/auth/email',
    summary: 'Send a sign-in code, with status 202. The local stand-in gives a token at once instead',
    body: z.object({ email }),
    reply: credentials.partial(),
  },
  byCode: {
    ...open,
    path: '/auth/code',
    summary: 'Exchange an emailed code for a token',
    body: z.object({ email, code }),
    reply: credentials,
  },
  startSocial: {
    ...open,
    path: '/auth/social/start',
    summary: "Get the provider's sign-in page, and a secret that the app keeps until it returns",
    body: z.object({ from: z.enum(['app', 'web']) }),
    reply: z.object({ url: z.string(), secret: z.string() }),
  },
  finishSocial: {
    ...open,
    path: '/auth/social/finish',
    summary: "Exchange the query of the provider's redirect, with the secret, for a token",
    body: z.object({ query: z.string().max(8000), secret: z.string().max(200) }),
    reply: credentials,
  },
} as const satisfies Record<string, Endpoint>;
