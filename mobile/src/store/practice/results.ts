import type { RequestOf } from '@cma/core/api/endpoint.ts';
import { practiceApi, type AttemptResult } from '@cma/core/api/practice.ts';
import { createStore } from 'zustand/vanilla';
import type { AccountServices } from '../accountServices.ts';
import { keepLatest } from '../keepLatest.ts';

export type Report = RequestOf<typeof practiceApi.report>['body'];

export function createResults({ api, storage }: AccountServices) {
  const saved = storage.folder('results');
  const noteSeen = keepLatest(storage, 'results', 'resultOrder');
  const state = createStore<Record<string, AttemptResult>>(() => ({}));

  async function keep(result: AttemptResult) {
    state.setState({ [result.id]: result });
    await saved.item(result.id).write(result);
    await noteSeen(result.id);
  }

  return {
    state,
    keep,

    /** Whether the result is on the device. If it is, the state then holds it. */
    async recall(id: string): Promise<boolean> {
      const result = state.getState()[id] ?? (await saved.item(id).read());
      if (result) await keep(result);
      return result !== null;
    },

    async report(attemptId: string, questionId: string, body: Report) {
      await api(practiceApi.report, { params: { id: questionId }, body });
      const result = state.getState()[attemptId];
      if (!result) return;
      const questions = result.questions.map((each) => (each.id === questionId ? { ...each, reported: true } : each));
      await keep({ ...result, questions });
    },
  };
}

export type Results = ReturnType<typeof createResults>;
