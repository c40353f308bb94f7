import type { RequestOf } from '@cma/core/api/endpoint.ts';
import { planApi } from '@cma/core/api/plan.ts';
import { syllabusApi } from '@cma/core/api/syllabus.ts';
import type { Snapshot } from '@cma/core/api/sync.ts';
import type { AccountParts } from './accountParts.ts';
import type { AccountServices } from './accountServices.ts';

type BodyOf<Call extends 'addSubjects' | 'addChapter' | 'editChapter'> = Omit<
  RequestOf<(typeof syllabusApi)[Call]>['body'],
  'id'
>;

/** Edits to subjects and chapters. The server replans after each, so they need a connection and are never queued. */
export function createSyllabus({ api, newId }: AccountServices, { study }: AccountParts) {
  let unconfirmed: { content: string; id: string } | null = null;

  /** A reply can be lost after the server has added something, so the same addition is sent again under the same id. */
  async function addOnce(addition: object, send: (id: string) => Promise<Snapshot>) {
    const content = JSON.stringify(addition);
    const id = unconfirmed?.content === content ? unconfirmed.id : newId();
    unconfirmed = { content, id };
    await study.change(() => send(id));
    unconfirmed = null;
  }

  const remove = (list: 'subjects' | 'chapters', id: string, send: () => Promise<Snapshot>) =>
    study.confirm(study.change(send), (snapshot) => snapshot[list].every((kept) => kept.id !== id));

  return {
    regenerate: () => study.change(() => api(planApi.regenerate, {})),

    studyAhead: (id: string) => study.change(() => api(planApi.studyAhead, { params: { id } })),

    addSubjects: (choice: BodyOf<'addSubjects'>) =>
      addOnce(choice, (id) => api(syllabusApi.addSubjects, { body: { ...choice, id } })),
    removeSubject: (id: string) => remove('subjects', id, () => api(syllabusApi.removeSubject, { params: { id } })),
    orderSubjects: (subjectIds: string[]) =>
      study.change(() => api(syllabusApi.orderSubjects, { body: { subjectIds } })),

    addChapter: (chapter: BodyOf<'addChapter'>) =>
      addOnce(chapter, (id) => api(syllabusApi.addChapter, { body: { ...chapter, id } })),
    editChapter: (id: string, body: BodyOf<'editChapter'>) =>
      study.change(() => api(syllabusApi.editChapter, { params: { id }, body })),
    removeChapter: (id: string) => remove('chapters', id, () => api(syllabusApi.removeChapter, { params: { id } })),
    orderChapters: (id: string, chapterIds: string[]) =>
      study.change(() => api(syllabusApi.orderChapters, { params: { id }, body: { chapterIds } })),
  };
}
