import type { Item } from '@cma/bank/topic.ts';

/** Ends a transaction that would otherwise hold the database while families' code is read. `load`, then run it again. */
export class Unloaded extends Error {
  constructor(readonly load: () => Promise<unknown>) {
    super('Some families have yet to be loaded');
  }
}

export function requireLoaded(items: Item[]): void {
  const waiting = items.flatMap((item) => (item.kind === 'family' && !item.isLoaded() ? [item] : []));
  if (waiting.length > 0) throw new Unloaded(() => Promise.all(waiting.map((item) => item.load())));
}
