import { createStore } from 'zustand/vanilla';
import { errorText } from '../locales/i18n.ts';
import type { Slot } from '../services/storage/accountStorage.ts';
import { coalesced } from '../utils/coalesced.ts';

interface RemoteState<Data> {
  data: Data | null;
  /** Why the last refresh failed. The data, if there is any, is then the last copy. */
  error: string | null;
  refreshing: boolean;
}

/**
 * Something that the server holds and the device keeps a copy of, so that it shows before any network call.
 * An older copy never replaces a newer one: calls that give a whole copy run one at a time, each after `prepare`,
 * and a copy that was on its way while `update` ran is fetched again.
 */
export function createRemote<Data>(
  saved: Slot<Data>,
  fetchData: () => Promise<NoInfer<Data>>,
  prepare?: () => Promise<void>,
) {
  const state = createStore<RemoteState<Data>>(() => ({ data: null, error: null, refreshing: false }));
  let lastCall: Promise<unknown> = Promise.resolve();
  let updates = 0;

  const save = coalesced(async () => {
    const { data } = state.getState();
    if (data !== null) await saved.write(data);
  });
  const showError = (error: unknown) => state.setState({ error: errorText(error) });

  async function take(request: () => Promise<Data>): Promise<void> {
    const updatesBefore = updates;
    const data = await request();
    if (updates !== updatesBefore) return take(fetchData).catch(showError);
    state.setState({ data, error: null });
    await save();
  }

  /** Runs a request whose reply is the whole of the data. Rejects when the request does. */
  function replaceBy(request: () => Promise<Data>): Promise<void> {
    const call = lastCall.then(prepare).then(() => take(request));
    lastCall = Promise.allSettled([call]);
    return call;
  }

  return {
    state,
    replaceBy,
    async load() {
      const data = await saved.read();
      state.setState((current) => ({ data: current.data ?? data }));
    },
    refresh: coalesced(async () => {
      state.setState({ refreshing: true });
      await replaceBy(fetchData).catch(showError);
      state.setState({ refreshing: false });
    }),
    /** Applies a change that the server has confirmed. */
    async update(change: (data: Data) => Data) {
      updates += 1;
      const current = state.getState().data;
      if (current === null) return;
      const data = change(current);
      state.setState({ data });
      await save();
    },
  };
}

export type Remote<Data> = ReturnType<typeof createRemote<Data>>;
