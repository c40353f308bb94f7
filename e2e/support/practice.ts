import { expect, type Page } from '@playwright/test';
import { listQuestions } from '../../backend/src/database/repositories/questions.ts';
import type { TestServer } from '../../backend/test/support/server.ts';
import { button, openTab, shown } from './app.ts';

export const options = (page: Page) => page.getByRole('radiogroup', { name: 'Options' }).getByRole('radio');
export const score = (page: Page) => page.getByTestId('score');
export const onQuestion = (page: Page, number: number, total = 5) =>
  expect(shown(page, new RegExp(`^${number}/${total}$`))).toBeVisible();

export async function openSetUp(page: Page, chapter: string | RegExp = /^Marginal costing/) {
  await openTab(page, 'Practice');
  await button(page, chapter).click();
}

/** Starts from the set-up screen. */
export async function start(page: Page, { length = 5, instant = false } = {}) {
  await page.getByRole('radio', { name: new RegExp(`^${length} about`) }).click();
  if (instant) await page.getByRole('switch', { name: 'Show answers as I go' }).click();
  await button(page, 'Start test').click();
}

/** The stored questions of the test on screen, keys and all. */
export async function questionsOnScreen(page: Page, server: TestServer) {
  await page.waitForURL(/practice\/tests\//);
  return listQuestions(server.context.db, page.url().split('/').at(-1) ?? '');
}

export const wrongIndex = ({ correctIndex }: { correctIndex: number }) => (correctIndex + 1) % 4;

/** Answers from question `from` (counted from 0) to the end and finishes. Those before `right` are answered rightly. */
export async function answerAll(page: Page, questions: { correctIndex: number }[], right: number, from = 0) {
  for (const [index, question] of [...questions.entries()].slice(from)) {
    await onQuestion(page, index + 1, questions.length);
    await options(page)
      .nth(index < right ? question.correctIndex : wrongIndex(question))
      .click();
    await button(page, index === questions.length - 1 ? 'Finish' : 'Next').click();
  }
}
