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

/** A finger that moves as `page.mouse` does. Playwright's own can only tap. */
export async function aFinger(page: Page) {
  const browser = await page.context().newCDPSession(page);
  let at = { x: 0, y: 0 };
  let touching = false;
  const send = (type) => browser.send('Input.dispatchTouchEvent', { type, touchPoints: touching ? [at] : [] });
  return {
    async move(x: number, y: number) {
      at = { x, y };
      if (touching) await send('touchMove');
    },
    async down() {
      touching = true;
      await send('touchStart');
    },
    async up() {
      touching = false;
      await send('touchEnd');
    },
  };
}

const DRAG_STEPS = 12;

const isPlaced = (element: Element) =>
  [element.parentElement, element.parentElement.parentElement, element.parentElement.parentElement.parentElement].some(
    (holder) => getComputedStyle(holder).position === 'absolute',
  );

/** Pulls a row by its handle, with one press and no pause, and lets go over another row. */
export async function drag(pointer, row: Locator, onto: Locator) {
  // The list takes presses once it has measured its rows, a tenth of a second after it appears.
  await expect.poll(() => row.evaluate(isPlaced)).toBe(true);
  await row.getByTestId('handle').hover({ trial: true });
  const [from, to] = [await row.boundingBox(), await onto.boundingBox()];
  const [x, y] = [from.x + 22, from.y + from.height / 2];
  await pointer.move(x, y);
  await pointer.down();
  await pointer.move(x + 8, y);
  await expect.poll(async () => (await row.boundingBox()).width).toBeGreaterThan(from.width * 1.02);
  for (let step = 1; step <= DRAG_STEPS; step += 1) await pointer.move(x, y + ((to.y - from.y) * step) / DRAG_STEPS);
  await expect.poll(async () => Math.abs((await onto.boundingBox()).y - to.y)).toBeGreaterThan(from.height / 2);
  await pointer.up();
}
