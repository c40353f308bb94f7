// Chapters gain their marks and topic, and questions their chapter and item. The two data files describe release 0.1.0.
import { createHash } from 'node:crypto';
import { sql, type Kysely } from 'kysely';
import { statements } from './statements.ts';

const PAGE = 2000;

const plain = (title: string) =>
  title
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[^\p{L}\p{N}]/gu, '');
const hash = (text: string) => createHash('sha256').update(text).digest('hex').slice(0, 12);

/** By paper and title, so a chapter that a curator has moved is found, and one that they wrote is left alone. */
async function labelChapters(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ paper: string; title: string }>`
    select paper, c.title from catalog_chapters c join catalog_subjects s on s.id = c.subject_id
    union select catalog_paper, catalog_title from chapters where catalog_title is not null`.execute(db);
  if (rows.length === 0) return;
  const { default: released } = await import('./007-bank/chapters.json', { with: { type: 'json' } });
  for (const { paper, title } of rows) {
    const known = released.find((each) => each.paper === paper && plain(each.title) === plain(title));
    if (!known) continue;
    await sql`update catalog_chapters set weight = ${known.weight}, topic_id = ${known.topic}
      where title = ${title} and subject_id in (select id from catalog_subjects where paper = ${paper})`.execute(db);
    await sql`update chapters set weight = ${known.weight}, catalog_topic_id = ${known.topic}
      where catalog_paper = ${paper} and catalog_title = ${title}`.execute(db);
  }
}

/** A concept is told by its stem, and a family by its stem's small letters, which leaves out the figures. */
async function labelQuestions(db: Kysely<unknown>, afterId = ''): Promise<void> {
  const { rows } = await sql<{ id: string; stem: string }>`
    select q.id, stem from questions q join attempts a on a.id = q.attempt_id
    where source = 'builtIn' and q.id > ${afterId} order by q.id limit ${PAGE}`.execute(db);
  const last = rows.at(-1);
  if (!last) return;
  const items: Record<'concepts' | 'families', Record<string, string>> = (
    await import('./007-bank/items.json', { with: { type: 'json' } })
  ).default;
  for (const { id, stem } of rows) {
    const itemId = items.concepts[hash(stem)] ?? items.families[hash(stem.replace(/[^a-z]/g, ''))];
    if (itemId) await sql`update questions set item_id = ${itemId} where id = ${id}`.execute(db);
  }
  return labelQuestions(db, last.id);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await statements(
    'alter table catalog_chapters add column weight integer',
    'alter table catalog_chapters add column topic_id text',
    'alter table chapters add column weight integer',
    'alter table chapters add column catalog_topic_id text',
    'create index chapters_by_origin on chapters (catalog_paper, catalog_title)',
    'alter table questions add column item_id text',
    "alter table questions add column chapter_id text not null default ''",
    'update questions set chapter_id = (select chapter_id from attempts where attempts.id = attempt_id)',
    `create table seen_items (
      student_id text not null references students on delete cascade,
      item_id text not null,
      ordinal integer not null,
      primary key (student_id, item_id)
    )`,
  )(db);
  await labelChapters(db);
  await labelQuestions(db);
  await statements(
    'drop index chapters_by_origin',
    `insert into seen_items
      select student_id, item_id, max(ordinal) from questions q join attempts a on a.id = q.attempt_id
      where item_id is not null group by student_id, item_id`,
  )(db);
}
