/** A source of numbers from 0 up to, but not including, 1. `Math.random` is one. */
export type Random = () => number;

/** A whole number from 0 to `count - 1`. */
export const randomIndex = (count: number, random: Random): number => Math.floor(random() * count);

export function pickOne<T>(items: readonly T[], random: Random): T {
  const item = items[randomIndex(items.length, random)];
  if (item === undefined) throw new RangeError('There is nothing to pick from');
  return item;
}

export function shuffled<T>(items: readonly T[], random: Random): T[] {
  const left = [...items];
  return items.flatMap(() => left.splice(randomIndex(left.length, random), 1));
}
