import { statements } from './statements.ts';

export const up = statements(
  `create table generations (
    id text not null primary key,
    student_id text not null references students on delete cascade,
    state text not null,
    run_id text,
    ready integer not null,
    lease_ends_at text not null
  )`,
  'create index generations_by_student on generations (student_id)',

  `create table attempts (
    id text not null primary key,
    student_id text not null references students on delete cascade,
    ordinal integer not null,
    chapter_id text not null,
    chapter_title text not null,
    topic_id text,
    level text not null,
    source text not null,
    instant_answers integer not null,
    question_count integer not null,
    day text not null,
    first_of_day integer not null,
    started_at text not null,
    finished_at text,
    correct integer,
    points integer,
    seconds integer
  )`,
  'create unique index attempts_in_order on attempts (student_id, ordinal)',
  'create unique index attempts_by_chapter on attempts (student_id, chapter_id, ordinal)',
  'create unique index attempts_by_topic on attempts (student_id, topic_id, ordinal)',
  'create index attempts_by_day on attempts (student_id, day)',

  `create table questions (
    id text not null primary key,
    attempt_id text not null references attempts on delete cascade,
    position integer not null,
    stem text not null,
    options text not null,
    option_notes text not null,
    correct_index integer not null,
    explanation text not null,
    arithmetic_checked integer not null,
    chosen_index integer
  )`,
  'create unique index questions_in_order on questions (attempt_id, position)',
  `create table question_reports (
    question_id text not null primary key references questions on delete cascade,
    reason text not null,
    detail text not null,
    reported_at text not null
  )`,
);
