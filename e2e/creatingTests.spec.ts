import { newStudent } from '../backend/test/support/student.ts';
import { button, openAs, shown } from './support/app.ts';
import { audit } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';
import { answerAll, onQuestion, openSetUp, options, questionsOnScreen, score, start } from './support/practice.ts';

const attemptsOf = async (student) => (await student.need('GET', '/practice/attempts')).attempts;

test('Q1: set-up says that the free test is used, and Get Pro then starts the test', async ({ page, server }) => {
  const student = await newStudent(server);
  await student.finish((await student.openTest()).id);
  await openAs(page, student);
  await openSetUp(page);
  await expect(shown(page, "You have used today's free test")).toBeVisible();
  await start(page);
  await expect(shown(page, 'It charges nothing')).toBeVisible();
  await audit(page, 'subscription');
  expect(await attemptsOf(student)).toHaveLength(1);
  await button(page, 'Get Pro').click();
  await onQuestion(page, 1);
});

test('Q3: a test that is open on another device is offered before Pro is', async ({ page, server }) => {
  const student = await newStudent(server);
  const { questions } = await student.openTest();
  await openAs(page, student);
  await openSetUp(page);
  await start(page);
  await button(page, 'Start a new one with Pro').waitFor();
  await audit(page, 'set-up-test-waiting');
  await button(page, 'Continue that test').click();
  await expect(page.getByTestId('stem')).toHaveText(questions[0].stem);
});

test('a typed chapter gets no questions until the student names its topic, which is remembered', async ({
  page,
  server,
}) => {
  await openAs(page, await newStudent(server));
  await openSetUp(page, /^Class notes/);
  await expect(button(page, 'Start test')).toHaveCount(0);
  await button(page, 'Choose a topic').click();
  await audit(page, 'topic-picker');
  await page.getByRole('radio', { name: 'Foundation' }).click();
  await page.getByLabel('Search topics').fill('deprec');
  await page.getByRole('radio', { name: 'Depreciation' }).click();
  await expect(shown(page, 'Topic: Depreciation')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Topic: Depreciation')).toBeVisible();
  await audit(page, 'set-up-topic');
});

test('offline, the set-up says that a test needs a connection', async ({ page, server, context }) => {
  await openAs(page, await newStudent(server));
  await openSetUp(page);
  await button(page, 'Start test').waitFor();
  await context.setOffline(true);
  await expect(shown(page, 'Connect to create a test')).toBeVisible();
  await expect(button(page, 'Start test')).toBeDisabled();
  await audit(page, 'set-up-offline');
});

test.describe('with the stand-in model', () => {
  test.use({ withModel: true });

  async function setUp(page, server) {
    const student = await newStudent(server);
    await openAs(page, student);
    await openSetUp(page);
    return student;
  }

  test('Acceptance 8: malformed questions twice show the error and save no attempt', async ({
    page,
    server,
    model,
  }) => {
    const student = await setUp(page, server);
    model.play('malformed', 'malformed');
    await start(page);
    await expect(shown(page, 'Could not create questions')).toBeVisible();
    await audit(page, 'creating-failed');
    expect(model.calls).toBe(2);
    expect(await attemptsOf(student)).toEqual([]);

    await button(page, 'Use built-in questions').click();
    await onQuestion(page, 1);
    expect(await attemptsOf(student)).toMatchObject([{ source: 'builtIn' }]);
  });

  test('shows how many questions are ready, and cancelling stops the model at no cost', async ({
    page,
    server,
    model,
  }) => {
    const student = await setUp(page, server);
    model.play('stalling');
    await start(page, { length: 20 });
    await expect(shown(page, /^[1-9]\d? of 20 ready$/)).toBeVisible();
    await audit(page, 'creating');
    await button(page, 'Cancel').click();
    await expect.poll(() => model.openReplies).toBe(0);
    expect(await attemptsOf(student)).toEqual([]);
    await start(page);
    await onQuestion(page, 1);
  });

  test('Q5: the wait names its chapter, and a failure that comes after leaving is shown', async ({
    page,
    server,
    model,
  }) => {
    await setUp(page, server);
    model.play('stalling', 'malformed');
    await start(page, { length: 20 });
    await expect(shown(page, /^[1-9]\d? of 20 ready$/)).toBeVisible();
    await button(page, 'Back').click();
    await button(page, /^Class notes/).click();
    await expect(shown(page, 'Writing questions on “Marginal costing”')).toBeVisible();
    await button(page, 'Back').click();
    await model.close();
    await expect(shown(page, 'Your test on “Marginal costing” could not be created')).toBeVisible();
    await button(page, 'See why').click();
    await expect(shown(page, 'Could not create questions')).toBeVisible();
  });

  test('P4: a lost reply is asked for again, and gives one attempt and one model call', async ({
    page,
    server,
    model,
  }) => {
    const student = await setUp(page, server);
    model.play();
    await page.route('**/api/practice/attempts', async (route) => {
      if (route.request().method() !== 'POST') return route.continue();
      await route.fetch();
      await route.abort();
      await page.unroute('**/api/practice/attempts');
    });
    await start(page);
    await onQuestion(page, 1);
    expect(model.calls).toBe(1);
    expect(await attemptsOf(student)).toHaveLength(1);
  });

  test('a long stem, long options and markup are shown whole, as plain text', async ({ page, server, model }) => {
    const markup = 'Under 80(c), is <b>NPV</b> < 0 for 500*12*3 and _X_ at {{rate}} or $t(back)?';
    const questions = [1, 2, 3, 4, 5].map((number) => ({
      stem: `Case ${number}. ${'A contractor holds materials at the site and has work that is not yet certified. '.repeat(9)}${markup}`,
      options: ['Defer', 'Accrue', 'Reverse', 'Disclose'].map(
        (verb) =>
          `${verb} ${'the whole of the notional profit until the architect certifies the work, '.repeat(4)}${'x'.repeat(60)} {{mark}}`,
      ),
      correctIndex: 0,
      explanation: `Prudence decides it. ${markup}`,
    }));
    await setUp(page, server);
    model.play({ reply: JSON.stringify({ questions }) });
    await start(page);
    const stored = await questionsOnScreen(page, server);
    await expect(page.getByTestId('stem')).toHaveText(stored[0].stem);
    await expect(options(page).first()).toHaveAccessibleName(`A. ${stored[0].options[0]}`);
    await audit(page, 'question-long-stem');
    await options(page).nth(2).click();
    await audit(page, 'question-long-options');
    await answerAll(page, stored, 5);
    await expect(score(page)).toHaveText('5/5');
    await expect(shown(page, 'Arithmetic checked')).toHaveCount(0);
  });
});
