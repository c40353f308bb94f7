import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { subjectChoice, typedChapter } from './account.ts';
import { idParams, type Endpoint } from './endpoint.ts';
import { snapshot } from './sync.ts';

/** Each change to the student's subjects replans, and replies with their new state. */
const change = { access: 'student', reply: snapshot } as const;

export const syllabusApi = {
  addSubjects: {
    ...change,
    method: 'POST',
    path: '/subjects',
    summary: 'Add typed subjects, or papers of any level. The same id adds them once',
    status: 201,
    body: subjectChoice.extend({ id: z.uuid() }),
  },
  removeSubject: {
    ...change,
    method: 'DELETE',
    path: '/subjects/:id',
    summary: 'Remove a subject. Points and hours earned stay',
    params: idParams,
  },
  orderSubjects: {
    ...change,
    method: 'PUT',
    path: '/subjects/order',
    summary: 'Put the subjects in a custom order. Any left out go last',
    body: z.object({ subjectIds: z.array(z.uuid()).max(LIMITS.subjects) }),
  },
  orderChapters: {
    ...change,
    method: 'PUT',
    path: '/subjects/:id/order',
    summary: "Put a subject's chapters in a custom order. Any left out go last",
    params: idParams,
    body: z.object({ chapterIds: z.array(z.uuid()).max(LIMITS.chapters) }),
  },
  addChapter: {
    ...change,
    method: 'POST',
    path: '/chapters',
    summary: 'Add a chapter. The same id adds it once',
    status: 201,
    body: typedChapter.extend({ id: z.uuid(), subjectId: z.uuid() }),
  },
  editChapter: {
    ...change,
    method: 'PATCH',
    path: '/chapters/:id',
    summary: 'Edit a chapter, mark it complete or reopen it',
    params: idParams,
    body: typedChapter.extend({ done: z.boolean() }).partial(),
  },
  removeChapter: {
    ...change,
    method: 'DELETE',
    path: '/chapters/:id',
    summary: 'Delete a chapter. Points and hours earned stay',
    params: idParams,
  },
} as const satisfies Record<string, Endpoint>;
