import type { ValidRequestOf } from '@cma/core/api/endpoint.ts';
import type { practiceApi } from '@cma/core/api/practice.ts';
import { shuffleOptions } from '@cma/core/practice/order.ts';
import type { Question } from '@cma/core/practice/question.ts';
import {
  findLatestOnChapter,
  insertAttempt,
  listAttempts,
  type AttemptRow,
} from '../../database/repositories/attempts.ts';
import type { ChapterRow } from '../../database/repositories/chapters.ts';
import { deleteGeneration } from '../../database/repositories/generations.ts';
import { insertQuestions, recentStems } from '../../database/repositories/questions.ts';
import { flag } from '../../database/tables.ts';
import { checkFreeUse, spendFreeUse } from '../freeLimits.ts';
import { notFound, refusal } from '../refusal.ts';
import type { StudentScope } from '../student.ts';
import { showAttempt } from './attempts.ts';
import { assembleTest, lengthsOf } from './builtIn/assemble.ts';
import { topics } from './topics.ts';

export type TestOrder = ValidRequestOf<typeof practiceApi.start>['body'];

interface Test extends Pick<AttemptRow, 'source' | 'level' | 'topicId' | 'chapterTitle'> {
  questions: Question[];
}

/** More than any topic has concept questions, so that each comes round before one repeats. */
const STEMS_REMEMBERED = 400;

/** Spends the free attempt, shuffles each question's options once, and saves the test. */
export async function saveAttempt(scope: StudentScope, order: TestOrder, { questions, ...origin }: Test) {
  const { db, student, now, today, random } = scope;
  await spendFreeUse(scope, 'practice');
  const [latest] = await listAttempts(db, student.id, 1);
  const latestOnChapter = await findLatestOnChapter(db, student.id, order.chapterId);
  const attempt: AttemptRow = {
    ...origin,
    id: order.id,
    studentId: student.id,
    ordinal: (latest?.ordinal ?? 0) + 1,
    chapterId: order.chapterId,
    instantAnswers: flag(order.instantAnswers),
    questionCount: questions.length,
    day: today,
    firstOfDay: flag(latestOnChapter?.day !== today),
    startedAt: now,
    finishedAt: null,
    correct: null,
    points: null,
    seconds: null,
  };
  if (!(await insertAttempt(db, attempt))) throw notFound('test');
  const shuffled = questions.map((question) => shuffleOptions(question, random));
  await insertQuestions(db, attempt.id, shuffled);
  await deleteGeneration(db, attempt.id);
  return showAttempt(db, attempt);
}

export async function startBuiltIn(scope: StudentScope, order: TestOrder, chapter: ChapterRow) {
  const { db, student, random } = scope;
  const topic = topics.forChapter(chapter, student.level);
  if (!topic) {
    throw chapter.catalogPaper === null
      ? refusal('topic_needed', 'Choose which topic this chapter is')
      : refusal('model_needed', 'This chapter has no built-in questions, so it needs the AI model');
  }
  if (!lengthsOf(topic).includes(order.questionCount)) {
    throw refusal('model_needed', `There are too few built-in questions for a test of ${order.questionCount}`);
  }
  await checkFreeUse(scope, 'practice');
  const seen = await recentStems(db, student.id, 'topicId', topic.id, STEMS_REMEMBERED);
  return saveAttempt(scope, order, {
    source: 'builtIn',
    level: topic.level,
    topicId: topic.id,
    chapterTitle: chapter.title,
    questions: assembleTest(topic, order.questionCount, seen, random),
  });
}
