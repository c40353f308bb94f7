import { scheduleOf } from '@cma/core/practice/review.ts';
import { sql, type Kysely } from 'kysely';
import { statements } from './statements.ts';

interface Answer {
  id: string;
  item: string;
  chapter: string;
  day: string;
  chosen: number | null;
  keyed: number;
  reported: string | null;
}

async function scheduleStoredMistakes(db: Kysely<unknown>, studentId: string): Promise<void> {
  const { rows } = await sql<Answer>`
    select q.id, review_key as item, chapter_id as chapter, a.day, chosen_index as chosen, correct_index as keyed,
      reported_at as reported
    from attempts a join questions q on q.attempt_id = a.id left join question_reports r on r.question_id = q.id
    where a.student_id = ${studentId} and (finished_at is not null or reported_at is not null)
    order by ordinal desc`.execute(db);
  const byItem = new Map<string, Answer[]>();
  for (const row of rows) byItem.set(row.item, [...(byItem.get(row.item) ?? []), row]);
  for (const answers of byItem.values()) {
    const [latest] = answers;
    const schedule = scheduleOf(answers.map(({ day, chosen, keyed }) => ({ day, right: chosen === keyed })));
    if (!latest || !schedule || answers.some(({ reported }) => reported !== null)) continue;
    await sql`insert into reviews values
      (${studentId}, ${latest.item}, ${latest.id}, ${latest.chapter}, ${schedule.answeredOn}, ${schedule.dueOn})`.execute(
      db,
    );
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await statements(
    'alter table attempts rename column chapter_id to target_id',
    "alter table attempts add column kind text not null default 'chapter'",
    'alter table attempts add column ends_at text',
    'alter table attempts add column provisional integer not null default 0',
    'alter table attempts add column finished_on text',
    'alter table attempts add column discarded_at text',
    'update attempts set finished_on = day where finished_at is not null',
    'drop index attempts_by_topic',
    'create index open_attempts on attempts (student_id, finished_at, discarded_at)',

    "alter table questions add column owner_id text not null default ''",
    "alter table questions add column review_key text not null default ''",
    'alter table questions add column chosen_at text',
    `update questions set review_key = coalesce(item_id, id),
      owner_id = (select student_id from attempts where attempts.id = attempt_id)`,
    'create index questions_by_review_key on questions (owner_id, review_key)',
    'create index questions_by_chapter on questions (owner_id, chapter_id)',

    `create table reviews (
      student_id text not null references students on delete cascade,
      review_key text not null,
      question_id text not null,
      chapter_id text not null,
      answered_on text not null,
      due_on text not null,
      primary key (student_id, review_key)
    )`,
    'create index reviews_by_due_date on reviews (student_id, due_on, answered_on, chapter_id)',
  )(db);
  const { rows } = await sql<{ id: string }>`select distinct student_id as id from attempts`.execute(db);
  for (const { id } of rows) await scheduleStoredMistakes(db, id);
}
