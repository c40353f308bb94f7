import { randomUUID } from 'node:crypto';
import type { Question } from '@cma/core/practice/question.ts';
import { z } from 'zod';
import type { Db, Tables } from '../tables.ts';
import { flag } from '../tables/columns.ts';

type QuestionRow = Tables['questions'];
type Choice = Pick<QuestionRow, 'chosenIndex' | 'chosenAt'>;

export interface NewQuestion extends Question, Pick<QuestionRow, 'chapterId' | 'itemId'> {
  /** Given when it is asked again in a review. */
  reviewKey?: string;
}

export interface StoredQuestion extends NewQuestion, Choice {
  id: string;
  attemptId: string;
  reviewKey: string;
  reported: boolean;
}

const textList = z.array(z.string());
const readList = (json: string) => textList.parse(JSON.parse(json));

async function selectQuestions(db: Db, by: 'id' | 'attemptId', values: string[]): Promise<StoredQuestion[]> {
  const rows = await db
    .selectFrom('questions')
    .leftJoin('questionReports', 'questionReports.questionId', 'questions.id')
    .select(['id', 'attemptId', 'stem', 'options', 'optionNotes', 'correctIndex', 'explanation'])
    .select(['arithmeticChecked', 'chapterId', 'itemId', 'reviewKey', 'chosenIndex', 'chosenAt', 'reportedAt'])
    .where(by, 'in', values)
    .orderBy('position')
    .execute();
  return rows.map(({ options, optionNotes, arithmeticChecked, reportedAt, ...row }) => ({
    ...row,
    options: readList(options),
    optionNotes: readList(optionNotes),
    arithmeticChecked: arithmeticChecked === 1,
    reported: reportedAt !== null,
  }));
}

export const listQuestions = (db: Db, attemptId: string) => selectQuestions(db, 'attemptId', [attemptId]);
export const findQuestions = (db: Db, ids: string[]) => selectQuestions(db, 'id', ids);
export const findQuestion = async (db: Db, id: string) => (await findQuestions(db, [id])).at(0);

export function insertQuestions(db: Db, attempt: { id: string; studentId: string }, questions: NewQuestion[]) {
  const rows = questions.map((question, position) => {
    const id = randomUUID();
    return {
      id,
      attemptId: attempt.id,
      ownerId: attempt.studentId,
      chapterId: question.chapterId,
      itemId: question.itemId,
      reviewKey: question.reviewKey ?? question.itemId ?? id,
      position,
      stem: question.stem,
      options: JSON.stringify(question.options),
      optionNotes: JSON.stringify(question.optionNotes),
      correctIndex: question.correctIndex,
      explanation: question.explanation,
      arithmeticChecked: flag(question.arithmeticChecked),
    };
  });
  return db.insertInto('questions').values(rows).execute();
}

export const saveChoice = (db: Db, id: string, choice: Choice) =>
  db.updateTable('questions').set(choice).where('id', '=', id).execute();

/** The stems of a student's last tests on a chapter, newest first. */
export async function recentStems(db: Db, studentId: string, chapterId: string, limit: number) {
  const rows = await db
    .selectFrom('attempts')
    .innerJoin('questions', 'questions.attemptId', 'attempts.id')
    .select('stem')
    .where('studentId', '=', studentId)
    .where('targetId', '=', chapterId)
    .orderBy('ordinal', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ stem }) => stem);
}

export const putReport = (db: Db, report: Tables['questionReports']) =>
  db
    .insertInto('questionReports')
    .values(report)
    .onConflict((conflict) => conflict.column('questionId').doUpdateSet(report))
    .execute();

/** Newest first, with nothing that names the student. */
export async function listReports(db: Db, limit: number) {
  const rows = await db
    .selectFrom('questionReports')
    .innerJoin('questions', 'questions.id', 'questionReports.questionId')
    .innerJoin('attempts', 'attempts.id', 'questions.attemptId')
    .select(['reportedAt', 'reason', 'detail', 'level', 'chapterTitle', 'source', 'topicId', 'itemId'])
    .select(['stem', 'options', 'correctIndex', 'chosenIndex', 'explanation'])
    .orderBy('reportedAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, options: readList(row.options) }));
}
export type QuestionReport = Awaited<ReturnType<typeof listReports>>[number];
