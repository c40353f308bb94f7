import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { bank } from '../backend/src/services/bank.ts';
import { clientFor } from '../backend/test/support/student.ts';
import { button, inDays, passProfileStep, signInAs, typeSubject } from './support/app.ts';
import { answerAll, openSetUp, score, start } from './support/practice.ts';

const home = process.env.INSTALLED_IN;
const command = join(home, 'node_modules/.bin/cma-planner');
const packageFiles = () => readdirSync(join(home, 'node_modules/cma-study-planner'), { recursive: true });

/** Reads each topic's notes and sets a test on it, then asks the assistant, which reads them all. */
async function tryEveryTopic(page) {
  const { token } = JSON.parse(await page.evaluate(() => localStorage.getItem('cma.v1.credentials')));
  const { need } = clientFor({ url: new URL(page.url()).origin }, token);
  const [{ id: chapterId }] = (await need('GET', '/sync')).chapters;
  await need('POST', '/billing/purchase', { planId: 'monthly' });
  for (const topicId of bank.ids()) {
    expect((await need('GET', `/topics/${topicId}/notes`)).sections).toEqual(bank.notes(bank.topic(topicId)));
    await need('PUT', `/chapters/${chapterId}/topic`, { topicId });
    await need('POST', '/practice/attempts', { id: randomUUID(), chapterId, questionCount: 10, source: 'builtIn' });
  }
  const { answer } = await need('POST', '/assistant/messages', {
    id: randomUUID(),
    mode: 'explain',
    text: 'sunk cost',
  });
  expect(answer.text).toContain('From the built-in notes');
}

test('the installed command serves the app, a test can be taken, and the data lives elsewhere', async ({ page }) => {
  const env = { PATH: process.env.PATH, HOME: home, PORT: '0', RATE_LIMITS: 'off' };
  const before = packageFiles();
  const server = spawn(command, { cwd: home, env, stdio: ['ignore', 'pipe', 'inherit'] });
  let printed = '';
  server.stdout.on('data', (text) => (printed += text));
  async function read(pattern) {
    await expect.poll(() => printed).toMatch(pattern);
    return pattern.exec(printed)[1];
  }

  try {
    await page.goto(await read(/running at (\S+)/));
    await signInAs(page, 'asha@example.com');
    await page.getByLabel('Six-digit code').fill(await read(/asha@example.com: (\d{6})/));
    await button(page, 'Sign in').click();
    await passProfileStep(page);
    await typeSubject(page, 'Costing', [['Marginal costing', '3']]);
    await button(page, 'Continue').click();
    await page.getByLabel('Exam date').fill(inDays(30));
    await button(page, 'Build plan').click();
    await openSetUp(page);
    await page.getByRole('radio', { name: 'Calculations' }).click();
    await start(page);
    await answerAll(page, Array(5).fill({ correctIndex: 0 }), 5);
    await expect(score(page)).toHaveText(/^[0-5]\/5$/);
    await expect(page.getByText('Arithmetic checked')).toHaveCount(5);
    await tryEveryTopic(page);
  } finally {
    server.kill();
  }
  expect(await once(server, 'exit')).toEqual([0, null]);

  expect(existsSync(join(home, '.local/share/cma-study-planner/study.sqlite'))).toBe(true);
  expect(execFileSync(command, ['question-reports', '--limit', '5'], { env, encoding: 'utf8' })).toMatch(/report/i);
  expect(packageFiles()).toEqual(before);
});
