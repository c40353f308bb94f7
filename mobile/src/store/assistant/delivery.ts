import { assistantApi } from '@cma/core/api/assistant.ts';
import { createStore } from 'zustand/vanilla';
import { errorText } from '../../locales/i18n.ts';
import { MODEL_WAIT_MS } from '../../services/api/client.ts';
import { failedWith, isRefusal } from '../../services/api/failure.ts';
import type { AccountServices } from '../accountServices.ts';
import type { Subscription } from '../subscription.ts';
import { toast } from '../toast.ts';
import type { Threads } from './threads.ts';
import type { Outgoing, UnsentChat } from './unsent.ts';

const POLL_MS = 300;

interface Parts {
  unsent: UnsentChat;
  threads: Threads;
  subscription: Subscription;
}

/** Gets each message its answer. `writing` holds the words of the answers that are on their way, by message. */
export function createDelivery({ api }: AccountServices, { unsent, threads, subscription }: Parts) {
  const writing = createStore<Record<string, string>>(() => ({}));

  /** Follows an answer's words until the returned function is called. Several answers share one rate of asking. */
  function follow(id: string): () => void {
    const wait = () => setTimeout(() => void look(), POLL_MS * Object.keys(writing.getState()).length);
    async function look() {
      const draft = await api(assistantApi.progress, { params: { id } }).catch(() => null);
      if (!(id in writing.getState())) return;
      if (draft?.text) writing.setState({ [id]: draft.text });
      timer = wait();
    }
    writing.setState({ [id]: '' });
    let timer = wait();
    return () => {
      clearTimeout(timer);
      writing.setState(({ [id]: _, ...others }) => others, true);
    };
  }

  async function waitForAnswer({ error: _, prefilled: _by, ...body }: Outgoing) {
    for (;;) {
      try {
        return await api(assistantApi.send, { body: { ...body, startThread: true } }, MODEL_WAIT_MS);
      } catch (error) {
        if (!failedWith(error, 'slow') || !unsent.find(body.id)) throw error;
        // Throws unless the server is still there to wait for.
        await api(assistantApi.progress, { params: { id: body.id } });
      }
    }
  }

  /** Returns a refused message to the field, ahead of anything typed since. One that the server holds stays failed. */
  function handBack({ id, threadId, error: _, source: _from, ...refused }: Outgoing) {
    const held = threads.copyOf(threadId).state.getState().data ?? [];
    const typed = unsent.state.getState().drafts[threadId]?.text;
    const draft = typed ? { ...refused, text: `${refused.text}\n\n${typed}`, prefilled: false } : refused;
    if (!held.some((message) => message.id === id)) unsent.setDraft(threadId, draft);
    unsent.settle(id);
  }

  async function deliver(message: Outgoing) {
    const { id, threadId } = message;
    unsent.track({ ...message, error: null });
    const stopFollowing = follow(id);
    try {
      const reply = await waitForAnswer(message);
      if (unsent.find(id)) await threads.keep(reply.message, reply.answer);
      unsent.settle(id);
    } catch (error) {
      if (!unsent.find(id)) return;
      if (!isRefusal(error)) unsent.track({ ...message, error: errorText(error) });
      else {
        handBack(message);
        if (failedWith(error, 'free_limit')) subscription.offer('assistant');
        else toast.show(errorText(error));
      }
    } finally {
      stopFollowing();
    }
    // Another device may have added to the thread, or deleted it.
    await Promise.all([threads.list.refresh(), threads.copyOf(threadId).refresh()]);
  }

  return { writing, deliver };
}
