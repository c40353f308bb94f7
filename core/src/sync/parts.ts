// A student's state is cut into parts, and its revision is their names in order. The server names a part by its
// content, so it can tell which parts a device lacks while keeping no history.
import { statePart, type Changes, type Snapshot, type State } from '../api/sync.ts';
import type { Day } from '../calendar/day.ts';

export type Part = Partial<State>;

export const NAME_LENGTH = 10;
const TASKS_A_PART = 500;
const PARTS_A_LIST = 16;
const LEAST_A_PART = 4;

const inChunks = <Item>(
  items: Item[],
  size = Math.max(LEAST_A_PART, Math.ceil(items.length / PARTS_A_LIST)),
): Item[][] =>
  Array.from({ length: Math.max(1, Math.ceil(items.length / size)) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

/** Today's records stand apart, since a tick changes only those. */
export function partsOf({ revision: _, ...state }: State & { revision?: string }): Part[] {
  const { subjects, chapters, tasks, sessions, studyDays, scoreDays, ...figures } = state;
  const aroundToday = <Item extends { date: Day }>(items: Item[]) => [
    items.filter(({ date }) => date < state.today),
    items.filter(({ date }) => date === state.today),
    items.filter(({ date }) => date > state.today),
  ];
  return [
    figures,
    { subjects },
    ...inChunks(chapters).map((some) => ({ chapters: some })),
    ...aroundToday(tasks).flatMap((run) => inChunks(run, TASKS_A_PART).map((some) => ({ tasks: some }))),
    ...inChunks(sessions, Math.max(20, 2 ** Math.ceil(Math.log2(sessions.length / PARTS_A_LIST)))).map((some) => ({
      sessions: some,
    })),
    ...aroundToday(studyDays).map((some) => ({ studyDays: some })),
    ...aroundToday(scoreDays).map((some) => ({ scoreDays: some })),
  ];
}

export const namesIn = (revision: string): string[] => revision.match(new RegExp(`.{${NAME_LENGTH}}`, 'g')) ?? [];

export function namedParts(snapshot: Snapshot): Map<string, Part> {
  const names = namesIn(snapshot.revision);
  return new Map(partsOf(snapshot).map((part, index) => [names[index] ?? '', part]));
}

const isWhole = (part: Part): part is State => Object.keys(statePart.shape).every((key) => key in part);

/** Lists are joined end to end. Null if the parts do not make a whole state. */
export function joinParts(parts: readonly Part[], revision: string): Snapshot | null {
  const whole: Record<string, unknown> = {};
  for (const [key, value] of parts.flatMap(Object.entries)) {
    const before = whole[key];
    whole[key] = Array.isArray(before) ? before.concat(value) : value;
  }
  return isWhole(whole) ? { ...whole, revision } : null;
}

/** The state that a sync's reply stands for. `held` is the one whose revision it was asked with. */
export function applyChanges(held: Snapshot | null, reply: Snapshot | Changes): Snapshot {
  if (!('parts' in reply)) return reply;
  const known = held && namedParts(held);
  const parts = namesIn(reply.revision).map((name) => reply.parts[name] ?? known?.get(name));
  const whole = parts.every((part) => part !== undefined) && joinParts(parts, reply.revision);
  if (!whole) throw new Error('These changes are to another revision');
  return whole;
}

const isSame = (one: unknown, other: unknown): boolean =>
  Array.isArray(one) && Array.isArray(other)
    ? one.length === other.length && one.every((item, index) => item === other[index])
    : one === other;

/** A change made on the device. Each part that it touches gets a name that the server will not know, and so will send again. */
export function withPatch(held: Snapshot, patch: Part, newName: () => string): Snapshot {
  const known = [...namedParts(held)];
  const nameOf = (part: Record<string, unknown>) =>
    known.find(([, old]) => Object.entries(old).every(([key, value]) => isSame(value, part[key])))?.[0] ?? newName();
  const state = { ...held, ...patch };
  return { ...state, revision: partsOf(state).map(nameOf).join('') };
}
