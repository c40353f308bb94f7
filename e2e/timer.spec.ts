import { newStudent } from '../backend/test/support/student.ts';
import { button, openAs, shown } from './support/app.ts';
import { audit } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';
import { boxes, MINUTE_MS, openTask, setClocks } from './support/today.ts';

async function openTimer(page, server, profile?) {
  const pass = await setClocks(page, server, '2027-03-10T08:00:00Z');
  const student = await newStudent(server, profile);
  await openAs(page, student);
  await openTask(page, /Study/);
  return {
    student,
    wait: (minutes) => pass(minutes * MINUTE_MS),
    logged: () => expect.poll(async () => (await student.sync()).sessions.map(({ minutes }) => minutes)),
  };
}

test('T1 and T2: a 50-minute timer keeps time unwatched and across a restart, and logs once', async ({
  page,
  server,
}) => {
  const subjects = [{ title: 'Costing', chapters: [{ title: 'Budgets', estHours: 0.83 }] }];
  const { student, wait, logged } = await openTimer(page, server, { subjects });
  await expect(page.getByRole('timer')).toHaveText('50:00');
  await audit(page, 'timer-ready');
  await button(page, 'Start').click();
  await wait(20);
  await expect(page.getByRole('timer')).toHaveText('30:00');
  await audit(page, 'timer-running');

  await wait(15);
  await page.goto('/');
  await expect(button(page, /Focusing/)).toContainText('15:00');
  await audit(page, 'today-timer');
  await button(page, /Focusing/).click();
  await wait(15);
  await expect(shown(page, 'Time is up')).toBeVisible();
  await audit(page, 'timer-finished');
  await button(page, 'Mark done').click();
  await expect(boxes(page).first()).toBeChecked();
  await expect(button(page, /Time is up/)).toBeHidden();
  await expect.poll(async () => (await student.sync()).tasks[0].status).toBe('done');
  await logged().toEqual([50]);
});

test('T3: left for 9 hours it logs one block and waits, and never logs a break or a pause', async ({
  page,
  server,
}) => {
  const { wait, logged } = await openTimer(page, server);
  await button(page, 'Start').click();
  await wait(9 * 60);
  await expect(shown(page, 'Time for a break')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('1:10:00');
  await logged().toEqual([50]);
  await audit(page, 'timer-break-due');

  await button(page, 'Take a 10 min break').click();
  await wait(4);
  await expect(page.getByRole('timer')).toHaveText('6:00');
  await audit(page, 'timer-break');
  for (const step of ['End the break', 'Pause']) {
    await button(page, step).click();
    await wait(15);
  }
  await button(page, 'Stop and log').click();
  await expect(page.getByTestId('hours')).toHaveText('1 h 5 min done of 2 h');
  await logged().toEqual([50, 15]);
});

test('a replan stops neither the timer nor "Mark done"', async ({ page, server }) => {
  const { student, wait } = await openTimer(page, server);
  const [task] = (await student.sync()).tasks;
  await button(page, 'Start').click();
  await student.need('PATCH', '/me', { dailyHours: 3 });
  await wait(10);
  await Promise.all([page.waitForResponse('**/api/sync*'), page.reload()]);
  await expect(page.getByRole('timer')).toHaveText('1:50:00');
  await button(page, 'Mark done').click();
  await expect
    .poll(async () => (await student.sync()).tasks)
    .toContainEqual(expect.objectContaining({ id: task.id, status: 'done' }));
});
