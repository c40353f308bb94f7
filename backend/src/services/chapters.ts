import type { Level } from '@cma/core/api/fields.ts';
import type { Chapter } from '@cma/core/api/records.ts';
import { difficultyOf, statusOf } from '@cma/core/plan/chapter.ts';
import { findChapter, findChapters, updateChapter, type ChapterRow } from '../database/repositories/chapters.ts';
import { tallyTicks } from '../database/repositories/tasks.ts';
import { bank } from './bank.ts';
import { toPercent } from './catalog/weight.ts';
import { topicIdFor } from './practice/topics.ts';
import { notFound, refusal } from './refusal.ts';
import type { StudentScope } from './student.ts';
import { toHours } from './time.ts';

export const toChapter = (chapter: ChapterRow, level: Level): Chapter => ({
  id: chapter.id,
  subjectId: chapter.subjectId,
  title: chapter.title,
  position: chapter.position,
  estHours: toHours(chapter.estMinutes),
  difficulty: difficultyOf(chapter),
  status: chapter.status,
  completedAt: chapter.completedAt,
  fromCatalog: chapter.catalogPaper !== null,
  weightPercent: toPercent(chapter.weight),
  topicId: topicIdFor(chapter, level),
  practice: { correct: chapter.practiceCorrect, total: chapter.practiceTotal },
});

export async function ownChapter({ db, student }: StudentScope, id: string) {
  const chapter = await findChapter(db, student.id, id);
  if (!chapter) throw notFound('chapter');
  return chapter;
}

export async function chooseTopic(scope: StudentScope, chapterId: string, chosenTopicId: string): Promise<Chapter> {
  const chapter = await ownChapter(scope, chapterId);
  if (chapter.catalogPaper !== null) {
    throw refusal('invalid_input', 'A chapter from the catalogue keeps its own topic', 'topicId');
  }
  if (!bank.has(chosenTopicId)) throw refusal('invalid_input', 'Choose a topic from the list', 'topicId');
  await updateChapter(scope.db, chapterId, { chosenTopicId });
  return toChapter({ ...chapter, chosenTopicId }, scope.student.level);
}

/** Works out from their ticks how far these chapters have come. Deleted ones are passed over. */
export async function refreshChapters({ db, student }: StudentScope, ids: string[]): Promise<void> {
  const tallies = await tallyTicks(db, student.id, ids);
  for (const chapter of await findChapters(db, student.id, ids)) {
    const tallyOf = (kind: string) => tallies.find(({ chapterId, type }) => chapterId === chapter.id && type === kind);
    const studiedMinutes = tallyOf('study')?.minutes ?? 0;
    const status = statusOf({ ...chapter, studiedMinutes });
    await updateChapter(db, chapter.id, {
      studiedMinutes,
      practisedMinutes: tallyOf('practice')?.minutes ?? 0,
      status,
      completedAt: status === 'done' ? (chapter.doneByHandAt ?? tallyOf('study')?.lastAt ?? null) : null,
    });
  }
}
