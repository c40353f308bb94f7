import { statements } from './statements.ts';

export const up = statements(
  `create table board_entries (
    student_id text not null primary key references students on delete cascade,
    level text not null,
    day text not null,
    points integer not null,
    streak integer not null
  )`,
  'create index board_entries_by_points on board_entries (points)',
  'create index board_entries_by_level on board_entries (level, points)',
);
