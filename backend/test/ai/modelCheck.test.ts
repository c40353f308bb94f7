import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { SYLLABUS_FILE } from '../../src/config/paths.ts';
import { questionsToSit } from '../../src/services/ai/trial.ts';
import { readCatalogCsv } from '../../src/services/catalog/csv.ts';
import { standInWithClient } from './support.ts';

const COMMAND = ['--import', 'tsx', 'backend/src/commands/modelCheck.ts'];

const modelCheck = (env, ...flags) =>
  new Promise((resolve) => {
    execFile(process.execPath, [...COMMAND, ...flags], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

test('reports deliveries, faults by rule and the share checked, across the levels', async () => {
  const { standIn } = await standInWithClient();
  const paper = await questionsToSit(readCatalogCsv(readFileSync(SYLLABUS_FILE, 'utf8')), 4);
  const answers = [0, 0, 1].map((slip, index) => ({
    reply: JSON.stringify({ working: '', choice: 'ABCD'[(paper[index].correctIndex + slip) % 4] }),
  }));
  standIn.play('sound', 'malformed', 'sound', 'failing', 'failing', 'sound', ...answers, 'failing');
  const env = { AI_BASE_URL: standIn.url, AI_MODEL: 'stand-in' };
  const { code, stdout } = await modelCheck(env, '--tests', '4', '--questions', '5', '--sit', '4');
  expect(JSON.stringify(standIn.lastRequest)).not.toContain(JSON.stringify(paper[3].explanation).slice(1, -1));
  expect(code).toBe(1);
  for (const line of [
    '[3/4] FAILED',
    'Tests delivered: 3 of 4 (75%)',
    'Without a retry: 2 of 4 (50%)',
    'Questions arithmetic-checked: 15 of 15 (100%)',
    'HTTP 500): 2',
    'Built-in questions answered rightly: 2 of 4 (50%), with 1 left blank',
    'shape: 1',
    'wrapping: 1',
    '(foundation)',
    '(intermediate)',
    '(final)',
  ]) {
    expect(stdout).toContain(line);
  }
});

test('says what to set when no model is connected', async () => {
  expect(await modelCheck({})).toMatchObject({ code: 1, stderr: expect.stringContaining('Set AI_BASE_URL') });
});
