// Tasks become spans of a chapter's work. Old ones are laid end to end, so that each counts for what it did before.
import { randomUUID } from 'node:crypto';
import { sql, type Kysely } from 'kysely';
import { statements } from './statements.ts';

const NEW_COLUMNS = [
  'alter table students add column week_minutes text',
  'alter table students add column subjects_per_day integer not null default 1',
  'alter table students add column sitting integer not null default 1',
  "alter table students add column task_key text not null default ''",
  'alter table chapters drop column practised_minutes',
  'alter table plans add column extra_minutes_to_fit integer',
  "alter table plans add column checked_on text not null default ''",
  'alter table attempts add column study_seconds integer not null default 0',
  'alter table study_sessions add column as_counted integer not null default 0',
  'alter table tasks rename column written_at to ticked_at',
  'alter table tasks add column ticked_on text',
  'alter table tasks add column ticked_minutes integer',
  'alter table tasks add column round text',
  "alter table tasks add column origin text not null default 'plan'",
  ...['from_minute', 'done_minutes', 'untimed_minutes', 'as_counted'].map(
    (name) => `alter table tasks add column ${name} integer not null default 0`,
  ),
  'create index study_sessions_by_task on study_sessions (task_id)',
  'create index attempts_by_finish on attempts (student_id, finished_on)',
  `create table cut_days (
    student_id text not null references students on delete cascade,
    date text not null,
    primary key (student_id, date)
  )`,
  `create table removed_chapters (
    id text not null primary key,
    student_id text not null references students on delete cascade,
    subject_id text not null,
    catalog_paper text not null,
    catalog_title text,
    catalog_topic_id text,
    est_minutes integer not null,
    done_by_hand_at text
  )`,
  'create index removed_chapters_by_student on removed_chapters (student_id)',
];

const SAME_WORK = "s.student_id = t.student_id and s.work_key = t.date || ' ' || t.type || ' ' || t.chapter_id";

const OLD_ROWS = [
  'update plans set checked_on = generated_on',
  'update attempts set study_seconds = seconds where seconds is not null',
  'update study_sessions set as_counted = 1',
  "update tasks set origin = 'offer' where offered = 1",
  "update tasks set round = date where type = 'revise'",
  'update tasks set ticked_on = coalesce(done_on, date) where ticked_at is not null',
  'update tasks set minutes = counted_minutes where counted_minutes > 0',
  'update tasks set ticked_minutes = counted_minutes, done_minutes = counted_minutes, as_counted = 1 where done_at is not null',

  // A practice that was counted again on another day stays a piece of work of its own.
  `update tasks set round = date where type = 'practice' and counted_minutes > 0 and exists (
    select 1 from tasks o where o.student_id = tasks.student_id and o.chapter_id = tasks.chapter_id
      and o.done_at is not null and o.type = 'practice' and o.counted_minutes > 0 and o.date < tasks.date)`,

  `update tasks set from_minute = laid.start from (
    select id, sum(done_minutes) over (partition by chapter_id order by date, done_at, id) - done_minutes as start
    from tasks where type = 'study' and done_at is not null) laid where laid.id = tasks.id`,

  // Any other task follows what was done before its date, and the undone tasks before it in its own plan.
  `update tasks set from_minute = laid.start + (
      select coalesce(sum(o.done_minutes), 0) from tasks o
      where o.student_id = tasks.student_id and o.chapter_id = tasks.chapter_id and o.done_at is not null
        and o.type = 'study' and (o.date < tasks.date or tasks.status = 'pending'))
    from (
      select id, sum(minutes) over (partition by chapter_id, plan_id order by position, id) - minutes as start
      from tasks where type = 'study' and done_at is null) laid where laid.id = tasks.id`,

  // A session timed the work of its task's date. One that no tick took up must not come to cover another day's tick.
  `update study_sessions as s set task_id = coalesce(
      (select min(t.id) from tasks t where ${SAME_WORK} and t.done_at is not null and t.counted_minutes > 0),
      (select t.id from tasks t where t.id = s.task_id and not exists (
        select 1 from tasks o where o.student_id = t.student_id and o.chapter_id = t.chapter_id
          and o.done_at is not null and o.type = t.type and o.from_minute + o.done_minutes > t.from_minute)))`,
  `update tasks as t set untimed_minutes = counted_minutes
    - (select coalesce(sum(s.minutes), 0) from study_sessions s where s.task_id = t.id) where counted_minutes > 0`,
  'update tasks set untimed_minutes = 0 where untimed_minutes < 0',
];

export async function up(db: Kysely<unknown>): Promise<void> {
  await statements(
    ...NEW_COLUMNS,
    ...OLD_ROWS,
    'alter table study_sessions drop column work_key',
    'alter table tasks drop column day_minutes',
    'alter table tasks drop column offered',
  )(db);
  const { rows } = await sql<{ id: string }>`select id from students`.execute(db);
  for (const { id } of rows) await sql`update students set task_key = ${randomUUID()} where id = ${id}`.execute(db);
}
