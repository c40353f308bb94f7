import { randomUUID } from 'node:crypto';
import type { assistantApi } from '@cma/core/api/assistant.ts';
import type { ReplyOf } from '@cma/core/api/endpoint.ts';
import type { Context } from '../../context.ts';
import {
  countBeingAnswered,
  findExchange,
  startExchangeRun,
  updateExchangeRun,
} from '../../database/repositories/chat.ts';
import type { Run } from '../../database/repositories/generations.ts';
import type { ModelRequest } from '../ai/model.ts';
import { echoAnswer } from '../ai/standIn/echo.ts';
import { checkFreeUse, spendFreeUse } from '../freeLimits.ts';
import { holdLease, leaseFrom, requireRunning, waitWhile } from '../lease.ts';
import { notFound, refusal } from '../refusal.ts';
import { withStudent, type StudentScope } from '../student.ts';
import { wholeAnswer } from './answer.ts';
import { saveMessage, type NewMessage } from './newMessage.ts';
import { promptFor } from './prompt.ts';
import { isBeingAnswered, ownThread, toMessages, toThread } from './threads.ts';

type Reply = ReplyOf<typeof assistantApi.send>;

interface Job {
  run: Run;
  text: string;
  request: ModelRequest;
}

type Step = { next: 'reply'; reply: Reply } | { next: 'wait' } | { next: 'ask'; job: Job };

const RUN_OVER = { runId: null, leaseEndsAt: null };

/** `joined` is true for a call that has run or waited on this id. It shares that failure, where a new call tries again. */
async function nextStep(scope: StudentScope, sent: NewMessage, joined: boolean): Promise<Step> {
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
  await checkFreeUse(scope, 'assistant', await countBeingAnswered(db, student.id, now));
  const run = { id: exchange.id, runId: randomUUID() };
  await startExchangeRun(db, run, leaseFrom(now));
  return { next: 'ask', job: { run, text: exchange.text, request: await promptFor(scope, exchange) } };
}

async function askModel({ model, log }: Context, { text, request }: Job, signal: AbortSignal) {
  if (!model) return echoAnswer(text);
  const reply = await model.ask({ ...request, signal });
  const answer = wholeAnswer(reply);
  if (!answer && !signal.aborted) log.warn({ ending: reply.ending, status: reply.status }, 'The model gave no answer');
  return answer;
}

/** Calls the model outside any transaction, then saves the answer and spends the free message together. */
async function runJob(context: Context, studentId: string, job: Job): Promise<void> {
  const { db } = context;
  const { run } = job;
  const lease = holdLease(context, {
    find: () => findExchange(db, run.id).then((exchange) => (exchange?.runId === run.runId ? exchange : undefined)),
    renew: (leaseEndsAt) => updateExchangeRun(db, run, { leaseEndsAt }),
  });
  try {
    const answer = await askModel(context, job, lease.lost);
    if (!answer) return;
    await withStudent(context, studentId, async (scope) => {
      const stillOurs = await updateExchangeRun(scope.db, run, { ...RUN_OVER, answer, answeredAt: scope.now });
      if (stillOurs) await spendFreeUse(scope, 'assistant');
    });
  } finally {
    await lease.stop();
    await updateExchangeRun(db, run, RUN_OVER);
  }
}

/** Gives the answer to this id: the saved one, the one that another call is getting, or a new one. */
export async function answerMessage(context: Context, studentId: string, sent: NewMessage): Promise<Reply> {
  for (let joined = false; ; joined = true) {
    const step = await withStudent(context, studentId, (scope) => nextStep(scope, sent, joined));
    if (step.next === 'reply') return step.reply;
    if (step.next === 'ask') await runJob(context, studentId, step.job);
    else await waitWhile(context, async (now) => isBeingAnswered(await findExchange(context.db, sent.id), now));
  }
}
