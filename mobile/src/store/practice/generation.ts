import { practiceApi, type AttemptSummary } from '@cma/core/api/practice.ts';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { errorText } from '../../locales/i18n.ts';
import { MODEL_WAIT_MS } from '../../services/api/client.ts';
import { failedWith, isRefusal } from '../../services/api/failure.ts';
import type { Stored } from '../../services/storage/storedValues.ts';
import type { AccountServices } from '../accountServices.ts';
import type { Outbox } from '../outbox.ts';
import type { Subscription } from '../subscription.ts';
import type { Answering } from './answering.ts';
import type { Overview } from './overview.ts';

type TestOrder = Stored<'testOrder'>;
type WithoutId<Order> = Order extends TestOrder ? Omit<Order, 'id'> : never;
export type TestWish = WithoutId<TestOrder>;

/** The id of its chapter, or of a mock's subject. */
export const targetOf = (wish: TestWish): string => (wish.kind === 'mock' ? wish.subjectId : wish.chapterId);

type GenerationState =
  | { status: 'idle' }
  | { status: 'working'; order: TestOrder; ready: number }
  | { status: 'failed'; order: TestOrder; error: string; modelFailed: boolean }
  /** The free test is used, and an unfinished one is there to be offered before Pro is. */
  | { status: 'limited'; order: TestOrder; unfinished: AttemptSummary }
  | { status: 'delivered'; order: TestOrder };

const POLL_MS = 700;

interface Parts {
  outbox: Outbox;
  answering: Answering;
  subscription: Subscription;
  overview: Overview;
}

/** The one test being created. */
export function createGeneration(
  { api, storage, newId }: AccountServices,
  { outbox, answering, subscription, overview }: Parts,
) {
  const saved = storage.slot('testOrder');
  const state = createStore<GenerationState>(() => ({ status: 'idle' }));
  const show = (next: GenerationState) => state.setState(next, true);

  /** An order whose reply was lost. The server may have its test, which the same id fetches at no second cost. */
  let unconfirmed: TestOrder | null = null;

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
      (error: unknown) => isRefusal(error),
    );

  /** A phone cuts the connection of an app in the background, so a lost one is tried once more. */
  async function waitForTest(wanted: TestOrder, wasCut = false): Promise<void> {
    try {
      await answering.receive(await api(practiceApi.start, { body: wanted }, MODEL_WAIT_MS));
    } catch (error) {
      const isCut = failedWith(error, 'unreachable');
      if (!(isCut ? !wasCut : failedWith(error, 'slow')) || !awaited(wanted) || !(await countReady(wanted)))
        throw error;
      if (awaited(wanted)) await waitForTest(wanted, isCut);
    }
  }

  const offerPro = (wanted: TestOrder) => subscription.offer('practice', () => void run(wanted));

  async function outcomeOf(wanted: TestOrder, error: unknown): Promise<GenerationState> {
    if (failedWith(error, 'generation_cancelled')) return { status: 'idle' };
    if (!failedWith(error, 'free_limit')) {
      const modelFailed = failedWith(error, 'generation_failed');
      if (!modelFailed && !isRefusal(error) && awaited(wanted)) unconfirmed = wanted;
      return { status: 'failed', order: wanted, error: errorText(error), modelFailed };
    }
    await overview.refresh();
    const unfinished = overview.state.getState().data?.open.find(({ kind }) => kind !== 'review');
    if (unfinished) return { status: 'limited', order: wanted, unfinished };
    offerPro(wanted);
    return { status: 'idle' };
  }

  async function run(wanted: TestOrder): Promise<void> {
    if (unconfirmed?.id === wanted.id) unconfirmed = null;
    show({ status: 'working', order: wanted, ready: 0 });
    await saved.write(wanted);
    const polling = setInterval(() => awaited(wanted) && void countReady(wanted), POLL_MS);
    const [wait] = await Promise.allSettled([waitForTest(wanted)]);
    clearInterval(polling);
    if (wait.status === 'rejected' && failedWith(wait.reason, 'generation_running') && unconfirmed)
      return run(unconfirmed);
    const outcome: GenerationState =
      wait.status === 'fulfilled' ? { status: 'delivered', order: wanted } : await outcomeOf(wanted, wait.reason);
    if (!awaited(wanted)) return;
    show(outcome);
    await saved.remove();
  }

  const queueCancel = outbox.channel('cancelTest', z.string(), async (id) => {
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

    offerPro,

    async start(wish: TestWish) {
      if (state.getState().status === 'working') return;
      await run({ ...wish, id: unconfirmed && targetOf(unconfirmed) === targetOf(wish) ? unconfirmed.id : newId() });
    },

    async cancel() {
      const current = state.getState();
      if (current.status !== 'working') return;
      show({ status: 'idle' });
      await Promise.all([saved.remove(), queueCancel(current.order.id, current.order.id)]);
    },

    /** Forgets a success or failure on this chapter or paper, once it has been shown. */
    clearOutcome(targetId: string) {
      const current = state.getState();
      if (current.status === 'idle' || current.status === 'working') return;
      if (targetOf(current.order) === targetId) show({ status: 'idle' });
    },
  };
}
