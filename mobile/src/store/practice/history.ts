import { practiceApi } from '@cma/core/api/practice.ts';
import type { AccountServices } from '../accountServices.ts';
import { createRemote } from '../remote.ts';

/** The list of past attempts, newest first. A refresh fetches one page, however long the history is. */
export function createHistory(services: AccountServices) {
  const page = (before?: string) => services.api(practiceApi.list, { query: { before } });
  const remote = createRemote(services, 'attempts', practiceApi.list.reply, page);

  return {
    ...remote,

    async showOlder() {
      const before = remote.state.getState().data?.next;
      if (!before) return;
      const { attempts, next } = await page(before);
      await remote.update((list) =>
        list.next === before ? { attempts: [...list.attempts, ...attempts], next } : list,
      );
    },
  };
}
