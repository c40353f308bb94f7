import { snapshot } from '@cma/core/api/sync.ts';
import { NAME_LENGTH, partsOf } from '@cma/core/sync/parts.ts';
import { z } from 'zod';
import type { AccountStorage } from './accountStorage.ts';
import { storedStudy } from './storedStudy.ts';

const wholeStudy = z.object({
  snapshot: snapshot.omit({ revision: true, joinedOn: true, reviewsDue: true }).nullable(),
});

/** Brings what an earlier release stored up to date. Release 0.1.0 kept the student's state as one value. */
export async function upgradeStorage(storage: AccountStorage): Promise<void> {
  const old = storage.retired('study', wholeStudy);
  const held = await old.read();
  // It goes first, since a large one leaves no room for its parts. The server has all that it held.
  await old.remove();
  if (!held) return;
  const state = held.snapshot && {
    ...held.snapshot,
    joinedOn: held.snapshot.user.createdAt.slice(0, 10),
    reviewsDue: 0,
  };
  const names = state ? partsOf(state).map((_, index) => String(index).padStart(NAME_LENGTH, '_')) : [];
  await storedStudy(storage).write({ snapshot: state && { ...state, revision: names.join('') } });
}
