import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit, type Store } from 'express-rate-limit';
import type { Context } from '../context.ts';
import { hitCounter, type RateRule } from '../services/hitCounter.ts';
import { refusal } from '../services/refusal.ts';

function databaseStore(context: Context, rule: RateRule): Store {
  const unused = () => {
    throw new Error('Counts only rise until their window ends');
  };
  return { prefix: rule.name, increment: hitCounter(context, rule), decrement: unused, resetKey: unused };
}

/** Counts per account once signed in, since a college shares one address, and per address before that. */
export const limitRate = (context: Context, rule: RateRule): RequestHandler =>
  rateLimit({
    limit: rule.limit,
    windowMs: rule.windowMs,
    store: databaseStore(context, rule),
    standardHeaders: true,
    legacyHeaders: false,
    skip: ({ path }) => !context.settings.rateLimits || path === '/health',
    keyGenerator: (request, response) => response.locals.caller?.accountId ?? ipKeyGenerator(request.ip ?? ''),
    handler: (_request, _response, next) => next(refusal('rate_limited', 'Too many requests. Wait a moment')),
  });
