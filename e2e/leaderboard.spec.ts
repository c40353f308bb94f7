import { addRivals } from '../backend/test/support/rivals.ts';
import { newStudent } from '../backend/test/support/student.ts';
import { button, openAs, shown } from './support/app.ts';
import { audit } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';

const NOON = '2027-03-10T12:00:00.000Z';

test.use({ timezoneId: 'UTC' });
test.beforeEach(async ({ page, server }) => {
  server.clock.set(NOON);
  await page.clock.install({ time: NOON });
});

const row = (page, name: string | RegExp = /^Rank/) => page.getByRole('group', { name });
const choose = (page, name: string) => page.getByRole('radio', { name }).click();

async function openBoard(page, student) {
  await openAs(page, student);
  await button(page, 'Leaderboard').click();
}

test('Acceptance 9: with visibility off, the student is absent from Global after a refresh', async ({
  page,
  server,
}) => {
  await addRivals(server, [{ displayName: 'Ravi', points: 30 }]);
  const student = await newStudent(server);
  await openBoard(page, student);
  await expect(row(page, 'Rank 2, Asha (you), 0 points')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  const visibility = page.getByRole('switch', { name: 'Show me on the leaderboard' });
  await visibility.click();
  await expect.poll(async () => (await student.need('GET', '/me')).user.showOnBoard).toBe(false);
  await button(page, 'Back').click();
  await button(page, 'Leaderboard').click();
  await button(page, 'Refresh').click();
  await expect(shown(page, 'You are hidden from the leaderboard')).toBeVisible();
  await expect(row(page)).toHaveText([/Ravi/]);
  await audit(page, 'leaderboard-hidden');
});

test('Global and My level show the top 100, with the own row pinned under them', async ({ page, server }) => {
  const names = ['Venkatanarasimha Rajuvaripetaa', 'प्रिया शर्मा', '<b>Dev</b> {{count}}', 'W'.repeat(30)];
  const rivals = Array.from({ length: 120 }, (_, index) => ({
    displayName: names[index] ?? `Student ${index + 1}`,
    level: index % 40 === 1 ? 'intermediate' : 'final',
    scores: [[0, 2400 - 19 * (index === 2 ? 1 : index), Math.max(0, 41 - 5 * index)]],
  }));
  await addRivals(server, rivals);
  await openBoard(page, await newStudent(server));
  await expect(row(page, 'Rank 2, प्रिया शर्मा, 2381 points, 36-day streak')).toBeVisible();
  await expect(row(page, 'Rank 2, <b>Dev</b> {{count}}, 2381 points')).toBeVisible();
  await expect(row(page, 'Rank 121, Asha (you)')).toBeInViewport();
  await audit(page, 'leaderboard');
  await expect(async () => {
    await row(page, /Student/)
      .last()
      .scrollIntoViewIfNeeded();
    await expect(row(page, 'Rank 100,')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(row(page, 'Rank 101,')).toHaveCount(0);
});

test('offline, each board is its last copy with its time, or says that there is none', async ({ page, server }) => {
  await page.clock.setFixedTime(NOON);
  await addRivals(server, [{ points: 50, level: 'final' }, { points: 20 }]);
  await openBoard(page, await newStudent(server));
  await expect(row(page)).toHaveCount(3);
  await page.clock.setFixedTime('2027-03-10T15:00:00Z');
  await page.context().setOffline(true);
  await expect(shown(page, /You are offline.*10 Mar, 12:00\spm/)).toBeVisible();
  await expect(row(page)).toHaveCount(3);
  await audit(page, 'leaderboard-offline');

  await choose(page, 'My level');
  await expect(shown(page, 'Could not load this')).toBeVisible();
  await audit(page, 'leaderboard-no-copy');
  await page.context().setOffline(false);
  await expect(row(page)).toHaveText([/1Rival 2/, /2Asha/]);
  await expect(shown(page, /Updated 10 Mar, 3:00\spm/)).toBeVisible();

  await addRivals(server, [{ displayName: 'Newcomer', points: 99 }]);
  await button(page, 'Refresh').click();
  await expect(row(page, 'Rank 1, Newcomer')).toBeVisible();
});
