import { randomUUID } from 'node:crypto';
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { expect, test } from 'vitest';
import { bank } from '../../src/services/bank.ts';
import { recount } from '../../src/services/plan/recount.ts';
import { recomputeScores } from '../../src/services/scores.ts';
import { withStudent } from '../../src/services/student.ts';
import { testClock } from '../support/clock.ts';
import { aDatabase, aServer } from '../support/perTest.ts';
import { studyPlanned, withStatus } from '../support/planning.ts';
import { clientFor } from '../support/student.ts';

// What release 0.1.0 stored and reported after four days of four students, and a curator's import.
// Never capture these again to make a test pass: write a migration.
const fixture = (name) => join(import.meta.dirname, '../fixtures/0.1.0', name);

async function upgraded() {
  const database = await aDatabase();
  const { DATA_DIR, DATABASE_URL } = database.env;
  if (DATA_DIR) copyFileSync(fixture('study.sqlite'), join(DATA_DIR, 'study.sqlite'));
  else {
    const client = new pg.Client(DATABASE_URL);
    await client.connect();
    await client.query(readFileSync(fixture('postgres.sql'), 'utf8')).finally(() => client.end());
  }
  const { now, students, queued } = JSON.parse(
    readFileSync(fixture(DATA_DIR ? 'sqlite.json' : 'postgres.json'), 'utf8'),
  );
  const server = await aServer({ database, clock: testClock(now) });
  return { server, students, queued, as: (name) => clientFor(server, students[name].token).need };
}

test('no one loses a point, a streak or an hour, also once everything is counted afresh', async () => {
  const { server, students, as } = await upgraded();
  for (const [name, { figures, chapters, pending }] of Object.entries(students)) {
    const opened = await as(name)('GET', '/sync');
    expect(opened, name).toMatchObject({ ...figures, chapters });
    expect(withStatus(opened, 'pending'), name).toHaveLength(pending);

    await withStudent(server.context, opened.user.id, async (scope) => {
      await recount(
        scope,
        opened.chapters.map(({ id }) => id),
      );
      await recomputeScores(scope, '2027-01-01');
    });
    const recounted = await as(name)('POST', '/plan/regenerate');
    expect(recounted, name).toMatchObject({ ...figures, chapters });
    expect(studyPlanned(recounted), name).toBe(figures.remainingMinutes);
  }
});

test('ticks that waited on a phone through three missed days each count for their own day', async () => {
  const { queued, as } = await upgraded();
  await as('absent')('POST', '/tasks/completions', { completions: queued });
  const after = await as('absent')('GET', '/sync');
  expect([after.streak, after.remainingMinutes, withStatus(after, 'missed')]).toEqual([3, 240, []]);
});

test("chapters gain their marks and topics, and a curator's edits and a student's choice survive", async () => {
  const { as } = await upgraded();
  const { chapters } = (await as('tester')('GET', '/catalog?level=foundation')).subjects[2];
  expect([chapters[1], chapters[7]]).toMatchObject([
    { title: 'Algebra', defaultHours: 3, weightPercent: 20 },
    { title: "Our college's statistics", weightPercent: null },
  ]);
  expect((await as('tester')('GET', '/sync')).chapters[6]).toMatchObject({
    estHours: 3,
    weightPercent: 20,
    topicId: 'foundation-algebra',
  });
  expect((await as('copier')('GET', '/sync')).chapters[1].topicId).toBe('depreciation');
});

test('stored questions gain their items, and the stored mistakes come back for review', async () => {
  const need = (await upgraded()).as('tester');
  for (const { id, chapterId } of (await need('GET', '/practice/attempts')).attempts) {
    for (const question of (await need('GET', `/practice/attempts/${id}`)).questions) {
      expect([bank.item(question.itemId)?.id, question.chapterId]).toEqual([question.itemId, chapterId]);
    }
  }
  expect((await need('GET', '/sync')).reviewsDue).toBe(6);
  expect((await need('POST', '/practice/attempts', { id: randomUUID(), kind: 'review' })).questions).toHaveLength(6);
});
