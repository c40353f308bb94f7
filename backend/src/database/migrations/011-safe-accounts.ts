import { statements } from './statements.ts';

export const up = statements(
  'create table closed_tokens (hash text not null primary key, expires_at text not null)',
  'alter table students add column last_purchase_id text',
);
