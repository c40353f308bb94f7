import { MAX_TEST_SECONDS, practiceApi, type AttemptResult, type OpenAttempt } from '@cma/core/api/practice.ts';
import { z } from 'zod';
import { failedWith } from '../../services/api/failure.ts';
import type { AccountServices } from '../accountServices.ts';
import type { Outbox } from '../outbox.ts';
import type { Results } from './results.ts';
import type { SheetQuestion, Sheets } from './sheets.ts';

const choice = z.object({ questionId: z.string(), chosenIndex: z.int().nullable(), at: z.string().optional() });
const queuedAnswer = choice.extend({ attemptId: z.string() });
const queuedFinish = z.object({ attemptId: z.string(), at: z.string(), seconds: z.int(), answers: z.array(choice) });

interface Parts {
  outbox: Outbox;
  sheets: Sheets;
  results: Results;
  /** Called once the server has scored or discarded a test. */
  onClosed(id: string): Promise<void>;
}

/** Takes the student's choices at once, and gets them to the server when it can. */
export function createAnswering({ api }: AccountServices, { outbox, sheets, results, onClosed }: Parts) {
  const unsentChoices = (id: string) =>
    outbox.unsent('answer', queuedAnswer).filter(({ attemptId }) => attemptId === id);

  /** Takes in an attempt as the server gives it. */
  async function receive(attempt: OpenAttempt | AttemptResult) {
    if (attempt.finishedAt === null) return sheets.begin(attempt);
    await results.keep(attempt);
    await sheets.remove(attempt.id);
  }

  /** A test that was discarded on another device leaves this one too. */
  const dropIfDiscarded = (id: string) => async (error: unknown) => {
    if (failedWith(error, 'not_found')) await sheets.remove(id);
    throw error;
  };

  /** Takes in what was answered on other devices. A choice that the server has yet to see stands, unless the answer is final. */
  async function refresh(id: string) {
    const before = sheets.get(id)?.attempt.questions ?? [];
    const unsent = unsentChoices(id).map(({ questionId }) => questionId);
    const fetched = await api(practiceApi.read, { params: { id } }).catch(dropIfDiscarded(id));
    if (fetched.finishedAt !== null || before.length === 0) return receive(fetched);
    await sheets.change(id, ({ attempt }) => {
      const isNewer = (own: SheetQuestion) => unsent.includes(own.id) || !before.includes(own);
      const questions = fetched.questions.map(
        (theirs) => attempt.questions.find((own) => own.id === theirs.id && !theirs.key && isNewer(own)) ?? theirs,
      );
      return { attempt: { ...attempt, questions } };
    });
  }

  const queueAnswer = outbox.channel('answer', queuedAnswer, async ({ attemptId: id, questionId, ...body }) => {
    try {
      const { key } = await api(practiceApi.answer, { params: { id, questionId }, body }).catch(dropIfDiscarded(id));
      if (key) await sheets.changeQuestion(id, questionId, { key });
    } catch (error) {
      if (!failedWith(error, 'answer_final')) throw error;
      await refresh(id);
    }
  });

  const queueFinish = outbox.channel('finish', queuedFinish, async ({ attemptId: id, ...body }) => {
    await receive(await api(practiceApi.finish, { params: { id }, body }).catch(dropIfDiscarded(id)));
    await onClosed(id);
  });

  const queueDiscard = outbox.channel('discardTest', z.string(), async (id) => {
    await api(practiceApi.discard, { params: { id } });
    await onClosed(id);
  });

  async function finish(attemptId: string) {
    const sheet = sheets.get(attemptId);
    if (!sheet || sheet.handedIn) return;
    // The server has the rest, and another device may have changed them since.
    const answers = unsentChoices(attemptId);
    const seconds = Math.min(sheets.secondsOf(attemptId), MAX_TEST_SECONDS);
    await Promise.all([
      queueFinish(attemptId, { attemptId, at: sheets.serverNow(sheet).toISOString(), seconds, answers }),
      sheets.change(attemptId, () => ({ handedIn: true })),
    ]);
  }

  return {
    receive,
    finish,
    /** Offline, the sheet stays as it is. */
    refresh: (id: string) => Promise.allSettled([refresh(id)]),
    beingDiscarded: () => outbox.unsent('discardTest', z.string()),
    discard: (id: string) => Promise.all([queueDiscard(id, id), sheets.remove(id)]),

    /** Makes sure that the device has the attempt, as a sheet or as a result. */
    async open(id: string) {
      if (!sheets.get(id) && !(await results.recall(id))) await refresh(id);
    },

    async choose(attemptId: string, questionId: string, chosenIndex: number | null) {
      const sheet = sheets.get(attemptId);
      const before = sheet?.attempt.questions.find(({ id }) => id === questionId)?.chosenIndex;
      if (!sheet || sheet.handedIn || sheets.secondsLeft(sheet) === 0 || before === chosenIndex) return;
      if (sheet.attempt.instantAnswers && before !== null) return;
      await Promise.all([
        queueAnswer(questionId, { attemptId, questionId, chosenIndex, at: sheets.serverNow(sheet).toISOString() }),
        sheets.changeQuestion(attemptId, questionId, { chosenIndex }),
      ]);
    },

    /** Hands in each mock whose time has run out. */
    async closeOverdue() {
      for (const sheet of sheets.all()) if (sheets.secondsLeft(sheet) === 0) await finish(sheet.attempt.id);
    },
  };
}

export type Answering = ReturnType<typeof createAnswering>;
