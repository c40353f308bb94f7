import type { ChatThread, ThreadMessage } from '@cma/core/api/assistant.ts';
import type { Context } from '../../context.ts';
import {
  deleteThread,
  findThread,
  listExchanges,
  listThreads,
  type ExchangeRow,
  type ThreadRow,
} from '../../database/repositories/chat.ts';
import type { Instant } from '../../database/tables.ts';
import { notFound } from '../refusal.ts';
import type { StudentScope } from '../student.ts';

const THREADS_LISTED = 500;

export const isBeingAnswered = (exchange: ExchangeRow | undefined, now: Instant): boolean =>
  (exchange?.leaseEndsAt ?? now) > now;

export const toThread = ({ studentId: _, ...thread }: ThreadRow): ChatThread => thread;

/** The student's message, and its answer if it has one. */
export function toMessages(exchange: ExchangeRow, now: Instant): [ThreadMessage, ThreadMessage | null] {
  const { id, threadId, mode, text, createdAt, answerId, answer, answeredAt } = exchange;
  const message: ThreadMessage = { id, threadId, role: 'user', mode, text, createdAt, status: 'sent', replyTo: null };
  if (answer === null || answeredAt === null) {
    return [isBeingAnswered(exchange, now) ? message : { ...message, status: 'failed' }, null];
  }
  return [message, { ...message, id: answerId, role: 'assistant', text: answer, createdAt: answeredAt, replyTo: id }];
}

export async function ownThread({ db, student }: StudentScope, id: string): Promise<ThreadRow> {
  const thread = await findThread(db, id);
  if (thread?.studentId !== student.id) throw notFound('conversation');
  return thread;
}

export const readThreads = async ({ db, model }: Context, studentId: string) => ({
  modelConnected: model !== null,
  threads: (await listThreads(db, studentId, THREADS_LISTED)).map(toThread),
});

export async function readThread(scope: StudentScope, id: string) {
  const thread = toThread(await ownThread(scope, id));
  const messages = (await listExchanges(scope.db, id)).flatMap((exchange) => toMessages(exchange, scope.now));
  return { thread, messages: messages.filter((message) => message !== null) };
}

/** An answer under way is stopped and costs nothing. Free messages already spent stay spent. */
export async function removeThread(scope: StudentScope, id: string): Promise<void> {
  await deleteThread(scope.db, (await ownThread(scope, id)).id);
}
