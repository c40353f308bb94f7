import { accountApi } from '@cma/core/api/account.ts';
import { catalogApi } from '@cma/core/api/catalog.ts';
import type { RequestOf } from '@cma/core/api/endpoint.ts';
import type { Level } from '@cma/core/api/fields.ts';
import { settingsApi } from '@cma/core/api/settings.ts';
import { syncApi, type Snapshot } from '@cma/core/api/sync.ts';
import { applyChanges, NAME_LENGTH, withPatch, type Part } from '@cma/core/sync/parts.ts';
import { z } from 'zod';
import { failedWith, isRefusal } from '../services/api/failure.ts';
import { storedStudy, type HeldStudy } from '../services/storage/storedStudy.ts';
import type { AccountServices } from './accountServices.ts';
import type { Outbox } from './outbox.ts';
import { createRemote } from './remote.ts';

export function createStudy(services: AccountServices, outbox: Outbox) {
  const { api, storage, newId } = services;

  async function readChanges(): Promise<Snapshot> {
    const held = current();
    return applyChanges(held, await api(syncApi.read, { query: { since: held?.revision } }));
  }
  async function read(): Promise<HeldStudy> {
    try {
      return { snapshot: await readChanges() };
    } catch (error) {
      if (failedWith(error, 'onboarding_needed')) return { snapshot: null };
      throw error;
    }
  }
  const remote = createRemote(storedStudy(storage), read, outbox.flush);

  /**
   * Sends the queue, runs a request whose reply is a whole snapshot, and keeps that snapshot. Rejects when the request
   * does. These calls and syncs run one at a time, so never await one inside `request` or an outbox channel's `send`.
   */
  const change = (request: () => Promise<Snapshot>) => remote.replaceBy(async () => ({ snapshot: await request() }));

  const current = (): Snapshot | null => remote.state.getState().data?.snapshot ?? null;

  /** Applies a change that the server has confirmed. */
  const update = (patch: (before: Snapshot) => Part) =>
    remote.update(({ snapshot }) => ({
      snapshot: snapshot && withPatch(snapshot, patch(snapshot), () => newId().slice(-NAME_LENGTH)),
    }));

  let zoneSent: string | undefined;
  // Queued, so that each tick reaches the server under the zone in which it was made.
  const queueZone = outbox.channel('zone', z.string(), async (tz) => {
    const { user } = await api(settingsApi.change, { body: { tz } });
    await update(() => ({ user }));
    void remote.refresh();
  });

  return {
    state: remote.state,
    current,
    load: remote.load,
    sync: remote.refresh,
    change,
    update,

    /** Waits for a request. If it fails, its reply may only have been lost, so the server's state decides by `tookEffect`. */
    async confirm(request: Promise<unknown>, tookEffect: (snapshot: Snapshot) => boolean) {
      try {
        await request;
      } catch (error) {
        if (isRefusal(error) && !failedWith(error, 'not_found')) throw error;
        await remote.refresh();
        const snapshot = current();
        if (!snapshot || remote.state.getState().error || !tookEffect(snapshot)) throw error;
      }
    },

    /** Tells the server the device's zone if it has another, once for each change. */
    async followZone(tz: string) {
      const known = zoneSent ?? outbox.unsent('zone', z.string()).at(-1) ?? current()?.user.tz;
      if (known === undefined || known === tz) return;
      zoneSent = tz;
      await queueZone(tz, tz);
    },

    catalog: async (level: Level) => (await api(catalogApi.list, { query: { level } })).subjects,

    async onboard(request: RequestOf<typeof accountApi.onboard>) {
      // The first try may have got through with its reply lost.
      await api(accountApi.onboard, request).catch((error: unknown) => {
        if (!failedWith(error, 'already_onboarded')) throw error;
      });
      await change(readChanges);
    },
  };
}

export type Study = ReturnType<typeof createStudy>;
