import { assistantApi, type ThreadMessage } from '@cma/core/api/assistant.ts';
import { failedWith } from '../../services/api/failure.ts';
import type { AccountServices } from '../accountServices.ts';
import { keepLatest } from '../keepLatest.ts';
import { createRemote, type Remote } from '../remote.ts';

const unlessMissing = (error: unknown) => {
  if (!failedWith(error, 'not_found')) throw error;
};

/** The device's copies of the threads. It names each thread itself, so one that the server does not hold is simply empty. */
export function createThreads({ api, storage }: AccountServices) {
  const list = createRemote(storage.slot('threads'), () => api(assistantApi.threads, {}));
  const saved = storage.folder('thread');
  const copies = new Map<string, Remote<ThreadMessage[]>>();

  function copyOf(id: string) {
    const read = async () => (await api(assistantApi.read, { params: { id } }).catch(unlessMissing))?.messages ?? [];
    const copy = copies.get(id) ?? createRemote(saved.item(id), read);
    copies.set(id, copy);
    return copy;
  }
  const noteSeen = keepLatest(storage, 'thread', 'threadOrder');

  return {
    list,
    copyOf,
    noteSeen,

    async keep(message: ThreadMessage, answer: ThreadMessage) {
      const copy = copyOf(message.threadId);
      await copy.update((messages) => {
        const others = messages.filter(({ id }) => id !== answer.id);
        const place = others.findIndex(({ id }) => id === message.id);
        others.splice(place < 0 ? others.length : place, 1, message, answer);
        return others;
      });
      if (copy.state.getState().data === null) await copy.refresh();
      await noteSeen(message.threadId);
    },

    async tag(id: string, subjectId: string | null) {
      const { thread } = await api(assistantApi.tag, { params: { id }, body: { subjectId } });
      await list.update((held) => ({ ...held, threads: held.threads.map((each) => (each.id === id ? thread : each)) }));
    },

    async remove(id: string) {
      await api(assistantApi.remove, { params: { id } }).catch(unlessMissing);
      await list.update((held) => ({ ...held, threads: held.threads.filter((thread) => thread.id !== id) }));
      await copyOf(id).update(() => []);
      await saved.item(id).remove();
    },
  };
}

export type Threads = ReturnType<typeof createThreads>;
