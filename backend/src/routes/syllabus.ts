import { LEVELS } from '@cma/core/api/fields.ts';
import { syllabusApi } from '@cma/core/api/syllabus.ts';
import { reorder } from '../services/plan/order.ts';
import { addChapter, addSubjects } from '../services/subjects.ts';
import { addOnce, editChapter, removeChapter, removeSubject, replanAndSync } from '../services/syllabus.ts';
import { route, studentRoute } from './route.ts';

export const syllabusRoutes = [
  route(syllabusApi.addSubjects, (context, { accountId, body }) =>
    addOnce(context, accountId, body.id, (scope) => addSubjects(scope, body, LEVELS)),
  ),
  studentRoute(syllabusApi.removeSubject, async (scope, { params }) => {
    await removeSubject(scope, params.id);
    return replanAndSync(scope);
  }),
  studentRoute(syllabusApi.orderSubjects, async (scope, { body }) => {
    await reorder(scope, body.subjectIds);
    return replanAndSync(scope);
  }),
  studentRoute(syllabusApi.orderChapters, async (scope, { params, body }) => {
    await reorder(scope, body.chapterIds, params.id);
    return replanAndSync(scope);
  }),
  route(syllabusApi.addChapter, (context, { accountId, body }) =>
    addOnce(context, accountId, body.id, (scope) => addChapter(scope, body)),
  ),
  studentRoute(syllabusApi.editChapter, async (scope, { params, body }) => {
    await editChapter(scope, params.id, body);
    return replanAndSync(scope);
  }),
  studentRoute(syllabusApi.removeChapter, async (scope, { params }) => {
    await removeChapter(scope, params.id);
    return replanAndSync(scope);
  }),
];
