import { clientFor, newStudent, signIn } from '../backend/test/support/student.ts';
import { button, loseReply, openAs, openTab, shown, signInAs } from './support/app.ts';
import { audit } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';

const DAY_MS = 86_400_000;
const named = (displayName, chapter) => ({
  displayName,
  subjects: [{ title: 'Costing', chapters: [{ title: chapter, estHours: 6 }] }],
});
const storedKeys = (page) => page.evaluate(() => Object.keys(localStorage));
const firstTick = (page) => page.getByRole('checkbox').first();
const doneCount = async (student) =>
  (await student.need('GET', '/sync')).tasks.filter(({ status }) => status === 'done').length;

async function signOut(page) {
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
}

test('Acceptance 12: after deletion, sign-in leads to fresh onboarding and the name has left the leaderboard', async ({
  page,
  server,
}) => {
  const [leaving, staying] = [await newStudent(server, { displayName: 'Meera' }), await newStudent(server)];
  const names = async () =>
    (await staying.need('GET', '/leaderboard?scope=global')).rows.map(({ displayName }) => displayName);
  await openAs(page, leaving);
  await firstTick(page).click();
  await expect.poll(names).toContain('Meera');

  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await page.getByLabel('Type DELETE to confirm').fill('delete it');
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await audit(page, 'delete-account');
  await button(page, 'Delete for good').click();

  await expect(shown(page, 'Your account is deleted')).toBeVisible();
  expect(await storedKeys(page)).toEqual([]);
  expect(await names()).not.toContain('Meera');
  expect((await leaving.ask('GET', '/me')).status).toBe(401);
  await signInAs(page, leaving.email);
  await expect(shown(page, 'Which exam are you taking?')).toBeVisible();
  await expect(page.getByLabel('Display name')).toHaveValue('');
});

test('signing out revokes the token and clears the device', async ({ page, server }) => {
  await openAs(page, await newStudent(server));
  const { token } = JSON.parse(await page.evaluate(() => localStorage.getItem('cma.v1.credentials')));
  await signOut(page);
  await button(page, 'Continue with email').waitFor();
  expect(await storedKeys(page)).toEqual([]);
  expect((await page.request.get('/api/me', { headers: { authorization: `Bearer ${token}` } })).status()).toBe(401);
});

test('signing out warns of unsent work, which is sent when its owner returns', async ({ page, server, context }) => {
  const student = await newStudent(server);
  await openAs(page, student);
  await context.setOffline(true);
  await firstTick(page).click();
  await signOut(page);
  await expect(shown(page, '1 change or message has not reached the server')).toBeVisible();
  await audit(page, 'sign-out-unsent');
  await button(page, 'Sign out anyway').click();
  await button(page, 'Continue with email').waitFor();
  await context.setOffline(false);
  await signInAs(page, student.email);
  await expect.poll(() => doneCount(student)).toBe(1);
});

test('O8, O10: a deletion whose reply is lost is found out, and a second device erases its copy and says why', async ({
  page,
  server,
  browser,
}) => {
  const student = await newStudent(server);
  const second = await browser.newPage({ baseURL: server.url });
  for (const device of [page, second]) await openAs(device, student);
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await loseReply(page, '**/api/me');
  await button(page, 'Delete for good').click();
  await expect(shown(page, 'Your account is deleted')).toBeVisible();
  await second.reload();
  await expect(shown(second, 'Your account is deleted')).toBeVisible();
  expect([await storedKeys(page), await storedKeys(second)]).toEqual([[], []]);
  await second.close();
});

test('O9: an unsent message is asked about, and a token signed out offline is revoked on reconnecting', async ({
  page,
  server,
  context,
}) => {
  await openAs(page, await newStudent(server));
  const { token } = JSON.parse(await page.evaluate(() => localStorage.getItem('cma.v1.credentials')));
  await openTab(page, 'Assistant');
  await button(page, 'New conversation').click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Half a thought');
  await button(page, 'Back').click();
  await context.setOffline(true);
  await signOut(page);
  await button(page, 'Sign out anyway').click();
  await button(page, 'Continue with email').waitFor();
  await context.setOffline(false);
  await expect.poll(async () => (await clientFor(server, token).ask('GET', '/me')).status).toBe(401);
});

test('O10: hiding and Get Pro show what happened though their replies are lost', async ({ page, server }) => {
  await openAs(page, await newStudent(server));
  await button(page, 'Settings').click();
  await loseReply(page, '**/api/me');
  await page.getByRole('switch', { name: /leaderboard/ }).click();
  await expect(page.getByRole('switch', { name: /leaderboard/ })).not.toBeChecked();
  await button(page, 'See plans').click();
  await loseReply(page, '**/api/billing/purchase');
  await button(page, 'Get Pro').click();
  await expect(page.getByTestId('tier')).toContainText('Unlimited');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('S4: a reply for one account that arrives after another has signed in is never shown', async ({
  page,
  server,
}) => {
  const [first, second] = [
    await newStudent(server, named('Asha', 'Leases')),
    await newStudent(server, named('Ravi', 'Bonds')),
  ];
  await openAs(page, first);
  let hold;
  const held = new Promise((resolve) => (hold = resolve));
  await page.route('**/api/sync*', async (route) => hold({ route, response: await route.fetch() }), { times: 1 });
  await page.reload();
  const { route, response } = await held;

  await signOut(page);
  await signInAs(page, second.email);
  await openTab(page, 'Today');
  await expect(shown(page, 'Bonds').first()).toBeVisible();
  const arrived = page.waitForEvent('requestfinished', (request) => request === route.request());
  await route.fulfill({ response });
  await arrived;
  await openTab(page, 'Practice');
  await expect(button(page, /^Bonds/)).toBeVisible();
  await expect(page.getByText('Leases')).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Leases');
});

test('S5: ticks queued when a token expires are not sent as the next account, and go once for their owner', async ({
  page,
  server,
  context,
}) => {
  const [owner, next] = [
    await newStudent(server, named('Asha', 'Leases')),
    await newStudent(server, named('Ravi', 'Bonds')),
  ];
  await openAs(page, owner);
  await context.setOffline(true);
  await firstTick(page).click();
  // O11: a deletion that failed and was called off must not erase them.
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete for good').click();
  await expect(page.getByRole('dialog')).toContainText('cannot be reached');
  await button(page, 'Cancel').click();
  const expired = new Date(Date.now() - DAY_MS).toISOString();
  await server.context.db.updateTable('tokens').set({ expiresAt: expired }).where('accountId', '=', owner.id).execute();
  await context.setOffline(false);
  await expect(shown(page, 'You were signed out')).toBeVisible();

  const sent = [];
  page.on('request', (request) => request.url().endsWith('/tasks/completions') && sent.push(request));
  await signInAs(page, next.email);
  await expect(shown(page, 'Bonds').first()).toBeVisible();
  await signOut(page);
  await button(page, 'Continue with email').waitFor();
  expect(sent).toEqual([]);

  await signInAs(page, owner.email);
  await expect(firstTick(page)).toBeChecked();
  const again = await signIn(server, owner.email);
  await expect.poll(() => doneCount(again)).toBe(1);
  expect(sent).toHaveLength(1);
});
