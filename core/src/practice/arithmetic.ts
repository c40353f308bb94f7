import { Decimal } from 'decimal.js';
import jsep from 'jsep';

const MAX_LENGTH = 2000;
const PLAIN = /^(?:[\d\s.+\-*/^()]|sqrt)+$/;

/** Digits with western (123,456) or lakh (1,23,456) grouping. */
export const GROUPED_DIGITS = String.raw`\d{1,3}(?:,\d{2,3})*,\d{3}(?!\d)`;
const GROUPED = new RegExp(String.raw`(?<![\d.,])${GROUPED_DIGITS}`, 'g');

/** Past 10^300 a value counts as infinite, which keeps a tower of powers cheap. */
const Bounded = Decimal.clone({ precision: 24, maxE: 300, minE: -300 });

const ABOVE_MULTIPLICATION = 11;
jsep.addBinaryOp('^', ABOVE_MULTIPLICATION, true);

const isNode = <Type extends jsep.ExpressionType>(
  node: jsep.Expression,
  type: Type,
): node is Extract<jsep.CoreExpression, { type: Type }> => node.type === type;

function refuse(): never {
  throw new SyntaxError('Not plain arithmetic with a finite result');
}

const withSign = (operator: string, value: Decimal) => (operator === '-' ? value.neg() : value);

function power(base: jsep.Expression, exponent: Decimal): Decimal {
  // jsep binds a sign tighter than ^. On paper it is the other way round: -2^2 is -4.
  if (isNode(base, 'UnaryExpression')) return withSign(base.operator, power(base.argument, exponent));
  const value = valueOf(base);
  if (exponent.isInteger() && exponent.abs().lte(1000)) return value.pow(exponent);
  // Decimal's logarithms take milliseconds, and 15 digits are more than any option shows.
  return new Bounded((value.toNumber() ** exponent.toNumber()).toPrecision(15));
}

function combine({ operator, left, right }: jsep.BinaryExpression): Decimal {
  switch (operator) {
    case '+':
      return valueOf(left).plus(valueOf(right));
    case '-':
      return valueOf(left).minus(valueOf(right));
    case '*':
      return valueOf(left).times(valueOf(right));
    case '/':
      return valueOf(left).div(valueOf(right));
    case '^':
      return power(left, valueOf(right));
    default:
      return refuse();
  }
}

function call({ callee, arguments: [argument, ...others] }: jsep.CallExpression): Decimal {
  if (!argument || others.length > 0) return refuse();
  if (callee.name === 'group') return valueOf(argument);
  return callee.name === 'sqrt' ? valueOf(argument).sqrt() : refuse();
}

function compute(node: jsep.Expression): Decimal {
  if (isNode(node, 'Literal')) return new Bounded(node.raw);
  if (isNode(node, 'UnaryExpression')) return withSign(node.operator, valueOf(node.argument));
  if (isNode(node, 'BinaryExpression')) return combine(node);
  return isNode(node, 'CallExpression') ? call(node) : refuse();
}

function valueOf(node: jsep.Expression): Decimal {
  const value = compute(node);
  return value.isFinite() ? value : refuse();
}

/**
 * The value of `+ - * / ^`, brackets and `sqrt` over plain numbers (also `× x ÷ − % ₹ √ ² ³` and grouping commas), or null
 * for anything else and for a result that is not finite. The text is parsed, never run.
 */
export function evaluateArithmetic(text: string): Decimal | null {
  if (text.length > MAX_LENGTH) return null;
  const plain = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/₹|\brs\b\.?/g, '')
    .replace(/×|(?<=[\d)%] ?)x(?= *[\d(])/g, '*')
    .replace(/√(?=\()/g, 'sqrt')
    .replace(/(?<=[\d)])[²³]/g, (power) => (power === '²' ? '^2' : '^3'))
    .replace(/÷/g, '/')
    .replace(/[−–]/g, '-')
    .replace(GROUPED, (digits) => digits.replace(/,/g, ''))
    .replace(/(?<![\d.])([\d.]+) ?%/g, '($1/100)');
  if (!PLAIN.test(plain)) return null;
  try {
    // jsep forgets brackets. Written as calls they stay in the tree, so (-2)^2 can be told from -2^2.
    return valueOf(jsep(plain.replace(/(?<!sqrt ?)\(/g, 'group(')));
  } catch {
    return null;
  }
}
