import { expect, test } from 'vitest';
import { aStudyingPhone, MINUTE_MS, networkWhere } from './support/study.ts';

test('after a tick a sync brings only a little, and an unknown revision brings the whole state', async () => {
  const catalogSubjectIds = [5, 6, 7, 8, 9, 10, 11, 12].map((paper) => `paper-${paper}`);
  const { student, phone, app, task } = await aStudyingPhone({
    catalogSubjectIds,
    subjects: [],
    dailyHours: 5,
    examDate: '2027-12-10',
  });
  const sizes = [];
  phone.network = networkWhere('/sync', async (send) => {
    const response = await send();
    sizes.push((await response.clone().text()).length);
    return response;
  });
  await app.tasks.setDone(task, true);
  await app.study.sync();
  const whole = await student.need('GET', '/sync?since=nonsense');
  expect(app.study.current()).toEqual(whole);
  expect(Math.max(...sizes)).toBeLessThan(JSON.stringify(whole).length / 20);
});

test("1,000 long Hindi titles fit Android's limits of 2 MB a value and 6 MB in all", async () => {
  const chapters = Array.from({ length: 1000 }, (_, index) => ({ title: `${'लागत'.repeat(49)}${index}`, estHours: 8 }));
  const { student, phone, app } = await aStudyingPhone({
    subjects: [{ title: 'लागत', chapters }],
    dailyHours: 14,
    examDate: '2030-03-01',
  });
  const bytes = [...phone.device.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...bytes)).toBeLessThan(250_000);
  expect(bytes.reduce((sum, size) => sum + size)).toBeLessThan(3_000_000);
  expect((await phone.launch(student)).study.current()).toEqual(app.study.current());
});

test('a write that fails part-way leaves the earlier state whole, and a damaged part is fetched again', async () => {
  const { student, phone, app } = await aStudyingPhone();
  const before = app.study.current();
  const { setItem, values } = phone.device;
  phone.device.setItem = async (key, value) =>
    value.startsWith('{"tasks":[{') ? Promise.reject(new Error('Full')) : setItem(key, value);
  await app.syllabus.editChapter(student.chapters[0].id, { estHours: 9 });
  phone.device.setItem = setItem;
  expect((await phone.launch(student)).study.current()).toEqual(before);

  values.set(
    [...values.keys()].find((key) => key.includes('studyParts')),
    '{',
  );
  await (await phone.launch(student)).study.sync();
  expect((await phone.launch(student)).study.current()).toEqual(await student.sync());
});

test('W2: timed minutes stay with the work when a replan replaces its task', async () => {
  const { server, app, task, plan } = await aStudyingPhone({ dailyHours: 3 });
  await app.timer.start(task, plan);
  server.clock.advance(40 * MINUTE_MS);
  await app.timer.stop();
  await app.settings.change({ dailyHours: 2 });
  const [replacement] = app.tasks.current();
  expect([
    replacement.id === task.id,
    app.timer.loggedMinutes(replacement),
    app.timer.minutesToTime(replacement),
  ]).toEqual([false, 40, 80]);
});
