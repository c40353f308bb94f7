import { topicsApi, type TopicNotes } from '@cma/core/api/topics.ts';
import type { AccountServices } from './accountServices.ts';
import { keepLatest } from './keepLatest.ts';
import { createRemote, type Remote } from './remote.ts';

/** Each topic's notes. Once opened they are kept, and read offline. */
export function createNotes(services: AccountServices) {
  const noteSeen = keepLatest(services.storage, 'notes', 'notesOrder');
  const copies = new Map<string, Remote<TopicNotes>>();

  function of(topicId: string) {
    const read = () => services.api(topicsApi.notes, { params: { topicId } });
    const copy = copies.get(topicId) ?? createRemote(services.storage.folder('notes').item(topicId), read);
    copies.set(topicId, copy);
    return copy;
  }

  return {
    stateOf: (topicId: string) => of(topicId).state,
    async open(topicId: string) {
      await of(topicId).load();
      await of(topicId).refresh();
      await noteSeen(topicId);
    },
  };
}
