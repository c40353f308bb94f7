import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { dump } from 'js-yaml';
import { onTestFinished } from 'vitest';
import { openBank } from '../lib/bank.ts';

export const concept = (stem: string, changes = {}) => ({
  unit: 'one',
  section: 'first',
  stem,
  answer: 'Rates',
  explanation: 'They do not change with output.',
  wrong: { Wages: 'They rise with output.', Power: 'It rises with use.', Parts: 'Each unit needs them.' },
  ...changes,
});

const TOPIC = { title: 'Sample', level: 'final', units: { one: 'The first unit' } };
const NOTES = `## Fixed cost {#first}\n\n${'word '.repeat(300)}`;

/** A bank in a temporary folder, whose topic `sample` has these concepts. */
export function aBank(concepts: object, { topic = {}, notes = NOTES, files = {} } = {}) {
  const root = mkdtempSync(join(tmpdir(), 'cma-bank-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const all = {
    'acts.yaml': { contract: { name: 'Indian Contract Act, 1872', checkedTo: 2019 } },
    'costing/sample/topic.yaml': { ...TOPIC, ...topic },
    'costing/sample/concepts.yaml': concepts,
    'costing/sample/notes.md': notes,
    ...files,
  };
  for (const [path, content] of Object.entries(all)) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), typeof content === 'string' ? content : dump(content));
  }
  const bank = openBank(root);
  return { bank, topic: bank.topic('sample') };
}

export const fakeItems = (kind: string, count: number, prefix = kind) =>
  Array.from({ length: count }, (_, index) => ({ id: `${prefix}/${index}`, kind, unit: index % 2 ? 'odd' : 'even' }));

export const SEEDS = Array.from({ length: 40 }, (_, seed) => seed);
