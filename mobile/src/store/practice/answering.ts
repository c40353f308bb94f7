import { MAX_TEST_SECONDS, practiceApi, type AttemptResult, type OpenAttempt } from '@cma/core/api/practice.ts';
import { z } from 'zod';
import { failedWith } from '../../services/api/failure.ts';
import type { AccountServices } from '../accountServices.ts';
import type { Outbox } from '../outbox.ts';
import type { Results } from './results.ts';
import type { Sheets } from './sheets.ts';

const choice = z.object({ questionId: z.string(), chosenIndex: z.int().nullable() });
const queuedAnswer = choice.extend({ attemptId: z.string() });
const queuedFinish = z.object({ attemptId: z.string(), at: z.string(), seconds: z.int(), answers: z.array(choice) });

interface Parts {
  outbox: Outbox;
  sheets: Sheets;
  results: Results;
  onScored(): void;
}

/** Takes the student's choices at once, and gets them to the server when it can. */
export function createAnswering({ api, now }: AccountServices, { outbox, sheets, results, onScored }: Parts) {
  /** Takes in an attempt as the server gives it. */
  async function receive(attempt: OpenAttempt | AttemptResult) {
    if (attempt.finishedAt === null) return sheets.begin(attempt);
    await results.keep(attempt);
    await sheets.discard(attempt.id);
  }

  /** Another device made the question final first, so the server's record stands. */
  async function adoptFinalAnswer(id: string, questionId: string) {
    const attempt = await api(practiceApi.read, { params: { id } });
    if (attempt.finishedAt !== null) return receive(attempt);
    await sheets.changeQuestion(id, questionId, attempt.questions.find((each) => each.id === questionId) ?? {});
  }

  const queueAnswer = outbox.channel('answer', queuedAnswer, async ({ attemptId, questionId, chosenIndex }) => {
    try {
      const { key } = await api(practiceApi.answer, { params: { id: attemptId, questionId }, body: { chosenIndex } });
      if (key) await sheets.changeQuestion(attemptId, questionId, { key });
    } catch (error) {
      if (!failedWith(error, 'answer_final')) throw error;
      await adoptFinalAnswer(attemptId, questionId);
    }
  });

  const queueFinish = outbox.channel('finish', queuedFinish, async ({ attemptId, ...body }) => {
    await receive(await api(practiceApi.finish, { params: { id: attemptId }, body }));
    onScored();
  });

  return {
    receive,

    /** Makes sure that the device has the attempt, as a sheet or as a result. */
    async open(id: string) {
      if (sheets.get(id) || (await results.recall(id))) return;
      await receive(await api(practiceApi.read, { params: { id } }));
    },

    async choose(attemptId: string, questionId: string, chosenIndex: number | null) {
      const sheet = sheets.get(attemptId);
      const before = sheet?.attempt.questions.find(({ id }) => id === questionId)?.chosenIndex;
      if (!sheet || sheet.handedIn || before === chosenIndex) return;
      if (sheet.attempt.instantAnswers && before !== null) return;
      await Promise.all([
        sheets.changeQuestion(attemptId, questionId, { chosenIndex }),
        queueAnswer(questionId, { attemptId, questionId, chosenIndex }),
      ]);
    },

    async finish(attemptId: string) {
      const sheet = sheets.get(attemptId);
      if (!sheet || sheet.handedIn) return;
      // Blanks are left out, so that they cannot wipe what was answered on another device.
      const answers = sheet.attempt.questions
        .filter(({ chosenIndex }) => chosenIndex !== null)
        .map(({ id, chosenIndex }) => ({ questionId: id, chosenIndex }));
      const seconds = Math.min(sheets.secondsOf(attemptId), MAX_TEST_SECONDS);
      await Promise.all([
        queueFinish(attemptId, { attemptId, at: now().toISOString(), seconds, answers }),
        sheets.change(attemptId, () => ({ handedIn: true })),
      ]);
    },
  };
}

export type Answering = ReturnType<typeof createAnswering>;
