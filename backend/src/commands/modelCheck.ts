import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { TEST_LENGTHS } from '@cma/core/practice/question.ts';
import { z } from 'zod';
import { SYLLABUS_FILE } from '../config/paths.ts';
import { readSettings } from '../config/settings.ts';
import { connectModel } from '../services/ai/model.ts';
import { sit, type Mark } from '../services/ai/sitting.ts';
import { questionsToSit, summarise, testsToWrite, type TrialResult } from '../services/ai/trial.ts';
import { readCatalogCsv } from '../services/catalog/csv.ts';
import { generateQuestions } from '../services/practice/generation.ts';
import { explain } from './explain.ts';

const USAGE = `Usage: npm run model:check -- [--tests 12] [--questions ${TEST_LENGTHS.join('|')}] [--sit 40] [--save questions.json]`;

const flags = z.object({
  tests: z.coerce.number().int().min(1).max(200).default(12),
  questions: z.coerce.number().pipe(z.literal(TEST_LENGTHS)).default(10),
  sit: z.coerce.number().int().min(0).max(1000).default(40),
  save: z.string().optional(),
});

/** Rewrites the terminal's last line. A file or pipe gets only the finished lines. */
function showProgress(text: string) {
  if (process.stdout.isTTY) process.stdout.write(`\r\x1b[K${text}`);
}

try {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({ options: { tests: text, questions: text, sit: text, save: text } });
  const { tests, questions: count, sit: toSit, save } = flags.parse(values);
  const settings = readSettings(process.env).model;
  if (!settings) throw new Error('No model is connected. Set AI_BASE_URL and AI_MODEL: see docs/model.md');
  const model = connectModel(settings);
  const papers = readCatalogCsv(await readFile(SYLLABUS_FILE, 'utf8'));

  console.log(`Asking ${settings.model} for ${tests} tests of ${count} questions.`);
  const results: TrialResult[] = [];
  for (const request of testsToWrite(papers, tests, count)) {
    const step = `[${results.length + 1}/${tests}]`;
    const onProgress = (ready: number) => showProgress(`${step} ${ready} of ${count} questions ready`);
    onProgress(0);
    const start = performance.now();
    const generation = await generateQuestions(model, request, { onProgress });
    results.push({ ...generation, seconds: (performance.now() - start) / 1000 });
    showProgress('');
    console.log(`${step} ${generation.questions ? 'delivered' : 'FAILED'}: ${request.chapter} (${request.level})`);
  }
  if (save)
    await writeFile(
      save,
      JSON.stringify(
        results.flatMap(({ questions }) => questions ?? []),
        null,
        2,
      ),
    );

  const marks: Mark[] = [];
  for (const question of await questionsToSit(papers, toSit)) {
    showProgress(`Sitting built-in question ${marks.length + 1} of ${toSit}`);
    marks.push(await sit(model, question));
  }
  showProgress('');
  console.log(`\n${summarise(results, marks)}`);
  if (results.some(({ questions }) => !questions)) process.exitCode = 1;
} catch (error) {
  console.error(`${explain(error)}\n${USAGE}`);
  process.exitCode = 1;
}
