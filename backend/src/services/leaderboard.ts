import { setImmediate as letRequestsRun } from 'node:timers/promises';
import { BOARD, type Board, type BoardRow, type BoardScope } from '@cma/core/api/leaderboard.ts';
import { addDays, type Day } from '@cma/core/calendar/day.ts';
import { streakOn } from '@cma/core/progress/streak.ts';
import type { Context } from '../context.ts';
import {
  countEntriesAbove,
  deleteEntries,
  findEntry,
  insertEntries,
  listScoresOfMany,
  listShownStudents,
  listTopEntries,
  pageOfEntries,
} from '../database/repositories/boardEntries.ts';
import { lockStudent } from '../database/repositories/students.ts';
import type { Db } from '../database/tables.ts';
import type { Instant } from '../database/tables/columns.ts';
import type { StudentScope } from './student.ts';
import { dayIn } from './time.ts';

/** How many students the daily job holds at once. Their own requests wait for the batch. */
const BATCH = 100;

const firstDayOfTotal = (today: Day): Day => addDays(today, 1 - BOARD.days);

/** Rewrites entries from what is stored now. The caller holds these students' rows. */
async function rewriteEntries(db: Db, ids: string[], now: Instant): Promise<void> {
  await deleteEntries(db, ids);
  const students = await listShownStudents(db, ids);
  if (students.length === 0) return;

  // No zone is more than a day behind UTC.
  const scores = await listScoresOfMany(db, ids, firstDayOfTotal(addDays(dayIn('UTC', now), -1)));
  const entries = students.map(({ id, level, tz, latestDay }) => {
    const dayInZone = dayIn(tz, now);
    const day = dayInZone > latestDay ? dayInZone : latestDay;
    const from = firstDayOfTotal(day);
    const counted = scores.filter(({ studentId, date }) => studentId === id && date >= from);
    const points = counted.reduce((sum, score) => sum + score.points, 0);
    return { studentId: id, level, day, points, streak: streakOn(day, counted) };
  });
  await insertEntries(db, entries);
}

/** Call it once a change to the student's scores, level or visibility is stored. */
export const refreshBoardEntry = ({ db, student, now }: StudentScope): Promise<void> =>
  rewriteEntries(db, [student.id], now);

/** Ages the total and streak of everyone whose day has moved on. A second run finds nothing to do. */
export async function refreshBoard({ db, clock, shutdown }: Context): Promise<void> {
  let afterId: string | undefined = '';
  while (afterId !== undefined && !shutdown.aborted) {
    const now = clock().toISOString();
    const page = await pageOfEntries(db, afterId, BATCH);
    // Time cannot change a total of 0.
    const ids = page
      .filter(({ tz, day, points }) => day === null || (points !== 0 && day < dayIn(tz, now)))
      .map(({ id }) => id);
    if (ids.length > 0) {
      await db.transaction().execute(async (transaction) => {
        // One by one in id order, so that two instances cannot deadlock.
        for (const id of ids) await lockStudent(transaction, id);
        await rewriteEntries(transaction, ids, now);
      });
    }
    afterId = page.at(-1)?.id;
    await letRequestsRun();
  }
}

/** Call it in the transaction that marks the account deleted, which is what keeps the entry from coming back. */
export async function removeFromBoard(db: Db, studentId: string): Promise<void> {
  // Waits for a refresh that is under way, and so has not seen the mark.
  await lockStudent(db, studentId);
  await deleteEntries(db, [studentId]);
}

export async function readBoard({ db, student }: StudentScope, scope: BoardScope): Promise<Board> {
  const level = scope === 'level' ? student.level : null;
  const top = await listTopEntries(db, level, BOARD.size);
  const toRow = ({ studentId, ...shown }: (typeof top)[number], ahead: number): BoardRow => ({
    rank: ahead + 1,
    ...shown,
    isMe: studentId === student.id,
  });
  const totals = top.map(({ points }) => points);
  const rows = top.map((entry) => toRow(entry, totals.indexOf(entry.points)));

  const listed = rows.find(({ isMe }) => isMe);
  if (listed) return { rows, me: listed };
  const own = await findEntry(db, student.id);
  return { rows, me: own ? toRow(own, await countEntriesAbove(db, level, own.points)) : null };
}
