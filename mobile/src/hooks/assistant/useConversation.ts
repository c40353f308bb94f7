import type { ThreadMessage } from '@cma/core/api/assistant.ts';
import type { QuestionSource } from '@cma/core/api/practice.ts';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Outgoing } from '../../store/assistant/unsent.ts';
import { device } from '../../store/device.ts';
import { useAccount } from '../useAccount.ts';
import { useOnline } from '../useOnline.ts';

/** A message of the student's, with its answer, or why it has none, or neither while one is awaited. */
export interface Exchange extends Pick<Outgoing, 'id' | 'threadId' | 'mode' | 'text' | 'error'> {
  answer?: ThreadMessage;
}

function exchangesOf(messages: ThreadMessage[], outgoing: Outgoing[], failure: string): Exchange[] {
  const exchanges = new Map<string, Exchange>();
  for (const { id, threadId, role, mode, text, status } of messages) {
    if (role === 'user') exchanges.set(id, { id, threadId, mode, text, error: status === 'failed' ? failure : null });
  }
  for (const message of outgoing) exchanges.set(message.id, message);
  const answers = new Map(messages.map((message) => [message.replyTo, message]));
  return [...exchanges.values()].map((exchange) => ({ ...exchange, answer: answers.get(exchange.id) }));
}

export function useConversation(threadId: string) {
  const { t } = useTranslation('assistant');
  const { assistant } = useAccount();
  const online = useOnline();
  const { data: messages, error } = useStore(assistant.messagesOf(threadId));
  const list = useStore(assistant.threads.state, ({ data }) => data);
  const outgoing = useStore(assistant.state, (unsent) => unsent.outgoing);
  const inFront = useStore(device.state, (state) => state.inFront);
  useEffect(() => void assistant.open(threadId), [assistant, threadId, online, inFront]);

  const ownOutgoing = outgoing.filter((message) => message.threadId === threadId);
  const exchanges = exchangesOf(messages ?? [], ownOutgoing, t('failed'));
  return {
    thread: list?.threads.find(({ id }) => id === threadId),
    noModel: list?.modelConnected === false,
    exchanges,
    waiting: exchanges.some(({ answer, error }) => answer === undefined && error === null),
    loaded: messages !== null,
    error,
    online,
    reload: () => void assistant.open(threadId),
    retry: (exchange: Exchange, source?: QuestionSource) => void assistant.resend(exchange, source),
  };
}

export type Conversation = ReturnType<typeof useConversation>;

/** What has been written so far of the answer to a message. */
export const useAnswerSoFar = (id: string): string | undefined =>
  useStore(useAccount().assistant.writing, (words) => words[id]);
