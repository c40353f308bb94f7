import { z } from 'zod';

/** What to print when a command cannot run: the problem, with no stack trace. */
export function explain(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}
