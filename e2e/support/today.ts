import type { Page } from '@playwright/test';
import type { TestServer } from '../../backend/test/support/server.ts';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

export const boxes = (page: Page, list: 'planned' | 'missed' = 'planned') =>
  page.getByTestId(list).getByRole('checkbox');

export const openTask = (page: Page, name: RegExp) => page.getByTestId('planned').getByRole('button', { name }).click();

/** Stands the server's clock and the device's at one instant. Gives the way to move both on. */
export async function setClocks(page: Page, server: TestServer, instant = '2027-03-10T12:00:00Z') {
  server.clock.set(instant);
  await page.clock.setFixedTime(instant);
  return (ms: number) => {
    server.clock.advance(ms);
    return page.clock.setFixedTime(server.clock.now());
  };
}
