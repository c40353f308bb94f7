import { bank } from '../backend/src/services/bank.ts';
import { newStudent } from '../backend/test/support/student.ts';
import { button, openAs, openTab, shown } from './support/app.ts';
import { audit } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';
import { radio } from './support/plan.ts';
import { onQuestion, openSetUp, options, questionsOnScreen, start, wrongIndex } from './support/practice.ts';
import { openTask } from './support/today.ts';

const firstSection = (page) => page.getByTestId('note-section').first().getByRole('heading');
const sectionsOf = (topicId) => bank.notes(bank.topic(topicId));

test('a chapter shows its marks and what was seen, tests one unit, and explains with its source and notes', async ({
  page,
  server,
}) => {
  await openAs(page, await newStudent(server, { catalogSubjectIds: ['paper-5'], subjects: [] }));
  await openTab(page, 'Practice');
  await button(page, /^Companies Act, 2013 40 marks · Seen 0 of 1\d\d/).waitFor();
  await audit(page, 'practice-chapters');
  await button(page, /^Companies Act/).click();
  await button(page, /^Whole chapter/).click();
  await audit(page, 'set-up-units');
  await page.getByRole('dialog').getByRole('radio').nth(1).click();
  await audit(page, 'set-up-unit');
  await start(page, { instant: true });

  const questions = await questionsOnScreen(page, server);
  const items = questions.map(({ itemId }) => bank.item(itemId));
  expect(new Set(items.map(({ unit }) => unit)).size).toBe(1);
  await options(page).nth(wrongIndex(questions[0])).click();
  await expect(shown(page, `Source: ${items[0].citation}`)).toBeVisible();
  await audit(page, 'explanation-source');
  await button(page, 'Read the notes on this').click();
  await expect(firstSection(page)).toHaveText(
    sectionsOf('intermediate-companies-act').find(({ id }) => id === items[0].section).title,
  );
  await audit(page, 'notes-at-section');
  await button(page, 'Back').click();
  await onQuestion(page, 1);
  await button(page, 'Back').click();
  await expect(button(page, /^Companies Act, 2013 40 marks · Seen 5 of/)).toBeVisible();
});

test('set-up offers calculations alone', async ({ page, server }) => {
  await openAs(page, await newStudent(server));
  await openSetUp(page);
  await radio(page, 'Calculations').click();
  await start(page);
  expect((await questionsOnScreen(page, server)).map(({ itemId }) => bank.item(itemId).kind)).toEqual(
    Array(5).fill('family'),
  );
});

test('notes open from a study task, have contents, and read offline once opened', async ({ page, server }) => {
  const sections = sectionsOf('marginal-costing');
  await openAs(page, await newStudent(server));
  await openTask(page, /Study/);
  await button(page, 'Read the notes').click();
  await expect(firstSection(page)).toHaveText(sections[0].title);
  await audit(page, 'notes');

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await button(page, 'Contents').click();
  await button(page, sections[3].title).click();
  await expect(firstSection(page)).toHaveText(sections[3].title);
  await button(page, 'Show the 3 sections before this').click();
  await expect(firstSection(page)).toHaveText(sections[0].title);
});
