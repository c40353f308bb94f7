import { practiceApi } from '@cma/core/api/practice.ts';
import { topicsApi } from '@cma/core/api/topics.ts';
import type { AccountServices } from '../accountServices.ts';
import { createRemote } from '../remote.ts';
import type { Study } from '../study.ts';

/** Where questions can come from: the model, if one is connected, and the built-in topics. */
export function createSources(services: AccountServices, study: Study) {
  const { api } = services;
  return {
    ...createRemote(services.storage.slot('sources'), () => api(practiceApi.sources, {})),

    testsOn: (topicId: string) => api(topicsApi.tests, { params: { topicId } }),

    async chooseTopic(id: string, topicId: string) {
      const { chapter } = await api(practiceApi.chooseTopic, { params: { id }, body: { topicId } });
      await study.update(({ chapters }) => ({ chapters: chapters.map((each) => (each.id === id ? chapter : each)) }));
    },
  };
}
