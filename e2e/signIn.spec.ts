import { startMailServer, startProvider, startSentryMock } from '../backend/test/support/services.ts';
import { newStudent } from '../backend/test/support/student.ts';
import { button, openAs, shown, signInAs } from './support/app.ts';
import { audit } from './support/audit.ts';
import { expect, test } from './support/fixtures.ts';

/** A test whose server is set up for one outside service, given as `service`. */
const testWith = (start, more = {}) =>
  test.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async service({}, provide) {
      const service = await start();
      await provide(service);
      await service.close();
    },
    env: ({ service }, provide) => provide({ ...service.env, ...more }),
  });

testWith(startMailServer)('signs in with an emailed code', async ({ page, service }) => {
  await page.goto('/');
  await signInAs(page, 'asha@example.com');
  await expect(shown(page, 'We sent it to asha@example.com')).toBeVisible();
  const { code } = service.mails[0];
  // O5: a restart returns to the code field, and a failed resend hides no later error.
  await page.reload();
  await page.route('**/api/auth/email', (route) => route.abort());
  await button(page, 'Send a new code').click();
  await expect(shown(page, 'cannot be reached')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '000001' : '000000');
  await button(page, 'Sign in').click();
  await expect(shown(page, 'That code is not right')).toBeVisible();
  await audit(page, 'sign-in-code');
  await page.getByLabel('Six-digit code').fill(code);
  await button(page, 'Sign in').click();
  await expect(shown(page, 'Which exam are you taking?')).toBeVisible();
});

testWith(startProvider, { PUBLIC_URL: 'http://127.0.0.1' })(
  'signs in through a provider, with no token in any URL',
  async ({ page, server, service }) => {
    // The server's port is known only once it runs.
    server.context.settings.oidc.publicUrl = server.url;
    const urls = [];
    page.on('request', (request) => urls.push(request.url()));
    await page.goto('/');
    service.claims.email_verified = false;
    await button(page, 'Continue with Campus ID').click();
    await expect(shown(page, 'has not verified your email')).toBeVisible();
    await audit(page, 'sign-in-social');

    service.claims.email_verified = true;
    await button(page, 'Continue with Campus ID').click();
    await expect(shown(page, 'Which exam are you taking?')).toBeVisible();
    const { token } = JSON.parse(await page.evaluate(() => localStorage.getItem('cma.v1.credentials')));
    expect(urls.join()).not.toContain(token);
    expect(page.url()).toBe(`${server.url}/`);
  },
);

testWith(startSentryMock)(
  'Sentry gets crashes and failed syncs, with no typed text or token',
  async ({ context, server, service }) => {
    const page = await context.newPage();
    await openAs(page, await newStudent(server));
    await page.route('**/api/sync*', (route) =>
      route.fulfill({ status: 500, json: { error: { code: 'internal', message: 'Sorry' } } }),
    );
    await page.reload();
    await expect.poll(() => service.envelopes.join()).toContain('GET /sync: internal');

    await page.evaluate(() => {
      console.log('my private doubt');
      setTimeout(() => JSON.parse('my private doubt'));
    });
    await expect.poll(() => service.envelopes.join()).toContain('SyntaxError');
    const { token } = JSON.parse(await page.evaluate(() => localStorage.getItem('cma.v1.credentials')));
    expect(service.envelopes.join()).not.toMatch(new RegExp(`private|${token}`));
  },
);

test('a slow server gives a retry message, and the email stays typed', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await page.route('**/api/auth/email', () => {}, { times: 1 });
  const asked = page.waitForRequest('**/api/auth/email');
  await signInAs(page, 'asha@example.com');
  await asked;
  await page.clock.fastForward(16_000);
  await expect(shown(page, 'taking too long')).toBeVisible();
  await audit(page, 'welcome-slow');
  await button(page, 'Try again').click();
  await expect(shown(page, 'Which exam are you taking?')).toBeVisible();
});

test('a refused token returns to Welcome', async ({ page, server }) => {
  await openAs(page, await newStudent(server));
  server.clock.advance(91 * 86_400_000);
  await page.reload();
  await expect(shown(page, 'You were signed out')).toBeVisible();
  await audit(page, 'welcome-expired');
});
