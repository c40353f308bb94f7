import { expect, test } from 'vitest';
import { answerParser } from '../../src/utils/answerParser.ts';

const read = (text) =>
  answerParser.utils
    .unescapeAll(answerParser.render(text))
    .replace(/<\/?p>/g, '')
    .trim();

test.each([
  'Section 80(c)',
  '500*12*3',
  '2**3 + 4**2',
  '$40 and $25',
  '$40 for K_e and $25',
  'F_1 + F_2 and ____ is blank',
  '> 0 means accept',
  '[site](javascript:alert(1)) ![x](x.png) <b>y</b>',
  `${'|a'.repeat(17)}|\n${'|-'.repeat(17)}|`,
])('C1: %j reads as written', (text) => expect(read(text)).toBe(text));

test('bold and tables are formatted', () => {
  expect(read('**Cost:** 2*3')).toBe('<strong>Cost:</strong> 2*3');
  expect(read('|a|b|\n|-|-|\n|1|2|')).toContain('<td>2</td>');
});

test.each([
  [String.raw`\(BEP = \frac{FC}{CM}\)`, 'BEP = FC ÷ CM'],
  [String.raw`\[ \frac{\text{Fixed cost}}{P - V} \times 100\% \]`, '(Fixed cost ÷ (P - V)) × 100%'],
  [String.raw`$$EOQ = \sqrt{\frac{2AO}{C}}$$`, 'EOQ = √((2AO) ÷ C)'],
  [String.raw`$\frac{C}{(1+r)^{n-1}}$ a year`, 'C ÷ ((1+r)^(n-1)) a year'],
  [String.raw`\(6 / \frac{1}{2}\)`, '6 / (1 ÷ 2)'],
  [String.raw`\(\frac{1}{2A}\)`, '1 ÷ (2A)'],
  [String.raw`\(1{,}200 \unknown x\)`, String.raw`1,200 \unknown x`],
])('C2: %s reads %s', (latex, plain) => expect(read(latex)).toBe(plain));
