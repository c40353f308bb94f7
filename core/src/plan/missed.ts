import type { Task } from '../api/records.ts';
import { coverOf, type AnyWork } from './work.ts';

/** Leaves out each missed task whose work is all done, or asked for by a later missed task or by one in `also`. Takes tasks by date. */
export function listedOnce<T extends AnyWork & Pick<Task, 'status'>>(
  tasks: readonly T[],
  also: readonly AnyWork[] = [],
): T[] {
  const missed = tasks.filter(({ status }) => status === 'missed');
  if (missed.length === 0) return [...tasks];
  const listed = coverOf([...also, ...tasks.filter(({ status }) => status === 'done')]);
  const copies = new Set<T>();
  for (const task of missed.reverse()) {
    if (listed.gapsIn(task).length === 0) copies.add(task);
    listed.add(task);
  }
  return tasks.filter((task) => !copies.has(task));
}
