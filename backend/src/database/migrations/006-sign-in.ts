import { statements } from './statements.ts';

export const up = statements(
  `create table sign_in_codes (
    email_hash text not null primary key,
    code_hash text not null,
    tries integer not null,
    expires_at text not null
  )`,
  `create table identities (
    issuer text not null,
    subject text not null,
    account_id text not null references accounts on delete cascade,
    primary key (issuer, subject)
  )`,
  'create index identities_by_account on identities (account_id)',
  'create index accounts_to_purge on accounts (deleted_requested_at) where deleted_requested_at is not null',
);
