import { newProStudent, newStudent } from '../backend/test/support/student.ts';
import { button, inDays, openAs, openTab, shown } from './support/app.ts';
import { audit } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';

const DAY_MS = 86_400_000;
const tier = (page) => page.getByTestId('tier');
const toggle = (page, name) => page.getByRole('switch', { name });

async function openSettings(page, student) {
  await openAs(page, student);
  await button(page, 'Settings').click();
}

test('name, level, date and hours are saved with a replan, and bad input loses nothing', async ({ page, server }) => {
  const student = await newStudent(server);
  await openSettings(page, student);
  await audit(page, 'settings');
  await page.getByLabel('Display name').fill('A');
  await page.getByRole('radio', { name: /^Final/ }).click();
  await page.getByLabel('Exam date').fill(inDays(3));
  await button(page, 'Half an hour more').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a name of at least 2 characters')).toBeVisible();
  await expect(shown(page, 'Choose a date at least 7 days from today')).toBeVisible();
  await expect(shown(page, 'Nothing was saved')).toBeVisible();
  await audit(page, 'settings-errors');

  await toggle(page, 'Show me on the leaderboard').click();
  await expect(toggle(page, 'Show me on the leaderboard')).not.toBeChecked();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Exam date')).toHaveValue(inDays(3));

  await page.getByLabel('Display name').fill('  आशा  राव ');
  await page.getByLabel('Exam date').fill(inDays(60));
  await button(page, 'Save').click();
  await expect(shown(page, 'Saved, and your plan is updated')).toBeVisible();
  await expect(button(page, 'Save')).toHaveCount(0);
  expect(await student.sync()).toMatchObject({
    user: { displayName: 'आशा राव', level: 'final', examDate: inDays(60), dailyHours: 2.5, showOnBoard: false },
    plan: { reason: 'settings' },
  });
  await button(page, 'Back').click();
  await openTab(page, 'Plan');
  await expect(page.getByTestId('planned-day').first()).toContainText('2 h 30 min');
});

test('what is typed while a save is on its way stays', async ({ page, server }) => {
  const student = await newStudent(server);
  await openSettings(page, student);
  await button(page, 'Half an hour more').click();
  await page.route(
    '**/api/me',
    (route) =>
      page
        .getByLabel('Display name')
        .fill('Meera')
        .then(() => route.continue()),
    { times: 1 },
  );
  await button(page, 'Save').click();
  await expect(shown(page, 'Saved, and your plan is updated')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toHaveCount(0);
  expect((await student.sync()).user).toMatchObject({ displayName: 'Meera', dailyHours: 2.5 });
});

for (const [standing, days] of [
  ['close', 27],
  ['passed', 40],
]) {
  test(`an exam date that is ${standing} blocks no other change`, async ({ page, server }) => {
    const student = await newStudent(server);
    server.clock.advance(days * DAY_MS);
    await page.clock.setSystemTime(server.clock.now());
    await openSettings(page, student);
    await page.getByLabel('Display name').fill('Meera');
    await button(page, 'Half an hour less').click();
    const sent = page.waitForRequest((request) => request.method() === 'PATCH');
    await button(page, 'Save').click();
    expect((await sent).postDataJSON()).toEqual({ displayName: 'Meera', dailyHours: 1.5 });
    await expect(button(page, 'Save')).toHaveCount(0);
    await page.reload();
    await expect(page.getByLabel('Display name')).toHaveValue('Meera');
  });
}

test('the reminder is switched on, timed and switched off, and the web says where it shows', async ({
  page,
  server,
}) => {
  const student = await newStudent(server);
  const savedTime = async () => (await student.sync()).user.reminderTime;
  await openSettings(page, student);
  await expect(shown(page, 'Reminders need the phone app')).toBeVisible();
  await toggle(page, 'Daily reminder').click();
  await expect(page.getByLabel('Reminder time')).toHaveValue('19:00');
  await page.getByLabel('Reminder time').fill('');
  await button(page, 'Save').click();
  await expect(shown(page, 'Choose a time')).toBeVisible();
  await page.getByLabel('Reminder time').fill('06:30');
  await audit(page, 'settings-reminder');
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toHaveCount(0);
  expect(await savedTime()).toBe('06:30');

  await page.getByLabel('Reminder time').fill('07:00');
  await toggle(page, 'Daily reminder').click();
  await expect(page.getByLabel('Reminder time')).toHaveCount(0);
  await expect(button(page, 'Save')).toHaveCount(0);
  expect(await savedTime()).toBeNull();
});

test('offline, settings say that changes need a connection and keep what is typed', async ({
  page,
  server,
  context,
}) => {
  const student = await newStudent(server);
  await openSettings(page, student);
  await context.setOffline(true);
  await expect(shown(page, 'Making changes needs a connection')).toBeVisible();
  await expect(toggle(page, 'Daily reminder')).toBeDisabled();
  await expect(button(page, 'Restore purchase')).toBeDisabled();
  await page.getByLabel('Display name').fill('Meera');
  await expect(button(page, 'Save')).toBeDisabled();
  await audit(page, 'settings-offline');
  await context.setOffline(false);
  await button(page, 'Save').click();
  await expect.poll(async () => (await student.sync()).user.displayName).toBe('Meera');
});

test('Acceptance 11: Restore on a new device makes the tier Pro', async ({ page, server }) => {
  const student = await newStudent(server);
  await openSettings(page, student);
  await expect(tier(page)).toContainText('Free');
  await button(page, 'Restore purchase').click();
  await expect(tier(page)).toContainText('ProUnlimited until');
  expect((await student.sync()).entitlement.tier).toBe('pro');
  await audit(page, 'settings-pro');
});

test('a failed purchase leaves the tier alone and says so, and the next try works', async ({ page, server }) => {
  const student = await newStudent(server);
  await openSettings(page, student);
  await button(page, 'See plans').click();
  await page.getByRole('radio', { name: /^Yearly/ }).click();
  await page.route('**/api/billing/purchase', (route) => route.abort(), { times: 1 });
  await button(page, 'Get Pro').click();
  await expect(shown(page, 'Your tier has not changed')).toBeVisible();
  await audit(page, 'settings-purchase-failed');
  await expect(tier(page)).toContainText('Free');
  expect((await student.sync()).entitlement.tier).toBe('free');

  await button(page, 'Get Pro').click();
  await expect(tier(page)).toContainText('Pro');
  expect(Date.parse((await student.sync()).entitlement.expiresAt)).toBeGreaterThan(Date.now() + 364 * DAY_MS);
});

test('an expired entitlement is free, also when the server cannot be asked', async ({ page, server }) => {
  const student = await newProStudent(server);
  await openSettings(page, student);
  await expect(tier(page)).toContainText('Pro');
  await page.route('**/api/**', (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 366 * DAY_MS);
  await page.reload();
  await expect(tier(page)).toContainText('Free');
});

test.describe('with billing off', () => {
  test.use({ env: { BILLING: 'off' } });

  test('a refused restore leaves the tier alone and says why', async ({ page, server }) => {
    await openSettings(page, await newStudent(server));
    await button(page, 'Restore purchase').click();
    await expect(shown(page, 'Your tier has not changed. Pro is not on sale')).toBeVisible();
    await expect(tier(page)).toContainText('Free');
  });
});

test('O13: a reminder that is switched off and on keeps its time', async ({ page, server }) => {
  const student = await newStudent(server);
  await student.need('PATCH', '/me', { reminderTime: '06:30' });
  await openSettings(page, student);
  await toggle(page, 'Daily reminder').click();
  await expect(page.getByLabel('Reminder time')).toHaveCount(0);
  await toggle(page, 'Daily reminder').click();
  await expect(page.getByLabel('Reminder time')).toHaveValue('06:30');
});
