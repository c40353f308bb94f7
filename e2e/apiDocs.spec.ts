import { button } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';

test('the API can be browsed and tried with no request to another site', async ({ page, server }) => {
  const complaints: string[] = [];
  page.on('console', (message) => message.type() === 'error' && complaints.push(message.text()));
  await page.route(
    ({ origin }) => origin !== server.url,
    (route) => {
      complaints.push(route.request().url());
      return route.abort();
    },
  );
  await page.goto('/api/docs');
  await page.getByText('Tell whether the server is up').click();
  await button(page, 'Try it out').click();
  await button(page, 'Execute').click();
  await expect(page.locator('.live-responses-table tbody .response-col_status')).toHaveText('200');
  expect(complaints).toEqual([]);
});
