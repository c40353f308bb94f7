import { assistantApi, type ThreadMessage } from '@cma/core/api/assistant.ts';
import { createStore } from 'zustand/vanilla';
import { errorText } from '../locales/i18n.ts';
import { MODEL_WAIT_MS } from '../services/api/client.ts';
import { failedWith, isRefusal } from '../services/api/failure.ts';
import type { Stored } from '../services/storage/storedValues.ts';
import type { AccountParts } from './accountParts.ts';
import type { AccountServices } from './accountServices.ts';
import { keepLatest } from './keepLatest.ts';
import { createRemote, type Remote } from './remote.ts';
import { toast } from './toast.ts';

type Unsent = Stored<'unsentChat'>;
export type Draft = Unsent['drafts'][string];
export type Outgoing = Unsent['outgoing'][number];

const unlessMissing = (error: unknown) => {
  if (!failedWith(error, 'not_found')) throw error;
};

/** The device names each thread, so one that the server has not heard of is simply empty. */
export function createAssistant(services: AccountServices, { subscription }: AccountParts) {
  const { api, storage, newId } = services;
  const saved = storage.slot('unsentChat');
  const state = createStore<Unsent>(() => ({ drafts: {}, outgoing: [] }));
  const threads = createRemote(storage.slot('threads'), () => api(assistantApi.threads, {}));
  const noteSeen = keepLatest(storage, 'thread', 'threadOrder');
  const copies = new Map<string, Remote<ThreadMessage[]>>();

  function messagesOf(id: string) {
    const read = async () => (await api(assistantApi.read, { params: { id } }).catch(unlessMissing))?.messages ?? [];
    const copy = copies.get(id) ?? createRemote(storage.folder('thread').item(id), read);
    copies.set(id, copy);
    return copy;
  }

  function change(patch: (current: Unsent) => Partial<Unsent>) {
    state.setState(patch);
    void saved.write(state.getState());
  }
  const setDraft = (threadId: string, next: Draft) =>
    change(({ drafts }) => ({ drafts: { ...drafts, [threadId]: next } }));
  const isOutgoing = (id: string) => state.getState().outgoing.some((message) => message.id === id);
  const settle = (id: string) => change(({ outgoing }) => ({ outgoing: outgoing.filter((other) => other.id !== id) }));
  const track = (message: Outgoing) =>
    change(({ outgoing }) => ({
      outgoing: isOutgoing(message.id)
        ? outgoing.map((other) => (other.id === message.id ? message : other))
        : [...outgoing, message],
    }));

  async function waitForAnswer({ error: _, ...body }: Outgoing) {
    for (;;) {
      try {
        return await api(assistantApi.send, { body: { ...body, startThread: true } }, MODEL_WAIT_MS);
      } catch (error) {
        if (!failedWith(error, 'slow') || !isOutgoing(body.id)) throw error;
        // Throws unless the server is still there to wait for.
        await api(assistantApi.threads, {});
      }
    }
  }

  /** Returns a refused message to the field, ahead of anything typed since. One that the server holds stays failed. */
  function handBack({ id, threadId, error: _, ...refused }: Outgoing) {
    const held = messagesOf(threadId).state.getState().data ?? [];
    const text = [refused.text, state.getState().drafts[threadId]?.text].filter(Boolean).join('\n\n');
    if (!held.some((message) => message.id === id)) setDraft(threadId, { ...refused, text });
    settle(id);
  }

  async function keep(threadId: string, message: ThreadMessage, answer: ThreadMessage) {
    const copy = messagesOf(threadId);
    await copy.update((messages) => {
      const others = messages.filter(({ id }) => id !== answer.id);
      const place = others.findIndex(({ id }) => id === message.id);
      others.splice(place < 0 ? others.length : place, 1, message, answer);
      return others;
    });
    if (copy.state.getState().data === null) await copy.refresh();
    await noteSeen(threadId);
  }

  async function deliver(message: Outgoing) {
    track({ ...message, error: null });
    try {
      const reply = await waitForAnswer(message);
      if (isOutgoing(message.id)) await keep(message.threadId, reply.message, reply.answer);
      settle(message.id);
    } catch (error) {
      if (!isOutgoing(message.id)) return;
      if (isRefusal(error)) {
        handBack(message);
        if (failedWith(error, 'free_limit')) subscription.offer('assistant');
        else toast.show(errorText(error));
      } else {
        track({ ...message, error: errorText(error) });
        if (failedWith(error, 'assistant_failed')) await messagesOf(message.threadId).refresh();
      }
    }
    await threads.refresh();
  }

  /** Sends a message again under its own id, so that an answer already given is fetched at no cost. */
  async function resend({ id, threadId, mode, text }: Pick<Outgoing, 'id' | 'threadId' | 'mode' | 'text'>) {
    const known = state.getState().outgoing.find((message) => message.id === id);
    if (known?.error !== null) await deliver(known ?? { id, threadId, mode, text, error: null });
  }

  return {
    state,
    threads,
    setDraft,
    resend,
    messagesOf: (threadId: string) => messagesOf(threadId).state,

    /** Picks up the answers that were awaited when the app closed. */
    async load() {
      const [stored] = await Promise.all([saved.read(), threads.load()]);
      if (stored) state.setState(stored);
      for (const message of stored?.outgoing ?? []) if (message.error === null) void deliver(message);
    },

    /** Names a new thread. */
    begin(first?: Draft): string {
      const threadId = newId();
      messagesOf(threadId).state.setState({ data: [] });
      if (first) setDraft(threadId, first);
      return threadId;
    },

    /** Shows the device's copy, then the server's, and waits for any answer that is still being written. */
    async open(threadId: string) {
      const copy = messagesOf(threadId);
      await copy.load();
      await Promise.all([copy.refresh(), threads.refresh()]);
      const messages = copy.state.getState().data ?? [];
      const answered = new Set(messages.map(({ replyTo }) => replyTo));
      for (const message of messages) {
        if (answered.has(message.id)) settle(message.id);
        else if (message.role === 'user' && message.status === 'sent') void resend(message);
      }
      await noteSeen(threadId);
    },

    async send(threadId: string, { questionId, text, ...choices }: Draft) {
      const delivery = deliver({ ...choices, questionId, text, id: newId(), threadId, error: null });
      setDraft(threadId, { ...choices, text: '' });
      await delivery;
    },

    async remove(id: string) {
      await api(assistantApi.remove, { params: { id } }).catch(unlessMissing);
      change(({ drafts: { [id]: _, ...drafts }, outgoing }) => ({
        drafts,
        outgoing: outgoing.filter(({ threadId }) => threadId !== id),
      }));
      await threads.update((list) => ({ ...list, threads: list.threads.filter((thread) => thread.id !== id) }));
      await messagesOf(id).update(() => []);
      await storage.folder('thread').item(id).remove();
    },
  };
}
