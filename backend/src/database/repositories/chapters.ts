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

export const findChapter = (db: Db, studentId: string, id: string) =>
  chaptersOf(db, studentId)
    .leftJoin('catalogSubjects', 'catalogSubjects.id', 'subjects.sourceCatalogId')
    .select(['subjects.title as subjectTitle', 'catalogSubjects.level as paperLevel'])
    .where('chapters.id', '=', id)
    .executeTakeFirst();

export const insertChapters = (db: Db, chapters: ChapterRow[]) => db.insertInto('chapters').values(chapters).execute();

export const updateChapter = (db: Db, id: string, changes: Partial<ChapterRow>) =>
  db.updateTable('chapters').set(changes).where('id', '=', id).execute();
