import { randomUUID } from 'node:crypto';
import type { assistantApi } from '@cma/core/api/assistant.ts';
import type { ReplyOf } from '@cma/core/api/endpoint.ts';
import type { Context } from '../../context.ts';
import {
  countBeingAnswered,
  findExchange,
  startExchangeRun,
  updateExchangeRun,
  type ExchangeRow,
} from '../../database/repositories/chat.ts';
import type { Run } from '../../database/repositories/generations.ts';
import type { Model } from '../ai/model.ts';
import { countModelUse } from '../ai/modelUse.ts';
import { checkFreeUse, spendFreeUse } from '../freeLimits.ts';
import { holdLease, leaseFrom, requireRunning, waitWhile } from '../lease.ts';
import { notFound, refusal } from '../refusal.ts';
import { withStudent, type StudentScope } from '../student.ts';
import { answerFromNotes } from './builtIn/answer.ts';
import { readInquiry, type Inquiry } from './inquiry.ts';
import { askModel } from './modelAnswer.ts';
import { saveMessage, type NewMessage } from './newMessage.ts';
import { promptFor } from './prompt.ts';
import { sectionsFor } from './sections.ts';
import { isBeingAnswered, ownThread, toMessages, toThread } from './threads.ts';

type Reply = ReplyOf<typeof assistantApi.send>;

interface Job {
  run: Run;
  inquiry: Inquiry;
}

type Step = { next: 'reply'; reply: Reply } | { next: 'wait' } | { next: 'ask'; job: Job };

const RUN_OVER = { runId: null, leaseEndsAt: null, draft: '' };

/** `joined` is true for a call that has run or waited on this id. It shares that failure, where a new call tries again. */
async function nextStep(scope: StudentScope, sent: NewMessage, model: Model | null, joined: boolean): Promise<Step> {
  const { db, student, now } = scope;
  const saved = await findExchange(db, sent.id);
  if (saved ? saved.studentId !== student.id : joined) throw notFound('message');
  const [message, answer] = saved ? toMessages(saved, now) : [];
  if (message && answer) {
    return { next: 'reply', reply: { thread: toThread(await ownThread(scope, message.threadId)), message, answer } };
  }
  requireRunning(scope);
  if (isBeingAnswered(saved, now)) return { next: 'wait' };
  if (joined && !saved?.runId) throw refusal('assistant_failed', 'The assistant could not answer');

  const exchange = saved ?? (await saveMessage(scope, sent));
  // A refusal here rolls the message back too.
  const underWay = await countBeingAnswered(db, student.id, now);
  await checkFreeUse(scope, 'assistant', underWay);
  if (model) await countModelUse(scope, underWay);
  const run = { id: exchange.id, runId: randomUUID() };
  await startExchangeRun(db, run, leaseFrom(now));
  return { next: 'ask', job: { run, inquiry: await readInquiry(scope, exchange) } };
}

type Answer = Pick<ExchangeRow, 'answer' | 'source' | 'topicId'>;

/** Gets the answer outside any transaction, holding the lease and publishing the model's words meanwhile. */
async function answerOf(
  context: Context,
  studentId: string,
  model: Model | null,
  { run, inquiry }: Job,
): Promise<Answer> {
  const { db, log, random } = context;
  let draft = () => '';
  const lease = holdLease(context, {
    find: () => findExchange(db, run.id).then((exchange) => (exchange?.runId === run.runId ? exchange : undefined)),
    renew: (leaseEndsAt) => updateExchangeRun(db, run, { leaseEndsAt, draft: draft() }),
    isBehind: (held) => held.draft !== draft(),
  });
  try {
    const found = await sectionsFor(inquiry);
    if (!model) {
      const { text, topicId } = await answerFromNotes(inquiry, found, random);
      return { answer: text, source: 'builtIn', topicId };
    }
    const asking = askModel(model, { ...promptFor(inquiry, found), studentId, signal: lease.lost }, log);
    draft = asking.draft;
    return { answer: await asking.answer, source: 'model', topicId: null };
  } finally {
    await lease.stop();
  }
}

/** Saves the answer and spends the free message together. */
async function saveAnswer(scope: StudentScope, run: Run, answer: Answer): Promise<void> {
  const stillOurs = await updateExchangeRun(scope.db, run, { ...RUN_OVER, ...answer, answeredAt: scope.now });
  if (stillOurs) await spendFreeUse(scope, 'assistant');
}

/** Gives the answer to this id: the saved one, the one that another call is getting, or a new one. */
export async function answerMessage(context: Context, studentId: string, sent: NewMessage): Promise<Reply> {
  const model = sent.source === 'builtIn' ? null : context.model;
  for (let joined = false; ; joined = true) {
    const step = await withStudent(context, studentId, (scope) => nextStep(scope, sent, model, joined));
    if (step.next === 'reply') return step.reply;
    if (step.next === 'wait') {
      await waitWhile(context, async (now) => isBeingAnswered(await findExchange(context.db, sent.id), now));
      continue;
    }
    try {
      const answer = await answerOf(context, studentId, model, step.job);
      if (answer.answer) await withStudent(context, studentId, (scope) => saveAnswer(scope, step.job.run, answer));
    } finally {
      await updateExchangeRun(context.db, step.job.run, RUN_OVER);
    }
  }
}
