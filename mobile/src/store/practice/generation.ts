import { practiceApi } from '@cma/core/api/practice.ts';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { errorText } from '../../locales/i18n.ts';
import { MODEL_WAIT_MS } from '../../services/api/client.ts';
import { failedWith } from '../../services/api/failure.ts';
import type { AccountServices } from '../accountServices.ts';
import type { Outbox } from '../outbox.ts';
import type { Subscription } from '../subscription.ts';
import type { Answering } from './answering.ts';

const order = practiceApi.start.body;
type TestOrder = z.output<typeof order>;

type GenerationState =
  | { status: 'idle' }
  | { status: 'working'; order: TestOrder; ready: number }
  | { status: 'failed'; order: TestOrder; error: string; modelFailed: boolean }
  | { status: 'delivered'; order: TestOrder };

const POLL_MS = 700;

interface Parts {
  outbox: Outbox;
  answering: Answering;
  subscription: Subscription;
}

/** The one test being created. */
export function createGeneration({ api, storage, newId }: AccountServices, { outbox, answering, subscription }: Parts) {
  const saved = storage.slot('testOrder', order);
  const state = createStore<GenerationState>(() => ({ status: 'idle' }));
  const show = (next: GenerationState) => state.setState(next, true);

  function awaited({ id }: TestOrder): boolean {
    const current = state.getState();
    return current.status === 'working' && current.order.id === id;
  }

  /** Whether the server answered. */
  const countReady = (wanted: TestOrder) =>
    api(practiceApi.progress, { params: { id: wanted.id } }).then(
      ({ ready }) => {
        if (awaited(wanted)) show({ status: 'working', order: wanted, ready });
        return true;
      },
      () => false,
    );

  async function waitForTest(wanted: TestOrder): Promise<void> {
    try {
      await answering.receive(await api(practiceApi.start, { body: wanted }, MODEL_WAIT_MS));
    } catch (error) {
      if (!failedWith(error, 'slow') || !awaited(wanted) || !(await countReady(wanted))) throw error;
      if (awaited(wanted)) await waitForTest(wanted);
    }
  }

  async function run(wanted: TestOrder) {
    show({ status: 'working', order: wanted, ready: 0 });
    await saved.write(wanted);
    const polling = setInterval(() => awaited(wanted) && void countReady(wanted), POLL_MS);
    const outcome = await waitForTest(wanted).then(
      (): GenerationState => ({ status: 'delivered', order: wanted }),
      (error: unknown): GenerationState => {
        if (failedWith(error, 'generation_cancelled')) return { status: 'idle' };
        if (!failedWith(error, 'free_limit')) {
          return {
            status: 'failed',
            order: wanted,
            error: errorText(error),
            modelFailed: failedWith(error, 'generation_failed'),
          };
        }
        subscription.offer('practice');
        return { status: 'idle' };
      },
    );
    clearInterval(polling);
    if (!awaited(wanted)) return;
    show(outcome);
    await saved.remove();
  }

  const queueCancel = outbox.channel('cancelTest', order.shape.id, async (id) => {
    const { cancelled } = await api(practiceApi.cancel, { params: { id } });
    // Too late to stop: the test exists, so it is kept for the student to take.
    if (!cancelled) await answering.open(id);
  });

  return {
    state,

    /** Picks up the test that was being created when the app closed. */
    async load() {
      const wanted = await saved.read();
      if (wanted) void run(wanted);
    },

    async start(wish: Omit<TestOrder, 'id'>) {
      const current = state.getState();
      if (current.status === 'working') return;
      // After a lost reply the server may have the test already, and the same id fetches it at no second cost.
      const again = current.status === 'failed' && !current.modelFailed && current.order.chapterId === wish.chapterId;
      await run({ ...wish, id: again ? current.order.id : newId() });
    },

    async cancel() {
      const current = state.getState();
      if (current.status !== 'working') return;
      show({ status: 'idle' });
      await Promise.all([saved.remove(), queueCancel(current.order.id, current.order.id)]);
    },

    /** Forgets a success or failure that has been shown. */
    clearOutcome() {
      if (state.getState().status !== 'working') show({ status: 'idle' });
    },
  };
}
