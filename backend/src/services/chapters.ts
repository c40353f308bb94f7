import type { Level } from '@cma/core/api/fields.ts';
import type { Chapter } from '@cma/core/api/records.ts';
import { findChapter, updateChapter, type ChapterRow } from '../database/repositories/chapters.ts';
import { topics } from './practice/topics.ts';
import { notFound, refusal } from './refusal.ts';
import type { StudentScope } from './student.ts';
import { toHours } from './time.ts';

const MIDDLE_DIFFICULTY = 3;

export const toChapter = (chapter: ChapterRow, level: Level): Chapter => ({
  id: chapter.id,
  subjectId: chapter.subjectId,
  title: chapter.title,
  position: chapter.position,
  estHours: toHours(chapter.estMinutes),
  difficulty: chapter.difficulty ?? MIDDLE_DIFFICULTY,
  status: chapter.status,
  completedAt: chapter.completedAt,
  fromCatalog: chapter.catalogPaper !== null,
  topicId: topics.forChapter(chapter, level)?.id ?? null,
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
  if (!topics.withId(chosenTopicId)) throw refusal('invalid_input', 'Choose a topic from the list', 'topicId');
  await updateChapter(scope.db, chapterId, { chosenTopicId });
  return toChapter({ ...chapter, chosenTopicId }, scope.student.level);
}
