import type { Account } from './account.ts';
import { device } from './device.ts';

const RETRY_MS = 10_000;

/** Syncs now, on reconnecting, on coming to the front, and again while the server is out of reach. Gives the way to stop. */
export function keepInSync({ study, outbox }: Account): () => void {
  void study.sync();
  const stopWatching = device.state.subscribe((now, before) => {
    if ((now.online && !before.online) || (now.inFront && !before.inFront)) void study.sync();
  });
  const retrying = setInterval(() => {
    const { online, inFront } = device.state.getState();
    const behind = outbox.state.getState().stalled || study.state.getState().error !== null;
    if (online && inFront && behind) void study.sync();
  }, RETRY_MS);

  return () => {
    stopWatching();
    clearInterval(retrying);
  };
}
