import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { errorText, t } from '../locales/i18n.ts';
import { failedWith, isRefusal } from '../services/api/failure.ts';
import type { Stored } from '../services/storage/storedValues.ts';
import { coalesced } from '../utils/coalesced.ts';
import type { AccountServices } from './accountServices.ts';

type Entry = Stored<'outbox'>;

/** Thrown by a channel's `send` when the server took the call but not the change. The student is shown the message. */
export class Undeliverable extends Error {}

function refusalIn(error: unknown): string | null {
  if (error instanceof Undeliverable) return error.message;
  if (error instanceof z.ZodError) return t('unreadableChange');
  return isRefusal(error) ? errorText(error) : null;
}

/**
 * Changes made on the device that the server has yet to confirm. Each is stored before it is sent, goes out in
 * order, and is removed only on the server's word. So it may be sent twice, and every kind must be safe to repeat.
 */
export function createOutbox({ storage, newId, now }: AccountServices) {
  const saved = storage.folder('outbox');
  const senders = new Map<string, (entry: Entry) => Promise<void>>();
  const state = createStore<{ entries: Entry[]; stalled: boolean }>(() => ({ entries: [], stalled: false }));
  const entries = () => state.getState().entries;

  async function remove(gone: Entry[]) {
    state.setState({ entries: entries().filter(({ id }) => !gone.some((entry) => entry.id === id)) });
    await Promise.all(gone.map(({ id }) => saved.item(id).remove()));
  }

  async function refuse(entry: Entry, refusal: string) {
    if (!entries().includes(entry)) return;
    state.setState({ entries: entries().map((each) => (each === entry ? { ...entry, refusal } : each)) });
    await saved.item(entry.id).write({ ...entry, refusal });
  }

  async function deliver(entry: Entry) {
    const send = senders.get(entry.kind);
    if (!send) return refuse(entry, t('unreadableChange'));
    await send(entry);
    await remove([entry]);
  }

  /** Sends until nothing is left or the server cannot be reached. Never rejects. */
  const flush = coalesced(async () => {
    // A change that the server fails on holds back its own kind only, so that it cannot keep ticks from going out.
    const heldKinds = new Set<string>();
    const nextToSend = () => entries().find(({ kind, refusal }) => refusal === null && !heldKinds.has(kind));
    for (let entry = nextToSend(); entry; entry = nextToSend()) {
      try {
        await deliver(entry);
      } catch (error) {
        const refusal = refusalIn(error);
        if (refusal !== null) await refuse(entry, refusal);
        else if (failedWith(error, 'internal')) heldKinds.add(entry.kind);
        else return state.setState({ stalled: true });
      }
    }
    state.setState({ stalled: heldKinds.size > 0 });
  });

  /** Declares a kind of change and how it is sent. Gives the function that queues one. */
  function channel<Schema extends z.ZodType>(
    kind: string,
    schema: Schema,
    send: (payload: z.output<Schema>) => Promise<void>,
  ) {
    senders.set(kind, async ({ payload }) => send(schema.parse(payload)));
    return async (subject: string, payload: z.output<Schema>) => {
      const order = Math.max(now().getTime(), ...entries().map((each) => each.order + 1));
      const entry = { id: newId(), kind, subject, order, payload, refusal: null };
      const outdated = entries().filter((each) => each.kind === kind && each.subject === subject);
      state.setState({ entries: [...entries().filter((each) => !outdated.includes(each)), entry] });
      await saved.item(entry.id).write(entry);
      await remove(outdated);
      void flush();
    };
  }

  /** The changes of one kind that are still to be sent, oldest first. */
  const unsent = <Schema extends z.ZodType>(kind: string, schema: Schema): z.output<Schema>[] =>
    entries()
      .filter((entry) => entry.kind === kind && entry.refusal === null)
      .map(({ payload }) => schema.safeParse(payload))
      .flatMap((parsed) => (parsed.success ? [parsed.data] : []));

  async function load() {
    const damaged = (id: string) => ({
      id,
      kind: '',
      subject: '',
      order: 0,
      payload: null,
      refusal: t('unreadableChange'),
    });
    const found = (await saved.readAll()).map(({ id, value }) => value ?? damaged(id));
    state.setState({ entries: found.sort((a, b) => a.order - b.order) });
  }

  const dismissRefused = () => remove(entries().filter(({ refusal }) => refusal !== null));

  return { state, channel, unsent, flush, load, dismissRefused };
}

export type Outbox = ReturnType<typeof createOutbox>;
