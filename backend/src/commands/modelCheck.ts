import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { TEST_LENGTHS } from '@cma/core/practice/question.ts';
import { z } from 'zod';
import { SYLLABUS_FILE } from '../config/paths.ts';
import { readSettings } from '../config/settings.ts';
import { connectModel } from '../services/ai/model.ts';
import { spreadOfChapters, summarise, type TrialResult } from '../services/ai/trial.ts';
import { readCatalogCsv } from '../services/catalog/csv.ts';
import { generateQuestions } from '../services/practice/generation.ts';
import { explain } from './explain.ts';

const USAGE = `Usage: npm run model:check -- [--tests 12] [--questions ${TEST_LENGTHS.join('|')}]`;

const flags = z.object({
  tests: z.coerce.number().int().min(1).max(200).default(12),
  questions: z.coerce.number().pipe(z.literal(TEST_LENGTHS)).default(10),
});

/** Rewrites the terminal's last line. A file or pipe gets only the finished lines. */
function showProgress(text: string) {
  if (process.stdout.isTTY) process.stdout.write(`\r\x1b[K${text}`);
}

try {
  const { values } = parseArgs({ options: { tests: { type: 'string' }, questions: { type: 'string' } } });
  const { tests, questions: count } = flags.parse(values);
  const settings = readSettings(process.env).model;
  if (!settings) throw new Error('No model is connected. Set AI_BASE_URL and AI_MODEL: see docs/model.md');
  const model = connectModel(settings);
  const requests = spreadOfChapters(readCatalogCsv(await readFile(SYLLABUS_FILE, 'utf8')), tests, count);

  console.log(`Asking ${settings.model} for ${tests} tests of ${count} questions.`);
  const results: TrialResult[] = [];
  for (const request of requests) {
    const step = `[${results.length + 1}/${tests}]`;
    const onProgress = (ready: number) => showProgress(`${step} ${ready} of ${count} questions ready`);
    onProgress(0);
    const start = performance.now();
    const generation = await generateQuestions(model, request, { onProgress });
    results.push({ ...generation, seconds: (performance.now() - start) / 1000 });
    showProgress('');
    console.log(`${step} ${generation.questions ? 'delivered' : 'FAILED'}: ${request.chapter} (${request.level})`);
  }
  console.log(`\n${summarise(results)}`);
  if (results.some(({ questions }) => !questions)) process.exitCode = 1;
} catch (error) {
  console.error(`${explain(error)}\n${USAGE}`);
  process.exitCode = 1;
}
