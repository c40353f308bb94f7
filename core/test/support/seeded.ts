import { createHash } from 'node:crypto';

/** A repeatable stand-in for `Math.random`: the same seed gives the same run. */
export function seeded(seed: number | string) {
  let block = createHash('sha512').update(String(seed)).digest();
  let offset = 0;
  return () => {
    if (offset === block.length) [block, offset] = [createHash('sha512').update(block).digest(), 0];
    offset += 4;
    return block.readUInt32BE(offset - 4) / 2 ** 32;
  };
}
