import { newStudent } from '../backend/test/support/student.ts';
import { button, openAs, openTab, shown } from './support/app.ts';
import { audit } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';
import { answerAll, onQuestion, openSetUp, options, questionsOnScreen, score, start } from './support/practice.ts';
import { MINUTE_MS, setClocks } from './support/today.ts';

const FOUNDATION = { level: 'foundation', catalogSubjectIds: ['paper-1'], subjects: [] };

async function beginMock(page, server, { at, profile = FOUNDATION } = {}) {
  const advance = await setClocks(page, server, at);
  const student = await newStudent(server, profile);
  await openAs(page, student);
  await openSetUp(page, /^Mock paper/);
  await audit(page, 'mock-set-up');
  await button(page, 'Start mock').click();
  return { advance, student, questions: await questionsOnScreen(page, server) };
}

test('a whole mock, with its marks by chapter, and the paper in Reports', async ({ page, server }) => {
  const { questions } = await beginMock(page, server);
  await expect(page.getByRole('timer')).toHaveText('1:00:00 left');
  await button(page, 'Mark to revisit').click();
  await button(page, 'All questions').click();
  await expect(button(page, /^Question \d+, /)).toHaveCount(50);
  await audit(page, 'mock-grid');
  await button(page, 'Close').click();
  await button(page, 'Marked to revisit').click();
  await answerAll(page, questions, 22);
  await expect(score(page)).toHaveText('22/50');
  await expect(shown(page, '44 of 100 marks')).toBeVisible();
  await expect(shown(page, "Clears the paper's 40, but not the overall 50")).toBeVisible();
  await expect(page.getByTestId('marks-by-chapter').getByText(/^\d+\/\d+$/)).toHaveText([
    /\/10$/,
    /\/30$/,
    /\/20$/,
    /\/20$/,
    /\/20$/,
  ]);
  await expect(page.getByTestId('practise-next').getByRole('button')).toHaveCount(3);
  await page.getByTestId('practise-next').scrollIntoViewIfNeeded();
  await audit(page, 'mock-result');

  await button(page, 'Back').click();
  await openTab(page, 'Reports');
  await expect(page.getByRole('group', { name: 'Recent accuracy: 44%' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Marks not yet tested: 0%' })).toBeVisible();
  await expect(shown(page, 'Mocks: 44% on 10 Mar')).toBeVisible();
  await page.getByTestId('paper-standing').scrollIntoViewIfNeeded();
  await audit(page, 'reports-papers');
  await page.getByTestId('paper-standing').getByRole('button').first().click();
  await expect(button(page, 'Start test')).toBeVisible();
});

for (const state of ['open', 'closed', 'offline']) {
  test(`time runs out with the app ${state}`, async ({ page, server, context }) => {
    const { advance, questions } = await beginMock(page, server);
    await onQuestion(page, 1, 50);
    await context.setOffline(state === 'offline');
    await options(page).nth(questions[0].correctIndex).click();
    await expect(options(page).nth(questions[0].correctIndex)).toBeChecked();
    if (state === 'closed') await page.goto('about:blank');
    await advance(61 * MINUTE_MS);
    if (state === 'closed') await page.goto('/');
    if (state === 'offline') await expect(shown(page, 'Your answers are safe')).toBeVisible();
    await context.setOffline(false);
    await expect(score(page)).toHaveText('1/50');
    await expect(shown(page, '1:00:00 of 1 h')).toBeVisible();
  });
}

test('an Intermediate mock over midnight counts for the day on which it began', async ({ page, server }) => {
  const profile = { catalogSubjectIds: ['paper-8'], subjects: [] };
  const { advance, student, questions } = await beginMock(page, server, { at: '2027-03-10T23:50:00Z', profile });
  await onQuestion(page, 1, 15);
  await advance(20 * MINUTE_MS);
  await expect(page.getByRole('timer')).toHaveText('10:00 left');
  await answerAll(page, questions, 15);
  await expect(shown(page, "This section is 30 of the paper's 100 marks")).toBeVisible();
  expect((await student.sync()).scoreDays).toEqual([{ date: '2027-03-10', points: 10, streak: 0 }]);
});

test('a mock of a paper with too few questions says so, and costs nothing', async ({ page, server }) => {
  const chapters = [
    { title: 'Marginal costing', estHours: 1 },
    { title: 'Class notes', estHours: 9 },
  ];
  await openAs(page, await newStudent(server, { subjects: [{ title: 'Costing', chapters }] }));
  await openSetUp(page, /^Mock paper/);
  await button(page, 'Start mock').click();
  await expect(shown(page, 'too few built-in questions for a mock')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Marginal costing/).click();
  await start(page);
  await onQuestion(page, 1);
});
