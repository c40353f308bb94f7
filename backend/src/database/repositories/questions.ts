import { randomUUID } from 'node:crypto';
import type { Question } from '@cma/core/practice/question.ts';
import { z } from 'zod';
import { flag, type Db, type Tables } from '../tables.ts';

export interface StoredQuestion extends Question {
  id: string;
  attemptId: string;
  chosenIndex: number | null;
  reported: boolean;
}

const textList = z.array(z.string());
const readList = (json: string) => textList.parse(JSON.parse(json));

const withReports = (db: Db) =>
  db.selectFrom('questions').leftJoin('questionReports', 'questionReports.questionId', 'questions.id');

async function selectQuestions(db: Db, by: 'id' | 'attemptId', value: string): Promise<StoredQuestion[]> {
  const rows = await withReports(db)
    .select(['id', 'attemptId', 'stem', 'options', 'optionNotes', 'correctIndex', 'explanation'])
    .select(['arithmeticChecked', 'chosenIndex', 'reportedAt'])
    .where(by, '=', value)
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

export const listQuestions = (db: Db, attemptId: string) => selectQuestions(db, 'attemptId', attemptId);
export const findQuestion = async (db: Db, id: string) => (await selectQuestions(db, 'id', id)).at(0);

export const insertQuestions = (db: Db, attemptId: string, questions: Question[]) =>
  db
    .insertInto('questions')
    .values(
      questions.map((question, position) => ({
        id: randomUUID(),
        attemptId,
        position,
        stem: question.stem,
        options: JSON.stringify(question.options),
        optionNotes: JSON.stringify(question.optionNotes),
        correctIndex: question.correctIndex,
        explanation: question.explanation,
        arithmeticChecked: flag(question.arithmeticChecked),
      })),
    )
    .execute();

export const saveChoice = (db: Db, id: string, chosenIndex: number | null) =>
  db.updateTable('questions').set({ chosenIndex }).where('id', '=', id).execute();

/** The stems that a student was last set on a chapter or a topic, newest first. */
export async function recentStems(db: Db, studentId: string, by: 'chapterId' | 'topicId', id: string, limit: number) {
  const rows = await db
    .selectFrom('attempts')
    .innerJoin('questions', 'questions.attemptId', 'attempts.id')
    .select('stem')
    .where('studentId', '=', studentId)
    .where(by, '=', id)
    .orderBy('ordinal', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ stem }) => stem);
}

/** Right answers and questions over a chapter's finished attempts, less the reported questions. */
export const tallyChapter = (db: Db, studentId: string, chapterId: string) =>
  withReports(db)
    .innerJoin('attempts', 'attempts.id', 'questions.attemptId')
    .select((eb) => [
      eb
        .cast<number>(eb.fn.countAll().filterWhereRef('chosenIndex', '=', 'correctIndex'), 'integer')
        .as('practiceCorrect'),
      eb.cast<number>(eb.fn.countAll(), 'integer').as('practiceTotal'),
    ])
    .where('studentId', '=', studentId)
    .where('chapterId', '=', chapterId)
    .where('finishedAt', 'is not', null)
    .where('reportedAt', 'is', null)
    .executeTakeFirstOrThrow();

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
    .select(['reportedAt', 'reason', 'detail', 'level', 'chapterTitle', 'source', 'topicId'])
    .select(['stem', 'options', 'correctIndex', 'chosenIndex', 'explanation'])
    .orderBy('reportedAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, options: readList(row.options) }));
}
export type QuestionReport = Awaited<ReturnType<typeof listReports>>[number];
