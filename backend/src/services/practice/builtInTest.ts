import { chooseItems, lengthsOf, poolOf } from '@cma/bank/choose.ts';
import { poseAll } from '@cma/bank/pose.ts';
import type { ChapterRow } from '../../database/repositories/chapters.ts';
import { findLastSeen } from '../../database/repositories/seenItems.ts';
import { bank } from '../bank.ts';
import { refusal } from '../refusal.ts';
import type { StudentScope } from '../student.ts';
import { saveAttempt, type ChapterOrder } from './newAttempt.ts';
import { topicFor } from './topics.ts';
import { requireLoaded } from './unloaded.ts';

export async function startBuiltIn(scope: StudentScope, order: ChapterOrder, chapter: ChapterRow) {
  const { db, student, random } = scope;
  const { id, questionCount, mix = 'mixed', unit, instantAnswers } = order;
  const topic = topicFor(chapter, student.level);
  if (!topic) {
    throw chapter.catalogPaper === null
      ? refusal('topic_needed', 'Choose which topic this chapter is')
      : refusal('model_needed', 'This chapter has no built-in questions, so it needs the AI model');
  }
  if (unit !== undefined && !Object.hasOwn(topic.units, unit)) {
    throw refusal('invalid_input', "Choose one of this chapter's units", 'unit');
  }
  const items = bank.items(topic);
  const pool = poolOf(topic, items, mix, unit);
  if (!lengthsOf(pool).includes(questionCount)) {
    throw refusal('too_few_questions', `There are too few such questions for a test of ${questionCount}`);
  }
  requireLoaded(pool.families);
  const lastSeen = await findLastSeen(
    db,
    student.id,
    items.map((item) => item.id),
  );
  const chosen = chooseItems(pool, questionCount, lastSeen, random);
  return saveAttempt(scope, {
    id,
    kind: 'chapter',
    targetId: chapter.id,
    chapterTitle: chapter.title,
    source: 'builtIn',
    level: topic.level,
    topicId: topic.id,
    instantAnswers,
    questions: await poseAll(
      chosen.map((item) => ({ item, chapterId: chapter.id })),
      random,
    ),
  });
}
