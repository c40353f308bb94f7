import { pino, type DestinationStream, type Logger } from 'pino';
import { z } from 'zod';
import { reportCrash } from './crashReports.ts';
import { describeError } from './describeError.ts';
import type { Settings } from './settings.ts';

const loggedError = z.tuple([z.object({ err: z.unknown() }), z.string()]);

/**
 * Log an error as `log.error({ err }, 'What failed')`, which also reports it to Sentry where that is set up.
 * Without the second argument pino writes the error's message.
 */
export const createLog = ({ logLevel, sentryDsn }: Settings, destination?: DestinationStream): Logger =>
  pino(
    {
      level: logLevel,
      serializers: { err: describeError },
      hooks: {
        logMethod(args, write, level) {
          const entry = level === this.levels.values.error ? loggedError.safeParse(args).data : undefined;
          if (entry) void reportCrash(sentryDsn, entry[1], entry[0].err);
          write.apply(this, args);
        },
      },
    },
    destination,
  );
