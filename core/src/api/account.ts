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
    .array(typedChapter.extend({ /** Studied already. */ done: z.boolean().optional() }))
    .min(1, 'Add at least one chapter')
    .max(LIMITS.chapters, `You can have at most ${LIMITS.chapters} chapters`),
});

const TOO_MANY_SUBJECTS = `You can have at most ${LIMITS.subjects} subjects`;

export const SUBJECT_TWICE = 'You already have a subject of this name';
const catalogId = field.storableText('Give an id from the catalogue', 64).max(64);

/** The place of the first subject, from `from` on, that has an earlier one's title but for case. −1 when none has. */
export function firstRepeatedTitle(subjects: readonly { title: string }[], from = 0): number {
  const titles = subjects.map(({ title }) => title.toLowerCase());
  return titles.findIndex((title, index) => index >= from && titles.indexOf(title) < index);
}

/** Subjects to add: papers of the catalogue, typed ones, or both. */
export const subjectChoice = z.object({
  catalogSubjectIds: z.array(catalogId).max(LIMITS.subjects, TOO_MANY_SUBJECTS).default([]),
  /** The catalogue's ids of those papers' chapters that are studied already. */
  doneChapterIds: z.array(catalogId).max(LIMITS.chapters).default([]),
  subjects: z
    .array(typedSubject)
    .max(LIMITS.subjects, TOO_MANY_SUBJECTS)
    .superRefine((subjects, context) => {
      const twin = firstRepeatedTitle(subjects.slice(0, LIMITS.subjects));
      if (twin >= 0) context.addIssue({ code: 'custom', path: [twin, 'title'], message: SUBJECT_TWICE });
    })
    .default([]),
});

export const profile = z.object({
  displayName: field.displayName,
  level: field.level,
  examDate: field.day,
  dailyHours: field.dailyHours,
  weekHours: field.weekHours.optional(),
  subjectsPerDay: field.subjectsPerDay.optional(),
  orderMode: field.orderMode,
  tz: field.timeZone,
});

export const accountApi = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Tell whether the server is up and can save',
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
