import { button, inDays, openTab, passProfileStep, shown, signInAs, typeSubject } from './support/app.ts';
import { audit } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';
import { answerAll, openSetUp, questionsOnScreen, score, start, wrongIndex } from './support/practice.ts';

test('from Welcome to a scored result on built-in questions', async ({ page, server }) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).waitFor();
  await audit(page, 'welcome');
  await signInAs(page, ' Asha@Example.com ');

  await button(page, 'Continue').click();
  await expect(shown(page, 'Choose your exam level')).toBeVisible();
  await expect(shown(page, 'Enter a name of at least 2 characters')).toBeVisible();
  await audit(page, 'onboarding-profile');
  await passProfileStep(page);

  await page.getByRole('checkbox', { name: /^Group II/ }).waitFor();
  await button(page, 'Continue').click();
  await expect(shown(page, 'Tick a paper or add a subject')).toBeVisible();
  await page.getByRole('checkbox', { name: /^Group II/ }).click();
  await audit(page, 'onboarding-subjects');
  await button(page, 'Continue').click();

  await page.getByLabel('Exam date').fill(inDays(6));
  await button(page, 'Build plan').click();
  await expect(shown(page, 'Choose a date at least 7 days from today')).toBeVisible();
  await page.getByLabel('Exam date').fill(inDays(160));
  await audit(page, 'onboarding-schedule');
  await button(page, 'Build plan').click();

  await openTab(page, 'Practice');
  await expect(shown(page, '10 chapters')).toBeVisible();
  await audit(page, 'practice-subjects');
  await button(page, /^Management Accounting/).click();
  await button(page, /^Transfer Pricing/).scrollIntoViewIfNeeded();
  await audit(page, 'practice-chapters');
  await expect(shown(page, 'Needs the AI model')).toHaveCount(0);
  await button(page, /^Marginal Costing/).click();
  await page.getByRole('radio', { name: 'Calculations' }).click();
  await button(page, 'Start test').waitFor();
  await audit(page, 'set-up');
  await start(page);

  const questions = await questionsOnScreen(page, server);
  await audit(page, 'question');
  await answerAll(page, questions, 3);
  await expect(score(page)).toHaveText('3/5');
  await expect(shown(page, '+6')).toBeVisible();
  await expect(shown(page, 'Built-in questions')).toBeVisible();
  await expect(shown(page, 'Arithmetic checked')).toHaveCount(5);
  await audit(page, 'result');

  for (const [index, question] of questions.entries()) {
    const reviewed = page.getByTestId('reviewed').nth(index);
    await expect(reviewed).toContainText(question.explanation.split('\n').at(-1));
    if (index >= 3) await expect(reviewed).toContainText(question.optionNotes[wrongIndex(question)]);
  }
  await shown(page, 'Arithmetic checked').last().scrollIntoViewIfNeeded();
  await audit(page, 'result-mistake');
});

test.describe('with the stand-in model', () => {
  test.use({ withModel: true });

  test('from Welcome to a scored result on typed subjects', async ({ page, server, model }) => {
    await page.goto('/');
    await signInAs(page, 'ravi@example.com');
    await passProfileStep(page, 'Final', 'रवि');
    await typeSubject(page, '  लागत   लेखांकन ', [
      ['Overheads', '2,5'],
      ['Leases', 'many'],
    ]);
    await button(page, 'Continue').click();
    await expect(shown(page, 'Enter hours from 0.5 to 60')).toBeVisible();
    await audit(page, 'onboarding-typed');
    await page.getByLabel('Hours', { exact: true }).last().fill(' 3 ');
    await button(page, 'Continue').click();
    await page.getByLabel('Exam date').fill(inDays(30));
    await button(page, 'Build plan').click();

    await openSetUp(page, /^Overheads/);
    await button(page, 'Start test').waitFor();
    await audit(page, 'set-up-model');
    model.play();
    await start(page);
    await answerAll(page, await questionsOnScreen(page, server), 5);
    await expect(score(page)).toHaveText('5/5');
    await expect(shown(page, 'Written by the AI model')).toBeVisible();
    expect(model.calls).toBe(1);
    expect(JSON.stringify(model.lastRequest)).toContain('लागत लेखांकन');
  });
});
