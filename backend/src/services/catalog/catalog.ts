import { readFile } from 'node:fs/promises';
import type { CatalogSubject } from '@cma/core/api/catalog.ts';
import type { Level } from '@cma/core/api/fields.ts';
import { toHours } from '@cma/core/calendar/hours.ts';
import { SYLLABUS_FILE } from '../../config/paths.ts';
import type { Context } from '../../context.ts';
import { hasCatalog, insertPapers, listPapers } from '../../database/repositories/catalog.ts';
import { readCatalogCsv } from './csv.ts';
import { toPercent } from './weight.ts';

/** Only an empty catalogue is seeded, so that a curator's changes outlast a restart. */
export async function seedCatalog({ db }: Pick<Context, 'db'>): Promise<void> {
  if (await hasCatalog(db)) return;
  const papers = readCatalogCsv(await readFile(SYLLABUS_FILE, 'utf8'));
  await db.transaction().execute((trx) => insertPapers(trx, papers));
}

export async function listCatalog({ db }: Context, level: Level): Promise<CatalogSubject[]> {
  return (await listPapers(db, level)).map(({ paperGroup, elective, chapters, ...paper }) => ({
    ...paper,
    group: paperGroup,
    elective: elective === 1,
    chapters: chapters.map(({ id, title, position, defaultMinutes, weight, difficulty }) => ({
      id,
      title,
      position,
      defaultHours: toHours(defaultMinutes),
      weightPercent: toPercent(weight),
      difficulty,
    })),
  }));
}
