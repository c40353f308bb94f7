import { isDeepStrictEqual } from 'node:util';
import { LEVELS } from '@cma/core/api/fields.ts';
import { deletePaper, insertPapers, listPapers, type CatalogPaper } from '../../database/repositories/catalog.ts';
import type { Db } from '../../database/tables.ts';
import { bank } from '../bank.ts';
import { seedCatalog } from './catalog.ts';
import { readCatalogCsv, writeCatalogCsv } from './csv.ts';

const allPapers = async (db: Db) => (await Promise.all(LEVELS.map((level) => listPapers(db, level)))).flat();

const chaptersOf = (papers: CatalogPaper[]) =>
  papers.flatMap(({ paper, chapters }) => chapters.map((chapter) => ({ ...chapter, paper })));
const topicsOf = (papers: CatalogPaper[]) => new Set(chaptersOf(papers).flatMap(({ topicId }) => topicId ?? []));

function requireKnownTopics(papers: CatalogPaper[], before: CatalogPaper[]): void {
  const stored = topicsOf(before);
  const problems = chaptersOf(papers)
    .filter(({ topicId }) => topicId !== null && !bank.has(topicId) && !stored.has(topicId))
    .map(
      ({ paper, position, topicId }) =>
        `Paper ${paper}, chapter ${position}: the bank has no topic ${JSON.stringify(topicId)}`,
    );
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

/** A file with no topics, or with no weights, leaves each chapter those that are stored under its title. */
function withStoredLabels(papers: CatalogPaper[], before: CatalogPaper[]): CatalogPaper[] {
  const hasTopics = topicsOf(papers).size > 0;
  const hasWeights = chaptersOf(papers).some(({ weight }) => weight !== null);
  const stored = chaptersOf(before);
  return papers.map((paper) => ({
    ...paper,
    chapters: paper.chapters.map((chapter) => {
      const same = stored.find(({ subjectId, title }) => subjectId === paper.id && title === chapter.title) ?? chapter;
      return {
        ...chapter,
        topicId: (hasTopics ? chapter : same).topicId,
        weight: (hasWeights ? chapter : same).weight,
      };
    }),
  }));
}

function partedFromTopics(before: CatalogPaper[], after: CatalogPaper[]): string[] {
  const kept = topicsOf(after);
  return chaptersOf(before)
    .filter(({ topicId }) => topicId !== null && !kept.has(topicId))
    .map(
      ({ paper, title, topicId }) =>
        `No chapter now has the built-in questions of Paper ${paper}'s "${title}" (topic ${topicId}).`,
    );
}

export async function exportCatalog(db: Db): Promise<string> {
  await seedCatalog({ db });
  return writeCatalogCsv(await allPapers(db));
}

/** Each paper in the file replaces the one with its number. The others stay, unless `prune`. Gives what was done. */
export async function importCatalog(db: Db, csv: string, prune: boolean): Promise<string> {
  const read = readCatalogCsv(csv);
  await seedCatalog({ db });
  return db.transaction().execute(async (trx) => {
    const before = await allPapers(trx);
    requireKnownTopics(read, before);
    const papers = withStoredLabels(read, before);
    const stored = (id: string) => before.find((paper) => paper.id === id);
    const differing = papers.filter((paper) => !isDeepStrictEqual(paper, { ...stored(paper.id) }));
    const absent = before.filter(({ id }) => !papers.some((paper) => paper.id === id));
    const removed = prune ? absent : [];
    for (const { id } of [...differing, ...removed]) await deletePaper(trx, id);
    await insertPapers(trx, differing);

    return [
      `Papers read: ${papers.length}. Chapters read: ${chaptersOf(papers).length}.`,
      ...differing.map(({ id, paper, title }) => `${stored(id) ? 'Changed' : 'Added'} paper ${paper}: ${title}`),
      ...removed.map(({ paper, title }) => `Removed paper ${paper}: ${title}`),
      ...(differing.length + removed.length === 0 ? ['Nothing changed.'] : []),
      ...(absent.length > removed.length ? [`Papers not in the file, and kept: ${absent.length}.`] : []),
      ...partedFromTopics(before, await allPapers(trx)),
    ].join('\n');
  });
}
