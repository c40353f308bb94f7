import { randomUUID } from 'node:crypto';
import { threadTitle, type assistantApi } from '@cma/core/api/assistant.ts';
import type { ValidRequestOf } from '@cma/core/api/endpoint.ts';
import {
  findThread,
  insertExchange,
  listExchanges,
  putThread,
  type ExchangeRow,
} from '../../database/repositories/chat.ts';
import { isFinal, ownQuestion } from '../practice/attempts.ts';
import { notFound, refusal } from '../refusal.ts';
import type { StudentScope } from '../student.ts';
import { ownSubject } from '../subjects.ts';

export type NewMessage = ValidRequestOf<typeof assistantApi.send>['body'];

const MESSAGES_A_THREAD = 200;

async function checkAttachments(scope: StudentScope, { subjectId, questionId }: NewMessage) {
  const { db, student } = scope;
  if (subjectId) await ownSubject(scope, subjectId);
  if (!questionId) return;
  const { attempt, question } = await ownQuestion(db, student.id, questionId);
  if (!isFinal(attempt, question)) {
    throw refusal('answer_not_final', 'You can ask about a question once you see its answer');
  }
}

async function saveThread({ db, student, now }: StudentScope, message: NewMessage): Promise<string> {
  const id = message.threadId ?? randomUUID();
  const found = await findThread(db, id);
  if (!found && message.threadId && !message.startThread) throw notFound('conversation');
  const thread = found ?? { id, title: threadTitle(message.text), subjectId: null, createdAt: now };
  const subjectId = message.subjectId === undefined ? thread.subjectId : message.subjectId;
  if (!(await putThread(db, { ...thread, studentId: student.id, subjectId, updatedAt: now }))) {
    throw notFound('conversation');
  }
  return id;
}

/** Adds a message to the end of its thread, not yet answered. */
export async function saveMessage(scope: StudentScope, message: NewMessage): Promise<ExchangeRow> {
  const { db, student, now } = scope;
  await checkAttachments(scope, message);
  const threadId = await saveThread(scope, message);
  const position = (await listExchanges(db, threadId)).length;
  if (position >= MESSAGES_A_THREAD) {
    throw refusal('invalid_input', `A conversation holds ${MESSAGES_A_THREAD} messages. Start a new one`, 'threadId');
  }
  const saved = await insertExchange(db, {
    id: message.id,
    studentId: student.id,
    threadId,
    position,
    mode: message.mode,
    text: message.text,
    questionId: message.questionId ?? null,
    createdAt: now,
    runId: null,
    leaseEndsAt: null,
    answerId: randomUUID(),
    draft: '',
    answer: null,
    source: 'model',
    topicId: null,
    answeredAt: null,
  });
  if (!saved) throw notFound('message');
  return saved;
}
