import { createHash } from 'node:crypto';
import type { Random } from '@cma/core/random.ts';

/** The same numbers for the same seed, so that a check gives the same result on each run. */
export function seeded(seed: string): Random {
  let calls = 0;
  return () => createHash('sha1').update(`${seed} ${calls++}`).digest().readUInt32BE() / 2 ** 32;
}
