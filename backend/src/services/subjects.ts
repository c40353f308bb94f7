import { randomUUID } from 'node:crypto';
import type { subjectChoice, typedChapter } from '@cma/core/api/account.ts';
import { LIMITS } from '@cma/core/limits.ts';
import type { z } from 'zod';
import { listPapers, type CatalogPaper } from '../database/repositories/catalog.ts';
import { insertChapters, listChapters, type ChapterRow } from '../database/repositories/chapters.ts';
import { insertSubjects, listSubjects } from '../database/repositories/subjects.ts';
import { refusal } from './refusal.ts';
import type { StudentScope } from './student.ts';
import { toMinutes } from './time.ts';

type NewChapter = Pick<ChapterRow, 'title' | 'estMinutes' | 'difficulty' | 'catalogPaper' | 'catalogTitle'>;

const UNTOUCHED = {
  status: 'not_started',
  completedAt: null,
  chosenTopicId: null,
  practiceCorrect: 0,
  practiceTotal: 0,
} as const;

const fromTyped = ({ title, estHours, difficulty }: z.output<typeof typedChapter>): NewChapter => ({
  title,
  estMinutes: toMinutes(estHours),
  difficulty: difficulty ?? null,
  catalogPaper: null,
  catalogTitle: null,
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
  })),
});

/** The chosen papers in the catalogue's order, each once. */
async function papersToAdd({ db, student }: StudentScope, ids: string[], heldIds: (string | null)[]) {
  const refuse = (message: string) => refusal('invalid_input', message, 'catalogSubjectIds');
  const papers = await listPapers(db, student.level);
  const chosen = papers.filter(({ id }) => ids.includes(id));
  if (chosen.length < new Set(ids).size) throw refuse('Choose papers of your exam level');
  if (chosen.some(({ id }) => heldIds.includes(id))) throw refuse('You already have that paper');
  const electives = papers.filter(({ id, elective }) => elective && (ids.includes(id) || heldIds.includes(id)));
  if (electives.length > 1) throw refuse('Choose only one elective paper');
  return chosen;
}

/** Adds copies of catalogue papers, then typed subjects, after those that the student has. */
export async function addSubjects(scope: StudentScope, choice: z.output<typeof subjectChoice>): Promise<void> {
  const { db, student } = scope;
  const held = await listSubjects(db, student.id);
  const heldIds = held.map(({ sourceCatalogId }) => sourceCatalogId);
  const added = [
    ...(await papersToAdd(scope, choice.catalogSubjectIds, heldIds)).map(fromPaper),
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
  if ((await listChapters(db, student.id)).length + chapterRows.length > LIMITS.chapters) {
    throw refuse(`You can have at most ${LIMITS.chapters} chapters`);
  }
  await insertSubjects(db, subjectRows);
  await insertChapters(db, chapterRows);
}
