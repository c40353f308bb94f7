import { statements } from './statements.ts';

export const up = statements(
  'alter table students add column seen_on text',
  'alter table students add column former_tz text',
  'alter table students add column tz_changed_at text',
  'alter table students add column advised_break_every_min integer',
  'alter table students add column advised_break_min integer',
  'alter table chapters add column studied_minutes integer not null default 0',
  'alter table chapters add column practised_minutes integer not null default 0',
  'alter table chapters add column done_by_hand_at text',

  `create table custom_orders (
    student_id text not null primary key references students on delete cascade,
    ids text not null
  )`,
  `create table additions (
    student_id text not null references students on delete cascade,
    id text not null,
    primary key (student_id, id)
  )`,
  `create table plans (
    student_id text not null primary key references students on delete cascade,
    id text not null,
    generated_at text not null,
    generated_on text not null,
    reason text not null,
    break_every_min integer not null,
    break_min integer not null,
    shortfall_minutes integer not null,
    daily_minutes_to_fit integer
  )`,

  `create table tasks (
    id text not null primary key,
    student_id text not null references students on delete cascade,
    plan_id text not null,
    chapter_id text not null,
    chapter_title text not null,
    date text not null,
    position integer not null,
    type text not null,
    minutes integer not null,
    day_minutes integer not null,
    offered integer not null,
    status text not null,
    mark text,
    marked_at text,
    written_at text,
    claimed_at text,
    done_at text,
    done_on text,
    counted_minutes integer not null default 0
  )`,
  'create index tasks_by_status on tasks (student_id, status, date)',
  'create index ticks_by_day on tasks (student_id, done_on) where done_on is not null',
  'create index ticks_by_chapter on tasks (student_id, chapter_id) where done_at is not null',
  'create index marked_tasks_by_age on tasks (status, marked_at) where marked_at is not null',

  `create table study_sessions (
    student_id text not null references students on delete cascade,
    id text not null,
    task_id text,
    work_key text,
    started_at text not null,
    day text not null,
    minutes integer not null,
    primary key (student_id, id)
  )`,
  'create index study_sessions_by_day on study_sessions (student_id, day)',
);
