import type { AttemptResult, OpenAttempt } from '@cma/core/api/practice.ts';
import { shuffled } from '@cma/core/random.ts';
import type { Context } from '../../context.ts';
import { findAttempt } from '../../database/repositories/attempts.ts';
import { findGeneration, updateRun, type Run } from '../../database/repositories/generations.ts';
import { recentStems } from '../../database/repositories/questions.ts';
import type { Model } from '../ai/model.ts';
import { countModelUse } from '../ai/modelUse.ts';
import type { QuestionRequest } from '../ai/questionPrompt.ts';
import { bank } from '../bank.ts';
import { ownChapter } from '../chapters.ts';
import { checkFreeUse } from '../freeLimits.ts';
import { requireRunning } from '../lease.ts';
import { refusal } from '../refusal.ts';
import { withStudent, type StudentScope } from '../student.ts';
import { readAttempt } from './answering.ts';
import { unlessForeign } from './attempts.ts';
import { startBuiltIn } from './builtInTest.ts';
import { generateQuestions } from './generation.ts';
import { findHeldLease, isLive, keepLease, requireIdle, takeLease, waitWhileLive } from './lease.ts';
import { startMock } from './mock.ts';
import { saveAttempt, type ChapterOrder, type TestOrder } from './newAttempt.ts';
import { startReview } from './review.ts';
import { topicFor } from './topics.ts';
import { Unloaded } from './unloaded.ts';

type Attempt = OpenAttempt | AttemptResult;

interface Job {
  order: ChapterOrder;
  run: Run;
  model: Model;
  request: QuestionRequest;
}

type Step = { next: 'reply'; attempt: Attempt } | { next: 'wait' } | { next: 'generate'; job: Job };

const STEMS_TO_AVOID = 40;

/** `joined` is true for a call that has run or waited on this id. It shares that failure, where a new call tries again. */
async function nextStep(scope: StudentScope, model: Model | null, order: TestOrder, joined: boolean): Promise<Step> {
  const { db, student, now } = scope;
  const saved = unlessForeign(await findAttempt(db, order.id), student.id);
  if (saved) return { next: 'reply', attempt: await readAttempt(scope, saved.id) };

  const generation = unlessForeign(await findGeneration(db, order.id), student.id);
  if (generation?.state === 'cancelled') throw refusal('generation_cancelled', 'This test was cancelled');
  requireRunning(scope);
  if (isLive(generation, now)) return { next: 'wait' };
  if (joined && generation?.state !== 'running') throw refusal('generation_failed', 'Could not create questions');

  if (order.kind === 'review') return { next: 'reply', attempt: await startReview(scope, order.id) };
  await requireIdle(scope);
  if (order.kind === 'mock') return { next: 'reply', attempt: await startMock(scope, order.id, order.subjectId) };

  const chapter = await ownChapter(scope, order.chapterId);
  const source = order.source ?? (model && !order.mix && !order.unit ? 'model' : 'builtIn');
  if (source === 'builtIn') return { next: 'reply', attempt: await startBuiltIn(scope, order, chapter) };
  if (!model) throw refusal('model_needed', 'No AI model is connected. Use the built-in questions');

  await checkFreeUse(scope, 'practice');
  await countModelUse(scope);
  const topic = topicFor(chapter, student.level);
  const request = {
    notes: topic && shuffled(bank.notes(topic), scope.random),
    level: chapter.paperLevel ?? student.level,
    subject: chapter.subjectTitle,
    chapter: chapter.title,
    count: order.questionCount,
    recentStems: await recentStems(db, student.id, chapter.id, STEMS_TO_AVOID),
  };
  return { next: 'generate', job: { order, run: await takeLease(scope, order.id), model, request } };
}

async function findStep(context: Context, studentId: string, order: TestOrder, joined: boolean): Promise<Step> {
  try {
    return await withStudent(context, studentId, (scope) => nextStep(scope, context.model, order, joined));
  } catch (error) {
    if (!(error instanceof Unloaded)) throw error;
    await error.load();
    return findStep(context, studentId, order, joined);
  }
}

/** Calls the model outside any transaction. Null when that gave no test, or the run was no longer ours by the end. */
async function generate(context: Context, studentId: string, { order, run, model, request }: Job) {
  const lease = keepLease(context, run);
  const signal = lease.lost;
  try {
    const { questions, faults, calls } = await generateQuestions(model, request, {
      studentId,
      signal,
      onProgress: lease.report,
    });
    if (!questions) {
      // Only a failed call's reason is logged: the others can quote a question.
      const causes = [...new Set(faults.map(({ rule, reason }) => (rule === 'call' ? reason : rule)))];
      if (!signal.aborted) context.log.warn({ calls, causes }, 'The model gave too few usable questions');
      return null;
    }
    return await withStudent(context, studentId, async (scope) => {
      if (!(await findHeldLease(scope.db, run))) return null;
      const { title: chapterTitle } = await ownChapter(scope, order.chapterId);
      return saveAttempt(scope, {
        id: order.id,
        kind: 'chapter',
        targetId: order.chapterId,
        chapterTitle,
        source: 'model',
        level: request.level,
        instantAnswers: order.instantAnswers,
        questions: questions.map((question) => ({ ...question, chapterId: order.chapterId, itemId: null })),
      });
    });
  } finally {
    await lease.stop();
    await updateRun(context.db, run, { state: 'failed' });
  }
}

/** Gives the attempt with this id: the saved one, the one that another call is creating, or a new one. */
export async function startAttempt(context: Context, studentId: string, order: TestOrder): Promise<Attempt> {
  for (let joined = false; ; joined = true) {
    const step = await findStep(context, studentId, order, joined);
    if (step.next === 'reply') return step.attempt;
    if (step.next === 'wait') {
      await waitWhileLive(context, order.id);
    } else {
      const attempt = await generate(context, studentId, step.job);
      if (attempt) return attempt;
    }
  }
}
