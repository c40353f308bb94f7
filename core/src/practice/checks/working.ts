import { amountsIn, comparable, type Amount } from '../amounts.ts';
import { isClose } from './calculation.ts';
import { quantitiesOf } from './quantity.ts';
import { coversTheRest } from './references.ts';
import { sumsIn } from './sums.ts';

/** Figures carried from an earlier step are rounded. */
const TOLERANCE = 0.01;
const GIVES_UP =
  /(?:\bnot|n['’]t) (?:among|in|one of|listed (?:in|among)|match(?:ing)?(?: any(?: of)?)?) (?:the |these |our )?(?:given |listed |four )?(?:options|choices)\b(?! (?:contract|market|chain))|\b(?:none of the|no) (?:given |listed )?(?:option|choice)s? (?:exactly )?match/i;

/** The first quantity after the working's last equals sign. */
function lastResultOf(explanation: string): Amount | undefined {
  const at = explanation.lastIndexOf('=');
  const result = explanation.slice(at + 1).split(/[,.;](?: |$)|\n/, 1)[0] ?? '';
  return at >= 0 && /^\W*(?:Rs\W*)?\d/.test(result) ? quantitiesOf(result)[0] : undefined;
}

/** What is wrong with a question's working, worded for the model. Its ending matters only where no calculation vouches for the key. */
export function workingFault(
  explanation: string,
  options: string[],
  correctIndex: number,
  isVouchedFor: boolean,
): string | null {
  const wrong = sumsIn(explanation, TOLERANCE).find(({ holds }) => !holds);
  if (wrong) return `a sum in "explanation" is wrong: ${wrong.sum}`;
  const key = options[correctIndex] ?? '';
  if (isVouchedFor || coversTheRest(key)) return null;
  if (GIVES_UP.test(explanation)) return '"explanation" says that the answer is not among the options';

  const [keyed, last] = [quantitiesOf(key), lastResultOf(explanation)];
  if (keyed.length === 0 || !last) return null;
  const standsFor = (quantity: Amount, { face, scale }: Amount) =>
    [face, face.times(scale)].some((value) => isClose({ ...quantity, face: quantity.face.abs() }, value.abs()));
  const reached = amountsIn(explanation);
  const reachesKey =
    comparable(explanation).includes(comparable(key)) ||
    keyed.some((quantity) => [...reached, last].some((amount) => standsFor(quantity, amount)));
  const endsElsewhere = options.flatMap(quantitiesOf).some((quantity) => standsFor(quantity, last));
  return endsElsewhere && !reachesKey ? '"explanation" ends on an option that is not the keyed one' : null;
}
