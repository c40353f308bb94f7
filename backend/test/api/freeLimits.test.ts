import { expect, test } from 'vitest';
import { updateStudent } from '../../src/database/repositories/students.ts';
import { bank } from '../../src/services/bank.ts';
import { DAY_MS } from '../../src/services/time.ts';
import { answersScoring } from '../support/answers.ts';
import { outcome } from '../support/http.ts';
import { aSecondInstance, aServer, aServerWithModel } from '../support/perTest.ts';
import { newStudent, signIn } from '../support/student.ts';

test.each(['builtIn', 'model'])('parallel %s starts on two instances give one free attempt', async (source) => {
  const { server, model, env } = await aServerWithModel();
  const student = await newStudent(server);
  // Both instances would wait on one import, and two SQLite connections that resume together in one process block each other.
  await bank.families(bank.topic(student.chapters[0].topicId));
  const clients = [student, student.on(await aSecondInstance(server, { env }))];
  const replies = await Promise.all(Array.from({ length: 12 }, (_, index) => clients[index % 2].startTest({ source })));
  const served = replies.map(outcome).filter((each) => !['402 free_limit', '409 generation_running'].includes(each));
  expect(served).toEqual(['201']);
  expect(outcome(await student.startTest({ source }))).toBe('402 free_limit');
  expect(model.calls).toBe(source === 'model' ? 1 : 0);
});

test.each([
  ['D3: Kolkata either side of its midnight', 'Asia/Kolkata', '2027-03-10T18:29:59Z', '2027-03-10T18:30:00Z', '201'],
  [
    'Kolkata either side of midnight UTC',
    'Asia/Kolkata',
    '2027-03-10T23:00:00Z',
    '2027-03-11T01:00:00Z',
    '402 free_limit',
  ],
  [
    'D1: a 25-hour day in New York',
    'America/New_York',
    '2027-11-07T04:30:00Z',
    '2027-11-08T04:30:00Z',
    '402 free_limit',
  ],
])("the limit follows the student's day. %s", async (_name, tz, first, second, expected) => {
  const server = await aServer();
  server.clock.set(first);
  const student = await newStudent(server, { tz });
  await student.openTest();
  server.clock.set(second);
  expect(outcome(await student.startTest())).toBe(expected);
});

test("a student's day does not step back when they travel west", async () => {
  const server = await aServer();
  const student = await newStudent(server, { tz: 'Asia/Kolkata' });
  server.clock.set('2027-03-10T19:00:00Z');
  const { id } = await student.openTest();
  await updateStudent(server.context.db, student.id, { tz: 'Europe/London' });
  expect(outcome(await student.startTest())).toBe('402 free_limit');
  await student.finish(id, { answers: await answersScoring(server, id, 5) });
  expect((await student.sync()).scoreDays).toMatchObject([{ date: '2027-03-11', points: 10 + 10 + 2 }]);
});

test('Pro lifts the limit until it expires', async () => {
  const server = await aServer();
  const student = await newStudent(server);
  await student.openTest();
  const pro = { entitlement: { tier: 'pro', expiresAt: '2027-04-09T12:00:00.000Z' } };
  expect(await student.need('POST', '/billing/purchase', { planId: 'monthly' })).toEqual(pro);
  expect(outcome(await student.startTest())).toBe('201');

  server.clock.advance(30 * DAY_MS);
  expect(await student.need('GET', '/billing/entitlement')).toEqual({ entitlement: { tier: 'free', expiresAt: null } });
  expect([outcome(await student.startTest()), outcome(await student.startTest())]).toEqual(['201', '402 free_limit']);
});

test('restoring on a new device gives Pro, and a purchase adds to the plan held, once', async () => {
  const server = await aServer();
  const student = await newStudent(server);
  const newDevice = await signIn(server, student.email);
  expect((await newDevice.need('POST', '/billing/restore')).entitlement.tier).toBe('pro');
  const yearly = await student.need('POST', '/billing/purchase', { planId: 'yearly' });
  expect(await newDevice.need('POST', '/billing/restore')).toEqual(yearly);
  for (const device of [student, newDevice]) {
    const { entitlement } = await device.need('POST', '/billing/purchase', { id: student.id, planId: 'monthly' });
    expect(Date.parse(entitlement.expiresAt) - server.clock.now()).toBe((30 + 365 + 30) * DAY_MS);
  }
});

test('with billing off there are no plans, and the tier stays', async () => {
  const student = await newStudent(await aServer({ env: { BILLING: 'off' } }));
  expect(await student.need('GET', '/billing/plans')).toEqual({ plans: [] });
  for (const path of ['/billing/purchase', '/billing/restore']) {
    expect(outcome(await student.ask('POST', path, { planId: 'yearly' }))).toBe('403 billing_unavailable');
  }
  expect((await student.sync()).entitlement.tier).toBe('free');
});
