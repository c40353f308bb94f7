import type { Level } from '@cma/core/api/fields.ts';
import type { Db, Tables } from '../tables.ts';

export type CatalogPaper = Tables['catalogSubjects'] & { chapters: Tables['catalogChapters'][] };

export const hasCatalog = async (db: Db) =>
  Boolean(await db.selectFrom('catalogSubjects').select('id').limit(1).executeTakeFirst());

export async function listPapers(db: Db, level: Level): Promise<CatalogPaper[]> {
  const ofLevel = db.selectFrom('catalogSubjects').where('level', '=', level);
  const subjects = await ofLevel.selectAll().orderBy('position').execute();
  const chapters = await db
    .selectFrom('catalogChapters')
    .selectAll()
    .where('subjectId', 'in', ofLevel.select('id'))
    .orderBy('position')
    .execute();
  return subjects.map((subject) => ({
    ...subject,
    chapters: chapters.filter(({ subjectId }) => subjectId === subject.id),
  }));
}

/** Rows that are there already stay, so that two instances may seed at once. */
export async function insertPapers(db: Db, papers: CatalogPaper[]): Promise<void> {
  for (const { chapters, ...subject } of papers) {
    await db
      .insertInto('catalogSubjects')
      .values(subject)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await db
      .insertInto('catalogChapters')
      .values(chapters)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Its chapters go with it. Students' copies do not refer to either by a foreign key, and so stay. */
export const deletePaper = (db: Db, id: string) => db.deleteFrom('catalogSubjects').where('id', '=', id).execute();
