import { addDays } from '@cma/core/calendar/day.ts';
import type { Locator, Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: typeof name === 'string' });

/** Screens under the top one stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const inDays = (days: number) => addDays(new Date().toISOString().slice(0, 10), days);

export async function signInAs(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await button(page, 'Continue with email').click();
}

/** Opens the app as a student made through the API. */
export async function openAs(page: Page, { email }: { email: string }) {
  await page.goto('/');
  await signInAs(page, email);
  await page.getByRole('tab', { name: 'Practice' }).waitFor();
}

export async function passProfileStep(page: Page, level = 'Intermediate', name = 'Asha') {
  await page.getByRole('radio', { name: level }).click();
  await page.getByLabel('Display name').fill(name);
  await button(page, 'Continue').click();
}

export async function typeSubject(page: Page, title: string, chapters: [title: string, hours: string][]) {
  await button(page, 'Add a subject').click();
  await page.getByLabel('Subject 1', { exact: true }).fill(title);
  for (const [index, [chapter, hours]] of chapters.entries()) {
    if (index > 0) await button(page, 'Add a chapter').click();
    await page.getByLabel(`Chapter ${index + 1}`, { exact: true }).fill(chapter);
    await page.getByLabel('Hours', { exact: true }).nth(index).fill(hours);
  }
}

/** The next such call reaches the server, and its reply does not come back. */
export const loseReply = (page: Page, url: string) =>
  page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });
