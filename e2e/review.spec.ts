import { answersScoring } from '../backend/test/support/answers.ts';
import { newProStudent } from '../backend/test/support/student.ts';
import { button, openAs, openTab, shown } from './support/app.ts';
import { audit } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';
import { options, score, wrongIndex } from './support/practice.ts';

async function takeTest(server, student, right) {
  const { id } = await student.openTest();
  return student.finish(id, { answers: await answersScoring(server, id, right) });
}

async function openPastResults(page, student) {
  await openAs(page, student);
  await openTab(page, 'Practice');
  await page.getByRole('radio', { name: 'Past results' }).click();
}

async function openResult(page, server) {
  const student = await newProStudent(server);
  const result = await takeTest(server, student, 3);
  await openPastResults(page, student);
  await button(page, /3 of 5 right 60%/).click();
  await expect(score(page)).toHaveText('3/5');
  return { student, mistakes: result.questions.slice(3) };
}

test('filters to mistakes, and replays them offline and unscored', async ({ page, server, context }) => {
  const { student, mistakes } = await openResult(page, server);
  await page.getByRole('radio', { name: 'Mistakes 2' }).click();
  await expect(page.getByTestId('stem')).toHaveText(mistakes.map(({ stem }) => stem));

  await context.setOffline(true);
  await button(page, 'Retry my mistakes').click();
  await options(page).nth(mistakes[0].correctIndex).click();
  await expect(shown(page, /^Right\.$/)).toBeVisible();
  await audit(page, 'retry');
  await button(page, 'Next').click();
  await options(page).nth(wrongIndex(mistakes[1])).click();
  await button(page, 'Done').click();
  await expect(shown(page, '1 of 2 right this time')).toBeVisible();
  await audit(page, 'retry-done');
  await button(page, 'Retry the one I missed').click();
  await expect(page.getByTestId('stem').filter({ visible: true })).toHaveText(mistakes[1].stem);
  expect((await student.sync()).chapters[0].practice).toEqual({ correct: 3, total: 5 });
});

test('a reported question leaves the accuracy, and the points stay', async ({ page, server }) => {
  await openResult(page, server);
  await button(page, 'Report this question').last().click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Choose a reason')).toBeVisible();
  await page.getByRole('radio', { name: 'The question is unclear' }).click();
  await page.getByLabel('Details (optional)').fill('Which year is meant?');
  await audit(page, 'report');
  await button(page, 'Send report').click();
  await expect(shown(page, 'It no longer counts in your accuracy')).toBeVisible();
  await expect(shown(page, '+6')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Chapters' }).click();
  await expect(shown(page, '3 of 4 right so far')).toBeVisible();
  await audit(page, 'practice-accuracy');
});

test('a result seen once opens with no server, after a restart too', async ({ page, server }) => {
  await openResult(page, server);
  await button(page, 'Back').click();
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await page.getByRole('radio', { name: 'Past results' }).click();
  await button(page, /3 of 5 right 60%/).click();
  await expect(score(page)).toHaveText('3/5');
});

test('past results start empty, and older ones come a page at a time', async ({ page, server }) => {
  const student = await newProStudent(server);
  await openPastResults(page, student);
  await expect(shown(page, 'No tests yet')).toBeVisible();
  await audit(page, 'past-results-empty');

  for (let taken = 0; taken < 21; taken += 1) await takeTest(server, student, taken === 0 ? 5 : taken % 5);
  await page.reload();
  await page.getByRole('radio', { name: 'Past results' }).click();
  await button(page, /0 of 5 right/)
    .first()
    .waitFor();
  await audit(page, 'past-results');
  await expect(button(page, /5 of 5 right/)).toHaveCount(0);
  await button(page, 'Show older tests').click();
  await button(page, /5 of 5 right/).click();
  await expect(score(page)).toHaveText('5/5');
});
