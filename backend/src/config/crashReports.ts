import { describeError } from './describeError.ts';

const SEND_TIMEOUT_MS = 2000;

/**
 * Sends Sentry what failed, with the error's type and stack. A client of its own, with no integrations, gathers
 * nothing else: no breadcrumbs, no request, and no error message, which could quote a student's text.
 */
export async function reportCrash(dsn: string | null, what: string, error: unknown): Promise<void> {
  if (!dsn) return;
  const { NodeClient, defaultStackParser, makeNodeTransport } = await import('@sentry/node');
  const client = new NodeClient({
    dsn,
    transport: makeNodeTransport,
    stackParser: defaultStackParser,
    integrations: [],
    includeServerName: false,
  });
  const { type, frames = [] } = describeError(error);
  client.captureEvent({
    level: 'error',
    exception: { values: [{ type, value: what, stacktrace: { frames: defaultStackParser(frames.join('\n')) } }] },
  });
  await client.close(SEND_TIMEOUT_MS);
}
