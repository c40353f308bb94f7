/** NetInfo's web version listens to `navigator.connection`, which does not report every return to the network. */
export function watchConnection(onChange: (online: boolean) => void): () => void {
  const listening = new AbortController();
  const report = () => onChange(navigator.onLine);
  for (const event of ['online', 'offline']) window.addEventListener(event, report, { signal: listening.signal });
  report();
  return () => listening.abort();
}
