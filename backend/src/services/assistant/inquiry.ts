import { listChapters } from '../../database/repositories/chapters.ts';
import { listExchanges, type ExchangeRow } from '../../database/repositories/chat.ts';
import { findQuestion } from '../../database/repositories/questions.ts';
import { listSubjects } from '../../database/repositories/subjects.ts';
import { toChapter } from '../chapters.ts';
import type { StudentScope } from '../student.ts';
import { catchUpAndRead } from '../sync.ts';
import { ownThread } from './threads.ts';

/** All that an answer may draw on, read inside the transaction so that the answer can be made outside it. */
export async function readInquiry(scope: StudentScope, { threadId, position, mode, text }: ExchangeRow) {
  const { db, student } = scope;
  const { subjectId } = await ownThread(scope, threadId);
  const soFar = (await listExchanges(db, threadId)).filter((exchange) => exchange.position <= position);
  const asked = soFar.findLast(({ questionId }) => questionId);
  const subjects = await listSubjects(db, student.id);
  return {
    mode,
    text,
    level: student.level,
    earlier: soFar.slice(0, -1),
    subjects,
    subject: subjects.find(({ id }) => id === subjectId),
    chapters: (await listChapters(db, student.id)).map((chapter) => toChapter(chapter, student.level)),
    question: asked?.questionId ? await findQuestion(db, asked.questionId) : undefined,
    /** The question came with this very message. */
    bringsQuestion: asked?.position === position,
    snapshot: soFar.some((exchange) => exchange.mode === 'tips') ? await catchUpAndRead(scope) : undefined,
  };
}

export type Inquiry = Awaited<ReturnType<typeof readInquiry>>;
