import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings.ts';

/** An error's kind and place. Its message is left out, since databases and parsers quote the text they were given. */
export function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.split('\n').slice(error.message.split('\n').length);
  return { type: error.name, code: 'code' in error ? String(error.code) : undefined, frames };
}

/** Log an error as `log.error({ err }, 'What failed')`. Without the second argument pino writes the error's message. */
export const createLog = ({ logLevel }: Settings, destination?: DestinationStream): Logger =>
  pino({ level: logLevel, serializers: { err: describeError } }, destination);
