import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { newStudent } from '../backend/test/support/student.ts';
import { button, openAs, openTab, shown } from './support/app.ts';
import { audit } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';
import { answerAll, openSetUp, questionsOnScreen, start } from './support/practice.ts';

const field = (page: Page) => page.getByRole('textbox', { name: 'Message' });
const answers = (page: Page) => page.getByTestId('answer');

async function openChat(page: Page, student: { email: string }) {
  await openAs(page, student);
  await openTab(page, 'Assistant');
  await button(page, 'New conversation').click();
}

async function ask(page: Page, text: string) {
  await field(page).fill(text);
  await button(page, 'Send').click();
}

test('with no model the notes answer under a notice, and a thread is listed, reopened and deleted', async ({
  page,
  server,
}) => {
  const student = await newStudent(server);
  await openAs(page, student);
  await openTab(page, 'Assistant');
  await expect(shown(page, 'No AI model is connected')).toBeVisible();
  await audit(page, 'assistant-empty');
  await button(page, 'New conversation').click();
  await audit(page, 'chat-empty');
  await button(page, 'Add a subject').click();
  await page.getByRole('radio', { name: 'Costing' }).click();
  await page.getByRole('radio', { name: 'Summary' }).click();
  await ask(page, 'Overheads');
  await expect(answers(page)).toContainText(/From the built-in notes on .*Key points/s);
  await expect(shown(page, 'No AI model is connected')).toBeVisible();
  await page.reload();
  await expect(answers(page)).toHaveCount(1);
  await expect(page.getByRole('radio', { name: 'Summary' })).toBeChecked();

  await button(page, 'Back').click();
  await openTab(page, 'Assistant');
  await expect(button(page, /^Overheads Costing/)).toBeVisible();
  await audit(page, 'assistant-threads');
  await button(page, 'Delete “Overheads”').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Ask anything about your exam')).toBeVisible();
  expect((await student.need('GET', '/assistant/threads')).threads).toEqual([]);
});

test('offline the field is disabled, and typed text outlasts that, a reload and the length limit', async ({
  page,
  server,
  context,
}) => {
  await openChat(page, await newStudent(server));
  await field(page).fill('x'.repeat(2001));
  await expect(shown(page, 'Use at most 2000 characters')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await field(page).fill('Half a thought');
  await context.setOffline(true);
  await expect(shown(page, 'Connect to ask the assistant')).toBeVisible();
  await expect(field(page)).not.toBeEditable();
  await audit(page, 'chat-offline');
  await context.setOffline(false);
  await page.goto('/assistant');
  await button(page, /^Half a thought Not sent yet/).click();
  await expect(field(page)).toHaveValue('Half a thought');
});

test.describe('with a model', () => {
  test.use({ withModel: true });

  test('Acceptance 7: an 11th message opens the subscription sheet, and nothing is sent', async ({
    page,
    server,
    model,
  }) => {
    server.clock.set(new Date().toISOString());
    const student = await newStudent(server);
    for (let sent = 0; sent < 10; sent += 1) {
      await student.need('POST', '/assistant/messages', { id: randomUUID(), mode: 'explain', text: `Topic ${sent}` });
    }
    await openChat(page, student);
    model.play();
    await ask(page, 'One more');
    await expect(shown(page, "You have used today's free assistant messages")).toBeVisible();
    expect(model.calls).toBe(0);
    expect((await student.need('GET', '/assistant/threads')).threads).toHaveLength(10);
    await expect(page.getByTestId('message')).toHaveCount(0);

    await button(page, 'Get Pro').click();
    await expect(field(page)).toHaveValue('One more');
    await button(page, 'Send').click();
    await expect(answers(page)).toContainText('One more');
  });

  test('C1, C2, C3: a message and its answer read as written', async ({ page, server, model }) => {
    const row = (cell: (year: number) => string) => `|${[1, 2, 3, 4, 5, 6].map(cell).join('|')}|`;
    const reply = [
      '<think>Private musing</think>## Break-even',
      '**Section 80(c)** gives 500*12*3, or $40 and $25.',
      String.raw`\(BEP = \frac{FC}{CM}\)`,
      '- Steps\n  1. Find contribution\n  2. Divide\n- ![chart](chart.png)',
      [row((year) => `Year ${year}`), row(() => '--:'), row((year) => `₹${year},00,000`)].join('\n'),
    ].join('\n\n');
    await openChat(page, await newStudent(server));
    model.play({ reply });
    const question = 'Why reject a project when NPV < 0?';
    await ask(page, question);
    await expect(page.getByTestId('table')).toBeVisible();
    expect(model.lastRequest?.messages.at(-1)?.content).toBe(question);
    await expect(page.getByTestId('message')).toHaveText(question);
    await expect(answers(page)).toContainText(
      'Break-evenSection 80(c) gives 500*12*3, or $40 and $25.BEP = (FC) ÷ (CM)-Steps1.Find contribution2.Divide-![chart](chart.png)',
    );
    await expect(answers(page)).not.toContainText('musing');
    await audit(page, 'chat-answer');
    await page.getByText('₹6,00,000').scrollIntoViewIfNeeded();
    expect(await page.getByTestId('table').evaluate((table) => table.scrollLeft)).toBeGreaterThan(0);

    // About what a small phone has left above its keyboard.
    await page.setViewportSize({ width: 360, height: 340 });
    await field(page).fill('A long follow-up. '.repeat(30));
    await expect(button(page, 'Send')).toBeInViewport({ ratio: 1 });
    await audit(page, 'chat-keyboard');
  });

  test('a message waits, fails, stays failed after a reload, and is retried', async ({ page, server, model }) => {
    await openChat(page, await newStudent(server));
    let release = () => {};
    const held = new Promise<void>((resolve) => (release = resolve));
    await page.route('**/assistant/messages', (route) => held.then(() => route.continue()));
    model.play('dropping', { reply: 'Cost that does not vary with output.' });
    await ask(page, 'What is fixed cost?');
    await expect(shown(page, 'Thinking…')).toBeVisible();
    await audit(page, 'chat-waiting');
    release();
    await expect(shown(page, 'The assistant could not answer')).toBeVisible();
    await page.reload();
    await expect(button(page, 'Retry')).toBeVisible();
    await audit(page, 'chat-failed');
    await button(page, 'Retry').click();
    await expect(answers(page)).toHaveText('Cost that does not vary with output.');
    await expect(page.getByTestId('message')).toHaveCount(1);
  });

  test('an answer shows as it is written. Cut off, it is marked failed and the notes are on offer', async ({
    page,
    server,
    model,
  }) => {
    await openChat(page, await newStudent(server));
    model.play({ reply: 'Sales less break-even sales. '.repeat(20), overMs: 6000, finishReason: 'length' });
    await ask(page, 'margin of safety');
    await expect(page.getByTestId('answer-so-far')).toContainText('Sales less');
    await expect(shown(page, 'The assistant could not answer')).toBeVisible();
    await expect(page.getByTestId('answer-so-far')).toHaveCount(0);
    await button(page, 'Use the notes').click();
    await expect(answers(page)).toContainText('From the built-in notes');
  });

  test('A12: a tag is saved at once, and a thread deleted elsewhere leaves the screen', async ({ page, server }) => {
    const student = await newStudent(server);
    await openChat(page, student);
    await ask(page, 'What is cost?');
    await expect(answers(page)).toHaveCount(1);
    await button(page, 'Add a subject').click();
    await page.getByRole('radio', { name: 'Costing' }).click();
    const thread = async () => (await student.need('GET', '/assistant/threads')).threads[0];
    await expect.poll(thread).toMatchObject({ subjectId: student.chapters[0].subjectId });
    await student.need('DELETE', `/assistant/threads/${(await thread()).id}`);
    await page.reload();
    await field(page).waitFor();
    await expect(answers(page)).toHaveCount(0);
  });

  test('"Ask assistant about this" prefills a message, and the model gets the whole question', async ({
    page,
    server,
    model,
  }) => {
    await openAs(page, await newStudent(server));
    await openSetUp(page);
    await start(page);
    const questions = await questionsOnScreen(page, server);
    await answerAll(page, questions, 0);
    await button(page, 'Ask assistant about this').nth(1).click();
    await expect(field(page)).toHaveValue(/^I chose “/);
    await audit(page, 'chat-prefilled');
    await button(page, 'Send').click();
    await expect(answers(page)).toHaveCount(1);
    expect(model.lastRequest?.messages[0]?.content).toContain(JSON.stringify(questions[1]?.explanation));
  });
});
