import { expect, type Locator, type Page } from '@playwright/test';
import type { TestStudent } from '../../backend/test/support/student.ts';
import { button, openAs, openTab } from './app.ts';

export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const rows = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

export async function openSubjects(page: Page, student: TestStudent) {
  await openAs(page, student);
  await openTab(page, 'Plan');
  await radio(page, 'Subjects').click();
}

export async function openChapters(page: Page, student: TestStudent) {
  await openSubjects(page, student);
  await button(page, /^Costing/).click();
}

/** The chapters in the order in which the server has planned to study them. */
export async function studyOrder(student: TestStudent) {
  const { tasks } = await student.sync();
  const pending = tasks.filter(({ type, status }) => type === 'study' && status === 'pending');
  return [...new Set(pending.map(({ chapterTitle }) => chapterTitle))];
}

/** Holds a row's handle with the mouse until the row lifts, and lets go over another row. */
export async function drag(page: Page, row: Locator, onto: Locator) {
  await row.getByTestId('handle').hover();
  const [from, to] = [await row.boundingBox(), await onto.boundingBox()];
  await page.mouse.down();
  await expect.poll(async () => (await row.boundingBox()).width).toBeGreaterThan(from.width * 1.02);
  await page.mouse.move(from.x + 22, to.y + to.height / 2, { steps: 12 });
  await expect.poll(async () => Math.abs((await onto.boundingBox()).y - to.y)).toBeGreaterThan(from.height / 2);
  await page.mouse.up();
}
