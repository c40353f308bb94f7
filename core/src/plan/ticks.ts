/** A tick or an untick. `claimedAt` is the device's time, and `at` is that time held to when it can have happened. */
interface Tick {
  /** The minutes ticked, or null for an untick. */
  minutes: number | null;
  at: string;
  claimedAt: string;
}

/** A total order on ticks, so that their order of arrival does not matter. In a dead heat the more minutes win. */
export function beats(tick: Tick, standing: Tick): boolean {
  if (tick.at !== standing.at) return tick.at > standing.at;
  if (tick.claimedAt !== standing.claimedAt) return tick.claimedAt > standing.claimedAt;
  return (tick.minutes ?? 0) > (standing.minutes ?? 0);
}
