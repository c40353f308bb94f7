import type { User } from '@cma/core/api/records.ts';
import { laterOf, type Day } from '@cma/core/calendar/day.ts';
import { toHours, toMinutes } from '@cma/core/calendar/hours.ts';
import type { Context } from '../context.ts';
import { findStudent, lockStudent, updateStudent, type StudentRow } from '../database/repositories/students.ts';
import type { Instant } from '../database/tables/columns.ts';
import { onboardingNeeded } from './refusal.ts';
import { dayIn } from './time.ts';

/** The context inside one student's transaction, which is its `db`. It has no model: a transaction never waits on one. */
export interface StudentScope extends Omit<Context, 'model'> {
  /** Whoever changes the row puts the new one here, for the rest of the transaction. */
  student: StudentRow;
  now: Instant;
  /** The date in the student's zone. It never steps back, even when they travel west. */
  today: Day;
}

/** Runs `work` in a transaction that holds the student's row, so that their requests take turns on every instance. */
export function withStudent<T>(context: Context, id: string, work: (scope: StudentScope) => Promise<T>): Promise<T> {
  const transaction = () =>
    context.db.transaction().execute(async (db) => {
      const locked = await lockStudent(db, id);
      if (!locked) throw onboardingNeeded();
      const now = context.clock().toISOString();
      const latestDay = dayIn(locked.tz, now);
      const student = latestDay > locked.latestDay ? await updateStudent(db, id, { latestDay }) : locked;
      return work({ ...context, db, student, now, today: student.latestDay });
    });
  return context.turns.take(id, transaction);
}

/** The student's day at an earlier moment, in the zone that they were in then. */
export function dayAt({ student: { tz, formerTz, tzChangedAt }, now, today }: StudentScope, at: Instant): Day {
  if (at >= now) return today;
  if (formerTz === null || tzChangedAt === null) return dayIn(tz, at);
  return at < tzChangedAt ? dayIn(formerTz, at) : laterOf(dayIn(tz, at), dayIn(formerTz, tzChangedAt));
}

export const weekMinutesOf = ({ weekMinutes, dailyMinutes }: StudentRow): number[] =>
  weekMinutes?.split(',').map(Number) ?? Array<number>(7).fill(dailyMinutes);

export const toStoredWeek = (weekHours: number[] | null = null): string | null =>
  weekHours?.map(toMinutes).join() ?? null;

export const toUser = (student: StudentRow): User => ({
  id: student.id,
  displayName: student.displayName,
  level: student.level,
  examDate: student.examDate,
  dailyHours: toHours(student.dailyMinutes),
  weekHours: student.weekMinutes === null ? null : weekMinutesOf(student).map(toHours),
  subjectsPerDay: student.subjectsPerDay,
  orderMode: student.orderMode,
  reminderTime: student.reminderTime,
  showOnBoard: student.showOnBoard === 1,
  tz: student.tz,
  createdAt: student.createdAt,
});

/** Null before onboarding. */
export async function readUser({ db }: Context, accountId: string): Promise<User | null> {
  const student = await findStudent(db, accountId);
  return student ? toUser(student) : null;
}
