import { chooseMockItems } from '@cma/bank/mock.ts';
import { poseAll } from '@cma/bank/pose.ts';
import { MOCK_PAPER, totalShare, withShares } from '@cma/core/practice/mock.ts';
import { listSubjectChapters } from '../../database/repositories/chapters.ts';
import { findLastSeen } from '../../database/repositories/seenItems.ts';
import { bank } from '../bank.ts';
import { toChapter } from '../chapters.ts';
import { refusal } from '../refusal.ts';
import type { StudentScope } from '../student.ts';
import { ownSubject } from '../subjects.ts';
import { later } from '../time.ts';
import { saveAttempt } from './newAttempt.ts';
import { requireLoaded } from './unloaded.ts';

/** With questions on less of the paper than this, a score would mislead. */
const LEAST_SHARE_COVERED = 0.5;

const tooFew = () =>
  refusal('too_few_questions', 'This paper has too few built-in questions for a mock. Try a chapter test instead');

export async function startMock(scope: StudentScope, id: string, subjectId: string) {
  const { db, student, now, random } = scope;
  const subject = await ownSubject(scope, subjectId);
  const chapters = await listSubjectChapters(db, student.id, subjectId);
  const level = chapters[0]?.paperLevel ?? student.level;
  const parts = withShares(chapters.map((chapter) => toChapter(chapter, student.level))).flatMap((chapter) => {
    const topic = bank.topic(chapter.topicId ?? '');
    return topic ? [{ chapterId: chapter.id, share: chapter.share, topic, items: bank.items(topic) }] : [];
  });
  if (totalShare(parts) < LEAST_SHARE_COVERED) throw tooFew();

  const items = parts.flatMap((part) => part.items);
  requireLoaded(items);
  const itemIds = new Set(items.map((item) => item.id));
  const { questions, minutes } = MOCK_PAPER[level];
  const chosen = chooseMockItems(parts, questions, await findLastSeen(db, student.id, [...itemIds]), random);
  if (!chosen) throw tooFew();
  return saveAttempt(scope, {
    id,
    kind: 'mock',
    targetId: subjectId,
    chapterTitle: subject.title,
    source: 'builtIn',
    level,
    instantAnswers: false,
    endsAt: later(now, minutes * 60_000),
    questions: await poseAll(chosen, random),
  });
}
