import { statements } from './statements.ts';

export const up = statements(
  `create table chat_threads (
    id text not null primary key,
    student_id text not null references students on delete cascade,
    title text not null,
    subject_id text references subjects on delete set null,
    created_at text not null,
    updated_at text not null
  )`,
  'create index chat_threads_by_student on chat_threads (student_id, updated_at)',
  'create index chat_threads_by_subject on chat_threads (subject_id)',

  `create table chat_exchanges (
    id text not null primary key,
    student_id text not null references students on delete cascade,
    thread_id text not null references chat_threads on delete cascade,
    position integer not null,
    mode text not null,
    text text not null,
    question_id text references questions on delete set null,
    created_at text not null,
    run_id text,
    lease_ends_at text,
    answer_id text not null,
    answer text,
    answered_at text
  )`,
  'create unique index chat_exchanges_in_order on chat_exchanges (thread_id, position)',
  'create index chat_exchanges_by_student on chat_exchanges (student_id, lease_ends_at)',
  'create index chat_exchanges_by_question on chat_exchanges (question_id)',
);
