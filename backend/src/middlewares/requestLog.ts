import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { describeError } from '../config/describeError.ts';

/** The method, path, status and time. Headers, queries and bodies can hold tokens or a student's text. */
export const logRequests = (logger: Logger): RequestHandler =>
  pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, originalUrl }: Request) => ({ method, path: originalUrl.split('?')[0] }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: describeError,
    },
  });
