import type { Endpoint, ReplyOf, RequestOf } from '@cma/core/api/endpoint.ts';
import { errorReply } from '@cma/core/api/errors.ts';
import { z } from 'zod';
import { ApiFailure } from './failure.ts';

export type Api = <E extends Endpoint>(endpoint: E, request: RequestOf<E>, timeoutMs?: number) => Promise<ReplyOf<E>>;

interface Connection {
  serverUrl: string;
  token?: string;
  /** Sees each reply that is a failure before the caller does. */
  onFailure?: (endpoint: Endpoint, failure: ApiFailure) => void;
  /** The platform's own, unless given. */
  send?: typeof fetch;
}

const DEFAULT_TIMEOUT_MS = 15_000;
/** For a call that waits on the model. Phones and proxies cut a silent connection after about a minute, and asking again with the same id costs nothing. */
export const MODEL_WAIT_MS = 45_000;

const urlParts = z.record(z.string(), z.unknown()).default({});
const requestParts = z.object({ params: urlParts, query: urlParts, body: z.unknown().optional() });

function pathOf({ path }: Endpoint, { params, query }: z.output<typeof requestParts>): string {
  const given = Object.entries(query).flatMap(([name, value]) => (value === undefined ? [] : [[name, String(value)]]));
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
  return given.length ? `${filled}?${new URLSearchParams(given)}` : filled;
}

/** Calls the API as one account, or as nobody. Every failure is an `ApiFailure`. */
export function createApi({ serverUrl, token, onFailure, send = (...args) => fetch(...args) }: Connection): Api {
  async function exchange(endpoint: Endpoint, request: unknown, timeoutMs: number) {
    const parts = requestParts.parse(request);
    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(), timeoutMs);
    try {
      const response = await send(`${serverUrl}/api${pathOf(endpoint, parts)}`, {
        method: endpoint.method,
        headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
        body: JSON.stringify(parts.body),
        signal: limit.signal,
      });
      const json: unknown = await response.json();
      return { status: response.status, json };
    } catch {
      // A page from a proxy or a Wi-Fi portal ends here too, so it is never taken for our server's refusal.
      throw new ApiFailure(0, limit.signal.aborted ? 'slow' : 'unreachable', 'No reply from the server');
    } finally {
      clearTimeout(timer);
    }
  }

  return async <E extends Endpoint>(endpoint: E, request: RequestOf<E>, timeoutMs = DEFAULT_TIMEOUT_MS) => {
    const { status, json } = await exchange(endpoint, request, timeoutMs);
    if (status < 400) {
      const reply = z.safeParse<E['reply']>(endpoint.reply, json);
      if (reply.success) return reply.data;
    }
    const error = errorReply.safeParse(json).data?.error;
    const failure = error
      ? new ApiFailure(status, error.code, error.message, error.field)
      : new ApiFailure(0, 'unreadable', 'The reply was not understood');
    onFailure?.(endpoint, failure);
    throw failure;
  };
}
