import * as field from '@cma/core/api/fields.ts';
import { toHours, toMinutes } from '@cma/core/calendar/hours.ts';
import { LIMITS } from '@cma/core/limits.ts';
import { stringify } from 'csv-stringify/sync';
import { z } from 'zod';
import type { CatalogPaper } from '../../database/repositories/catalog.ts';
import { flag } from '../../database/tables/columns.ts';
import { readSheet, type SheetRow } from './sheet.ts';
import { toPercent, toWeight } from './weight.ts';

const HOURS_A_PAPER: Record<field.Level, number> = { foundation: 60, intermediate: 90, final: 110 };

/** Every row of a paper repeats these. */
const PAPER_COLUMNS = ['level', 'paper', 'code', 'group', 'elective', 'subject'] as const;
const REQUIRED_COLUMNS = [...PAPER_COLUMNS, 'position', 'chapter', 'difficulty'];
const OPTIONAL_COLUMNS = ['hours', 'weightPercent', 'topic'];
const PROBLEMS_SHOWN = 20;

/** With a decimal point or comma, or an exponent. No figure here reaches a thousand, so neither can be grouping. */
const figure = z
  .string()
  .regex(/^(?:\d+|\d*[.,]\d+)(?:e[+-]?\d+)?$/i, 'Give a number')
  .transform((text) => Number(text.replace(',', '.')));

const orBlank = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((text) => (text === '' ? null : text), schema.nullable());

const within = (min: number, max: number) => {
  const message = `Give a number from ${min} to ${max}`;
  return z.number().min(min, message).max(max, message);
};

const csvRow = z.object({
  level: z.string().toLowerCase().pipe(z.enum(field.LEVELS, 'Give foundation, intermediate or final')),
  paper: z
    .string()
    .toUpperCase()
    // A spreadsheet takes most paper numbers for figures, and may pad them.
    .overwrite((paper) => paper.replace(/^0+|[.,]0+$/g, ''))
    .regex(/^\d{1,2}[A-Z]?$/, 'Give a paper number such as 12 or 20A'),
  code: field.title,
  group: orBlank(
    z
      .string()
      .toUpperCase()
      .pipe(z.enum(['I', 'II', 'III', 'IV'], 'Give I, II, III or IV, or leave it blank')),
  ),
  elective: z.stringbool('Give yes or no'),
  subject: field.title,
  position: figure.pipe(within(1, 999).int('Give a whole number')),
  chapter: field.title,
  difficulty: figure.pipe(field.difficulty),
  hours: orBlank(figure.pipe(within(LIMITS.chapterHours.min, LIMITS.chapterHours.max))),
  weightPercent: orBlank(
    z
      .string()
      .overwrite((text) => text.replace(/\s*%$/, ''))
      .pipe(figure)
      .pipe(within(0.1, 100)),
  ),
  topic: orBlank(z.string().toLowerCase()),
});
type Row = z.output<typeof csvRow> & { line: number };

/** The chapter's share of its paper's hours, to the nearest half hour and within the range that a chapter may have. */
function defaultHours(level: field.Level, weightPercent: number): number {
  const hours = Math.round((2 * HOURS_A_PAPER[level] * weightPercent) / 100) / 2;
  return Math.min(Math.max(hours, LIMITS.chapterHours.min), LIMITS.chapterHours.max);
}

function conflictsOf(row: Row, samePaper: Row[]): string[] {
  const [first = row] = samePaper;
  const twin = samePaper.find(({ position }) => position === row.position);
  return [
    ...PAPER_COLUMNS.filter((column) => row[column] !== first[column]).map(
      (column) => `${column}: Paper ${row.paper} has another on line ${first.line}`,
    ),
    ...(twin ? [`position: Paper ${row.paper} has a chapter ${row.position} on line ${twin.line}`] : []),
    ...(row.hours === null && row.weightPercent === null ? ['hours: Give hours or weightPercent'] : []),
  ];
}

/** A spreadsheet keeps 60% as 0.6, which read as a percentage would make a half-hour chapter. */
function fractionalWeights(rows: Row[]): string[] {
  const weights = rows.flatMap(({ weightPercent }) => weightPercent ?? []);
  if (!rows[0] || weights.length === 0 || weights.some((weight) => weight > 1) || weights.length >= 100) return [];
  return [
    `Line ${rows[0].line}, weightPercent: Paper ${rows[0].paper}'s weights (${weights.slice(0, 5).join(', ')}) look like fractions. Give percentages, such as 60 for 0.6`,
  ];
}

/** Groups the rows by paper, or throws with the bad ones, each named by its line. */
function checkRows(sheet: SheetRow[]): Row[][] {
  const papers = new Map<string, Row[]>();
  const problems: string[] = [];
  for (const { line, cells, overflows } of sheet) {
    const report = (problem: string) => problems.push(`Line ${line}, ${problem}`);
    const { data, error } = csvRow.safeParse(cells);
    if (overflows) {
      report('more cells than columns: Put quotes around a value that holds the separator');
    } else if (error) {
      const name = ({ path }: { path: PropertyKey[] }) => String(path[0]);
      report(
        error.issues
          .map((issue) => `${name(issue)} ${JSON.stringify(cells[name(issue)]?.slice(0, 40))}: ${issue.message}`)
          .join('; '),
      );
    } else {
      const samePaper = papers.get(data.paper) ?? [];
      conflictsOf({ ...data, line }, samePaper).forEach(report);
      papers.set(data.paper, [...samePaper, { ...data, line }]);
    }
    if (problems.length >= PROBLEMS_SHOWN) throw new Error([...problems, 'Later lines were not checked'].join('\n'));
  }
  problems.push(...[...papers.values()].flatMap(fractionalWeights));
  if (problems.length > 0) throw new Error(problems.join('\n'));
  if (papers.size === 0) throw new Error('The file has no chapters');
  return [...papers.values()];
}

/** Orders papers by number, with 20A before 20B, whatever their order in a file. */
const positionOf = (paper: string) =>
  parseInt(paper, 10) * 100 + (/\d$/.test(paper) ? 0 : parseInt(paper.slice(-1), 36));

/** One row is one chapter. Ids come from paper numbers and positions, so they are the same in every database. */
export function readCatalogCsv(text: string): CatalogPaper[] {
  return checkRows(readSheet(text, REQUIRED_COLUMNS, OPTIONAL_COLUMNS)).flatMap((rows) => {
    const [first] = rows.sort((one, other) => one.position - other.position);
    if (!first) return [];
    const { level, paper, code, group, elective, subject } = first;
    const id = `paper-${paper}`;
    const chapters = rows.map(({ chapter, position, hours, weightPercent, difficulty, topic }) => ({
      id: `${id}-${position}`,
      subjectId: id,
      title: chapter,
      position,
      defaultMinutes: toMinutes(hours ?? defaultHours(level, weightPercent ?? 0)),
      difficulty,
      weight: toWeight(weightPercent),
      topicId: topic,
    }));
    return {
      id,
      level,
      paper,
      code,
      paperGroup: group,
      elective: flag(elective),
      title: subject,
      position: positionOf(paper),
      chapters,
    };
  });
}

export function writeCatalogCsv(papers: CatalogPaper[]): string {
  const rows = papers.flatMap(({ level, paper, code, paperGroup, elective, title: subject, chapters }) =>
    chapters.map(({ position, title, difficulty, defaultMinutes, weight, topicId }) => ({
      level,
      paper,
      code,
      group: paperGroup,
      elective: elective ? 'yes' : 'no',
      subject,
      position,
      chapter: title,
      difficulty,
      hours: toHours(defaultMinutes),
      weightPercent: toPercent(weight),
      topic: topicId,
    })),
  );
  // A spreadsheet that splits at semicolons would otherwise find a new cell, and perhaps a formula, inside a title.
  return stringify(rows, {
    header: true,
    columns: [...REQUIRED_COLUMNS, ...OPTIONAL_COLUMNS],
    escape_formulas: true,
    quoted_match: ';',
  });
}
