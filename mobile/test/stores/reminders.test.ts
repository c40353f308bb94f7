import { expect, test } from 'vitest';
import { aServer } from '../../../backend/test/support/perTest.ts';
import { testClock } from '../../../backend/test/support/clock.ts';
import { newStudent } from '../../../backend/test/support/student.ts';
import { recordingScheduler } from '../../src/services/reminders/recording.ts';
import { createReminderKeeper } from '../../src/store/reminderKeeper.ts';
import { deviceZone, localDay } from '../../src/utils/dates.ts';
import { aPhone } from './support/phone.ts';

const TODAY = '2027-03-10';
const TOMORROW = '2027-03-11';
const costing = (...hours) => [
  { title: 'Costing', chapters: hours.map((estHours, index) => ({ title: `Unit ${index}`, estHours })) },
];

/** A phone at noon on its own clock. Its scheduler outlives each launch, as the system's does. */
async function setUp(profile, scheduler = recordingScheduler('granted')) {
  const server = await aServer({ clock: testClock(`${TODAY}T12:00:00`) });
  const student = await newStudent(server, { tz: deviceZone(), examDate: '2027-06-10', ...profile });
  await student.need('PATCH', '/me', { reminderTime: '19:00' });
  const phone = aPhone(server);
  let stop = () => {};
  async function launch() {
    stop();
    const app = await phone.launch(student);
    const keeper = createReminderKeeper(scheduler, server.clock.now);
    stop = keeper.follow(app);
    await app.study.sync();
    await keeper.refresh();
    return { app, keeper };
  }
  const standing = () =>
    scheduler.scheduled.map(({ at, text }) => ({ day: localDay(at), time: at.toTimeString().slice(0, 5), text }));
  return { phone, launch, standing };
}

test('N1: five launches and two changes of time leave one reminder a day, and switching off leaves none', async () => {
  const { launch, standing } = await setUp({ subjects: costing(60) });
  for (const reminderTime of [null, '20:15', null, '21:30']) {
    const { app } = await launch();
    if (reminderTime) await app.settings.change({ reminderTime });
  }
  const { app } = await launch();
  expect(standing().map(({ day, time }) => `${day} ${time}`)).toEqual(
    Array.from({ length: 14 }, (_, ahead) => `2027-03-${10 + ahead} 21:30`),
  );
  await app.settings.change({ reminderTime: null });
  expect(standing()).toEqual([]);
});

test('N1: cancelling in the middle of a change leaves none, and a late sync brings none back', async () => {
  const { launch, standing } = await setUp();
  const { app, keeper } = await launch();
  expect(standing()).not.toEqual([]);
  await Promise.all([app.settings.change({ reminderTime: '20:00' }), keeper.cancel()]);
  await app.study.sync();
  expect(standing()).toEqual([]);
});

test("N2: today's count follows the ticks, offline too, and tomorrow keeps its own", async () => {
  const { phone, launch, standing } = await setUp({ subjects: costing(1, 2) });
  const { app } = await launch();
  const firstTwo = () => standing().slice(0, 2);
  const saying = (day, count) => ({ day, time: '19:00', text: `You have ${count} tasks to do today.` });
  expect(firstTwo()).toEqual([saying(TODAY, 3), saying(TOMORROW, 2)]);

  phone.online = false;
  const [first, ...rest] = app.tasks.current().filter(({ date }) => date === TODAY);
  await app.tasks.setDone(first, true);
  await expect.poll(firstTwo).toEqual([saying(TODAY, 2), saying(TOMORROW, 2)]);
  for (const task of rest) await app.tasks.setDone(task, true);
  await expect.poll(() => standing()[0]).toEqual(saying(TOMORROW, 2));
});

test('a time that has gone by today starts tomorrow', async () => {
  const { launch, standing } = await setUp();
  await (await launch()).app.settings.change({ reminderTime: '06:00' });
  expect(standing()[0]).toMatchObject({ day: TOMORROW, time: '06:00' });
});

test('with permission denied nothing is scheduled, and that is known', async () => {
  const { launch, standing } = await setUp({}, recordingScheduler('denied'));
  expect((await launch()).keeper.state.getState().permission).toBe('denied');
  expect(standing()).toEqual([]);
});

test('a failure of the system is reported, and the next try sets them all', async () => {
  const working = recordingScheduler('granted');
  const scheduler = { ...working, schedule: () => Promise.reject(new Error('Refused')) };
  const { launch, standing } = await setUp({ subjects: costing(60) }, scheduler);
  const { keeper } = await launch();
  expect(keeper.state.getState().failed).toBe(true);
  scheduler.schedule = working.schedule;
  await keeper.refresh();
  expect(keeper.state.getState().failed).toBe(false);
  expect(standing()).toHaveLength(14);
});
