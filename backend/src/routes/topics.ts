import { topicsApi } from '@cma/core/api/topics.ts';
import { chapterNotes, notesOf } from '../services/notes.ts';
import { testsOf, topicWithId } from '../services/practice/topics.ts';
import { route, studentRoute } from './route.ts';

export const topicRoutes = [
  route(topicsApi.tests, async (_context, { params }) => testsOf(topicWithId(params.topicId))),
  route(topicsApi.notes, async (_context, { params }) => notesOf(topicWithId(params.topicId))),
  studentRoute(topicsApi.chapterNotes, async (scope, { params }) => ({
    markdown: await chapterNotes(scope, params.id),
  })),
];
