import { newStudent } from '../backend/test/support/student.ts';
import { button, loseReply, openAs, openTab, shown, typeSubject } from './support/app.ts';
import { audit } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';
import { aFinger, drag, openChapters, openSubjects, radio, rows, studyOrder } from './support/plan.ts';

const chapter = (title, difficulty = 3, estHours = 2) => ({ title, estHours, difficulty });
const subjects = [
  { title: 'Costing', chapters: [chapter('Materials', 1), chapter('Labour', 2), chapter('Overheads', 4)] },
  { title: 'Law', chapters: [chapter('Contracts', 5)] },
];

test('lists the days ahead up to exam day, and regenerates', async ({ page, server }) => {
  const student = await newStudent(server, { subjects });
  await openAs(page, student);
  await openTab(page, 'Plan');
  await expect(rows(page, 'planned-day').first()).toContainText(/^Today.*2 hMaterialsStudy · 2 h · Costing$/);
  await expect(rows(page, 'planned-day').nth(1)).toContainText('MaterialsPractice · 20 min');
  await audit(page, 'plan-days');
  await shown(page, 'Exam day').scrollIntoViewIfNeeded();
  await expect(rows(page, 'planned-day').last()).toContainText('Exam day');
  await audit(page, 'plan-exam');

  await button(page, 'Regenerate').click();
  await expect(shown(page, 'Plan rebuilt from today')).toBeVisible();
  expect((await student.sync()).plan.reason).toBe('manual');
});

test('a preset orders the subjects, their chapters and the plan alike', async ({ page, server }) => {
  const student = await newStudent(server, { subjects });
  await openSubjects(page, student);
  await expect(rows(page, 'subject')).toContainText(['Costing', 'Law']);
  await audit(page, 'plan-subjects');
  await radio(page, 'Hardest first').click();
  await expect(rows(page, 'subject')).toContainText(['Law', 'Costing']);
  expect(await studyOrder(student)).toEqual(['Contracts', 'Overheads', 'Labour', 'Materials']);
  await button(page, /^Costing/).click();
  await expect(rows(page, 'chapter')).toContainText(['Overheads', 'Labour', 'Materials']);
});

test('subjects and chapters are dragged by mouse, and Syllabus order brings the first order back', async ({
  page,
  server,
}) => {
  const student = await newStudent(server, { subjects });
  const movable = (title) => rows(page, 'movable').filter({ hasText: title });
  await openSubjects(page, student);
  await button(page, 'Reorder subjects').click();
  await drag(page.mouse, movable('Law'), movable('Costing'));
  await expect(movable('Law')).toContainText('1 of 2');
  await button(page, 'Save order').click();
  await expect(rows(page, 'subject')).toContainText(['Law', 'Costing']);
  await expect(radio(page, 'Custom')).toBeChecked();

  await button(page, /^Costing/).click();
  await button(page, 'Reorder').click();
  await drag(page.mouse, movable('Materials'), movable('Overheads'));
  await expect(movable('Materials')).toContainText('3 of 3');
  await audit(page, 'plan-reorder');
  await button(page, 'Save order').click();
  await expect(rows(page, 'chapter')).toContainText(['Labour', 'Overheads', 'Materials']);
  expect(await studyOrder(student)).toEqual(['Contracts', 'Labour', 'Overheads', 'Materials']);

  await button(page, 'Back').click();
  await radio(page, 'Syllabus order').click();
  await expect(rows(page, 'subject')).toContainText(['Costing', 'Law']);
  expect(await studyOrder(student)).toEqual(['Materials', 'Labour', 'Overheads', 'Contracts']);
});

test('a chapter is dragged by touch', async ({ page, server }) => {
  const student = await newStudent(server, { subjects });
  const movable = (title) => rows(page, 'movable').filter({ hasText: title });
  await openChapters(page, student);
  await button(page, 'Reorder').click();
  await drag(await aFinger(page), movable('Overheads'), movable('Materials'));
  await button(page, 'Save order').click();
  await expect(rows(page, 'chapter')).toContainText(['Overheads', 'Materials', 'Labour']);
});

test('a keyboard moves a chapter, and an unsaved order is left only after a question', async ({ page, server }) => {
  const student = await newStudent(server, { subjects });
  await openChapters(page, student);
  await button(page, 'Reorder').click();
  await button(page, 'Move Materials down').press('Enter');
  await expect(shown(page, 'Materials is now 2 of 3')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Materials is now 3 of 3')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(rows(page, 'movable').filter({ hasText: 'Materials' })).toContainText('3 of 3');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(rows(page, 'chapter')).toContainText(['Materials', 'Labour', 'Overheads']);
});

test('600 chapters are drawn a part at a time, and any can be moved to the top', async ({ page, server }) => {
  const chapters = Array.from({ length: 600 }, (_, index) => chapter(`Unit ${index + 1}`, 3, 1));
  const student = await newStudent(server, { subjects: [{ title: 'Costing', chapters }] });
  await openAs(page, student);
  await openTab(page, 'Plan');
  await expect(rows(page, 'planned-day').first()).toBeVisible();
  expect(await rows(page, 'planned-day').count()).toBeLessThan(100);
  await audit(page, 'plan-shortfall');
  await radio(page, 'Subjects').click();
  await button(page, /^Costing/).click();
  await expect(shown(page, '0 of 600 chapters complete').last()).toBeVisible();
  expect(await rows(page, 'chapter').count()).toBeLessThan(300);

  await button(page, 'Reorder').click();
  await radio(page, '561–600').click();
  await expect(rows(page, 'movable')).toHaveCount(40);
  await audit(page, 'plan-reorder-long');
  await button(page, 'Move Unit 561 up').click();
  await expect(radio(page, '521–560')).toBeChecked();
  await button(page, 'Move Unit 561 to the top').click();
  await button(page, 'Save order').click();
  await expect(rows(page, 'chapter').first()).toContainText('Unit 561');
  expect((await studyOrder(student)).slice(0, 2)).toEqual(['Unit 561', 'Unit 1']);
});

test('a chapter is added and edited, and bad input loses nothing', async ({ page, server }) => {
  const student = await newStudent(server, { subjects });
  await openChapters(page, student);
  await audit(page, 'plan-chapters');
  await button(page, 'Add chapter').click();
  await page.getByLabel('Title').fill('  सीमांत   लागत ');
  await page.getByLabel('Hours to study it').fill('61');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter hours from 0.5 to 60')).toBeVisible();
  await audit(page, 'plan-chapter-sheet');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await page.getByLabel('Hours to study it').fill('2,5');
  await button(page, 'Save').click();
  await expect(rows(page, 'chapter').last()).toContainText('सीमांत लागत2 h 30 min');

  await button(page, /^Labour/).click();
  await page.getByLabel('Title').fill('Wages');
  await radio(page, '5').click();
  await page.route('**/api/chapters/*', (route) => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  await expect(shown(page, 'The server cannot be reached. Check')).toBeVisible();
  await button(page, 'Save').click();
  await expect(rows(page, 'chapter').nth(1)).toContainText('Wages2 h · Difficulty 5');
  expect(await studyOrder(student)).toEqual(['Materials', 'Wages', 'Overheads', 'सीमांत लागत', 'Contracts']);
});

test('a chapter marked complete leaves the plan, and comes back when reopened', async ({ page, server }) => {
  const student = await newStudent(server, { subjects });
  await openChapters(page, student);
  const tick = page.getByRole('checkbox', { name: 'Materials is complete' });
  await tick.click();
  await expect(tick).toBeChecked();
  expect(await studyOrder(student)).toEqual(['Labour', 'Overheads', 'Contracts']);
  await expect(tick).toHaveAttribute('aria-busy', 'false');
  await tick.click();
  await expect(tick).not.toBeChecked();
  expect(await studyOrder(student)).toContain('Materials');
});

test('deleting a chapter or a subject asks first, and keeps the points earned', async ({ page, server }) => {
  const student = await newStudent(server, { subjects: subjects.slice(0, 1) });
  const completion = { taskId: (await student.sync()).tasks[0].id, done: true, at: new Date().toISOString() };
  await student.need('POST', '/tasks/completions', { completions: [completion] });
  const { scoreDays, studyDays } = await student.sync();
  await openChapters(page, student);

  await button(page, /^Materials/).click();
  await button(page, 'Delete chapter').click();
  await audit(page, 'plan-delete');
  await button(page, 'Cancel').click();
  expect((await student.sync()).chapters).toHaveLength(3);
  await button(page, 'Delete chapter').click();
  await button(page, 'Delete').click();
  await expect(rows(page, 'chapter')).toHaveText([/Labour/, /Overheads/]);

  await button(page, 'Remove subject').click();
  await loseReply(page, '**/api/subjects/*');
  await button(page, 'Remove').click();
  await expect(shown(page, 'No subjects yet')).toBeVisible();
  await audit(page, 'plan-empty');
  expect(scoreDays).toMatchObject([{ points: 12 }]);
  expect(await student.sync()).toMatchObject({ subjects: [], scoreDays, studyDays });
});

test('papers of two levels and a typed subject are added, and held papers say so', async ({ page, server }) => {
  const student = await newStudent(server);
  const paper = (name) => page.getByRole('checkbox', { name: new RegExp(`^${name}`) });
  await openSubjects(page, student);
  await button(page, 'Add subjects').click();
  await paper('Management Accounting').click();
  await radio(page, 'Final').click();
  await paper('Risk Management').click();
  await typeSubject(page, 'Notes', [['Formulae', 'lots']]);
  await button(page, 'Add 3 subjects').click();
  await expect(shown(page, 'Enter hours from 0.5 to 60')).toBeVisible();
  await page.goBack();
  await button(page, 'Keep editing').click();
  await button(page, 'Add a chapter').click();
  await page.getByLabel('Chapter 2', { exact: true }).fill('Slip');
  await button(page, 'Remove chapter 2').click();
  await button(page, 'Remove').click();
  await page.getByLabel('Hours', { exact: true }).fill('1,5');
  await button(page, 'Add 3 subjects').click();
  await expect(rows(page, 'subject')).toContainText(['Costing', 'Management Accounting', 'Risk Management', 'Notes']);

  await button(page, 'Add subjects').click();
  await expect(shown(page, 'Already in your plan')).toHaveCount(1);
  await expect(paper('Management Accounting')).toHaveCount(0);
  await paper('Group II').last().click();
  await expect(button(page, 'Add 3 subjects')).toBeEnabled();
  await audit(page, 'plan-add');
  await radio(page, 'Final').click();
  await expect(shown(page, 'Remove your elective to take this one')).toHaveCount(2);
});

test('offline, the plan is shown and editing says that it needs a connection', async ({ page, server, context }) => {
  const student = await newStudent(server, { subjects });
  await openAs(page, student);
  await context.setOffline(true);
  await openTab(page, 'Plan');
  await expect(rows(page, 'planned-day').first()).toContainText('Materials');
  await expect(shown(page, 'Making changes needs a connection')).toBeVisible();
  await expect(button(page, 'Regenerate')).toBeDisabled();
  await radio(page, 'Subjects').click();
  await button(page, /^Costing/).click();
  await expect(button(page, 'Add chapter')).toBeDisabled();
  await audit(page, 'plan-offline');

  await button(page, /^Labour/).click();
  await page.getByLabel('Title').fill('Wages');
  await expect(button(page, 'Save')).toBeDisabled();
  await context.setOffline(false);
  await button(page, 'Save').click();
  await expect(rows(page, 'chapter').nth(1)).toContainText('Wages');
});
