import { RECENT_ANSWERS, type PracticeOverview, type Readiness } from '@cma/core/api/practiceOverview.ts';
import { tallyRecent } from '../../database/repositories/answers.ts';
import { findAttempt, listAttempts, listMockScores, listOpenAttempts } from '../../database/repositories/attempts.ts';
import { listChapters } from '../../database/repositories/chapters.ts';
import { findLastSeen } from '../../database/repositories/seenItems.ts';
import { bank } from '../bank.ts';
import { isUsedUp } from '../freeLimits.ts';
import { notFound } from '../refusal.ts';
import type { StudentScope } from '../student.ts';
import { toSummary, unlessForeign } from './attempts.ts';
import { closeOverdueMocks } from './scoring.ts';
import { topicFor } from './topics.ts';

const PAGE_SIZE = 20;
const MOCKS_A_PAPER = 8;

export async function pageOfAttempts(scope: StudentScope, before?: string) {
  const { db, student } = scope;
  await closeOverdueMocks(scope);
  const from = before === undefined ? undefined : unlessForeign(await findAttempt(db, before), student.id);
  if (before !== undefined && !from) throw notFound('test');
  const rows = await listAttempts(db, student.id, PAGE_SIZE + 1, from?.ordinal);
  const attempts = rows.slice(0, PAGE_SIZE).map(toSummary);
  return { attempts, next: rows.length > PAGE_SIZE ? (attempts.at(-1)?.id ?? null) : null };
}

export async function readOverview(scope: StudentScope): Promise<PracticeOverview> {
  const { db, student, today } = scope;
  await closeOverdueMocks(scope);
  const seen = await findLastSeen(db, student.id);
  const topics = new Set(
    (await listChapters(db, student.id)).flatMap((chapter) => topicFor(chapter, student.level) ?? []),
  );
  return {
    freeTestUsedOn: (await isUsedUp(scope, 'practice')) ? today : null,
    open: (await listOpenAttempts(db, student.id, PAGE_SIZE)).map(toSummary),
    coverage: [...topics].map((topic) => {
      const items = bank.items(topic);
      return { topicId: topic.id, seen: items.filter(({ id }) => seen.has(id)).length, total: items.length };
    }),
  };
}

export async function readReadiness(scope: StudentScope): Promise<Readiness> {
  const { db, student } = scope;
  await closeOverdueMocks(scope);
  return {
    recent: await tallyRecent(db, student.id, RECENT_ANSWERS),
    mocks: await listMockScores(db, student.id, MOCKS_A_PAPER),
  };
}
