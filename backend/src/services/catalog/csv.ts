import * as field from '@cma/core/api/fields.ts';
import { LIMITS } from '@cma/core/limits.ts';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import type { CatalogPaper } from '../../database/repositories/catalog.ts';
import { flag } from '../../database/tables.ts';
import { toMinutes } from '../time.ts';

const HOURS_A_PAPER: Record<field.Level, number> = { foundation: 60, intermediate: 90, final: 110 };

const csvRow = z.object({
  level: field.level,
  paper: z.string().regex(/^\d{1,2}[A-Z]?$/, 'Give a paper number such as 12 or 20A'),
  code: field.title,
  group: z.string(),
  elective: z.enum(['yes', 'no']),
  subject: field.title,
  position: z.coerce.number().int().positive(),
  chapter: field.title,
  weightPercent: z.coerce.number().positive().max(100),
  difficulty: z.coerce.number().pipe(field.difficulty),
});

/** The chapter's share of its paper's hours, to the nearest half hour and within the range that a chapter may have. */
function defaultHours(level: field.Level, weightPercent: number): number {
  const hours = Math.round((2 * HOURS_A_PAPER[level] * weightPercent) / 100) / 2;
  return Math.min(Math.max(hours, LIMITS.chapterHours.min), LIMITS.chapterHours.max);
}

function checkRow(record: unknown, line: number) {
  const { data, error } = csvRow.safeParse(record);
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`Line ${line}, ${problems.join('; ')}`);
}

/** One row is one chapter. Ids come from paper numbers and positions, so they are the same in every database. */
export function readCatalogCsv(text: string): CatalogPaper[] {
  const rows = parse<z.output<typeof csvRow>, unknown>(text, {
    columns: true,
    on_record: (record, { lines }) => checkRow(record, lines),
  });
  const papers = new Map<string, CatalogPaper>();
  for (const row of rows) {
    const id = `paper-${row.paper}`;
    const paper: CatalogPaper = papers.get(id) ?? {
      id,
      level: row.level,
      paper: row.paper,
      code: row.code,
      paperGroup: row.group || null,
      elective: flag(row.elective === 'yes'),
      title: row.subject,
      position: papers.size + 1,
      chapters: [],
    };
    papers.set(id, paper);
    paper.chapters.push({
      id: `${id}-${row.position}`,
      subjectId: id,
      title: row.chapter,
      position: row.position,
      defaultMinutes: toMinutes(defaultHours(row.level, row.weightPercent)),
      difficulty: row.difficulty,
    });
  }
  return [...papers.values()];
}
