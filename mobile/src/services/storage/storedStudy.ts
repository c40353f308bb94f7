import type { Task } from '@cma/core/api/records.ts';
import type { Snapshot } from '@cma/core/api/sync.ts';
import { joinParts, namedParts, namesIn, type Part } from '@cma/core/sync/parts.ts';
import type { AccountStorage, Slot } from './accountStorage.ts';

/** `snapshot` is null for an account that has yet to go through onboarding. */
export interface HeldStudy {
  snapshot: Snapshot | null;
}

const retitled = (tasks: Task[], titleOf: (chapterId: string) => string) =>
  tasks.map((task) => (task.chapterId === null ? task : { ...task, chapterTitle: titleOf(task.chapterId) }));

/**
 * The student's state, a part to a key: Android reads no value over 2 MB, and a tick then rewrites only a little.
 * The revision is written after its parts and before the old ones go, so a crash leaves one whole state or the other.
 * A chapter's title is stored once, not with each of its tasks.
 */
export function storedStudy(storage: AccountStorage): Slot<HeldStudy> {
  const index = storage.slot('studyRevision');
  const parts = storage.folder('studyParts');

  return {
    async read() {
      const revision = (await index.read())?.revision;
      if (revision === undefined) return null;
      if (revision === null) return { snapshot: null };
      const found = await Promise.all(namesIn(revision).map((name) => parts.item(name).read()));
      const whole = found.every((part) => part !== null) && joinParts(found, revision);
      if (!whole) return Promise.all(namesIn(revision).map((name) => parts.item(name).remove())).then(() => null);
      const titles = new Map(whole.chapters.map(({ id, title }) => [id, title]));
      return { snapshot: { ...whole, tasks: retitled(whole.tasks, (id) => titles.get(id) ?? '') } };
    },

    async write({ snapshot }) {
      const wanted = snapshot ? namedParts(snapshot) : new Map<string, Part>();
      const held = await parts.ids();
      const writes = [...wanted]
        .filter(([name]) => !held.includes(name))
        .map(([name, part]) => parts.item(name).write(part.tasks ? { tasks: retitled(part.tasks, () => '') } : part));
      const stored =
        (await Promise.all(writes)).every(Boolean) && (await index.write({ revision: snapshot?.revision ?? null }));
      const unused = stored
        ? held.filter((name) => !wanted.has(name))
        : [...wanted.keys()].filter((name) => !held.includes(name));
      await Promise.all(unused.map((name) => parts.item(name).remove()));
      return stored;
    },
  };
}
