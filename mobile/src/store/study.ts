import { accountApi } from '@cma/core/api/account.ts';
import { catalogApi } from '@cma/core/api/catalog.ts';
import type { RequestOf } from '@cma/core/api/endpoint.ts';
import type { Level } from '@cma/core/api/fields.ts';
import { snapshot, syncApi, type Snapshot } from '@cma/core/api/sync.ts';
import { z } from 'zod';
import { failedWith } from '../services/api/failure.ts';
import type { AccountServices } from './accountServices.ts';
import type { Outbox } from './outbox.ts';
import { createRemote } from './remote.ts';

/** `snapshot` is null for an account that has yet to go through onboarding. */
const storedStudy = z.object({ snapshot: snapshot.nullable() });

export function createStudy(services: AccountServices, outbox: Outbox) {
  const { api } = services;
  const remote = createRemote(services, 'study', storedStudy, async () => {
    await outbox.flush();
    try {
      return { snapshot: await api(syncApi.read, {}) };
    } catch (error) {
      if (failedWith(error, 'onboarding_needed')) return { snapshot: null };
      throw error;
    }
  });

  return {
    state: remote.state,
    load: remote.load,
    sync: remote.refresh,

    /** Applies a change that the server has confirmed. */
    update: (change: (current: Snapshot) => Partial<Snapshot>) =>
      remote.update((data) => ({ snapshot: data.snapshot && { ...data.snapshot, ...change(data.snapshot) } })),

    catalog: async (level: Level) => (await api(catalogApi.list, { query: { level } })).subjects,

    async onboard(request: RequestOf<typeof accountApi.onboard>) {
      // The first try may have got through with its reply lost.
      await api(accountApi.onboard, request).catch((error: unknown) => {
        if (!failedWith(error, 'already_onboarded')) throw error;
      });
      const first = await api(syncApi.read, {});
      await remote.update(() => ({ snapshot: first }));
    },
  };
}

export type Study = ReturnType<typeof createStudy>;
