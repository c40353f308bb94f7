import { answersScoring } from '../backend/test/support/answers.ts';
import { newStudent } from '../backend/test/support/student.ts';
import { button, openAs, openTab, shown } from './support/app.ts';
import { audit } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';
import { options, questionsOnScreen, wrongIndex } from './support/practice.ts';
import { DAY_MS, setClocks } from './support/today.ts';

async function dayAfterAMistake(page, server) {
  const advance = await setClocks(page, server);
  const student = await newStudent(server, { examDate: '2027-09-01' });
  const { id } = await student.openTest({ mix: 'theory' });
  const { questions } = await student.finish(id, { answers: await answersScoring(server, id, 4) });
  await openAs(page, student);
  await expect(button(page, /^Review/)).toHaveCount(0);
  await advance(DAY_MS);
  await button(page, /^Review 1 mistake/).waitFor();
  return { advance, student, missed: questions[4] };
}

test('a mistake is reviewed the next day, missed again, and then learnt', async ({ page, server }) => {
  const { advance, student, missed } = await dayAfterAMistake(page, server);
  await audit(page, 'today-review-due');
  async function review(right) {
    await button(page, /^Review 1 mistake/).click();
    const [question] = await questionsOnScreen(page, server);
    await expect(page.getByTestId('stem')).toHaveText(missed.stem);
    await options(page)
      .nth(right ? question.correctIndex : wrongIndex(question))
      .click();
    await expect(shown(page, /^Explanation$/)).toBeVisible();
    await button(page, 'Finish').click();
    await expect(shown(page, 'A review earns no points')).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, /^Review \d/)).toHaveCount(0);
  }
  await review(false);
  await openTab(page, 'Practice');
  for (const days of [1, 2]) {
    await advance(days * DAY_MS);
    await review(true);
  }
  await advance(DAY_MS);
  expect(await student.sync()).toMatchObject({ reviewsDue: 0, chapters: [{ practice: { correct: 4, total: 5 } }, {}] });
});

test('a review whose chapter was deleted elsewhere says that nothing is due', async ({ page, server }) => {
  const { student } = await dayAfterAMistake(page, server);
  await student.need('DELETE', `/chapters/${student.chapters[0].id}`);
  await button(page, /^Review 1 mistake/).click();
  await expect(shown(page, 'No mistakes are due for review')).toBeVisible();
  await expect(button(page, /^Review \d/)).toHaveCount(0);
  await page.goto(`/practice/new/${student.chapters[0].id}`);
  await expect(shown(page, 'This chapter is no longer in your plan')).toBeVisible();
});
