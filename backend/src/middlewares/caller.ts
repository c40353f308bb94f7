import type { RequestHandler } from 'express';
import type { Context } from '../context.ts';
import { identify, wasClosed, type Caller } from '../services/tokens.ts';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Null without a live token. */
    caller: Caller | null;
    /** The token was a deleted account's. */
    wasDeleted: boolean;
  }
}

export const identifyCaller =
  (context: Context): RequestHandler =>
  async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    response.locals.caller = token ? await identify(context, token) : null;
    response.locals.wasDeleted = !!token && !response.locals.caller && (await wasClosed(context, token));
    next();
  };
