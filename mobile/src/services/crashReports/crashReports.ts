import type { Endpoint } from '@cma/core/api/endpoint.ts';
import { planApi } from '@cma/core/api/plan.ts';
import { practiceApi } from '@cma/core/api/practice.ts';
import { syncApi } from '@cma/core/api/sync.ts';
import type { ApiFailure } from '../api/failure.ts';

const SYNC_CALLS: Endpoint[] = [
  syncApi.read,
  planApi.complete,
  planApi.logSession,
  practiceApi.answer,
  practiceApi.finish,
];
/** These are part of normal use. */
const EXPECTED = ['unreachable', 'slow', 'unauthorized', 'onboarding_needed', 'answer_final'];

let report: ((what: string) => void) | undefined;
/** Failures from before Sentry was ready. The first sync can fail sooner than the server names its DSN. */
const waiting = new Set<string>();

export const crashReports = {
  /** Sentry is not even loaded until a server names a DSN. */
  async start(dsn: string) {
    const { startSentry } = await import('./sentry.ts');
    report ??= startSentry(dsn);
    waiting.forEach(report);
    waiting.clear();
  },

  noteFailure(endpoint: Endpoint, { code }: ApiFailure) {
    if (!SYNC_CALLS.includes(endpoint) || EXPECTED.includes(code)) return;
    const what = `${endpoint.method} ${endpoint.path}: ${code}`;
    if (report) report(what);
    else waiting.add(what);
  },
};
