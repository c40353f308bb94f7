import { signIn } from '../backend/test/support/student.ts';
import { button, openTab, passProfileStep, shown, signInAs } from './support/app.ts';
import { audit } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';
import { answerAll, questionsOnScreen, score, start } from './support/practice.ts';
import { boxes, DAY_MS, MINUTE_MS, setClocks } from './support/today.ts';

test.use({ timezoneId: 'Asia/Kolkata' });

const PART_DONE_DAY = 3;
const TEST_DAY = 4;
const DAYS_OFF = [9, 10];
const OFFLINE_DAY = 12;

const STUDENTS = [
  {
    level: 'Foundation',
    papers: /^All papers/,
    weekday: 3,
    weekend: 3,
    doubt: ['is a bet a valid contract', /wager/i],
  },
  { level: 'Intermediate', papers: /^Group I\b/, weekday: 2, weekend: 8, doubt: ['rowen plan bonus', /time saved/i] },
  { level: 'Final', papers: /^Group III/, weekday: 4, weekend: 4, doubt: ['sharpe vs treynor', /beta/i] },
];

async function setHours(page, { weekday, weekend }) {
  async function step(hours, ending = '') {
    const name = `Half an hour ${hours > 3 ? 'more' : 'less'}${ending}`;
    for (let half = 0; half < 2 * Math.abs(hours - 3); half += 1) await button(page, name).click();
  }
  if (weekday === weekend) return step(weekday);
  await page.getByRole('switch', { name: /^Different hours/ }).click();
  for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) await step(weekday, ` on ${day}`);
  for (const day of ['Saturday', 'Sunday']) await step(weekend, ` on ${day}`);
}

const minutesOf = (tasks) => tasks.reduce((sum, { minutes }) => sum + minutes, 0);

for (const student of STUDENTS) {
  test(`a first fortnight at ${student.level} with no model: a day part done, two off and one offline`, async ({
    page,
    server,
    context,
  }) => {
    test.setTimeout(900_000);
    const look = (name) => audit(page, `${student.level.toLowerCase()}-${name}`);
    const pass = await setClocks(page, server, '2027-03-01T04:00:00Z');
    await page.goto('/');
    await signInAs(page, 'meera@example.com');
    await passProfileStep(page, student.level, 'Meera');
    await page.getByRole('checkbox', { name: student.papers }).click();
    await button(page, 'Continue').click();
    await page.getByLabel('Exam date').fill('2027-12-10');
    await setHours(page, student);
    await shown(page, /^It fits/).scrollIntoViewIfNeeded();
    await look('schedule');
    await button(page, 'Build plan').click();
    await boxes(page).first().waitFor();
    await look('first-day');
    const onServer = await signIn(server, 'meera@example.com');
    const sync = () => onServer.need('GET', '/sync');
    const first = await sync();
    const ticked = [];

    async function doPartOf(task) {
      await page.getByTestId('planned').getByRole('button', { name: /Study/ }).first().click();
      await button(page, 'Start').click();
      await pass(20 * MINUTE_MS);
      await look('timer');
      await button(page, 'Done for today').click();
      await look('part-done');
      await button(page, 'Count 20 min').click();
      await expect(shown(page, /Done for today, .* replanned/)).toBeVisible();
      task.minutes = 20;
    }

    async function readTestAndAsk() {
      await openTab(page, 'Assistant');
      await button(page, 'New conversation').click();
      await page.getByRole('textbox', { name: 'Message' }).fill(student.doubt[0]);
      await button(page, 'Send').click();
      await expect(page.getByTestId('answer')).toContainText(student.doubt[1]);
      await expect(page.getByTestId('answer')).not.toContainText('**');
      await look('answer');
      await button(page, 'Take a test').click();
      await button(page, 'Start test').waitFor();
      await look('set-up');
      await start(page);
      const questions = await questionsOnScreen(page, server);
      await look('question');
      await answerAll(page, questions, 2);
      await expect(score(page)).toHaveText('2/5');
      await page.getByTestId('reviewed').last().scrollIntoViewIfNeeded();
      await look('explanation');
      await page.goto('/');
    }

    for (let day = 1; day <= 14; day += 1) {
      if (DAYS_OFF.includes(day)) {
        await page.goto('about:blank');
        await pass(DAY_MS);
        continue;
      }
      if (DAYS_OFF.includes(day - 1)) {
        await page.goto('/');
        await expect(shown(page, 'Plan updated for missed day')).toBeVisible();
        await expect(shown(page, '0-day streak')).toBeVisible();
        await look('back');
      }
      if (day === TEST_DAY) await readTestAndAsk();
      await expect(shown(page, new RegExp(`day,? ${day} March`))).toBeVisible();
      const { tasks, today } = await sync();
      const planned = tasks.filter(({ date }) => date === today);
      expect(minutesOf(planned)).toBe(60 * ((day - 1) % 7 < 5 ? student.weekday : student.weekend));
      await expect(boxes(page)).toHaveCount(planned.length);

      if (day === PART_DONE_DAY) await doPartOf(planned.find(({ type }) => type === 'study'));
      await context.setOffline(day === OFFLINE_DAY);
      for (const index of planned.keys()) await boxes(page).nth(index).check();
      ticked.push(...planned);
      await expect(shown(page, 'All done for today')).toBeVisible();
      if (day === 13) await look('weekend');
      if (day < 14) await pass(DAY_MS);
      await context.setOffline(false);
      await expect.poll(async () => minutesOf((await sync()).studyDays)).toBe(minutesOf(ticked));
    }

    await expect(shown(page, '4-day streak')).toBeVisible();
    const last = await sync();
    expect(first.remainingMinutes - last.remainingMinutes).toBe(
      minutesOf(ticked.filter(({ type }) => type === 'study')),
    );
    const begun = last.chapters.filter(({ status }) => status !== 'not_started');
    expect(new Set(begun.map(({ subjectId }) => subjectId)).size).toBe(4);

    for (const tab of ['Plan', 'Practice', 'Reports']) {
      await openTab(page, tab);
      await look(tab.toLowerCase());
    }
    await button(page, 'Leaderboard').click();
    await expect(shown(page, `${last.scoreDays.reduce((sum, { points }) => sum + points, 0)} points`)).toBeVisible();
  });
}
