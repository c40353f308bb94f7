import assert from 'node:assert/strict';
import { errorReply } from '@cma/core/api/errors.ts';
import { ALL_ROUTES } from '../../src/routes/allRoutes.ts';

interface CallOptions {
  /** Sent as JSON, or as it is if it is a string. */
  body?: unknown;
  token?: string;
  signal?: AbortSignal;
}

const PATTERNS = ALL_ROUTES.map(({ endpoint }) => ({
  endpoint,
  pattern: new RegExp(`^${endpoint.method} ${endpoint.path.replace(/:\w+/g, '[^/]+')}(?:\\?|$)`),
}));

/** Calls the API. Throws if the reply is not exactly what its endpoint declares, so every test also checks that. */
export async function callApi(url: string, method: string, path: string, { body, token, signal }: CallOptions = {}) {
  const response = await fetch(`${url}/api${path}`, {
    method,
    signal,
    body: typeof body === 'string' ? body : JSON.stringify(body),
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
  });
  const text = await response.text();
  const reply = { status: response.status, ok: response.ok, text, body: JSON.parse(text) };
  const declared = PATTERNS.find(({ pattern }) => pattern.test(`${method} ${path}`))?.endpoint.reply;
  if (reply.status !== 202) assert.deepEqual((reply.ok ? declared : errorReply)?.parse(reply.body), reply.body);
  return reply;
}
type Reply = Awaited<ReturnType<typeof callApi>>;

/** `'201'`, or for a refusal `'402 free_limit'`. */
export const outcome = ({ status, body }: Reply) => [status, body.error?.code].filter(Boolean).join(' ');
