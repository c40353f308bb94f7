import { z } from 'zod';
import { day, instant, level, orderMode, subjectsPerDay } from './fields.ts';

export const userRecord = z.object({
  id: z.string(),
  displayName: z.string(),
  level,
  examDate: day,
  dailyHours: z.number(),
  /** Monday first. Null means `dailyHours` every day. */
  weekHours: z.array(z.number()).nullable().default(null),
  subjectsPerDay: subjectsPerDay.default(1),
  orderMode,
  /** `HH:MM`, or null when reminders are off. */
  reminderTime: z.string().nullable(),
  showOnBoard: z.boolean(),
  tz: z.string(),
  createdAt: instant,
});
export type User = z.infer<typeof userRecord>;

export const subjectRecord = z.object({
  id: z.string(),
  title: z.string(),
  position: z.int(),
  sourceCatalogId: z.string().nullable(),
  /** The paper's number, such as 5 or 20A. Null for a typed subject. */
  paper: z.string().nullable().default(null),
});
export type Subject = z.infer<typeof subjectRecord>;

export const chapterRecord = z.object({
  id: z.string(),
  subjectId: z.string(),
  title: z.string(),
  position: z.int(),
  estHours: z.number(),
  difficulty: z.int(),
  status: z.enum(['not_started', 'in_progress', 'done']),
  completedAt: instant.nullable(),
  /** Copied from the catalogue, which then fixes its topic. A typed chapter's topic can be chosen. */
  fromCatalog: z.boolean(),
  /** Its share of its paper's 100 marks. Null for a typed chapter. */
  weightPercent: z.number().nullable().default(null),
  /** The topic of built-in questions that the chapter uses. */
  topicId: z.string().nullable(),
  /** Right answers and questions over finished attempts, less the questions that the student reported. */
  practice: z.object({ correct: z.int(), total: z.int() }),
});
export type Chapter = z.infer<typeof chapterRecord>;

export const scoreDayRecord = z.object({ date: day, points: z.int(), streak: z.int() });
export type ScoreDay = z.infer<typeof scoreDayRecord>;

/** An expired entitlement is given as free. */
export const entitlementRecord = z.object({ tier: z.enum(['free', 'pro']), expiresAt: instant.nullable() });
export type Entitlement = z.infer<typeof entitlementRecord>;

export const planRecord = z.object({
  id: z.string(),
  generatedAt: instant,
  /** The student's day at that moment. */
  generatedOn: day,
  reason: z.enum(['initial', 'missed_day', 'settings', 'manual']),
  breakEveryMin: z.int(),
  breakMin: z.int(),
  /** Minutes that do not fit, and are planned after the exam. */
  shortfallMinutes: z.int(),
  /** With a shortfall, the fewest daily hours that would fit. Null when there is none, or when no hours would. */
  hoursToFit: z.number().nullable(),
  /** The same, as hours added to each day that has some. */
  extraHoursToFit: z.number().nullable().default(null),
});
export type Plan = z.infer<typeof planRecord>;

/** A span of a chapter's study, of its practice, or of one round of its revision. */
export const workRecord = z.object({
  chapterId: z.string(),
  type: z.enum(['study', 'revise', 'practice']),
  round: z.string().nullable().default(null),
  fromMinute: z.int().default(0),
  minutes: z.int(),
});

export const taskRecord = workRecord.extend({
  id: z.string(),
  planId: z.string(),
  /** Null once the chapter is deleted. A done task outlives it, with its points and hours. */
  chapterId: z.string().nullable(),
  chapterTitle: z.string(),
  date: day,
  /** For a task done in part, whose `minutes` are that part, the minutes that went back into the plan. */
  leftMinutes: z.int().default(0),
  /** `offer` is the task of a day with nothing planned, and `ahead` one that the student brought forward. Neither can be missed. */
  origin: z.enum(['plan', 'offer', 'ahead']).default('plan'),
  status: z.enum(['pending', 'done', 'missed', 'superseded']),
  doneAt: instant.nullable(),
  /** The student's day that the completion counted for. */
  doneOn: day.nullable(),
});
export type Task = z.infer<typeof taskRecord>;

export const sessionRecord = z.object({
  id: z.string(),
  taskId: z.string().nullable(),
  /** Its task's, which a replan may have replaced since. */
  work: workRecord.nullable().default(null),
  startedAt: instant,
  minutes: z.int(),
});
