import { randomUUID } from 'node:crypto';
import { firstRepeatedTitle, SUBJECT_TWICE, type subjectChoice, type typedChapter } from '@cma/core/api/account.ts';
import type { Level } from '@cma/core/api/fields.ts';
import { toMinutes } from '@cma/core/calendar/hours.ts';
import { LIMITS } from '@cma/core/limits.ts';
import type { z } from 'zod';
import { listPapers, type CatalogPaper } from '../database/repositories/catalog.ts';
import { insertChapters, listChapters, type ChapterRow } from '../database/repositories/chapters.ts';
import { insertSubjects, listSubjects, takeRemovedChapters } from '../database/repositories/subjects.ts';
import type { Instant } from '../database/tables/columns.ts';
import { refreshAccuracy, refreshChapters } from './chapters.ts';
import { notFound, refusal } from './refusal.ts';
import type { StudentScope } from './student.ts';

type NewChapter = Pick<
  ChapterRow,
  | 'id'
  | 'doneByHandAt'
  | 'title'
  | 'estMinutes'
  | 'difficulty'
  | 'catalogPaper'
  | 'catalogTitle'
  | 'catalogTopicId'
  | 'weight'
>;

const UNTOUCHED = {
  status: 'not_started',
  completedAt: null,
  chosenTopicId: null,
  practiceCorrect: 0,
  practiceTotal: 0,
  studiedMinutes: 0,
} as const;

const fromTyped = (
  { title, estHours, difficulty }: z.output<typeof typedChapter>,
  doneByHandAt: Instant | null = null,
): NewChapter => ({
  id: randomUUID(),
  doneByHandAt,
  title,
  estMinutes: toMinutes(estHours),
  difficulty: difficulty ?? null,
  catalogPaper: null,
  catalogTitle: null,
  catalogTopicId: null,
  weight: null,
});

/** A paper that the student once removed gets its old ids and hours back. */
async function fromPaper(
  { db, student, now }: StudentScope,
  { id, paper, title, chapters }: CatalogPaper,
  doneIds: string[],
) {
  const removed = await takeRemovedChapters(db, student.id, paper);
  const formerId = removed[0]?.subjectId;
  function copyOf(chapter: CatalogPaper['chapters'][number]): NewChapter {
    const place = removed.findIndex(
      (old) =>
        old.catalogTitle === chapter.title || (chapter.topicId !== null && old.catalogTopicId === chapter.topicId),
    );
    const [old] = place < 0 ? [] : removed.splice(place, 1);
    return {
      id: old?.id ?? randomUUID(),
      doneByHandAt: old?.doneByHandAt ?? (doneIds.includes(chapter.id) ? now : null),
      title: chapter.title,
      estMinutes: old?.estMinutes ?? chapter.defaultMinutes,
      difficulty: chapter.difficulty,
      catalogPaper: paper,
      catalogTitle: chapter.title,
      catalogTopicId: chapter.topicId,
      weight: chapter.weight,
    };
  }
  return {
    id: formerId ?? randomUUID(),
    title,
    sourceCatalogId: id,
    chapters: chapters.map(copyOf),
    isBack: formerId !== undefined,
  };
}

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
  const { db, student, now } = scope;
  const held = await listSubjects(db, student.id);
  const heldIds = held.map(({ sourceCatalogId }) => sourceCatalogId);
  const added = [];
  for (const paper of await papersToAdd(scope, levels, choice.catalogSubjectIds, heldIds)) {
    added.push(await fromPaper(scope, paper, choice.doneChapterIds));
  }
  for (const { title, chapters } of choice.subjects) {
    const typed = chapters.map((chapter) => fromTyped(chapter, chapter.done ? now : null));
    added.push({ id: randomUUID(), title, sourceCatalogId: null, chapters: typed, isBack: false });
  }

  const first = (held.at(-1)?.position ?? -1) + 1;
  const studentId = student.id;
  const subjectRows = added.map(({ id, title, sourceCatalogId }, index) => ({
    id,
    studentId,
    title,
    sourceCatalogId,
    position: first + index,
  }));
  const chapterRows = added.flatMap(({ id: subjectId, chapters }) =>
    chapters.map((chapter, position) => ({ ...chapter, ...UNTOUCHED, studentId, subjectId, position })),
  );

  const refuse = (message: string) => refusal('invalid_input', message, 'subjects');
  const twin = added[firstRepeatedTitle([...held, ...added], held.length) - held.length];
  if (twin) throw refuse(`${SUBJECT_TWICE}: ${twin.title}`);
  if (added.length === 0) throw refuse('Choose at least one subject');
  if (held.length + added.length > LIMITS.subjects) throw refuse(`You can have at most ${LIMITS.subjects} subjects`);
  checkChapterCount((await listChapters(db, student.id)).length + chapterRows.length, 'subjects');
  await insertSubjects(db, subjectRows);
  await insertChapters(db, chapterRows);
  const begunIds = added.flatMap(({ chapters, isBack }) =>
    chapters.filter(({ doneByHandAt }) => isBack || doneByHandAt).map(({ id }) => id),
  );
  if (begunIds.length === 0) return;
  await refreshChapters(scope, begunIds);
  await refreshAccuracy(scope, begunIds);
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
