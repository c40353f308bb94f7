import type { Db, Tables } from '../tables.ts';

export type ChapterRow = Tables['chapters'];

const chaptersOf = (db: Db, studentId: string) =>
  db
    .selectFrom('chapters')
    .innerJoin('subjects', 'subjects.id', 'chapters.subjectId')
    .selectAll('chapters')
    .where('chapters.studentId', '=', studentId);

/** By subject, then by their own position. */
export const listChapters = (db: Db, studentId: string) =>
  chaptersOf(db, studentId).orderBy('subjects.position').orderBy('chapters.position').execute();

const withPapers = (db: Db, studentId: string) =>
  chaptersOf(db, studentId)
    .leftJoin('catalogSubjects', 'catalogSubjects.id', 'subjects.sourceCatalogId')
    .select(['subjects.title as subjectTitle', 'catalogSubjects.level as paperLevel']);

export const findChapter = (db: Db, studentId: string, id: string) =>
  withPapers(db, studentId).where('chapters.id', '=', id).executeTakeFirst();

export const listSubjectChapters = (db: Db, studentId: string, subjectId: string) =>
  withPapers(db, studentId).where('subjectId', '=', subjectId).orderBy('chapters.position').execute();

export const setAccuracy = (db: Db, studentId: string, id: string, tally: { correct: number; total: number }) =>
  db
    .updateTable('chapters')
    .set({ practiceCorrect: tally.correct, practiceTotal: tally.total })
    .where((eb) => eb.and({ id, studentId }))
    .execute();

/** Gives the rows that it wrote: a client may choose an id, which may be taken. */
export const insertChapters = (db: Db, chapters: ChapterRow[]) =>
  db
    .insertInto('chapters')
    .values(chapters)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();

export const updateChapter = (db: Db, id: string, changes: Partial<ChapterRow>) =>
  db.updateTable('chapters').set(changes).where('id', '=', id).execute();

export const deleteChapter = (db: Db, id: string) => db.deleteFrom('chapters').where('id', '=', id).execute();

export const findChapters = (db: Db, studentId: string, ids: string[]) =>
  chaptersOf(db, studentId).where('chapters.id', 'in', ids).execute();

export const listUnratedChapters = (db: Db, studentId: string, limit: number) =>
  chaptersOf(db, studentId)
    .select('subjects.title as subjectTitle')
    .where('difficulty', 'is', null)
    .orderBy('subjects.position')
    .orderBy('chapters.position')
    .limit(limit)
    .execute();

/** Leaves a difficulty that the student has given. */
export const rateChapter = (db: Db, id: string, difficulty: number) =>
  db.updateTable('chapters').set({ difficulty }).where('id', '=', id).where('difficulty', 'is', null).execute();
