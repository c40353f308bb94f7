import type { Db, Tables } from '../tables.ts';

type SubjectRow = Tables['subjects'];

export const listSubjects = (db: Db, studentId: string) =>
  db
    .selectFrom('subjects')
    .select(['id', 'title', 'position', 'sourceCatalogId'])
    .where('studentId', '=', studentId)
    .orderBy('position')
    .execute();

export const insertSubjects = (db: Db, subjects: SubjectRow[]) => db.insertInto('subjects').values(subjects).execute();

/** Its chapters go with it. */
export const deleteSubject = (db: Db, id: string) => db.deleteFrom('subjects').where('id', '=', id).execute();
