import { z } from 'zod';
import { day, instant, level, orderMode } from './fields.ts';

export const userRecord = z.object({
  id: z.string(),
  displayName: z.string(),
  level,
  examDate: day,
  dailyHours: z.number(),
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
