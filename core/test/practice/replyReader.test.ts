import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { judgeQuestion } from '../../src/practice/judge.ts';
import { shuffleOptions } from '../../src/practice/order.ts';
import { createReplyReader } from '../../src/practice/replyReader.ts';
import cases from '../fixtures/reply-cases.json';
import { seeded } from '../support/seeded.ts';
import { keyOf, read, written } from './support.ts';

const json = (stem, fields = {}) => JSON.stringify(written({ stem, ...fields }));
const [ONE, TWO, DRAFT] = ['one', 'two', 'draft'].map((stem) => json(stem));
const stemsOf = (reply) => read(reply).questions.map(({ stem }) => stem);

test.each(cases)('$rule: $name', ({ reply, keep }) => {
  const { questions } = read(reply);
  expect(questions.map((question) => [question.stem, keyOf(question)])).toEqual(
    keep.map(({ stem, answer }) => [stem, answer]),
  );
  for (const [at, { order }] of keep.entries()) {
    const from = { same: 0, last: 3 }[order] ?? 4;
    for (const seed of [1, 2, 3, 4]) {
      expect(shuffleOptions(questions[at], seeded(seed)).options.slice(from)).toEqual(
        questions[at].options.slice(from),
      );
    }
  }
});

describe('wrapping', () => {
  test.each([
    ['stray quotes and brackets before', `A 5" pipe {see [1: "x] \n[${ONE},${TWO}]`],
    ['an unclosed object in the prose', `I use {"questions": [ as the form.\n{"questions":[${ONE},${TWO}]}`],
    ['a nested wrapper', `{"data":{"options":{"n":2},"items":[${ONE},${TWO}]}}`],
    ['two fences', `\`\`\`json\n[${ONE}]\n\`\`\`\nIt's "more:\n\`\`\`\n[${TWO}]\n\`\`\``],
    ['no commas', `${ONE}\n${TWO}`],
    ['a late lone closing tag', `[${DRAFT}] ${'Hmm. '.repeat(5000)}</think>[${ONE},${TWO}]`],
    ['a draft that breaks off in a string', `[${DRAFT},{"stem":"wait</think>[${ONE},${TWO}]`],
    ['reasoning between questions', `[${ONE},<think>${DRAFT}</think>${TWO}]`],
    ['reasoning after, never closed', `[${ONE},${TWO}]<THINK>${DRAFT}`],
    ['reasoning that opens in a broken string', `[${ONE},${TWO},{"stem":"x <think>${DRAFT}`],
    ['a question inside an extra field', `[${json('one', { like: JSON.parse(DRAFT) })},${TWO}]`],
    ['an extra object under an odd name', `[${json('one', { $meta: { level: 1 } })},${TWO}]`],
  ])('reads through %s', (_, reply) => expect(stemsOf(reply)).toEqual(['one', 'two']));

  test.each([
    ['one unescaped quote', DRAFT.replace('draft', 'a 5" pipe')],
    ['two unescaped quotes', DRAFT.replace('draft', 'a "sunk" cost')],
    ['a raw line break', DRAFT.replace('draft', 'a\nb')],
    ['a bad escape', DRAFT.replace('draft', '\\(x\\)')],
    ['a backslash before its closing quote', DRAFT.replace('draft', 'x\\')],
    ['no closing brace', DRAFT.slice(0, -1)],
    ['no closing bracket', DRAFT.replace(']', '')],
    ['neither', DRAFT.slice(0, DRAFT.indexOf(']'))],
    ['a trailing comma', DRAFT.replace(/}$/, ',}')],
    ['two keys', DRAFT.replace('"correctIndex"', '"correctIndex":0,"correctIndex"')],
    ['two lists of options', DRAFT.replace('"options"', '"options":["a","b","c","d"],"options"')],
  ])('drops only a question with %s', (_, broken) => {
    const { questions, faults } = read(`{"questions":[${ONE},${broken},${TWO}]}`);
    expect(questions.map(({ stem }) => stem)).toEqual(['one', 'two']);
    expect(faults.map(({ rule }) => rule)).toEqual(['wrapping']);
  });

  test.each(['Is {"stem": "x"} ] valid?', 'The set {', 'Ends in \\', 'What is </think>?', 'What is <think>?'])(
    'takes %s in a string as text',
    (stem) => expect(stemsOf(`[${ONE},${json(stem)},${TWO}]`)).toEqual(['one', stem, 'two']),
  );

  test.each(['{', '{"a":', '{"stem":[', '{"stem":"x"}', '"', '</think>', '{ ', '\\'])(
    'recovers from a megabyte of %s',
    (unit) => {
      const flood = Array(Math.ceil(2 ** 20 / (unit.length * 20))).fill(unit.repeat(20));
      expect(stemsOf([...flood, `\n[${ONE}]`])).toEqual(['one']);
    },
  );
});

describe('repeats', () => {
  const reordered = ['750', '3000', '2,000', '1,200'];

  test('one question counts once, whatever its wrong options or their order', () => {
    const again = [
      json('ONE ', { options: reordered, correctIndex: 1 }),
      json('one', { options: ['1', '2', '3,000', '4'] }),
    ];
    expect(stemsOf([ONE, ...again])).toEqual(['one']);
  });

  test('two keys drop every copy, even when the index is the same', () => {
    expect(stemsOf([ONE, json('one', { options: reordered }), TWO, ONE])).toEqual(['two']);
  });

  test('a second key in the retry drops the first reply’s copy too', () => {
    const { questions } = read(json('one', { correctIndex: 0 }), read([ONE, TWO]));
    expect(questions.map(({ stem }) => stem)).toEqual(['two']);
  });

  test('reasoning in the retry does not undo the first reply', () => {
    expect(read(`${DRAFT}</think>${TWO}`, read(ONE)).questions.map(({ stem }) => stem)).toEqual(['one', 'two']);
  });
});

test('counts questions as they arrive', () => {
  const reader = createReplyReader();
  const counts = [`[${DRAFT}`, '</think>{"questions":[{"stem":"x"}', `,${ONE}`, `,${ONE}`, TWO.slice(0, -1), '}'].map(
    (chunk) => {
      reader.push(chunk);
      return reader.ready();
    },
  );
  expect(counts).toEqual([1, 0, 1, 1, 1, 2]);
});

describe('for any reply', () => {
  const debris = fc.oneof(
    fc.constantFrom(...'{}[]",:\\\n', '<think>', '</think>', '"stem":', '{"stem":"', '```', ONE),
    fc.string({ unit: 'binary', maxLength: 6 }),
  );
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(12), debris), { maxLength: 6 });
  const damaged = fc.tuple(fc.constantFrom(...cases.map(({ reply }) => reply)), damage).map(([reply, edits]) =>
    edits.reduce((text, [place, cut, added]) => {
      const at = place % (text.length + 1);
      return text.slice(0, at) + added + text.slice(at + cut);
    }, reply),
  );
  const anyReply = fc.oneof(damaged, fc.string({ unit: debris, maxLength: 60 }), fc.json());

  test('nothing crashes, and no faulty question comes out', () => {
    fc.assert(
      fc.property(anyReply, (reply) => {
        for (const question of read(reply).questions) {
          expect(new Set(question.options.map((option) => option.trim().toLowerCase())).size).toBe(4);
          expect(keyOf(question)).toMatch(/\S/);
          expect(question.stem + question.explanation + question.options.join('')).not.toMatch(/(?![\r\n])\p{Cc}/u);
          expect(judgeQuestion(question).ok).toBe(true);
        }
      }),
      { seed: 3, numRuns: 2000 },
    );
  });

  test('how it is chunked never changes the outcome', () => {
    fc.assert(
      fc.property(anyReply, fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 }), (reply, sizes) => {
        const chunks = [];
        for (let at = 0; at < reply.length; at += chunks.at(-1).length) {
          chunks.push(reply.slice(at, at + sizes[chunks.length % sizes.length]));
        }
        expect(read(chunks)).toEqual(read(reply));
      }),
      { seed: 4, numRuns: 1500 },
    );
  });

  test('damage inside one question never costs its neighbours', () => {
    const mark = fc.constantFrom(...'{}[]",:\\\n', '');
    fc.assert(
      fc.property(fc.nat(DRAFT.length), fc.nat(DRAFT.length), mark, (at, cut, added) => {
        const broken = DRAFT.slice(0, at) + added + DRAFT.slice(at + cut);
        expect(stemsOf(`{"questions":[${ONE},${broken},${TWO}]}`)).toEqual(expect.arrayContaining(['one', 'two']));
      }),
      { seed: 5, numRuns: 3000 },
    );
  });
});
