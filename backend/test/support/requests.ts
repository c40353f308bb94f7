// A valid request for every route, for the tests that sweep them all. routes.test.ts fails when one is missing.
import { randomUUID } from 'node:crypto';
import { asPlanned } from '@cma/core/api/plan.ts';
import { ALL_ROUTES } from '../../src/routes/allRoutes.ts';
import { bank } from '../../src/services/bank.ts';
import type { BusyStudent } from './busyStudent.ts';
import { NOON } from './perTest.ts';
import { clientFor, signIn } from './student.ts';

export const ENDPOINTS = ALL_ROUTES.map(({ endpoint }) => ({
  ...endpoint,
  name: `${endpoint.method} ${endpoint.path}`,
}));

/** What is created gets a new id, or with `repeat` the id that the student has used before. */
function requestsOf(student: BusyStudent, paperId: string, repeat: boolean) {
  const { word, email, chapter, task, result, open, thread } = student;
  const { id: chapterId, subjectId } = chapter;
  const id = (used: string) => (repeat ? used : randomUUID());
  const typed = { title: `${word} chapter`, estHours: 2, difficulty: 4 };
  const subjects = {
    catalogSubjectIds: [paperId],
    doneChapterIds: [`${paperId}-1`],
    subjects: [{ title: `${word} subject ${randomUUID()}`, chapters: [{ ...typed, done: false }] }],
  };
  const profile = {
    displayName: `${word} B`,
    level: 'intermediate',
    examDate: '2027-05-01',
    dailyHours: 3,
    weekHours: [2, 2, 2, 2, 0, 8, 8],
    subjectsPerDay: 2,
    orderMode: 'hardest',
    tz: 'Asia/Kolkata',
  };
  const [finalQuestion, questionId] = [result.questions[1].id, open.questions[0].id];
  return {
    'POST /auth/email': { body: { email } },
    'POST /auth/code': { body: { email, code: '123456' } },
    'POST /auth/social/start': { body: { from: 'web' } },
    'POST /auth/social/finish': { body: { query: `?code=${word}&state=web.${word}`, secret: `web.${word}` } },
    'POST /onboarding': { body: { ...profile, ...subjects } },
    'PATCH /me': { body: { ...profile, reminderTime: '19:30', showOnBoard: false } },
    'GET /sync': { query: { since: 'old' } },
    'POST /tasks/:id/ahead': { params: { id: task.id } },
    'GET /catalog': { query: { level: 'final' } },
    'GET /leaderboard': { query: { scope: 'level' } },
    'POST /billing/purchase': { body: { id: randomUUID(), planId: 'monthly' } },

    'POST /tasks/completions': {
      body: {
        completions: [{ taskId: task.id, task: asPlanned(task), minutes: 30, done: false, at: '2027-03-10T12:00:01Z' }],
      },
    },
    'POST /sessions': {
      body: { id: id(student.session), taskId: task.id, task: asPlanned(task), startedAt: NOON, minutes: 30 },
    },
    'POST /subjects': { body: { id: id(student.addition), ...subjects } },
    'DELETE /subjects/:id': { params: { id: subjectId } },
    'PUT /subjects/order': { body: { subjectIds: [subjectId] } },
    'PUT /subjects/:id/order': { params: { id: subjectId }, body: { chapterIds: [student.chapters[1].id] } },
    'POST /chapters': { body: { id: id(chapterId), subjectId, ...typed } },
    'PATCH /chapters/:id': { params: { id: chapterId }, body: { ...typed, done: true } },
    'DELETE /chapters/:id': { params: { id: chapterId } },
    'PUT /chapters/:id/topic': { params: { id: chapterId }, body: { topicId: chapter.topicId } },

    'POST /practice/attempts': {
      body: {
        id: id(open.id),
        chapterId,
        questionCount: 5,
        source: 'builtIn',
        kind: 'chapter',
        mix: 'calculations',
        unit: bank.item('marginal-costing/breakEvenUnits').unit,
        instantAnswers: true,
      },
    },
    'GET /practice/generations/:id': { params: { id: open.id } },
    'DELETE /practice/generations/:id': { params: { id: open.id } },
    'GET /practice/attempts': { query: { before: open.id } },
    'GET /practice/attempts/:id': { params: { id: result.id } },
    'PUT /practice/attempts/:id/answers/:questionId': {
      params: { id: open.id, questionId },
      body: { chosenIndex: 1, at: NOON },
    },
    'DELETE /practice/attempts/:id': { params: { id: open.id } },
    'GET /chapters/:id/notes': { params: { id: chapterId } },
    'GET /topics/:topicId/notes': { params: { topicId: chapter.topicId } },
    'GET /topics/:topicId/tests': { params: { topicId: chapter.topicId } },
    'POST /practice/attempts/:id/finish': {
      params: { id: open.id },
      body: { at: NOON, seconds: 90, answers: [{ questionId, chosenIndex: 2, at: NOON }] },
    },
    'PUT /practice/questions/:id/report': {
      params: { id: finalQuestion },
      body: { reason: 'unclear', detail: `${word} is unsure` },
    },

    'GET /assistant/threads/:id': { params: { id: thread.id } },
    'PATCH /assistant/threads/:id': { params: { id: thread.id }, body: { subjectId } },
    'GET /assistant/messages/:id/draft': { params: { id: student.message } },
    'DELETE /assistant/threads/:id': { params: { id: thread.id } },
    'POST /assistant/messages': {
      body: {
        id: id(student.message),
        threadId: thread.id,
        startThread: true,
        subjectId,
        questionId: finalQuestion,
        mode: 'tips',
        source: 'builtIn',
        text: `${word} asks\nand ${word} asks again`,
      },
    },
  };
}

/** The request's `params`, `query` and `body` with every field given, and the `token` of someone who may send it. */
export async function validRequest(server, { name }, student: BusyStudent, { repeat = false } = {}) {
  const [paper] = (await student.need('GET', '/catalog?level=intermediate')).subjects;
  const { token } = name === 'POST /onboarding' ? await signIn(server) : student;
  return { token, parts: requestsOf(student, paper.id, repeat)[name] ?? {} };
}

/** As a URL holds it. A lone surrogate has no encoding, so it goes as the bytes that a careless client would send. */
const inUrl = (value) => (String(value).isWellFormed() ? encodeURIComponent(value) : '%ED%A0%80');

export function send(server, { method, path }, { token, parts: { params, query = {}, body } }, signal?) {
  const search = Object.entries(query).flatMap(([key, value]) => [value].flat().map((one) => `${key}=${inUrl(one)}`));
  const address = path.replace(/:(\w+)/g, (_, key) => inUrl(params[key]));
  return clientFor(server, token).ask(method, [address, search.join('&')].filter(Boolean).join('?'), body, signal);
}

/** Every value inside `holder`, at any depth, with its path such as `body.subjects.0.title`. */
export const fieldsOf = (holder, above?: string): { path: string; value: unknown }[] =>
  Object.entries(holder).flatMap(([key, value]) => {
    const path = above ? `${above}.${key}` : key;
    return [{ path, value }, ...(value && typeof value === 'object' ? fieldsOf(value, path) : [])];
  });

export function withField(request, path: string, value: unknown) {
  const parts = structuredClone(request.parts);
  const keys = path.split('.');
  keys.slice(0, -1).reduce((holder, key) => holder[key], parts)[keys.at(-1)] = value;
  return { ...request, parts };
}
