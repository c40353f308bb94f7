import { describe, expect, test } from 'vitest';
import { judgeQuestion } from '../../src/practice/judge.ts';
import { outcomeOf, written } from './support.ts';

const judged = (fields) => judgeQuestion(written(fields)).question;

describe('shape', () => {
  test.each([
    { stem: '\u200b ' },
    { stem: 'x'.repeat(2001) },
    { explanation: 'x'.repeat(4001) },
    { options: ['x'.repeat(401), 'b', 'c', 'd'] },
    { options: [1200, 2000, 3000, 750] },
    { options: ['A) 1', 'B) ', 'C) 3', 'D) 4'] },
    { correctIndex: 1.5 },
    { correctIndex: true },
    { answer: 3000 },
  ])('drops case %#', (fields) => expect(outcomeOf(fields)).toBe('shape'));

  test('allows the longest texts', () => {
    const options = ['x'.repeat(400), 'b', 'c', 'd'];
    expect(outcomeOf({ stem: '😀'.repeat(2000), explanation: 'x'.repeat(4000), options })).toBe('served');
  });

  test.each([['one'], [['a', 'b', 'c']], [['a', 'b', null, 'd']], [['a', '\\frac{1}{2}', '', 'd']], [{ 0: 'a' }]])(
    'ignores the notes %j',
    (optionNotes) => expect(judged({ optionNotes }).optionNotes).toEqual(['', '', '', '']),
  );
});

describe('distinct', () => {
  const outcome = (one, other) => outcomeOf({ options: [one, other, 'yes', 'no'] });

  test.each([
    ['₹3,000', 'Rs. 3000.00'],
    ['INR 3,000', '₹ 3,000/-'],
    ['3,000 rupees', 'Rs3000'],
    ['₹3,000', '3000'],
    ['₹1,00,000', '₹100,000'],
    ['₹2.5 lakh', '₹2,50,000'],
    ['2.5 lakh rupees', 'Rs 2.50 lacs'],
    ['₹1 crore', '₹10 million'],
    ['₹1.5 Cr', '₹150 lakh'],
    ['(₹800)', '−₹800'],
    ['₹(800)', 'Rs. -800'],
    ['(-) ₹800', '- ₹800'],
    ['12.5%', '12.50 per cent'],
    ['+15%', '15 %'],
    ['0.5', '.50'],
    ['₹600 (A)', 'Rs 600(a)'],
    ['Loss of ₹5,000', 'loss of Rs.5000'],
    ['2:1', '2 : 1'],
    ['Cafe\u0301', 'CAFÉ'],
  ])('%s is %s', (one, other) => expect(outcome(one, other)).toBe('distinct'));

  test.each([
    ['(₹800)', '₹800'],
    ['₹40', '$40'],
    ['40%', '40'],
    ['₹5 lakh', '₹5 crore'],
    ['₹500 Cr', '₹500 Dr'],
    ['1 1/2', '11/2'],
    ['1, 2', '12'],
    ['10²', '102'],
    ['2:1', '1:2'],
    ['x ≥ 2', 'x > 2'],
    ['लाभ', 'लोभ'],
  ])('%s is not %s', (one, other) => expect(outcome(one, other)).toBe('served'));
});

describe('readable', () => {
  test.each([
    ...['5 \times 4', '\text{BEP}', '\beta is 1.2', 'x \right)', 'a \neq b', 'a \ne b', '\nabla f', 'nul\0', '\ud83d'],
    ...['5 \\times 4', 'P\\times Q', '\\(x\\)', '\\[x\\]', '10\\%', '\\Delta P', '\\overline{x}', '\u202e001'],
  ])('drops %j wherever it is shown', (text) => {
    for (const fields of [{ stem: text }, { explanation: text }, { options: [text, 'b', 'c', 'd'] }]) {
      expect(outcomeOf(fields)).toBe('readable');
    }
  });

  test.each([
    ...['one\r\ntwo', 'Find\nequity', 'Steps\ne.g. rent', 'd) four\ne) five', 'Moves\nu = 1.2', 'Where\ne is 2.718'],
    ...['A \\ B', 'C:\\Users\\data', '$40 and $25', 'x^2 < y_1', '**bold** <b>'],
  ])('keeps %j as written', (stem) => expect(judged({ stem }).stem).toBe(stem));
});

describe('answer', () => {
  const options = ['(a) 1,200', '(b) 2,000', '(c) 3,000', '(d) 750'];

  test.each([
    [{ answer: 'Rs. 3000' }, 'served'],
    [{ answer: '  ' }, 'served'],
    [{ answer: 'C' }, 'answer'],
    [{ answer: '-3,000' }, 'answer'],
    [{ options, answer: '3,000' }, 'served'],
    [{ options, answer: '(c) 3,000' }, 'served'],
    [{ options, answer: 'C. 3,000' }, 'served'],
    [{ options, answer: '(b) 3,000' }, 'answer'],
    [{ options, answer: '(c) 2,000' }, 'answer'],
  ])('%j is %s', (fields, outcome) => expect(outcomeOf(fields)).toBe(outcome));
});

describe('labels', () => {
  test.each([
    'A) |B) |C) |D) ',
    '(a)|(b)|(c)|(d)',
    'A. |B. |C. |D. ',
    'a: |b: |c: |d: ',
    '1) |2) |3) |4) ',
    '1. |2. |3. |4. ',
    '(i) |(ii) |(iii) |(iv) ',
    'Option A: |Option B: |Option C: |Option D: ',
  ])('removes %s', (labels) => {
    const { options } = written();
    expect(judged({ options: labels.split('|').map((label, at) => label + options[at]) }).options).toEqual(options);
  });

  test.each([
    '1.5|2.5|3.5|4.5',
    '1 : 2|2 : 3|3 : 4|4 : 5',
    'A Ltd|B Ltd|C Ltd|D Ltd',
    'A. Smith|B. Graham|J. Walter|D. Durand',
    '(i) only|(ii) only|(iii) only|(iv) only',
    '(a) and (b)|(b) and (c)|(c) and (d)|(d) and (a)',
    '(1)|(2)|(3)|(4)',
  ])('leaves %s', (options) => expect(judged({ options: options.split('|') }).options).toEqual(options.split('|')));

  test('do not hide a repeated option', () => {
    expect(outcomeOf({ options: ['A) 3,000', 'B) 2,000', 'C) 3000', 'D) 750'] })).toBe('distinct');
  });
});

describe('calculation, with the first option keyed', () => {
  const outcome = (calculation, options) =>
    outcomeOf({ calculation, options: [...options.split('|'), 'w', 'x', 'y'].slice(0, 4), correctIndex: 0 });

  test.each([
    ['123456', '₹1,23,456|₹1,23,465'],
    ['1/8', '12.5%|1.25%'],
    ['100/8', '12.5%|125%'],
    ['1/4', '0.250|0.025'],
    ['5/2', '2.5 times|2 times'],
    ['420000', '₹4.2 lakh|₹4.2 crore'],
    ['4.2', '₹4.2 lakh|₹4.5 lakh'],
    ['3 * 10^7', 'Rs. 3 crores'],
    ['45000', '45 thousand'],
    ['2400000', '$2.4 million'],
    ['-500', '₹500 loss|₹700 profit'],
    ['-500', 'Loss of ₹500'],
    ['-800', '−₹800|₹800'],
    ['-800', '(₹800)|₹800'],
    ['12.5', '₹12.50 per tonne-km'],
    ['1200', '1,200 machine hours'],
    ['500', 'Order 500 units'],
    ['10/3', '3.3|3.5'],
    ['45.3', '45 days|46 days'],
    ['40/3', '14 workers|12 workers'],
    ['5 - 5', '₹0|₹5'],
  ])('%s singles out the key of %s', (...row) => expect(outcome(...row)).toBe('checked'));

  test.each([
    ['3000', '3,100'],
    ['3000', '3,020|3,010'],
    ['0.6', '1%|60%'],
    ['0.4', '4%'],
    ['250000', '₹2.5 crore'],
    ['2.1', '3 times'],
    ['4.2', '5 years|4 years'],
    ['10000/3', '₹3,334|₹3,333'],
    ['10000/3', '3,335 units|3,333 units'],
    ['800', '-₹800|₹900'],
    ['-800', '₹800|Rs. -900'],
    ['-800', '₹800|(₹800)'],
    ['3000', 'About 2000'],
    ['3000', 'NPV = 2000'],
  ])('%s disagrees with the key of %s', (...row) => expect(outcome(...row)).toBe('calculation'));

  test.each([
    ['-600', '₹600 (A)|₹600 (F)'],
    ['500', 'Gain of ₹500|Loss of ₹500'],
    ['0.4', '40%|0.4%'],
    ['2.5', '2|3'],
    ['10000/3', '3,334 units|3,333 units'],
    ['7000', 'Year 3|Year 4'],
    ['7000', 'Ind AS 116'],
    ['7000', 'Section 80C'],
    ['7000', '3rd year'],
    ['7000', '31 March'],

    ['2.5', '2½ years'],
    ['7000', 'Nil'],
    ['1/0', '3,000'],
    ['FC / 20', '3,000'],
    [3000, '3,000'],
  ])('%s leaves %s unchecked', (...row) => expect(outcome(...row)).toBe('served'));
});
