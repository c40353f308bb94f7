/** An error's kind and place. Its message is left out, since databases and parsers quote the text they were given. */
export function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.split('\n').slice(error.message.split('\n').length);
  return { type: error.name, code: 'code' in error ? String(error.code) : undefined, frames };
}
