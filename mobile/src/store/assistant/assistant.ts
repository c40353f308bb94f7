import type { QuestionSource } from '@cma/core/api/practice.ts';
import type { AccountParts } from '../accountParts.ts';
import type { AccountServices } from '../accountServices.ts';
import { createDelivery } from './delivery.ts';
import { createThreads } from './threads.ts';
import { createUnsent, type Draft, type Outgoing } from './unsent.ts';

export function createAssistant(services: AccountServices, { subscription }: AccountParts) {
  const { newId } = services;
  const unsent = createUnsent(services);
  const threads = createThreads(services);
  const { writing, deliver } = createDelivery(services, { unsent, threads, subscription });

  /** Sends a message again under its own id, so that an answer already given is fetched at no cost. */
  async function resend(
    { id, threadId, mode, text }: Pick<Outgoing, 'id' | 'threadId' | 'mode' | 'text'>,
    source?: QuestionSource,
  ) {
    const known = unsent.find(id);
    if (known?.error !== null) await deliver({ id, threadId, mode, text, error: null, ...known, source });
  }

  return {
    state: unsent.state,
    setDraft: unsent.setDraft,
    threads: threads.list,
    tag: threads.tag,
    writing,
    resend,
    messagesOf: (threadId: string) => threads.copyOf(threadId).state,

    /** Picks up the answers that were awaited when the app closed. */
    async load() {
      await Promise.all([unsent.load(), threads.list.load()]);
      for (const message of unsent.state.getState().outgoing) if (message.error === null) void deliver(message);
    },

    /** Names a new thread. `first` is a message that the app has worded. */
    begin(first?: Draft): string {
      const threadId = newId();
      threads.copyOf(threadId).state.setState({ data: [] });
      if (first) unsent.setDraft(threadId, first);
      return threadId;
    },

    /** Shows the device's copy, then the server's, and waits for any answer that is still being written. */
    async open(threadId: string) {
      const copy = threads.copyOf(threadId);
      await copy.load();
      await Promise.all([copy.refresh(), threads.list.refresh()]);
      const messages = copy.state.getState().data ?? [];
      const answered = new Set(messages.map(({ replyTo }) => replyTo));
      for (const message of messages) {
        if (answered.has(message.id)) unsent.settle(message.id);
        else if (message.role === 'user' && message.status === 'sent') void resend(message);
      }
      await threads.noteSeen(threadId);
    },

    async send(threadId: string, { questionId, text, prefilled, ...choices }: Draft) {
      const delivery = deliver({ ...choices, questionId, text, prefilled, id: newId(), threadId, error: null });
      unsent.setDraft(threadId, { ...choices, text: '' });
      await delivery;
    },

    async remove(id: string) {
      await threads.remove(id);
      unsent.forget(id);
    },
  };
}
