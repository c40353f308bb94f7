import { once as nextEvent } from 'node:events';
import PQueue from 'p-queue';
import { keyedQueues } from '../keyedQueues.ts';
import type { Model, ModelSettings } from './model.ts';

const WAITING_A_SLOT = 16;

/**
 * Lets `parallel` calls reach the model at once, of which one student may have half. The rest wait their turn, for no
 * longer than a reply may take. With too many waiting, a call fails at once.
 */
export function inTurns(model: Model, { parallel, deadlineMs }: ModelSettings): Model {
  const shared = new PQueue({ concurrency: parallel });
  const ownQueue = keyedQueues(Math.ceil(parallel / 2));
  let held = 0;
  return {
    async ask(request) {
      if (held >= parallel * (1 + WAITING_A_SLOT)) return { text: '', ending: 'busy' };
      const waiting = new AbortController();
      const leave = () => waiting.abort();
      const patience = setTimeout(leave, deadlineMs);
      const stopWaiting = () => {
        clearTimeout(patience);
        request.signal?.removeEventListener('abort', leave);
      };
      request.signal?.addEventListener('abort', leave);
      const { signal } = waiting;
      function call() {
        stopWaiting();
        return model.ask(request);
      }

      held += 1;
      const turn = ownQueue(request.studentId ?? '').add(() => shared.add(call, { signal }), { signal });
      // The queue notices an abort only when that call's turn comes.
      const reply = await Promise.race([turn.catch(() => undefined), nextEvent(signal, 'abort').then(() => undefined)]);
      held -= 1;
      stopWaiting();
      return reply ?? { text: '', ending: request.signal?.aborted ? 'cancelled' : 'busy' };
    },
  };
}
