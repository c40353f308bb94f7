import { setTimeout as sleep } from 'node:timers/promises';
import { toHours } from '@cma/core/calendar/hours.ts';
import type { Context } from '../../context.ts';
import { listUnratedChapters, rateChapter } from '../../database/repositories/chapters.ts';
import { findPlan } from '../../database/repositories/plans.ts';
import { findStudent, updateStudent } from '../../database/repositories/students.ts';
import { adviceRequest, readAdvice } from '../ai/advicePrompt.ts';
import { countModelUse } from '../ai/modelUse.ts';
import { withStudent, type StudentScope } from '../student.ts';
import { replan } from './replan.ts';

const WAIT_MS = 3000;
/** Keeps the request within a small model's context. The rest are asked about next time. */
const CHAPTERS_AT_ONCE = 60;

/** By student, so that repeated taps wait on one call rather than pile up on a slow model. */
const underWay = new Map<string, Promise<boolean>>();

async function askAndStore(context: Context, studentId: string): Promise<boolean> {
  const { db, model, shutdown, log } = context;
  const student = model && (await findStudent(db, studentId));
  if (!model || !student) return false;
  const chapters = await listUnratedChapters(db, studentId, CHAPTERS_AT_ONCE);
  if (chapters.length === 0 && student.advisedBreakMin !== null) return false;

  await withStudent(context, studentId, countModelUse);
  const request = adviceRequest({ level: student.level, dailyHours: toHours(student.dailyMinutes), chapters });
  const { text, ending, status } = await model.ask({ ...request, studentId, signal: shutdown });
  const advice = ending === 'complete' ? readAdvice(text) : null;
  if (!advice) {
    log.warn({ ending, status }, 'The model gave no usable plan advice');
    return false;
  }
  const ratings = new Map(advice.ratings.map(({ chapter, difficulty }) => [chapter, difficulty]));
  await withStudent(context, studentId, async ({ db: transaction }) => {
    const breaks = { advisedBreakEveryMin: advice.breakEveryMin, advisedBreakMin: advice.breakMin };
    await updateStudent(transaction, studentId, breaks);
    for (const [index, { id }] of chapters.entries()) {
      const difficulty = ratings.get(index + 1);
      if (difficulty) await rateChapter(transaction, id, difficulty);
    }
  });
  return true;
}

/**
 * Asks the model for break lengths and missing difficulties, and tells whether they were stored within three seconds.
 * Later advice is stored when it comes, for the next replan. Never call it inside a transaction.
 */
export function seekAdvice(context: Context, studentId: string): Promise<boolean> {
  const stored =
    underWay.get(studentId) ??
    askAndStore(context, studentId)
      .catch((err: unknown) => {
        context.log.warn({ err }, 'Could not store plan advice');
        return false;
      })
      .finally(() => underWay.delete(studentId));
  underWay.set(studentId, stored);
  return Promise.race([stored, sleep(WAIT_MS, false, { ref: false })]);
}

/**
 * Makes a change that replans. Under the hardest order, which needs difficulties, it then seeks advice and plans again.
 * `change` tells whether it replanned, and `read` gives the result.
 */
export async function changeWithAdvice<T>(
  context: Context,
  studentId: string,
  change: (scope: StudentScope) => Promise<boolean>,
  read: (scope: StudentScope) => Promise<T>,
): Promise<T> {
  const finished = await withStudent(context, studentId, async (scope) => {
    const wantsAdvice = (await change(scope)) && scope.student.orderMode === 'hardest' && context.model !== null;
    return wantsAdvice ? null : { result: await read(scope) };
  });
  if (finished) return finished.result;

  const advised = await seekAdvice(context, studentId);
  return withStudent(context, studentId, async (scope) => {
    const plan = advised && (await findPlan(scope.db, studentId));
    if (plan) await replan(scope, plan.reason);
    return read(scope);
  });
}
