import { statements } from './statements.ts';

export const up = statements(
  "alter table chat_exchanges add column source text not null default 'model'",
  'alter table chat_exchanges add column topic_id text',
  "alter table chat_exchanges add column draft text not null default ''",
  "update chat_exchanges set source = 'builtIn' where answer like 'This is a stand-in answer, because no model is connected.%'",
);
