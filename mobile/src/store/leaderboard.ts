import { leaderboardApi, type BoardScope } from '@cma/core/api/leaderboard.ts';
import type { AccountServices } from './accountServices.ts';
import type { Outbox } from './outbox.ts';
import { createRemote } from './remote.ts';

/** The last copy of each board, with the time at which it was fetched. */
export function createLeaderboard(services: AccountServices, { outbox }: { outbox: Outbox }) {
  const remoteFor = (scope: BoardScope) =>
    createRemote(services.storage.slot(`leaderboard-${scope}`), async () => {
      // Ticks that wait on the device count towards the student's own row.
      await outbox.flush();
      const fetched = await services.api(leaderboardApi.read, { query: { scope } });
      return { ...fetched, fetchedAt: services.now().toISOString() };
    });
  const boards = { global: remoteFor('global'), level: remoteFor('level') };

  return {
    boards,
    async load() {
      await Promise.all(Object.values(boards).map((remote) => remote.load()));
    },
  };
}
