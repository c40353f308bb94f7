import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { emptyReply, type Endpoint } from './endpoint.ts';
import * as field from './fields.ts';
import { userRecord } from './records.ts';

export const typedChapter = z.object({
  title: field.title,
  estHours: field.chapterHours,
  difficulty: field.difficulty.optional(),
});

export const typedSubject = z.object({
  title: field.title,
  chapters: z
    .array(typedChapter)
    .min(1, 'Add at least one chapter')
    .max(LIMITS.chapters, `You can have at most ${LIMITS.chapters} chapters`),
});

const TOO_MANY_SUBJECTS = `You can have at most ${LIMITS.subjects} subjects`;

/** Subjects to add: papers of the catalogue, typed ones, or both. */
export const subjectChoice = z.object({
  catalogSubjectIds: z
    .array(field.storableText('Give a subject id').max(64))
    .max(LIMITS.subjects, TOO_MANY_SUBJECTS)
    .default([]),
  subjects: z.array(typedSubject).max(LIMITS.subjects, TOO_MANY_SUBJECTS).default([]),
});

export const profile = z.object({
  displayName: field.displayName,
  level: field.level,
  examDate: field.day,
  dailyHours: field.dailyHours,
  orderMode: field.orderMode,
  tz: field.timeZone,
});

export const accountApi = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Tell whether the server is up',
    access: 'public',
    reply: emptyReply,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke this token',
    access: 'account',
    reply: emptyReply,
  },
  me: {
    method: 'GET',
    path: '/me',
    summary: 'Get the signed-in student, who is null before onboarding',
    access: 'account',
    reply: z.object({ user: userRecord.nullable() }),
  },
  remove: {
    method: 'DELETE',
    path: '/me',
    summary: 'Close the account at once. The daily job then removes all its rows',
    access: 'account',
    reply: emptyReply,
  },
  onboard: {
    method: 'POST',
    path: '/onboarding',
    summary: 'Save the profile and the first subjects',
    access: 'account',
    status: 201,
    body: profile.extend(subjectChoice.shape),
    reply: z.object({ user: userRecord }),
  },
} as const satisfies Record<string, Endpoint>;
