import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { errorText } from '../locales/i18n.ts';
import { coalesced } from '../utils/coalesced.ts';
import type { AccountServices } from './accountServices.ts';

interface RemoteState<Data> {
  data: Data | null;
  /** Why the last refresh failed. The data, if there is any, is then the last copy. */
  error: string | null;
  refreshing: boolean;
}

/** Something that the server holds and the device keeps a copy of, so that it shows before any network call. */
export function createRemote<Schema extends z.ZodType>(
  { storage }: AccountServices,
  name: string,
  schema: Schema,
  fetchData: () => Promise<z.output<Schema>>,
) {
  const saved = storage.slot(name, schema);
  const state = createStore<RemoteState<z.output<Schema>>>(() => ({ data: null, error: null, refreshing: false }));

  function replace(data: z.output<Schema>) {
    state.setState({ data, error: null });
    return saved.write(data);
  }

  return {
    state,
    async load() {
      const data = await saved.read();
      state.setState((current) => ({ data: current.data ?? data }));
    },
    refresh: coalesced(async () => {
      state.setState({ refreshing: true });
      await fetchData().then(replace, (error: unknown) => state.setState({ error: errorText(error) }));
      state.setState({ refreshing: false });
    }),
    /** Applies a change that the server has confirmed. */
    async update(change: (data: z.output<Schema>) => z.output<Schema>) {
      const { data } = state.getState();
      if (data !== null) await replace(change(data));
    },
  };
}
