import { ERROR_STATUS } from '@cma/core/api/errors.ts';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { cannotSave } from '../services/health.ts';
import { isRefusal, refusal, type Refusal } from '../services/refusal.ts';

/** What Express and its body parser throw for a request that cannot be read. */
const unreadable = z.object({ status: z.int().min(400).max(499) });
/** The database is down, restarting or busy. */
const outage = z.union([
  z.object({ code: z.string().regex(/^(?:ECONN|ETIMEDOUT|EPIPE|SQLITE_BUSY|57P0|08)/) }),
  z.object({ message: z.string().regex(/^Connection terminated|^timeout exceeded|not queryable$/) }),
]);

/** The disk is full, failing or read-only. */
const failedWrite = z.object({
  code: z.string().regex(/^(?:SQLITE_(?:FULL|IOERR|READONLY|CANTOPEN)|ENOSPC|53100|58030|25006)/),
});

function explain(error: unknown, { log, health }: Context): Refusal {
  if (isRefusal(error)) return error;
  const status = unreadable.safeParse(error).data?.status;
  if (status === 413) return refusal('too_large', 'A request can be at most 1 MB');
  if (status) return refusal('invalid_input', 'The request could not be read. Send valid JSON to a valid address');
  log.error({ err: error }, 'A request failed');
  if (failedWrite.safeParse(error).success) {
    health.noteFailedWrite();
    return cannotSave();
  }
  return outage.safeParse(error).success
    ? refusal('unavailable', 'The server is busy. Try again in a moment')
    : refusal('internal', 'Something went wrong on our side. Try again');
}

export const replyWithError =
  (context: Context): ErrorRequestHandler =>
  (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { code, message, field } = explain(error, context);
    response.status(ERROR_STATUS[code]).json({ error: { code, message, field } });
  };
