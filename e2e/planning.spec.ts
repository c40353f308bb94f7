import { newStudent, signIn } from '../backend/test/support/student.ts';
import { button, inDays, openAs, openTab, passProfileStep, shown, signInAs } from './support/app.ts';
import { audit } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';
import { boxes, MINUTE_MS, openTask, setClocks } from './support/today.ts';

test('W12, W13: a pasted list gives a chapter a line, outlasts a restart, and can be marked as studied', async ({
  page,
  server,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/');
  await signInAs(page, 'asha@example.com');
  await passProfileStep(page);
  await button(page, 'Add a subject').click();
  await page.getByLabel('Subject 1', { exact: true }).fill('Costing');
  await page.evaluate(() => navigator.clipboard.writeText('1. Materials\t6\r\n2. Labour\t4\r\n3. Overheads\t5'));
  await page.getByLabel('Chapter 1', { exact: true }).press('ControlOrMeta+v');
  await expect(page.getByLabel('Chapter 3', { exact: true })).toHaveValue('Overheads');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Overheads');

  await page.reload();
  await expect(page.getByLabel('Display name')).toHaveValue('Asha');
  await button(page, 'Continue').click();
  await button(page, 'Continue').click();
  await button(page, /^Already studied/).click();
  await button(page, 'Chapters of Costing').click();
  await page.getByRole('checkbox', { name: /^Materials/ }).click();
  await audit(page, 'onboarding-studied');
  await button(page, 'Done').click();
  await page.getByLabel('Exam date').fill(inDays(30));
  await button(page, 'Build plan').click();
  await expect(boxes(page).first()).toHaveAccessibleName(/^Labour, Study/);
  expect(await (await signIn(server, 'asha@example.com')).need('GET', '/sync')).toMatchObject({
    remainingMinutes: 540,
  });
});

test('with the day done, the next task can be studied ahead', async ({ page, server }) => {
  await setClocks(page, server);
  const student = await newStudent(server);
  await openAs(page, student);
  await boxes(page).check();
  await button(page, 'Study ahead').click();
  await boxes(page).nth(1).check();
  await expect.poll(async () => (await student.sync()).chapters[0].status).toBe('done');
});

test('W2: timed minutes outlast an edit of the plan', async ({ page, server }) => {
  const pass = await setClocks(page, server);
  const student = await newStudent(server);
  await openAs(page, student);
  await openTask(page, /^Marginal costing Study/);
  await button(page, 'Start').click();
  await pass(40 * MINUTE_MS);
  await button(page, 'Stop and log').click();
  await expect.poll(async () => (await student.sync()).sessions).toHaveLength(1);
  await student.need('PATCH', `/chapters/${student.chapters[1].id}`, { estHours: 9 });
  await page.goto('/');
  await openTask(page, /^Marginal costing Study/);
  await expect(shown(page, '1:20:00')).toBeVisible();
});

test('a long plan jumps to a month', async ({ page, server }) => {
  await setClocks(page, server);
  await openAs(
    page,
    await newStudent(server, { examDate: '2027-12-10', catalogSubjectIds: ['paper-5', 'paper-6', 'paper-7'] }),
  );
  await openTab(page, 'Plan');
  await page.getByRole('radio', { name: /^Jun/ }).click();
  await expect(shown(page, /\b1 Jun/).first()).toBeInViewport();
});
