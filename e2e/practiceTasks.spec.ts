import { randomUUID } from 'node:crypto';
import { newStudent } from '../backend/test/support/student.ts';
import { button, openAs, openTab, shown } from './support/app.ts';
import { audit } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';
import { answerAll, questionsOnScreen, score, start } from './support/practice.ts';
import { boxes, openTask, setClocks } from './support/today.ts';

const FROM_A_BOOK = 'I practised from a book';

async function openPracticeTask(page, server, title = 'Marginal costing') {
  await setClocks(page, server);
  const student = await newStudent(server, { subjects: [{ title: 'Costing', chapters: [{ title, estHours: 1 }] }] });
  await openAs(page, student);
  await openTask(page, /Practice/);
  return student;
}

async function tickFromABook(page, reason) {
  await expect(shown(page, reason)).toBeVisible();
  await button(page, FROM_A_BOOK).click();
  await expect(boxes(page).nth(1)).toBeChecked();
}

test('finishing the test ticks the practice task', async ({ page, server }) => {
  await openPracticeTask(page, server);
  await button(page, 'Start test').waitFor();
  await expect(button(page, FROM_A_BOOK)).toBeHidden();
  await start(page);
  await answerAll(page, await questionsOnScreen(page, server), 5);
  await expect(score(page)).toHaveText('5/5');
  await button(page, 'Back').click();
  await openTab(page, 'Today');
  await expect(boxes(page).nth(1)).toBeChecked();
});

test('with no topic it can be ticked as practised from a book', async ({ page, server }) => {
  const student = await openPracticeTask(page, server, 'Class notes');
  await button(page, FROM_A_BOOK).waitFor();
  await audit(page, 'set-up-from-a-book');
  await tickFromABook(page, 'no questions matched');
  await expect.poll(async () => (await student.sync()).tasks[1]).toMatchObject({ type: 'practice', status: 'done' });
});

test('offline it can be ticked as practised from a book', async ({ page, server, context }) => {
  await openPracticeTask(page, server);
  await context.setOffline(true);
  await tickFromABook(page, 'A test needs a connection');
});

test('at the free limit it can be ticked as practised from a book', async ({ page, server }) => {
  const student = await openPracticeTask(page, server);
  await student.finish(
    (
      await student.need('POST', '/practice/attempts', {
        id: randomUUID(),
        kind: 'mock',
        subjectId: student.chapters[0].subjectId,
      })
    ).id,
  );
  await start(page);
  await button(page.getByRole('dialog'), 'Close').last().click();
  await tickFromABook(page, "You have used today's free test. You can");
});

test.describe('with a model', () => {
  test.use({ withModel: true });
  test('after a failed generation it can be ticked as practised from a book', async ({ page, server, model }) => {
    await openPracticeTask(page, server);
    model.play('malformed', 'malformed');
    await start(page);
    await tickFromABook(page, 'No test could be made');
  });
});
