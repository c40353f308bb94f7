import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { testClock } from '../../../backend/test/support/clock.ts';
import { aDatabase, aServer } from '../../../backend/test/support/perTest.ts';
import { clientFor } from '../../../backend/test/support/student.ts';
import { aPhone, memoryStore } from './support/phone.ts';

// These files are what a release left on real disks. Never capture them again to make this pass: write a migration.
test.each(['0.1.0', '0.2.0'])(
  'the database and the device storage of release %s open whole, and the queue is delivered',
  async (release) => {
    const fixture = (name) => join(import.meta.dirname, '../fixtures', release, name);
    const database = await aDatabase(async () => {
      const DATA_DIR = mkdtempSync(join(tmpdir(), 'cma-released-'));
      copyFileSync(fixture('study.sqlite'), join(DATA_DIR, 'study.sqlite'));
      return { env: { DATA_DIR }, drop: async () => rmSync(DATA_DIR, { recursive: true }) };
    });
    const server = await aServer({ database, clock: testClock('2027-03-11T12:20:00.000Z') });
    const { account, stored } = JSON.parse(readFileSync(fixture('device.json'), 'utf8'));
    const phone = aPhone(server, memoryStore(new Map(Object.entries(stored))));
    phone.online = false;
    const app = await phone.launch(account);

    expect(app.study.current()).toMatchObject({
      user: { displayName: 'Asha' },
      entitlement: { tier: 'pro' },
      streak: 1,
    });
    expect(app.study.current().chapters).toHaveLength(4);
    expect(app.outbox.state.getState().entries.map(({ kind, refusal }) => refusal ?? kind)).toEqual([
      'session',
      'tick',
      'answer',
    ]);
    expect(app.tasks.current().filter(({ status }) => status === 'done')).toHaveLength(2);
    expect(app.timer.state.getState().active.task).toMatchObject({ type: 'practice', minutes: 20 });
    const [sheet] = Object.values(app.sheets.state.getState().sheets);
    expect(sheet.attempt.questions[sheet.index].chosenIndex).toBe(2);
    const finished = app.history.state.getState().data.attempts.find(({ finishedAt }) => finishedAt);
    expect(await app.results.recall(finished.id)).toBe(true);

    phone.online = true;
    await app.study.sync();
    expect(app.outbox.state.getState().entries).toEqual([]);
    const { need } = clientFor(server, account.token);
    const snapshot = await need('GET', '/sync');
    expect(snapshot.streak).toBe(2);
    expect(snapshot.sessions.map(({ minutes }) => minutes).sort()).toEqual([15, 25]);
    const asReleased = (result) => ({
      ...result,
      questions: result.questions.map(({ chapterId, itemId, notes, ...question }) => question),
    });
    expect(asReleased(await need('GET', `/practice/attempts/${finished.id}`))).toEqual(
      asReleased(app.results.state.getState()[finished.id]),
    );
    await app.study.sync();
    expect(app.study.current()).toEqual(snapshot);
    expect([...phone.device.values.keys()].filter((key) => key.endsWith('/study'))).toEqual([]);
    expect((await need('GET', `/practice/attempts/${sheet.attempt.id}`)).questions[1].chosenIndex).toBe(2);
    expect((await need('GET', '/assistant/threads')).threads).toMatchObject([{ title: 'Asha asks why' }]);
    // Day one: a tick, 60% on a test and a streak of 1. Day two: a tick and a streak of 2.
    expect((await need('GET', '/leaderboard?scope=global')).me.points).toBe(10 + 6 + 2 + (10 + 4));
  },
);
