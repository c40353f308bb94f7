import { signIn } from '../backend/test/support/student.ts';
import { button, openTab, passProfileStep, shown, signInAs } from './support/app.ts';
import { audit } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';
import { answerAll, questionsOnScreen, score, start } from './support/practice.ts';
import { boxes, DAY_MS, MINUTE_MS, openTask, setClocks } from './support/today.ts';

test.use({ withModel: true, timezoneId: 'Asia/Kolkata' });

const DAYS_OFF = [6, 7];
const OFFLINE_DAY = 10;

test("a Foundation student's first fortnight, with two days off and one offline", async ({ page, server, context }) => {
  test.setTimeout(600_000);
  const pass = await setClocks(page, server, '2027-03-01T04:00:00Z');
  await page.goto('/');
  await signInAs(page, 'meera@example.com');
  await passProfileStep(page, 'Foundation', 'Meera');
  await page.getByRole('checkbox', { name: /^All papers/ }).click();
  await button(page, 'Continue').click();
  await page.getByLabel('Exam date').fill('2027-06-13');
  for (let half = 0; half < 2; half += 1) await button(page, 'Half an hour more').click();
  await button(page, 'Build plan').click();
  await boxes(page).first().waitFor();
  await audit(page, 'fortnight-first-day');
  const onServer = await signIn(server, 'meera@example.com');
  const ticked = { tasks: 0, minutes: 0 };
  let tests = 0;

  async function timeOneBlock() {
    await openTask(page, /^Introduction to Law Study/);
    await button(page, 'Start').click();
    await pass(45 * MINUTE_MS);
    await expect(shown(page, 'Time for a break')).toBeVisible();
    await button(page, 'Stop and log').click();
    await page.goto('/');
  }

  async function takeTodaysTest() {
    await openTask(page, /Practice/);
    await page.getByRole('radio', { name: /^Built-in/ }).click();
    await start(page);
    await answerAll(page, await questionsOnScreen(page, server), tests === 0 ? 2 : 4);
    await expect(score(page)).toHaveText(tests === 0 ? '2/5' : '4/5');
    if (tests === 0) {
      await button(page, 'Ask assistant about this').last().click();
      await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue(/^I chose/);
      await audit(page, 'fortnight-ask');
      await button(page, 'Send').click();
      await expect(shown(page, /stand-in/i).first()).toBeVisible();
      await audit(page, 'fortnight-answer');
      await button(page, 'Back').click();
    }
    await button(page, 'Back').click();
    await expect(page.getByTestId('planned').getByRole('checkbox', { name: /Practice/, checked: false })).toHaveCount(
      0,
    );
    tests += 1;
  }

  for (let day = 1; day <= 14; day += 1) {
    if (DAYS_OFF.includes(day)) {
      await page.goto('about:blank');
      await pass(DAY_MS);
      continue;
    }
    if (day === 8) {
      await page.goto('/');
      await expect(shown(page, 'Plan updated for missed day')).toBeVisible();
      await expect(shown(page, '0-day streak')).toBeVisible();
      await expect(boxes(page, 'missed').last()).toHaveAccessibleName(/Missed on 6 Mar/);
      await audit(page, 'fortnight-back');
    }
    await expect(shown(page, new RegExp(`day,? ${day} March`))).toBeVisible();
    const planned = (await onServer.need('GET', '/sync')).tasks.filter(
      ({ date }) => Number(date.slice(8)) === day && date < '2027-04',
    );
    await expect(boxes(page)).toHaveCount(planned.length);

    if (day !== 8) await expect(boxes(page, 'missed')).toHaveCount(0);
    if (day === 2) await timeOneBlock();
    if (day === OFFLINE_DAY) await context.setOffline(true);
    else if (planned.some(({ type }) => type === 'practice')) await takeTodaysTest();
    for (const [index, { minutes }] of planned.entries()) {
      await boxes(page).nth(index).check();
      ticked.tasks += 1;
      ticked.minutes += minutes;
    }
    await expect(shown(page, 'All done for today')).toBeVisible();
    if (day === 14) break;
    await pass(DAY_MS);
    await context.setOffline(false);
  }

  await expect(shown(page, '7-day streak')).toBeVisible();
  await audit(page, 'fortnight-last-day');
  const minutesStudied = async () =>
    (await onServer.need('GET', '/sync')).studyDays.reduce((sum, { minutes }) => sum + minutes, 0);
  expect(ticked.minutes).toBe(12 * 240);
  await expect.poll(minutesStudied).toBe(ticked.minutes);

  for (const tab of ['Plan', 'Practice', 'Assistant', 'Reports']) {
    await openTab(page, tab);
    await audit(page, `fortnight-${tab.toLowerCase()}`);
  }
  await button(page, 'Leaderboard').click();
  // Streaks of 5 and 7 days earn 2 × (15 + 28). The first test scores 40% and the rest 80%.
  await expect(shown(page, `${10 * ticked.tasks + 86 + 4 + 8 * (tests - 1)} points`)).toBeVisible();
  await audit(page, 'fortnight-leaderboard');
});
