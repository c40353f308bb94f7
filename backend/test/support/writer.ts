import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { outcome } from './http.ts';
import { studyPlanned, withStatus } from './planning.ts';
import type { TestServer } from './server.ts';
import { newStudent } from './student.ts';

/** A server process reads the real clock. In this zone it is now about noon, so no test runs over midnight. */
function zoneAtNoon() {
  const behind = new Date().getUTCHours() - 12;
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
}

/** A free student with 19 writes to make, of five kinds. `acknowledged` holds the ids of those that succeeded. */
export async function aWriter(server: TestServer) {
  const student = await newStudent(server, { tz: zoneAtNoon(), dailyHours: 8 });
  const { today, tasks, chapters, subjects } = await student.sync();
  const at = server.clock.now().toISOString();
  const several = (count, path, fields) =>
    Array.from({ length: count }, () => randomUUID()).map((id) => ({ id, path, body: { id, ...fields } }));
  const [start] = several(1, '/practice/attempts', { chapterId: chapters[0].id, questionCount: 20 });
  const queues = [
    several(5, '/sessions', { taskId: null, startedAt: at, minutes: 10 }),
    several(5, '/chapters', { subjectId: subjects[0].id, title: 'Added', estHours: 1 }),
    several(5, '/assistant/messages', { mode: 'explain', text: 'What is cost?' }),
    [start, { id: `${start.id} finished`, path: `/practice/attempts/${start.id}/finish` }],
    tasks
      .filter(({ date, type }) => date === today && type === 'study')
      .map(({ id }) => ({ id, path: '/tasks/completions', body: { completions: [{ taskId: id, done: true, at }] } })),
  ];
  const acknowledged = [];

  /** Sends the kinds side by side, each until its first failure. Gives those failures. */
  async function write(instance, onAcknowledged: (count: number) => void = () => {}) {
    const failures = [];
    async function sendAll(queue) {
      for (const { id, path, body } of queue) {
        const reply = await student.on(instance).ask('POST', path, body).catch(noReply);
        if (!reply?.ok) return void failures.push(reply ? outcome(reply) : 'no reply');
        onAcknowledged(acknowledged.push(id));
      }
    }
    await Promise.all(queues.map(sendAll));
    return failures;
  }

  /** Gives the ids of the stored writes, having checked that none is stored by half. */
  async function stored(instance: TestServer) {
    const { sync, need } = student.on(instance);
    const snapshot = await sync();
    const own = (table) => instance.context.db.selectFrom(table).selectAll().where('studentId', '=', student.id);
    const answers = await own('chatExchanges').where('answer', 'is not', null).execute();
    const { attempts } = await need('GET', '/practice/attempts');
    const spent = Object.fromEntries((await own('freeUses').execute()).map(({ kind, used }) => [kind, used]));
    const done = withStatus(snapshot, 'done');

    expect({ assistant: 0, practice: 0, ...spent }).toEqual({ assistant: answers.length, practice: attempts.length });
    for (const { id } of attempts) expect((await need('GET', `/practice/attempts/${id}`)).questions).toHaveLength(20);
    const finished = attempts.filter(({ finishedAt }) => finishedAt).map(({ id }) => ({ id: `${id} finished` }));
    expect(snapshot.chapters[0].practice.total).toBe(20 * finished.length);
    expect(studyPlanned(snapshot)).toBe(snapshot.remainingMinutes);
    expect(snapshot.scoreDays[0]?.points ?? 0).toBe(done.length && 10 * done.length + 2);
    const added = snapshot.chapters.filter(({ title }) => title === 'Added');
    const ticked = done.filter(({ type }) => type === 'study');
    return [...snapshot.sessions, ...added, ...answers, ...attempts, ...finished, ...ticked].map(({ id }) => id).sort();
  }

  /** Nothing acknowledged is lost, and sending everything again, as the app would, stores each write once. */
  async function expectNothingLost(instance: TestServer) {
    expect(await stored(instance)).toEqual(expect.arrayContaining(acknowledged));
    expect(await write(instance)).toEqual([]);
    const all = queues.flat().map(({ id }) => id);
    expect(await stored(instance)).toEqual(all.sort());
  }

  return { write, acknowledged, stored, expectNothingLost };
}

/** `fetch` fails with a TypeError when the connection does. Anything else is a broken contract. */
function noReply(error: unknown) {
  if (!(error instanceof TypeError)) throw error;
  return null;
}
