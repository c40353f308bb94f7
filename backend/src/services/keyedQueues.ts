import PQueue from 'p-queue';

/** A queue for each key, which is forgotten whenever it is empty. Add to one as soon as it is given. */
export function keyedQueues(concurrency: number): (key: string) => PQueue {
  const queues = new Map<string, PQueue>();
  return (key) => {
    const queue = queues.get(key) ?? new PQueue({ concurrency }).on('idle', () => queues.delete(key));
    queues.set(key, queue);
    return queue;
  };
}
