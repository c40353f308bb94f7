import { weekdayOf } from '@cma/core/calendar/day.ts';
import { groupBy } from '@cma/core/groupBy.ts';
import { minutesOf } from '@cma/core/plan/work.ts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aServer } from '../../../backend/test/support/perTest.ts';
import { withStatus } from '../../../backend/test/support/planning.ts';
import { newStudent } from '../../../backend/test/support/student.ts';
import { aPhone } from './support/phone.ts';
import { DAY_MS, MINUTE_MS, queued } from './support/study.ts';

const WEEK = [2, 2, 0, 2, 1, 4, 4];
const subject = (title, ...hours) => ({
  title,
  chapters: hours.map((estHours, index) => ({ title: `${title} ${index}`, estHours })),
});
const STEPS = [
  'tick',
  'tick',
  'untick',
  'part',
  'time',
  'hours',
  'order',
  'byHand',
  'ahead',
  'day',
  'day',
  'network',
  'sync',
  'restart',
];
const anyStep = fc.record({
  kind: fc.constantFrom(...STEPS),
  phone: fc.nat(1),
  pick: fc.nat(99),
  minutes: fc.integer({ min: 5, max: 50 }),
});

function expectSound({ chapters, tasks, scoreDays, today }) {
  for (const { id, estHours, status } of chapters) {
    const minutes = tasks
      .filter((task) => task.chapterId === id && task.type === 'study' && task.status !== 'missed')
      .flatMap((task) =>
        Array.from({ length: task.minutes }, (_, index) => ({ at: task.fromMinute + index, status: task.status })),
      );
    const done = new Set(
      minutes.filter((minute) => minute.status === 'done' && minute.at < estHours * 60).map(({ at }) => at),
    );
    const planned = minutes.filter((minute) => minute.status === 'pending').map(({ at }) => at);
    if (status === 'done') expect(planned).toEqual([]);
    else expect([...done, ...planned].sort((a, b) => a - b).join()).toBe([...Array(estHours * 60).keys()].join());
  }
  for (const [date, day] of groupBy(
    withStatus({ tasks }, 'pending').filter(({ origin }) => origin === 'plan'),
    (task) => task.date,
  )) {
    expect(date >= today && minutesOf(day) <= 60 * WEEK[weekdayOf(date)], date).toBe(true);
  }
  const counted = new Set();
  for (const { date, points, streak } of scoreDays) {
    const singly = (task) =>
      Array.from(
        { length: task.minutes },
        (_, index) => `${task.chapterId} ${task.type} ${task.round} ${task.fromMinute + index}`,
      );
    const done = tasks.filter(({ doneOn }) => doneOn === date).map(singly);
    const adding = new Set(done.filter((minutes) => minutes.some((minute) => !counted.has(minute))).map(String));
    expect(points - 2 * streak, date).toBeLessThanOrEqual(10 * adding.size);
    for (const minute of done.flat()) counted.add(minute);
  }
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'two phones that tick, time, edit and miss days in order %i count all work once',
  async (seed) => {
    const server = await aServer();
    const profile = {
      subjects: [subject('Law', 3, 1), subject('Tax', 2, 4)],
      weekHours: WEEK,
      subjectsPerDay: 1 + (seed % 2),
      examDate: '2027-03-26',
    };
    const student = await newStudent(server, profile);
    const phones = [aPhone(server), aPhone(server)];
    const apps = await Promise.all(phones.map((phone) => phone.launch(student)));
    await Promise.all(apps.map((app) => app.study.sync()));

    for (const { kind, phone, pick, minutes } of fc.sample(anyStep, { seed, numRuns: 60, unbiased: true })) {
      server.clock.advance(MINUTE_MS);
      const app = apps[phone];
      const today = server.clock.now().toISOString().slice(0, 10);
      const reachable = app.tasks
        .current()
        .filter(({ date, status }) => date <= today && (status === 'done') === (kind === 'untick'));
      const [task, chapter] = [reachable[pick % reachable.length], student.chapters[pick % 4]];
      const next = (await student.sync()).tasks.find(({ date }) => date > today);
      await {
        tick: () => task && app.tasks.setDone(task, true),
        untick: () => task && app.tasks.setDone(task, false),
        part: () => task && app.tasks.setDone(task, true, Math.min(minutes, task.minutes)),
        async time() {
          if (task) await app.timer.start(task, app.study.current().plan);
          server.clock.advance(minutes * MINUTE_MS);
          await app.timer.stop();
        },
        hours: () => student.need('PATCH', `/chapters/${chapter.id}`, { estHours: 0.5 + (minutes % 10) / 2 }),
        order: () => student.need('PUT', `/subjects/${chapter.subjectId}/order`, { chapterIds: [chapter.id] }),
        byHand: () => student.ask('PATCH', `/chapters/${chapter.id}`, { done: minutes % 3 === 0 }),
        ahead: () => next && student.need('POST', `/tasks/${next.id}/ahead`),
        day: () => server.clock.advance(DAY_MS),
        network: () => (phones[phone].online = !phones[phone].online),
        sync: () => app.study.sync(),
        restart: async () => (apps[phone] = await phones[phone].launch(student)),
      }[kind]();
      await apps[phone].outbox.flush();
      const whole = await student.sync();
      expectSound(whole);
      if (kind === 'sync' && phones[phone].online) expect(app.study.current()).toEqual(whole);
    }

    for (const phone of phones) phone.online = true;
    for (const app of [...apps, ...apps]) await app.study.sync();
    const whole = await student.sync();
    expectSound(whole);
    for (const phone of phones) {
      const reopened = await phone.launch(student);
      expect([reopened.study.current(), queued(reopened)]).toEqual([whole, []]);
    }
  },
);
