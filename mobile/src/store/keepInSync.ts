import { deviceZone } from '../utils/dates.ts';
import type { Account } from './account.ts';
import { device } from './device.ts';

const RETRY_MS = 10_000;
/** A device's midnight can come a little before the server's. One whose date is plain wrong must not ask for ever. */
const TRIES_FOR_NEW_DAY = 30;

/**
 * Syncs now, on reconnecting, on coming to the front, when the day changes, and again while the server is out of
 * reach. Gives the way to stop.
 */
export function keepInSync({ study, outbox, timer, answering }: Account): () => void {
  let triesForNewDay = TRIES_FOR_NEW_DAY;

  async function catchUp() {
    await Promise.all([study.followZone(deviceZone()), timer.settle(), answering.closeOverdue()]);
    await study.sync();
    // A device with no snapshot has only now learnt the account's zone.
    await study.followZone(deviceZone());
  }

  function isBehind(): boolean {
    if (outbox.state.getState().stalled || study.state.getState().error !== null) return true;
    const { today } = device.state.getState();
    return (study.current()?.today ?? today) < today && triesForNewDay-- > 0;
  }

  void catchUp();
  const stopWatching = device.state.subscribe((now, before) => {
    const newDay = now.today !== before.today;
    if (newDay) triesForNewDay = TRIES_FOR_NEW_DAY;
    if (newDay || (now.online && !before.online) || (now.inFront && !before.inFront)) void catchUp();
  });
  const retrying = setInterval(() => {
    void Promise.all([timer.settle(), answering.closeOverdue()]);
    const { online, inFront } = device.state.getState();
    if (online && inFront && !study.state.getState().refreshing && isBehind()) void catchUp();
  }, RETRY_MS);

  return () => {
    stopWatching();
    clearInterval(retrying);
  };
}
