import { randomUUID } from 'node:crypto';
import { addDays } from '@cma/core/calendar/day.ts';
import { answersScoring } from '../backend/test/support/answers.ts';
import { newProStudent, newStudent } from '../backend/test/support/student.ts';
import { button, openAs, openTab, shown } from './support/app.ts';
import { audit } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';

const TODAY = '2027-03-10';
const NOON = `${TODAY}T12:00:00.000Z`;

test.use({ timezoneId: 'UTC' });
test.beforeEach(async ({ page, server }) => {
  server.clock.set(NOON);
  await page.clock.install({ time: NOON });
});

const costing = (titles: string[], estHours = 5) => ({
  subjects: [{ title: 'Costing', chapters: titles.map((title) => ({ title, estHours })) }],
});
const figure = (page, name: string | RegExp) => page.getByRole('group', { name });
const toTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

/** A student who joined 60 days ago, and has timed these sessions since, each `[days ago, minutes]`. */
async function studentWhoStudied(server, profile, sessions) {
  server.clock.set(`${addDays(TODAY, -60)}T08:00:00Z`);
  const student = await newProStudent(server, { examDate: '2027-06-11', ...profile });
  for (const [ago, minutes] of sessions) {
    const day = addDays(TODAY, -ago);
    server.clock.set(`${day}T12:00:00Z`);
    await student.need('POST', '/sessions', { id: randomUUID(), taskId: null, startedAt: `${day}T01:00:00Z`, minutes });
  }
  server.clock.set(NOON);
  return student;
}

async function openReports(page, student) {
  await openAs(page, student);
  await openTab(page, 'Reports');
}

test('Acceptance 3: one of four 5-hour chapters marked done is 25%', async ({ page, server }) => {
  const student = await newStudent(server, costing(['Materials', 'Labour', 'Overheads', 'Budgets']));
  await openAs(page, student);
  await openTab(page, 'Plan');
  await page.getByRole('radio', { name: 'Subjects' }).click();
  await button(page, /^Costing/).click();
  await page.getByRole('checkbox', { name: 'Labour is complete' }).click();
  await expect(shown(page, '1 of 4 chapters complete').first()).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Reports');
  await expect(page.getByTestId('completion')).toHaveText('25%');
  await expect(page.getByTestId('subject-share')).toHaveText(/Costing25% · 5 h of 20 h/);
  await expect(page.getByRole('img', { name: /^Bar chart/ })).toBeVisible();
});

test('Acceptance 4: 14 hours in 14 days and 10 hours left finish in 10 days', async ({ page, server }) => {
  const sessions = [[14, 300], ...Array.from({ length: 14 }, (_, index) => [13 - index, 60])];
  await openReports(page, await studentWhoStudied(server, costing(['Materials', 'Labour']), sessions));
  await expect(figure(page, 'Predicted finish: 20 March 2027')).toBeVisible();
  await expect(figure(page, 'Exam date: 11 June 2027')).toBeVisible();
  await expect(shown(page, '83 days before the exam')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Line chart/ })).toHaveAccessibleName(
    /22 Feb: 9 h\. Week of 1 Mar: 7 h\. Week of 8 Mar: 3 h$/,
  );
  await audit(page, 'reports-in-time');
});

test('Acceptance 5: with no study there is not enough data', async ({ page, server }) => {
  await openReports(page, await newStudent(server));
  await expect(figure(page, 'Predicted finish: Not enough data')).toBeVisible();
  await expect(page.getByTestId('completion')).toHaveText('0%');
  await audit(page, 'reports-new');
});

test('strengths and weaknesses come from practice, and each leads to a new test', async ({ page, server }) => {
  const student = await newProStudent(server, costing(['Marginal costing', 'Standard costing', 'Depreciation']));
  for (const [index, right] of [4, 2, 3].entries()) {
    const { id } = await student.openTest({ chapterId: student.chapters[index].id });
    await student.finish(id, { answers: await answersScoring(server, id, right) });
  }
  await openReports(page, student);
  await expect(page.getByTestId('strong').getByRole('button')).toHaveText([/^Marginal costing4 of 5 right80%/]);
  await expect(page.getByTestId('weak').getByRole('button')).toHaveText([/^Standard costing2 of 5 right40%/]);
  await toTop(page.getByTestId('weak'));
  await audit(page, 'reports-standing');
  await button(page.getByTestId('weak'), /^Standard costing/).click();
  await expect(button(page, 'Start test')).toBeVisible();
});

test('50 subjects with long names each have a bar and their whole name', async ({ page, server }) => {
  const subjects = Array.from({ length: 50 }, (_, index) => ({
    title: `Strategic Performance Management and Business Valuation, part ${index + 1}`,
    chapters: [1 + (index % 5) * 2, 4].map((estHours) => ({ title: 'Notes', estHours })),
  }));
  const sessions = [50, 44, 37, 36, 22, 15, 9, 8, 1].map((ago) => [ago, 100 + ((ago * 37) % 300)]);
  const student = await studentWhoStudied(server, { subjects }, sessions);
  for (const index of [0, 1, 2, 6, 8, 12])
    await student.need('PATCH', `/chapters/${student.chapters[index].id}`, { done: true });
  await openReports(page, student);

  await expect(shown(page, /days after the exam/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Bar chart/ })).toHaveCount(7);
  await expect(page.getByTestId('subject-share')).toHaveText(subjects.map(({ title }) => new RegExp(title)));
  await audit(page, 'reports-late');
  await toTop(page.getByRole('heading', { name: 'By subject' }));
  await audit(page, 'reports-subjects');
});

test('offline, the figures come from the device and the charts follow on reconnecting', async ({ page, server }) => {
  await openAs(page, await studentWhoStudied(server, costing(['Materials']), [[0, 70]]));
  await page.context().setOffline(true);
  await openTab(page, 'Reports');
  await expect(figure(page, 'Predicted finish: 9 May 2027')).toBeVisible();
  await expect(figure(page, 'This week: 1 h 10 min')).toBeVisible();
  await expect(shown(page, 'The chart could not be loaded')).toHaveCount(2);
  await expect(button(page, 'Get AI tips')).toBeDisabled();
  await audit(page, 'reports-offline');

  await page.context().setOffline(false);
  await expect(page.getByRole('img', { name: /^Line chart/ })).toBeVisible();
});

test('with no subjects, Reports offers to add some', async ({ page, server }) => {
  const student = await newStudent(server);
  await student.need('DELETE', `/subjects/${student.chapters[0].subjectId}`);
  await openReports(page, student);
  await expect(shown(page, 'Nothing to report yet')).toBeVisible();
  await audit(page, 'reports-empty');
  await button(page, 'Add subjects').click();
  await expect(page).toHaveURL(/plan\/add$/);
});

test('"Get AI tips" asks the assistant for tips', async ({ page, server }) => {
  await openReports(page, await newStudent(server));
  const answered = page.waitForResponse('**/api/assistant/messages');
  await button(page, 'Get AI tips').click();
  const reply = await answered;
  expect([reply.status(), reply.request().postDataJSON().mode]).toEqual([201, 'tips']);
  await expect(shown(page, 'Review my progress').first()).toBeVisible();
});
