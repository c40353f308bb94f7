import { newStudent } from '../backend/test/support/student.ts';
import { button, openAs, shown } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';
import { onQuestion, openSetUp, options, questionsOnScreen, score, start } from './support/practice.ts';
import { boxes, openTask } from './support/today.ts';

/** The page's timers stand still between the two taps, however slow the machine is. */
async function doubleTap(page, control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.evaluate(() => {
    const { setTimeout: later } = window;
    const held = [];
    window.setTimeout = (work, ms) => (ms >= 300 ? -held.push([work, ms]) : later(work, ms));
    window.release = () => {
      window.setTimeout = later;
      held.filter(([, ms]) => ms === 400).forEach(([work, ms]) => later(work, ms));
    };
  });
  await page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 40 });
  await page.evaluate(() => window.release());
}

test('Q2: a second tap never answers a question, skips one, or goes back twice', async ({ page, server }) => {
  await openAs(page, await newStudent(server));
  await openSetUp(page);
  await start(page, { length: 20, instant: true });
  for (const number of [3, 8, 13]) {
    await button(page, 'All questions').click();
    await doubleTap(page, button(page, `Question ${number}, blank`));
    await onQuestion(page, number, 20);
  }
  await doubleTap(page, button(page, 'Skip'));
  await onQuestion(page, 14, 20);
  await button(page, 'All questions').click();
  await doubleTap(page, button(page, 'Finish test'));
  await expect(shown(page, '20 questions are blank')).toBeVisible();
  await doubleTap(page, button(page, 'Keep working'));
  await onQuestion(page, 1, 20);
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);

  await options(page).first().click();
  await button(page, 'Read the notes on this').click();
  await page.getByTestId('note-section').first().waitFor();
  await doubleTap(page, button(page, 'Back'));
  await onQuestion(page, 1, 20);
});

test('Q2: a second tap does not pause the timer, change tab or undo a tick', async ({ page, server }) => {
  await openAs(page, await newStudent(server, { dailyHours: 4 }));
  await doubleTap(page, boxes(page).nth(1));
  await expect(boxes(page).nth(1)).toBeChecked();
  await openTask(page, /^Marginal costing Study/);
  await doubleTap(page, button(page, 'Start'));
  await expect(shown(page, 'Focusing')).toBeVisible();
  await doubleTap(page, button(page, 'Mark done'));
  await expect(boxes(page).first()).toBeChecked();
});

test('a double tap on Next moves one question, and one on Finish scores once', async ({ page, server }) => {
  const student = await newStudent(server);
  await openAs(page, student);
  await openSetUp(page);
  await start(page);
  const finishes = [];
  page.on('request', (request) => request.url().endsWith('/finish') && finishes.push(request));
  for (const [index, { correctIndex }] of (await questionsOnScreen(page, server)).entries()) {
    await onQuestion(page, index + 1);
    await options(page).nth(correctIndex).click();
    await doubleTap(page, button(page, index === 4 ? 'Finish' : 'Next'));
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await expect(score(page)).toHaveText('5/5');
  expect(finishes).toHaveLength(1);
  expect((await student.need('GET', '/practice/attempts')).attempts).toMatchObject([{ correct: 5, points: 10 }]);
});
