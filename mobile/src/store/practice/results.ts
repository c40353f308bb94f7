import type { RequestOf } from '@cma/core/api/endpoint.ts';
import { attemptResult, practiceApi, type AttemptResult } from '@cma/core/api/practice.ts';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { AccountServices } from '../accountServices.ts';

/** Device storage is small, and a full store could not take a tick. So only the results seen last are kept. */
const KEPT_ON_DEVICE = 100;

export type Report = RequestOf<typeof practiceApi.report>['body'];

export function createResults({ api, storage }: AccountServices) {
  const saved = storage.folder('results', attemptResult);
  const savedOrder = storage.slot('resultOrder', z.array(z.string()));
  const state = createStore<Record<string, AttemptResult>>(() => ({}));

  async function keep(result: AttemptResult) {
    state.setState({ [result.id]: result });
    await saved.item(result.id).write(result);
    const order = [result.id, ...((await savedOrder.read()) ?? []).filter((id) => id !== result.id)];
    await Promise.all(order.slice(KEPT_ON_DEVICE).map((id) => saved.item(id).remove()));
    await savedOrder.write(order.slice(0, KEPT_ON_DEVICE));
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
