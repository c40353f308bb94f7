import { newProStudent, newStudent } from '../backend/test/support/student.ts';
import { button, openAs, openTab, shown } from './support/app.ts';
import { audit } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';
import {
  answerAll,
  onQuestion,
  openSetUp,
  options,
  questionsOnScreen,
  score,
  start,
  wrongIndex,
} from './support/practice.ts';

async function begin(page, server, choices = {}) {
  const student = await newStudent(server);
  await openAs(page, student);
  await openSetUp(page);
  await start(page, choices);
  return { student, questions: await questionsOnScreen(page, server) };
}

test('skips, goes back, changes an answer, marks to revisit and confirms blanks', async ({ page, server }) => {
  const { questions } = await begin(page, server);
  await options(page).nth(wrongIndex(questions[0])).click();
  await button(page, 'Mark to revisit').click();
  await audit(page, 'question-chosen');
  await button(page, 'Next').click();
  await onQuestion(page, 2);
  await button(page, 'Previous question').click();
  await expect(options(page).nth(wrongIndex(questions[0]))).toBeChecked();
  await options(page).nth(questions[0].correctIndex).click();
  await button(page, 'Next').click();
  await options(page).nth(questions[1].correctIndex).click();
  await button(page, 'Clear answer').click();
  await button(page, 'Skip').click();
  await onQuestion(page, 3);
  await expect(shown(page, 'Explanation')).toHaveCount(0);

  await button(page, 'All questions').click();
  await expect(button(page, 'Question 1, answered, marked to revisit')).toBeVisible();
  await audit(page, 'question-map');
  await button(page, 'Question 5, blank').click();
  await options(page).nth(questions[4].correctIndex).click();
  await button(page, 'Finish').click();
  await expect(
    shown(page, '3 questions are blank and will count as wrong. 1 question is marked to revisit.'),
  ).toBeVisible();
  await audit(page, 'finish-with-blanks');
  await button(page, 'Keep working').click();
  await onQuestion(page, 1);

  await button(page, 'All questions').click();
  await button(page, 'Finish test').click();
  await button(page, 'Finish anyway').click();
  await expect(score(page)).toHaveText('2/5');
  await expect(shown(page, 'Left blank')).toHaveCount(3);
});

test('"Show answers as I go" locks a choice and explains it, later if offline', async ({ page, server, context }) => {
  const { questions } = await begin(page, server, { instant: true });
  const [first, second] = questions;
  await options(page).nth(wrongIndex(first)).click();
  await expect(shown(page, first.optionNotes[wrongIndex(first)])).toBeVisible();
  await expect(shown(page, `Wrong. The right answer is “${first.options[first.correctIndex]}”.`)).toBeVisible();
  await expect(options(page).nth(first.correctIndex)).toBeDisabled();
  await audit(page, 'question-marked');
  await button(page, 'Next').click();

  await context.setOffline(true);
  await options(page).nth(second.correctIndex).click();
  await expect(shown(page, 'Its explanation will follow')).toBeVisible();
  await audit(page, 'question-offline');
  await button(page, 'Next').click();
  await onQuestion(page, 3);
  await context.setOffline(false);
  await button(page, 'Previous question').click();
  await expect(shown(page, second.explanation.split('\n').at(-1))).toBeVisible();
  await button(page, 'Next').click();
  await answerAll(page, questions, 5, 2);
  await expect(score(page)).toHaveText('4/5');
});

test('P2: a reload, or a new launch, resumes at the same question with the same options', async ({ page, server }) => {
  const { questions } = await begin(page, server);
  await options(page).nth(questions[0].correctIndex).click();
  await button(page, 'Next').click();
  await options(page).nth(questions[1].correctIndex).click();
  await button(page, 'Mark to revisit').click();

  for (const reopen of [() => page.reload(), () => page.goto('/')]) {
    await reopen();
    await onQuestion(page, 2);
    await expect(options(page)).toContainText(questions[1].options);
    await expect(options(page).nth(questions[1].correctIndex)).toBeChecked();
  }
  await button(page, 'Marked to revisit').click();
  await button(page, 'Back').click();
  await expect(shown(page, '2 of 5 answered')).toBeVisible();
  await audit(page, 'practice-in-progress');
  await button(page, /^Test in progress/).click();
  await answerAll(page, questions, 5, 1);
  await expect(score(page)).toHaveText('5/5');
});

test('going offline mid-test loses nothing, and the result comes with the connection', async ({
  page,
  server,
  context,
}) => {
  const { student, questions } = await begin(page, server);
  await onQuestion(page, 1);
  await context.setOffline(true);
  await answerAll(page, questions, 4);
  await expect(shown(page, 'Your answers are safe')).toBeVisible();
  await audit(page, 'result-waiting');
  await context.setOffline(false);
  await expect(score(page)).toHaveText('4/5');
  expect((await student.sync()).chapters[0].practice).toEqual({ correct: 4, total: 5 });
});

test('a whole test can be answered while every request is held back', async ({ page, server }) => {
  const { questions } = await begin(page, server, { length: 20 });
  await onQuestion(page, 1, 20);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/api/**', (route) => released.then(() => route.continue()));
  await answerAll(page, questions, 13);
  await expect(score(page)).toHaveCount(0);
  release();
  await expect(score(page)).toHaveText('13/20');
});

test('Q8: unfinished tests fold away, and each can be discarded', async ({ page, server }) => {
  const student = await newProStudent(server);
  for (let made = 0; made < 4; made += 1) await student.openTest();
  await openAs(page, student);
  await openTab(page, 'Practice');
  await expect(button(page, /^Test in progress/)).toHaveCount(1);
  await button(page, '3 more unfinished').click();
  await audit(page, 'practice-unfinished');
  await button(page, 'Discard').click();
  await audit(page, 'discard-test');
  await button(page, 'Discard test').click();
  await expect(button(page, '2 more unfinished')).toBeVisible();
  await expect.poll(async () => (await student.need('GET', '/practice/attempts')).attempts.length).toBe(3);
});

test('a whole test by keyboard', async ({ page, server }) => {
  async function press(target, key) {
    await target.waitFor();
    for (let tabs = 0; !(await target.evaluate((element) => element === document.activeElement)); tabs += 1) {
      expect(tabs, 'Tab reaches the control').toBeLessThan(40);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press(key);
  }
  await openAs(page, await newStudent(server));
  await press(page.getByRole('tab', { name: 'Practice' }), 'Enter');
  await press(button(page, /^Marginal costing/), 'Enter');
  await press(page.getByRole('radio', { name: /^5 about/ }), 'Space');
  await press(button(page, 'Start test'), 'Enter');

  for (const [index, { correctIndex }] of (await questionsOnScreen(page, server)).entries()) {
    await onQuestion(page, index + 1);
    await press(options(page).nth(correctIndex), index % 2 ? 'Enter' : 'Space');
    await press(button(page, index === 4 ? 'Finish' : 'Next'), 'Enter');
  }
  await expect(score(page)).toHaveText('5/5');
});
