import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import faultCases from '../../../core/test/fixtures/fault-cases.json';
import { Markdown } from '../../src/components/ui/Markdown.tsx';

const textOf = (node) =>
  typeof node === 'string' ? node : (node?.children ?? []).map(textOf).join(node?.type === 'Text' ? '' : ' ');

function shown(text) {
  render(<Markdown text={text} look="night" />);
  return textOf(screen.toJSON()).replace(/\s+/g, ' ').trim();
}

test.each([
  'Section 80(c)',
  '500*12*3',
  '2**3 + 4**2',
  '$40 and $25',
  '$40 for K_e and $25',
  'F_1 + F_2 and ____ is blank',
  '> 0 means accept',
  '[site](javascript:alert(1)) ![x](x.png) <b>y</b> <script>z</script>',
])('C1: %j reads as written', (text) => expect(shown(text)).toBe(text));

test.each([
  [String.raw`\(BEP = \frac{FC}{CM}\)`, 'BEP = (FC) ÷ (CM)'],
  [String.raw`\[ \frac{\text{Fixed cost}}{P - V} \times 100\% \]`, '((Fixed cost) ÷ (P - V)) × 100%'],
  [String.raw`$$EOQ = \sqrt{\frac{2AO}{C}}$$`, 'EOQ = √((2AO) ÷ C)'],
  [String.raw`$\frac{C}{(1+r)^{n-1}}$ a year`, 'C ÷ ((1 + r)^(n - 1)) a year'],
  [String.raw`\(\frac{1}{2A}\)`, '1 ÷ (2A)'],
  ['$x = 5$', 'x = 5'],
  [String.raw`\(1,200 \unknown x\)`, String.raw`1,200 \unknown x`],
])('C2: %s reads %s', (latex, plain) => expect(shown(latex)).toBe(plain));

test.each(faultCases.chat.filter(({ kind }) => kind !== 'reasoning-shown'))(
  'A1 to A4, $kind: $right',
  ({ reply, right, mustNotShow = '\\' }) => {
    expect(shown(reply)).toContain(right);
    expect(shown(reply)).not.toContain(mustNotShow);
  },
);

test('A12: a table too large to draw is shown as written', () => {
  expect(shown(`|a|b|\n|-|-|\n${'|1|2|\n'.repeat(400)}`)).toContain('|1|2|');
  expect(screen.queryByTestId('table')).toBeNull();
});

test('every figure and sign of an answer reaches the screen, in order', () => {
  const figure = fc.oneof(
    fc.nat(9_999_999).map((whole) => whole.toLocaleString('en-IN')),
    fc.nat(9999).map((cents) => String(cents / 100)),
  );
  const sign = fc.constantFrom('+', '-', '×', '÷', '=', '<', '>');
  const amount = fc
    .tuple(fc.constantFrom('', '', '₹', '-', 'Cost '), figure, fc.constantFrom('', '', '%', ' units'))
    .map((parts) => parts.join(''));
  const sum = fc
    .tuple(amount, fc.array(fc.tuple(sign, amount), { maxLength: 3 }))
    .map((parts) => parts.flat(2).join(' '));
  const same = (written) => ({ written, meant: written });
  const line = fc
    .tuple(fc.constantFrom('', '- ', '+ ', '= ', '> ', '7. ', '12) ', '  - ', '- - ', '## ', '* Item ', '    '), sum)
    .map((parts) => same(parts.join('')));
  const marked = fc
    .tuple(sum, fc.constantFrom(['**', '**'], ['`', '`'], ['```\n', '\n```'], ['a<br>', '<br>b']))
    .map(([text, [open, close]]) => ({ written: open + text + close, meant: text }));
  const table = fc
    .array(
      fc.array(
        fc.oneof(
          sum,
          sum.map((text) => `P(A|B) ${text}`),
        ),
        { minLength: 1, maxLength: 4 },
      ),
      { minLength: 1, maxLength: 3 },
    )
    .map((rows) => ({
      written: ['| Item | Amount |', '|---|--:|', ...rows.map((row) => `| ${row.join(' | ')} |`), ''].join('\n'),
      meant: rows.flat().join(' '),
    }));
  const formula = fc
    .tuple(
      fc.constantFrom(['\\(', '\\)'], ['\\[\n', '\n\\]'], ['$$', '$$']),
      fc.constantFrom('', '- '),
      figure,
      sign,
      figure,
      figure,
    )
    .map(([[open, close], minus, a, between, b, c]) => ({
      written: `${open}${minus}${a} ${between.replace('×', '\\times')} \\frac{${b}}{${c}}${close}`,
      meant: `${minus}${a} ${between} ${b} ÷ ${c}`,
    }));
  const figuresIn = (text) => text.match(/\d(?:[\d,.]*\d)?|[-+×÷=<>%₹]/g);

  fc.assert(
    fc.property(
      fc.array(fc.oneof(line, line, marked, table, formula), { minLength: 1, maxLength: 6 }),
      fc.constantFrom('\n', '\n\n'),
      (blocks, gap) => {
        const all = (side) => blocks.map((block) => block[side]).join(gap);
        expect(figuresIn(shown(all('written')))).toEqual(figuresIn(all('meant')));
      },
    ),
    { seed: 12, numRuns: 400 },
  );
});
