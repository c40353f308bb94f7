import { pingDatabase } from '../database/repositories/health.ts';
import { addHits } from '../database/repositories/rateCounts.ts';
import type { Db } from '../database/tables.ts';
import { refusal } from './refusal.ts';

const PROBE_EVERY_MS = 10_000;
/** A small write can still find room on a disk where a student's did not. */
const FAULT_HOLDS_MS = 30_000;

export const cannotSave = () =>
  refusal('unavailable', 'The server cannot save at present: its disk may be full. Try again later');

export function watchHealth(db: Db, clock: () => Date) {
  const at = { fault: -Infinity, probe: -Infinity };
  const since = (event: keyof typeof at) => clock().getTime() - at[event];
  return {
    noteFailedWrite: () => void (at.fault = clock().getTime()),
    async check() {
      if (since('fault') < FAULT_HOLDS_MS) throw cannotSave();
      await pingDatabase(db);
      if (since('probe') < PROBE_EVERY_MS) return;
      at.probe = clock().getTime();
      await addHits(db, { key: 'health', resetsAt: clock().toISOString(), hits: 1 });
    },
  };
}

export type Health = ReturnType<typeof watchHealth>;
