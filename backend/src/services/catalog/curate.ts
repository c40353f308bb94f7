import { isDeepStrictEqual } from 'node:util';
import { LEVELS } from '@cma/core/api/fields.ts';
import { deletePaper, insertPapers, listPapers, type CatalogPaper } from '../../database/repositories/catalog.ts';
import type { Db } from '../../database/tables.ts';
import { ALL_TOPICS } from '../practice/builtIn/allTopics.ts';
import { seedCatalog } from './catalog.ts';
import { readCatalogCsv, writeCatalogCsv } from './csv.ts';

const allPapers = async (db: Db) => (await Promise.all(LEVELS.map((level) => listPapers(db, level)))).flat();

/** Built-in questions find their chapter by paper number and title, so a new title parts the two. */
function partedFromTopics(before: CatalogPaper[], after: CatalogPaper[]): string[] {
  const holds = (papers: CatalogPaper[], place: { paper: string; title: string }) =>
    papers.some(({ paper, chapters }) => paper === place.paper && chapters.some(({ title }) => title === place.title));
  return ALL_TOPICS.flatMap(({ chapters }) => chapters)
    .filter((place) => holds(before, place) && !holds(after, place))
    .map(({ paper, title }) => `Paper ${paper} no longer has "${title}", which had built-in questions.`);
}

export async function exportCatalog(db: Db): Promise<string> {
  await seedCatalog({ db });
  return writeCatalogCsv(await allPapers(db));
}

/** Each paper in the file replaces the one with its number. The others stay, unless `prune`. Gives what was done. */
export async function importCatalog(db: Db, csv: string, prune: boolean): Promise<string> {
  const papers = readCatalogCsv(csv);
  await seedCatalog({ db });
  return db.transaction().execute(async (trx) => {
    const before = await allPapers(trx);
    const stored = (id: string) => before.find((paper) => paper.id === id);
    const differing = papers.filter((paper) => !isDeepStrictEqual(paper, { ...stored(paper.id) }));
    const absent = before.filter(({ id }) => !papers.some((paper) => paper.id === id));
    const removed = prune ? absent : [];
    for (const { id } of [...differing, ...removed]) await deletePaper(trx, id);
    await insertPapers(trx, differing);

    const chapters = papers.flatMap((paper) => paper.chapters).length;
    return [
      `Papers read: ${papers.length}. Chapters read: ${chapters}.`,
      ...differing.map(({ id, paper, title }) => `${stored(id) ? 'Changed' : 'Added'} paper ${paper}: ${title}`),
      ...removed.map(({ paper, title }) => `Removed paper ${paper}: ${title}`),
      ...(differing.length + removed.length === 0 ? ['Nothing changed.'] : []),
      ...(absent.length > removed.length ? [`Papers not in the file, and kept: ${absent.length}.`] : []),
      ...partedFromTopics(before, await allPapers(trx)),
    ].join('\n');
  });
}
