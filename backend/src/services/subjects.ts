import { randomUUID } from 'node:crypto';
import type { subjectChoice, typedChapter } from '@cma/core/api/account.ts';
import type { Level } from '@cma/core/api/fields.ts';
import { LIMITS } from '@cma/core/limits.ts';
import type { z } from 'zod';
import { listPapers, type CatalogPaper } from '../database/repositories/catalog.ts';
import { insertChapters, listChapters, type ChapterRow } from '../database/repositories/chapters.ts';
import { insertSubjects, listSubjects } from '../database/repositories/subjects.ts';
import { notFound, refusal } from './refusal.ts';
import type { StudentScope } from './student.ts';
import { toMinutes } from './time.ts';

type NewChapter = Pick<
  ChapterRow,
  'title' | 'estMinutes' | 'difficulty' | 'catalogPaper' | 'catalogTitle' | 'catalogTopicId' | 'weight'
>;

const UNTOUCHED = {
  status: 'not_started',
  completedAt: null,
  chosenTopicId: null,
  practiceCorrect: 0,
  practiceTotal: 0,
  studiedMinutes: 0,
  practisedMinutes: 0,
  doneByHandAt: null,
} as const;

const fromTyped = ({ title, estHours, difficulty }: z.output<typeof typedChapter>): NewChapter => ({
  title,
  estMinutes: toMinutes(estHours),
  difficulty: difficulty ?? null,
  catalogPaper: null,
  catalogTitle: null,
  catalogTopicId: null,
  weight: null,
});

const fromPaper = ({ id, paper, title, chapters }: CatalogPaper) => ({
  title,
  sourceCatalogId: id,
  chapters: chapters.map((chapter): NewChapter => ({
    title: chapter.title,
    estMinutes: chapter.defaultMinutes,
    difficulty: chapter.difficulty,
    catalogPaper: paper,
    catalogTitle: chapter.title,
    catalogTopicId: chapter.topicId,
    weight: chapter.weight,
  })),
});

/** The chosen papers in the catalogue's order, each once. */
async function papersToAdd({ db }: StudentScope, levels: readonly Level[], ids: string[], heldIds: (string | null)[]) {
  const refuse = (message: string) => refusal('invalid_input', message, 'catalogSubjectIds');
  const papers: CatalogPaper[] = [];
  for (const level of levels) papers.push(...(await listPapers(db, level)));
  const chosen = papers.filter(({ id }) => ids.includes(id));
  if (chosen.length < new Set(ids).size) {
    throw refuse(levels.length === 1 ? 'Choose papers of your exam level' : 'Choose papers from the catalogue');
  }
  if (chosen.some(({ id }) => heldIds.includes(id))) throw refuse('You already have that paper');
  const electives = papers.filter(({ id, elective }) => elective && (ids.includes(id) || heldIds.includes(id)));
  if (electives.length > 1) throw refuse('Choose only one elective paper');
  return chosen;
}

function checkChapterCount(count: number, field?: string): void {
  if (count > LIMITS.chapters)
    throw refusal('invalid_input', `You can have at most ${LIMITS.chapters} chapters`, field);
}

/** Adds copies of catalogue papers of these levels, then typed subjects, after those that the student has. */
export async function addSubjects(
  scope: StudentScope,
  choice: z.output<typeof subjectChoice>,
  levels: readonly Level[],
): Promise<void> {
  const { db, student } = scope;
  const held = await listSubjects(db, student.id);
  const heldIds = held.map(({ sourceCatalogId }) => sourceCatalogId);
  const added = [
    ...(await papersToAdd(scope, levels, choice.catalogSubjectIds, heldIds)).map(fromPaper),
    ...choice.subjects.map(({ title, chapters }) => ({
      title,
      sourceCatalogId: null,
      chapters: chapters.map(fromTyped),
    })),
  ].map((subject) => ({ ...subject, id: randomUUID(), studentId: student.id }));

  const first = (held.at(-1)?.position ?? -1) + 1;
  const subjectRows = added.map(({ chapters: _, ...subject }, index) => ({ ...subject, position: first + index }));
  const chapterRows = added.flatMap(({ id: subjectId, studentId, chapters }) =>
    chapters.map((chapter, position) => ({
      ...chapter,
      ...UNTOUCHED,
      id: randomUUID(),
      studentId,
      subjectId,
      position,
    })),
  );

  const refuse = (message: string) => refusal('invalid_input', message, 'subjects');
  if (added.length === 0) throw refuse('Choose at least one subject');
  if (held.length + added.length > LIMITS.subjects) throw refuse(`You can have at most ${LIMITS.subjects} subjects`);
  checkChapterCount((await listChapters(db, student.id)).length + chapterRows.length, 'subjects');
  await insertSubjects(db, subjectRows);
  await insertChapters(db, chapterRows);
}

export async function ownSubject({ db, student }: StudentScope, id: string) {
  const subject = (await listSubjects(db, student.id)).find((held) => held.id === id);
  if (!subject) throw notFound('subject');
  return subject;
}

/** Adds a typed chapter at the end of its subject. */
export async function addChapter(
  scope: StudentScope,
  { id, subjectId, ...typed }: z.output<typeof typedChapter> & { id: string; subjectId: string },
): Promise<void> {
  const { db, student } = scope;
  await ownSubject(scope, subjectId);
  const held = await listChapters(db, student.id);
  checkChapterCount(held.length + 1);
  const position = (held.findLast((chapter) => chapter.subjectId === subjectId)?.position ?? -1) + 1;
  const chapter = { ...fromTyped(typed), ...UNTOUCHED, id, studentId: student.id, subjectId, position };
  if ((await insertChapters(db, [chapter])).length === 0) throw notFound('chapter');
}
