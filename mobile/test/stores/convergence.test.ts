import { pickOne, shuffled } from '@cma/core/random.ts';
import { describe, expect, test } from 'vitest';
import { findTasks } from '../../../backend/src/database/repositories/tasks.ts';
import { aServer } from '../../../backend/test/support/perTest.ts';
import { newStudent } from '../../../backend/test/support/student.ts';
import { seeded } from '../../../core/test/support/seeded.ts';
import { aPhone } from './support/phone.ts';
import { cutOff, DAY_MS, MINUTE_MS, queued } from './support/study.ts';

const [BATCHES, RUNS_PER_BATCH, STEPS] = [10, 20, 10];
const SHORT_CHAPTERS = [
  { title: 'Costing', chapters: ['One', 'Two', 'Three'].map((title) => ({ title, estHours: 0.5 })) },
];

/** Drops calls and replies, repeats calls, and keeps some back to deliver after later ones. */
function badNetwork(random) {
  const [strays, underWay] = [[], []];
  const call = async (url, init) => {
    const reply = await fetch(url, { ...init, signal: null });
    return new Response(await reply.text(), reply);
  };
  const fates = [
    (send) => send(),
    (send) => send(),
    () => cutOff(),
    (send) => send().then(cutOff),
    (send) => strays.push(send) && send(),
    (send) => strays.push(send) && cutOff(),
  ];
  return {
    send(url, init) {
      const reply = pickOne(fates, random)(() => call(url, init));
      underWay.push(reply);
      return reply;
    },
    async deliverStrays() {
      await Promise.allSettled(underWay);
      for (const send of shuffled(strays.splice(0), random)) await send();
    },
  };
}

async function run(server, seed) {
  const random = seeded(seed);
  server.clock.set('2027-03-10T12:00:00Z');
  const student = await newStudent(server, { subjects: SHORT_CHAPTERS });
  const network = badNetwork(seeded(`network ${seed}`));
  const devices = [];
  for (const phone of [aPhone(server), aPhone(server)]) {
    const app = await phone.launch(student);
    await app.study.sync();
    phone.network = network.send;
    devices.push({ phone, app });
  }

  const lastWrites = new Map();
  let minutesTimed = 0;
  const dueTasks = (app) => app.tasks.current().filter(({ date }) => date <= server.clock.now().toISOString());
  async function toggle({ app }) {
    const task = pickOne(dueTasks(app), random);
    lastWrites.set(task.id, task.status !== 'done');
    await app.tasks.setDone(task, task.status !== 'done');
  }
  async function time({ app }) {
    await app.timer.start(dueTasks(app)[0], app.study.current().plan);
    server.clock.advance(MINUTE_MS);
    minutesTimed += 1;
    await app.timer.stop();
  }
  const restart = async (device) => (device.app = await device.phone.launch(student));
  const sync = ({ app }) => app.study.sync();
  const nextDay = () => server.clock.advance(DAY_MS);
  const moves = [toggle, toggle, toggle, toggle, toggle, time, restart, sync, sync, network.deliverStrays, nextDay];
  for (let step = 0; step < STEPS; step += 1) {
    server.clock.advance(MINUTE_MS);
    await pickOne(moves, random)(pickOne(devices, random));
  }

  for (const { phone } of devices) phone.network = fetch;
  for (const device of devices) await sync(device);
  await network.deliverStrays();
  await Promise.all(devices.map(sync));

  const stored = await findTasks(server.context.db, student.id, [...lastWrites.keys()]);
  const truth = await student.sync();
  const label = `seed ${seed}`;
  expect(new Map(stored.map(({ id, doneAt }) => [id, doneAt !== null])), label).toEqual(lastWrites);
  expect(truth.sessions, label).toHaveLength(minutesTimed);
  for (const { phone, app } of devices) {
    expect(queued(app), label).toEqual([]);
    expect(app.study.current(), label).toEqual(truth);
    expect(app.tasks.current(), label).toEqual(truth.tasks);
    phone.online = false;
  }
}

describe('two phones on a network that drops, repeats and reorders calls agree, and lose no tick', () => {
  const firstSeeds = Array.from({ length: BATCHES }, (_, batch) => batch * RUNS_PER_BATCH);
  test.each(firstSeeds)(`${RUNS_PER_BATCH} runs from seed %i`, async (first) => {
    const server = await aServer();
    for (let seed = first; seed < first + RUNS_PER_BATCH; seed += 1) await run(server, seed);
  });
});
