import type { ChatThread, ThreadMessage } from '@cma/core/api/assistant.ts';
import type { Context } from '../../context.ts';
import {
  deleteThread,
  findExchange,
  findThread,
  listExchanges,
  listThreads,
  putThread,
  type ExchangeRow,
  type ThreadRow,
} from '../../database/repositories/chat.ts';
import type { Instant } from '../../database/tables/columns.ts';
import { notFound } from '../refusal.ts';
import type { StudentScope } from '../student.ts';
import { ownSubject } from '../subjects.ts';

const THREADS_LISTED = 500;

export const isBeingAnswered = (exchange: ExchangeRow | undefined, now: Instant): boolean =>
  (exchange?.leaseEndsAt ?? now) > now;

export const toThread = ({ studentId: _, ...thread }: ThreadRow): ChatThread => thread;

/** The student's message, and its answer if it has one. */
export function toMessages(exchange: ExchangeRow, now: Instant): [ThreadMessage, ThreadMessage | null] {
  const { id, threadId, mode, text, createdAt, answerId, answer, answeredAt, source, topicId } = exchange;
  const message: ThreadMessage = {
    id,
    threadId,
    role: 'user',
    mode,
    text,
    createdAt,
    status: 'sent',
    replyTo: null,
    source: null,
    topicId: null,
  };
  if (answer === null || answeredAt === null) {
    return [isBeingAnswered(exchange, now) ? message : { ...message, status: 'failed' }, null];
  }
  return [
    message,
    { ...message, id: answerId, role: 'assistant', text: answer, createdAt: answeredAt, replyTo: id, source, topicId },
  ];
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

export async function tagThread(scope: StudentScope, id: string, subjectId: string | null): Promise<ChatThread> {
  const thread = { ...(await ownThread(scope, id)), subjectId: subjectId && (await ownSubject(scope, subjectId)).id };
  await putThread(scope.db, thread);
  return toThread(thread);
}

/** Empty for an unknown id, since the first poll can overtake the message. */
export async function readDraft({ db }: Context, studentId: string, id: string): Promise<string> {
  const exchange = await findExchange(db, id);
  if (exchange && exchange.studentId !== studentId) throw notFound('message');
  return exchange?.draft ?? '';
}

/** An answer under way is stopped and costs nothing. Free messages already spent stay spent. */
export async function removeThread(scope: StudentScope, id: string): Promise<void> {
  await deleteThread(scope.db, (await ownThread(scope, id)).id);
}
