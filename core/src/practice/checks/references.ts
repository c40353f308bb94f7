import type { Question } from '../question.ts';

const OPTION = '(?:options?|choices?|alternatives?|answers?|ans|distractors?)';
const PLACE = '(?:first|second|third|fourth|last|1st|2nd|3rd|4th)';
const JUDGED = '(?:is|are) (?:the |also |both |not )?(?:right|correct|wrong|incorrect|answer)';
const MARK = String.raw`\(?(?:[a-d1-4]|i{1,3}|iv)\)?`;
const JOINER = '(?:,|&|and|or|nor|but not)';
const pattern = (source: string) => new RegExp(source, 'i');

/** Letters that belong to something else: an adverse variance, a clause, a firm. */
const NOT_REFERENCES = [
  // "₹600 (A)"
  /(?:\d%?(?: (?!so|is|hence|thus|and|or|option|choice)[a-z]+){0,2}|[aA]dverse|[vV]ariance|\(F\) (?:or|and)) ?\(A\)/g,
  // "(A) or (F)"
  /\(A\)(?= (?:or|and) \(F\)| (?:means|for|is) adverse)/g,
  // "section 2(1)(d)"
  /\b(?:section|clause|rule|para|paragraph|article)s? \w* ?(?:\(\w+\))+/gi,
  // "B Ltd"
  /\b[A-D] (?:Ltd|Limited|Co|Pvt|Inc|& Co)\b/g,
];

const IN_ANY_TEXT = [
  // "option C", "Answer: (ii)"
  pattern(String.raw`\b${OPTION}\.?(?: is| are| was| no\.?| number)?[ :=#-]+["'(\[]?(?:[b-d]|ii|iii|iv)\b(?![/'’])`),
  // "the answer is a.", but not "the answer is a loss"
  pattern(String.raw`\b${OPTION}(?: is)?[ :=-]+["'(\[]?a(?:$|[.,;:)\]"']| (?:is|and|or)\b)`),
  // "option 2", "choice three"
  pattern(
    String.raw`\b(?:option|choice|alternative)s?(?: is| no\.?| number)?[ :#]*\(?(?:[1-4]|i|one|two|three|four)\b(?![.,]?\d|%)`,
  ),
  // "answer is (2)", "answer no. 3", "index 0"
  pattern(
    String.raw`\banswer(?: is|:)? \([1-4]\)|\banswer (?:no\.? |number |#)?[1-4]\b(?![.,]?\d|%)|\b(?:index|position) [0-4]\b(?![.,]?\d)`,
  ),
  // "OptionB", "Option A gives"
  /\b(?:[oO]ption|[cC]hoice|[aA]nswer|[aA]lternative|OPTION)s? ?[A-D]\b/,
  // "the first two options"
  pattern(String.raw`\b(?:${PLACE}|previous|preceding|next|top|bottom|middle)(?: two| three)?(?: listed)? ${OPTION}\b`),
  // "the option above", "the last one"
  pattern(String.raw`\bfinal (?:option|choice)\b|\b${OPTION} (?:above|below)\b|\b${PLACE} one\b(?![ -](?:year|month))`),
  // "the second is", "the third figure"
  pattern(String.raw`\bthe ${PLACE}(?: two| three| and (?:the )?${PLACE})? (?:is|are|figure|amount|statement)\b`),
  // "(b)", or "c)" at the start of a clause
  pattern(String.raw`(?<![\w)])[(\[][a-d][)\]]|(?:^|[.,;:] |\n)[a-d]\)`),
  // "(2) is correct", "b is wrong"
  pattern(String.raw`(?:\([1-4]\)|\((?:i{1,3}|iv)\)|(?:^|[.,;:] |\n)[a-d]) ${JUDGED}`),
];

const IN_AN_OPTION = [
  // "more than the above", "any of these"
  pattern(
    String.raw`\b(?:the|all|both|none) (?:above|below|foregoing|preceding)\b|\b(?:all|none|both|neither|either|any) of these\b`,
  ),
  // "first two only", "second and third"
  pattern(
    String.raw`\b(?:above|first|last) (?:two|three)\W*(?:only)?\W*$|\b${PLACE} (?:and|or|nor) (?:the )?${PLACE}\W*(?:only)?\W*$`,
  ),
  // "Both (a) and (b)", "i, ii and iii"
  pattern(
    String.raw`^\W*(?:(?:both|either|neither|only|all of) )?${MARK}(?: ?${JOINER}(?: and)? ?${MARK})+(?: (?:only|both|above|are \w+))?\W*$`,
  ),
];

/** A capital that stands alone, apart from the article "A" and from formulas such as D/E or C = 50. */
const LONE_LETTER =
  /(?<![\w/&'’^*+×÷(-]|[=+×÷*/−-] )(?:[B-D]|A(?= (?:is|and|or|nor|only)\b|[.,;:)]|$))(?![\w/&'’^*+×÷(-]| ?[=+×÷*/−(-])/g;
/** After any other word, a letter is that thing's name, as in "Product A" or "grades B and C". */
const NAMED_THING =
  /\b(?!(?:[Bb]oth|[Nn]?[Ee]ither|[Oo]nly|and|n?or|is|are|be|[Ss]o|[Hh]ence|[Tt]hus|[Tt]herefore|[Nn]ot|[Bb]ut|[Ww]hile|whereas|than|[Ii]n|as|[Cc]hoose|[Pp]ick|[Ss]elect|[Uu]nlike|because|why|makes|making|except|out|leaves|correct)\b)[A-Za-z]{2,} [A-D]\b(?:(?:,| and| or| &) [A-D]\b)*/g;

function namesAnOption(text: string, stem: string): boolean {
  const plain = NOT_REFERENCES.reduce((left, other) => left.replace(other, ' '), text);
  if (IN_ANY_TEXT.some((reference) => reference.test(plain))) return true;
  const letters = plain.replace(NAMED_THING, ' ').match(LONE_LETTER) ?? [];
  // A letter that the stem uses is one of its partners or products. A stem's opening "A" is only the article.
  return letters.some((letter) => !new RegExp(String.raw`\b${letter}\b(?<!^A(?= (?!and\b)[a-z]))`).test(stem));
}

/** "All of the above", "Both of them" or "None of these": right only in the last places, whatever the order of the others. */
export const coversTheRest = (option: string): boolean =>
  /^\W*(?:all|none|both|neither)(?: three)?(?: of)?(?: the)? (?:above|these|them|foregoing|given|two)(?: (?:options|choices|statements|items))?(?: (?:is|are) \w+)?\W*$/i.test(
    option,
  );

/** All but those that cover the rest from the last places. */
export const movableOptions = (options: string[]): string[] =>
  coversTheRest(options.at(-1) ?? '') ? movableOptions(options.slice(0, -1)) : options;

/** Whether moving these options would make one of them, the explanation or a note point at the wrong option. */
export function dependsOnOrder({ stem, explanation, optionNotes }: Question, options: string[]): boolean {
  return (
    options.some((option) => coversTheRest(option) || IN_AN_OPTION.some((reference) => reference.test(option))) ||
    [...options, explanation, ...optionNotes].some((text) => namesAnOption(text.replace(/\*\*/g, ''), stem))
  );
}
