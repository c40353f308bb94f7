import type { Db, Tables } from '../tables.ts';

type SubjectRow = Tables['subjects'];

export const listSubjects = (db: Db, studentId: string) =>
  db
    .selectFrom('subjects')
    .leftJoin('catalogSubjects', 'catalogSubjects.id', 'subjects.sourceCatalogId')
    .select(['subjects.id', 'subjects.title', 'subjects.position', 'sourceCatalogId', 'paper'])
    .where('studentId', '=', studentId)
    .orderBy('subjects.position')
    .execute();

export const insertSubjects = (db: Db, subjects: SubjectRow[]) => db.insertInto('subjects').values(subjects).execute();

const REMEMBERED = [
  'id',
  'studentId',
  'subjectId',
  'catalogPaper',
  'catalogTitle',
  'catalogTopicId',
  'estMinutes',
  'doneByHandAt',
] as const;

/** Its chapters go with it. Those of the catalogue are remembered. */
export async function deleteSubject(db: Db, id: string): Promise<void> {
  const copies = db
    .selectFrom('chapters')
    .select(REMEMBERED)
    .where('subjectId', '=', id)
    .where('catalogPaper', 'is not', null);
  await db.insertInto('removedChapters').columns(REMEMBERED).expression(copies).execute();
  await db.deleteFrom('subjects').where('id', '=', id).execute();
}

/** Gives what was remembered of a paper, and forgets it. */
export const takeRemovedChapters = (db: Db, studentId: string, catalogPaper: string) =>
  db
    .deleteFrom('removedChapters')
    .where((eb) => eb.and({ studentId, catalogPaper }))
    .returningAll()
    .execute();
