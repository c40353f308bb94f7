import type { ReplyOf } from '@cma/core/api/endpoint.ts';
import { practiceApi } from '@cma/core/api/practice.ts';
import type { AccountServices } from '../accountServices.ts';
import { createRemote } from '../remote.ts';

/** The list of past attempts, newest first. A refresh fetches one page, however long the history is. */
export function createHistory(services: AccountServices) {
  const page = (before?: string) => services.api(practiceApi.list, { query: { before } });
  let olderShown = false;

  /** Keeps the older pages that the student has opened, so that the list stays where they left it. */
  async function readLatest(): Promise<ReplyOf<typeof practiceApi.list>> {
    const latest = await page();
    const held = remote.state.getState().data;
    const join = held?.attempts.findIndex(({ id }) => id === latest.next) ?? -1;
    if (!olderShown || !held || join < 0) return latest;
    return { attempts: [...latest.attempts, ...held.attempts.slice(join + 1)], next: held.next };
  }
  const remote = createRemote(services.storage.slot('attempts'), readLatest);

  return {
    ...remote,

    async showOlder() {
      const before = remote.state.getState().data?.next;
      if (!before) return;
      const { attempts, next } = await page(before);
      olderShown = true;
      await remote.update((list) =>
        list.next === before ? { attempts: [...list.attempts, ...attempts], next } : list,
      );
    },
  };
}
