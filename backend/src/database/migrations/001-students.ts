import { statements } from './statements.ts';

export const up = statements(
  `create table accounts (
    id text not null primary key,
    email text unique,
    created_at text not null,
    deleted_requested_at text
  )`,
  `create table tokens (
    hash text not null primary key,
    account_id text not null references accounts on delete cascade,
    expires_at text not null
  )`,
  'create index tokens_by_account on tokens (account_id)',
  `create table rate_counts (
    resets_at text not null,
    key text not null,
    hits integer not null,
    primary key (resets_at, key)
  )`,

  `create table catalog_subjects (
    id text not null primary key,
    level text not null,
    paper text not null,
    code text not null,
    paper_group text,
    elective integer not null,
    title text not null,
    position integer not null
  )`,
  `create table catalog_chapters (
    id text not null primary key,
    subject_id text not null references catalog_subjects on delete cascade,
    title text not null,
    position integer not null,
    default_minutes integer not null,
    difficulty integer not null
  )`,
  'create index catalog_chapters_by_subject on catalog_chapters (subject_id)',

  `create table students (
    id text not null primary key references accounts on delete cascade,
    display_name text not null,
    level text not null,
    exam_date text not null,
    daily_minutes integer not null,
    order_mode text not null,
    reminder_time text,
    show_on_board integer not null,
    tz text not null,
    latest_day text not null,
    pro_until text,
    created_at text not null
  )`,
  `create table subjects (
    id text not null primary key,
    student_id text not null references students on delete cascade,
    title text not null,
    position integer not null,
    source_catalog_id text
  )`,
  'create index subjects_by_student on subjects (student_id)',
  `create table chapters (
    id text not null primary key,
    student_id text not null references students on delete cascade,
    subject_id text not null references subjects on delete cascade,
    title text not null,
    position integer not null,
    est_minutes integer not null,
    difficulty integer,
    status text not null,
    completed_at text,
    catalog_paper text,
    catalog_title text,
    chosen_topic_id text,
    practice_correct integer not null,
    practice_total integer not null
  )`,
  'create index chapters_by_student on chapters (student_id)',
  'create index chapters_by_subject on chapters (subject_id)',

  `create table free_uses (
    student_id text not null references students on delete cascade,
    kind text not null,
    day text not null,
    used integer not null,
    primary key (student_id, kind, day)
  )`,
  `create table score_days (
    student_id text not null references students on delete cascade,
    date text not null,
    points integer not null,
    streak integer not null,
    primary key (student_id, date)
  )`,
);
