import { sql } from 'kysely';
import { seeded } from '@cma/bank/check/seeded.ts';
import { expect, test } from 'vitest';
import { lockStudent } from '../../src/database/repositories/students.ts';
import { runDailyJob } from '../../src/jobs/daily.ts';
import { purgeDeletedAccounts } from '../../src/services/deletion.ts';
import { DAY_MS } from '../../src/services/time.ts';
import { aBusyStudent } from '../support/busyStudent.ts';
import { outcome } from '../support/http.ts';
import { aSecondInstance, aServer, eventually } from '../support/perTest.ts';
import { ENDPOINTS, send, validRequest } from '../support/requests.ts';
import { newStudent } from '../support/student.ts';
import { allRows, growth } from '../support/tables.ts';

/** Each call gives a token of its own, or a new plan. */
const NEW_EACH_TIME = [
  'POST /auth/email',
  'POST /plan/regenerate',
  'PUT /subjects/order',
  'PUT /subjects/:id/order',
  'PATCH /chapters/:id',
];
/** What the calls that come second are told. */
const TOO_LATE = ['401 unauthorized', '404 not_found', '409 already_onboarded'];

const CHANGES = ENDPOINTS.filter(({ method }) => method !== 'GET').map((endpoint) => [endpoint.name, endpoint]);

test.each(CHANGES)('%s, sent four times at once to two instances, does what one call does', async (name, endpoint) => {
  let draw = Math.random;
  const random = () => draw();
  const server = await aServer({ random });
  const second = await aSecondInstance(server, { random });
  async function effectOf(instances) {
    // Both students are set the same questions.
    draw = seeded(name);
    const request = await validRequest(server, endpoint, await aBusyStudent(server));
    const before = await allRows(server);
    const replies = await Promise.all(instances.map((instance) => send(instance, endpoint, request)));
    const { tasks, tokens, ...rows } = growth(before, await allRows(server));
    return {
      outcomes: new Set(replies.map(outcome).filter((told) => !TOO_LATE.includes(told))),
      rows: NEW_EACH_TIME.includes(name) ? rows : { ...rows, tasks, tokens },
    };
  }
  expect(await effectOf([server, second, server, second])).toEqual(await effectOf([server]));
});

// Two SQLite connections in one process would block each other.
test.runIf(process.env.TEST_DATABASE_URL)(
  'two hourly jobs beside deletions and syncs end as one job does',
  async () => {
    async function run(instanceCount) {
      const logged = [];
      const logTo = { write: (line) => logged.push(line) };
      const server = await aServer({ logTo });
      const instances = instanceCount === 1 ? [server] : [server, await aSecondInstance(server, { logTo })];
      const students = await Promise.all(Array.from({ length: 45 }, () => newStudent(server)));
      const [gone, going, staying] = [students.slice(0, 25), students.slice(25, 35), students.slice(35)];
      const leave = (student) => student.on(instances.at(-1)).need('DELETE', '/me');
      await Promise.all(gone.map(leave));
      server.clock.advance(DAY_MS);

      const jobs = () => instances.map(({ context }) => runDailyJob(context));
      await Promise.all([...jobs(), ...going.map(leave), ...staying.map((student) => student.sync())]);
      await Promise.all(jobs());
      expect(logged).toEqual([]);
      return Object.entries(await allRows(server)).map(([table, rows]) => [table, rows.length]);
    }
    const alone = await run(1);
    expect(Object.fromEntries(alone)).toMatchObject({ accounts: 10, plans: 10, board_entries: 10 });
    expect(await run(2)).toEqual(alone);
  },
);

test.runIf(process.env.TEST_DATABASE_URL).each([0, 1])(
  "a purge cannot deadlock with a batch that holds students, as the leaderboard's does (order %i)",
  async (first) => {
    const server = await aServer();
    const { db } = server.context;
    const leavers = [await newStudent(server), await newStudent(server)];
    for (const leaver of leavers) await leaver.need('DELETE', '/me');
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    let purge;
    await db.transaction().execute(async (batch) => {
      await lockStudent(batch, leavers[first].id);
      purge = purgeDeletedAccounts(server.context).catch((error) => error.code);
      await eventually(async () => (await waiting.execute(db)).rows.length).toBe(1);
      await lockStudent(batch, leavers[1 - first].id);
    });
    expect([await purge, (await allRows(server)).accounts]).toEqual([undefined, []]);
  },
);
