// What a student's stored answers add up to.
import type { ExpressionBuilder } from 'kysely';
import type { Db, Tables } from '../tables.ts';

const answersOf = (db: Db, studentId: string) =>
  db
    .selectFrom('questions')
    .innerJoin('attempts', 'attempts.id', 'questions.attemptId')
    .leftJoin('questionReports', 'questionReports.questionId', 'questions.id')
    .where('ownerId', '=', studentId);

/** Those that count towards accuracy: finished, not reported, and not part of a review. */
const counted = (db: Db, studentId: string) =>
  answersOf(db, studentId)
    .where('finishedAt', 'is not', null)
    .where('reportedAt', 'is', null)
    .where('kind', '!=', 'review');

type Marked = Pick<Tables['questions'], 'chapterId' | 'chosenIndex' | 'correctIndex'>;
const MARKED = ['chapterId', 'chosenIndex', 'correctIndex'] as const;

const tally = (eb: ExpressionBuilder<{ marked: Marked }, 'marked'>) =>
  [
    'chapterId',
    eb.cast<number>(eb.fn.countAll().filterWhereRef('chosenIndex', '=', 'correctIndex'), 'integer').as('correct'),
    eb.cast<number>(eb.fn.countAll(), 'integer').as('total'),
  ] as const;

/** Right answers and questions for each of these chapters that has any. */
export const tallyChapters = (db: Db, studentId: string, chapterIds: string[]) =>
  db
    .selectFrom(counted(db, studentId).select(MARKED).where('chapterId', 'in', chapterIds).as('marked'))
    .select(tally)
    .groupBy('chapterId')
    .execute();

/** The same for every chapter, over only its `latest` answers. */
export function tallyRecent(db: Db, studentId: string, latest: number) {
  const numbered = counted(db, studentId)
    .select(MARKED)
    .select((eb) =>
      eb.fn
        .agg<number>('row_number')
        .over((over) => over.partitionBy('chapterId').orderBy('ordinal', 'desc').orderBy('position'))
        .as('age'),
    );
  return db.selectFrom(numbered.as('marked')).where('age', '<=', latest).select(tally).groupBy('chapterId').execute();
}

/** Every time that these items were asked, oldest first. `finishedOn` is null in an unfinished test. */
export const listAnswersTo = (db: Db, studentId: string, reviewKeys: string[]) =>
  answersOf(db, studentId)
    .select([...MARKED, 'questions.id', 'reviewKey', 'finishedOn', 'reportedAt'])
    .where('reviewKey', 'in', reviewKeys)
    .orderBy('ordinal')
    .execute();
