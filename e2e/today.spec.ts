import { newStudent } from '../backend/test/support/student.ts';
import { button, openAs, passProfileStep, shown, signInAs, typeSubject } from './support/app.ts';
import { audit } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';
import { boxes, DAY_MS, setClocks } from './support/today.ts';

const BANNER = 'Plan updated for missed day';
const oneSubject = (...hours) => [
  { title: 'Costing', chapters: hours.map((estHours, index) => ({ title: `Chapter ${index + 1}`, estHours })) },
];

test('Acceptance 1: a new account has at most 120 minutes on Today', async ({ page, server }) => {
  await setClocks(page, server);
  await page.goto('/');
  await signInAs(page, 'asha@example.com');
  await passProfileStep(page);
  await typeSubject(page, 'Costing', [
    ['Marginal costing', '3'],
    ['Budgets', '3'],
  ]);
  await button(page, 'Continue').click();
  await page.getByLabel('Exam date').fill('2027-04-09');
  await button(page, 'Half an hour less').click();
  await button(page, 'Half an hour less').click();
  await expect(shown(page, '2 hours')).toBeVisible();
  await button(page, 'Build plan').click();

  await expect(shown(page, /Wednesday,? 10 March/)).toBeVisible();
  await expect(page.getByTestId('hours')).toHaveText('0 min done of 2 h');
  await expect(boxes(page)).toHaveAccessibleName('Marginal costing, Study, 2 h');
  await expect(shown(page, '2 breaks of 10 min')).toBeVisible();
  await audit(page, 'today-first');
});

test('Acceptance 2: a missed task shows as missed, is planned again, and is listed once', async ({ page, server }) => {
  const pass = await setClocks(page, server);
  const student = await newStudent(server);
  await pass(DAY_MS);
  await openAs(page, student);
  await expect(shown(page, BANNER)).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Marginal costing, Study, 2 h, Missed on 10 Mar');
  expect((await student.sync()).tasks).toContainEqual(
    expect.objectContaining({ chapterTitle: 'Marginal costing', type: 'study', date: '2027-03-12', status: 'pending' }),
  );
  await audit(page, 'today-missed');

  await boxes(page).click();
  await expect.poll(async () => (await student.sync()).studyDays).toMatchObject([{ minutes: 120 }]);
});

test('Acceptance 6: a streak of 3 shows 0 after a day without a tick', async ({ page, server }) => {
  const pass = await setClocks(page, server);
  const student = await newStudent(server, { subjects: oneSubject(20) });
  await openAs(page, student);
  for (const streak of [1, 2, 3]) {
    await expect(shown(page, `${9 + streak} March`)).toBeVisible();
    await boxes(page).click();
    await expect(shown(page, `${streak}-day streak`)).toBeVisible();
    await expect.poll(async () => (await student.sync()).streak).toBe(streak);
    await pass(DAY_MS);
  }
  await expect(shown(page, '13 March')).toBeVisible();
  await expect(shown(page, '3-day streak')).toBeVisible();
  await pass(DAY_MS);
  await page.reload();
  await expect(shown(page, '0-day streak')).toBeVisible();
});

test('Acceptance 10: a tick made offline reaches the server after a relaunch', async ({ page, server, context }) => {
  await setClocks(page, server);
  const student = await newStudent(server);
  await openAs(page, student);
  await context.setOffline(true);
  await boxes(page).click();
  await expect(page.getByTestId('hours')).toHaveText('2 h done of 2 h');
  await expect(shown(page, '1-day streak')).toBeVisible();
  await expect(shown(page, 'All done for today')).toBeVisible();
  await expect(shown(page, 'You are offline')).toBeVisible();
  await audit(page, 'today-offline');

  // The app opens from the device alone, with its tick.
  await page.route('**/api/**', (route) => route.abort());
  await context.setOffline(false);
  await page.reload();
  await expect(boxes(page)).toBeChecked();
  expect((await student.sync()).tasks[0].status).toBe('pending');

  await page.unrouteAll();
  await page.reload();
  await expect.poll(async () => (await student.sync()).tasks[0].status).toBe('done');
  expect((await student.sync()).scoreDays).toEqual([{ date: '2027-03-10', points: 12, streak: 1 }]);
  await expect(boxes(page)).toBeChecked();
});

test('D4: open across midnight, it shows the new date after one sync and one replan', async ({ page, server }) => {
  const pass = await setClocks(page, server, '2027-03-10T23:59:00Z');
  const student = await newStudent(server);
  await openAs(page, student);
  const syncs = [];
  page.on('response', (reply) => reply.url().includes('/api/sync') && syncs.push(reply));
  await pass(120_000);
  await expect(shown(page, /Thursday,? 11 March/)).toBeVisible();
  await expect(shown(page, BANNER)).toBeVisible();
  expect(syncs).toHaveLength(1);
  const { plan } = await student.sync();
  await page.reload();
  await expect.poll(() => syncs).toHaveLength(2);
  expect((await student.sync()).plan).toEqual({ ...plan, reason: 'missed_day' });
});

test("a device whose midnight comes before the server's asks again", async ({ page, server }) => {
  await setClocks(page, server, '2027-03-10T23:59:00Z');
  await openAs(page, await newStudent(server));
  const tooEarly = page.waitForResponse('**/api/sync*');
  await page.clock.setFixedTime('2027-03-11T00:00:00Z');
  await tooEarly;
  server.clock.advance(120_000);
  await expect(shown(page, BANNER)).toBeVisible();
});

test("the device's zone becomes the account's", async ({ page, server }) => {
  await setClocks(page, server);
  const student = await newStudent(server, { tz: 'Asia/Kolkata' });
  await openAs(page, student);
  await expect.poll(async () => (await student.sync()).user.tz).toBe('UTC');
});

test('the shortfall is given with the hours that would fit, or that none would', async ({ page, server }) => {
  await setClocks(page, server);
  const student = await newStudent(server, { subjects: oneSubject(50) });
  await openAs(page, student);
  await expect(page.getByRole('alert')).toContainText(/4 h 20 min short.*2 h 30 min a day/);
  await audit(page, 'today-shortfall');
  await button(page, 'Plan 2 h 30 min a day').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await student.need('PATCH', '/me', { examDate: '2027-03-19' });
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('No daily hours would fit');
});

test('exam day is free, and the day after asks for the next exam', async ({ page, server }) => {
  const pass = await setClocks(page, server);
  await openAs(page, await newStudent(server, { examDate: '2027-03-20' }));
  await pass(10 * DAY_MS);
  await expect(shown(page, 'It is exam day')).toBeVisible();
  await audit(page, 'today-exam-day');
  await pass(DAY_MS);
  await button(page, 'Set the next exam').waitFor();
  await audit(page, 'today-exam-passed');
  await button(page, 'Set the next exam').click();
  await expect(page).toHaveURL(/settings$/);
});

test('with no subjects, Today leads to adding some', async ({ page, server }) => {
  await setClocks(page, server);
  const student = await newStudent(server);
  await student.need('DELETE', `/subjects/${student.chapters[0].subjectId}`);
  await openAs(page, student);
  await button(page, 'Add subjects').waitFor();
  await audit(page, 'today-no-subjects');
  await button(page, 'Add subjects').click();
  await expect(page).toHaveURL(/plan\/add$/);
});
