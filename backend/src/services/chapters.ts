import type { Level } from '@cma/core/api/fields.ts';
import type { Chapter } from '@cma/core/api/records.ts';
import { laterOf } from '@cma/core/calendar/day.ts';
import { toHours } from '@cma/core/calendar/hours.ts';
import { difficultyOf, statusOf, studyOf } from '@cma/core/plan/chapter.ts';
import { coverOf } from '@cma/core/plan/work.ts';
import { tallyChapters } from '../database/repositories/answers.ts';
import {
  findChapter,
  findChapters,
  setAccuracy,
  updateChapter,
  type ChapterRow,
} from '../database/repositories/chapters.ts';
import { listDoneWork } from '../database/repositories/doneTasks.ts';
import { bank } from './bank.ts';
import { toPercent } from './catalog/weight.ts';
import { topicIdFor } from './practice/topics.ts';
import { notFound, refusal } from './refusal.ts';
import type { StudentScope } from './student.ts';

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
  const studied = (await listDoneWork(db, student.id, ids)).filter(
    ({ type, countedMinutes }) => type === 'study' && countedMinutes > 0,
  );
  const covered = coverOf(studied);
  for (const chapter of await findChapters(db, student.id, ids)) {
    const studiedMinutes = covered.minutesIn(studyOf(chapter));
    const status = statusOf({ ...chapter, studiedMinutes });
    const ticks = studied.filter(({ chapterId }) => chapterId === chapter.id).map(({ doneAt }) => doneAt);
    const completedAt = status === 'done' ? (chapter.doneByHandAt ?? ticks.reduce(laterOf)) : null;
    await updateChapter(db, chapter.id, { studiedMinutes, status, completedAt });
  }
}

/** Works out these chapters' accuracy from the stored answers. */
export async function refreshAccuracy({ db, student }: StudentScope, ids: string[]): Promise<void> {
  const tallies = await tallyChapters(db, student.id, ids);
  for (const id of ids) {
    const tally = tallies.find(({ chapterId }) => chapterId === id) ?? { correct: 0, total: 0 };
    await setAccuracy(db, student.id, id, tally);
  }
}
