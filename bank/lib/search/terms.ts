import { stemmer } from 'stemmer';

const setOf = (words: string) => new Set(words.trim().split(/\s+/));

/** Words that say how a student asks, and not what about. */
const FILLER = setOf(`
  a about abt actually actualy after again all already also always am an and another any anyone anything anyway are
  arent as ask asked asks at b4 basically basicaly bcoz bcz be because been before being between bit both bro bt btw
  but bw by bye calculate calculated calculating called can cannot cant chapter clear come comes coming compute
  concept confuse confused confusing confusion could coz cud cuz d dat define definition detail did didnt diff
  differ difference different differently dis do does doesnt doing done dont doubt each easy eco else even ever
  everything exact exactly exam example explain find for forget forgetting forgot formula formulas fr frm from get
  gets getting give given go goes going gonna got h had happen happens has hasnt have havent having he hello help
  her here hes hey hi him his how hv hw i id idea if im important in into is isnt it its ive joke just keep key kind
  kinda kindly know let like list lol lot m make many may maybe me mean meaning means meant might mix mixing much
  must my n name need never no nobody not notes now nt of off ok okay okk on one only or other our out over please
  pls plz plzz points put question quick quickly r really remember revise right s said same say says see shd she
  short should shouldnt show shud simple simply sir so solve some somebody someone something sort still stuck such
  sum summarise summarize summary sums suppose take taken tell term than thank thanks that thats the their them then
  there theres these they thing things this tho those thru thx tnx to too topic trick u understand understood up ur
  us use used using versus very vs wanna want was wasnt wat way ways we wen wer were what whats when where whether
  which while whn who whom whos whose wht why wich wil will with without wont word words would wouldnt wt wud you
  your`);
const HINGLISH = setOf(`
  aa aata aate aati aaya aayega aayegi ab abhi agar alag andar apna apne aur baad bacha bahut banana banate banega
  banta bata batado bataiye batana batao beech bhai bhejna bhi bich bina bola bole bolta bolte chahie chahiye
  chalega dega dein dekh dena deta dete dikhana dikhate diya doob ek farak fark fir gaya gaye gayi hai hain hamesha
  hi hoga hoge hogi hona hone honge hota hote hoti hu hua hue hui hum humein hun iska iske iski isko isme itna jaata
  jaate jaati jab jata jate jati jayega jayegi ji jo jyada ka kab kaha kahan kaisa kaise kam kar kare karega karegi
  karein karenge karke karna karne karni karo karta karte karti karu kaun kaunsa kaunsi kehte ki kis kise kisi kiska
  kiske kiski kisko kisme kitna kitne kitni kiya ko koi kon konsa konsi kuch kya kyu kyun laga lagana lagate lagega
  lagegi lagta lagti le lega lekin lena leta lete liya liye maam mai mam matlab mein mera mere meri mila mile milega
  milegi milta milti mujhe na nahi nahin nhi nikale nikalna nikalta nikalte nikalu padega padegi padta padti pata
  pehla pehle phir raha rahe rahi rakhna sab sabse sahi sakta sakte sakti samajh samjha samjhao se sirf tab tak tha
  thi thoda toh uska uske uski usko vo wala wale wali wapas wo woh ya yaar ye yeh zyada`);
/** Hinglish in a message that has more of it, and otherwise a head office, a cost of equity or a P/E ratio. */
const PERHAPS_HINGLISH = setOf('ho ke pe');

/**
 * Lower-case words and figures. "P/V" and "M&A" are one word each, and "AS 2" is `as2`, which outlives its filler.
 * "Start-up" is both its halves and their whole, since it is typed either way.
 */
export const wordsOf = (text: string): string[] =>
  text
    .toLowerCase()
    .replace(/['’]|(?<=\b[a-z])[/&.](?=[a-z]\b)|(?<=\d),(?=\d)/g, '')
    .replace(/\bindas\b/g, 'ind as')
    .replace(/\b(as|cas|sa|sca|gstr|cra|itr)[ -]?(\d{1,3}[a-c]?)\b(?![%.,]\d|%)/g, '$1$2')
    .replace(/\b([a-z]+)-([a-z]+)\b/g, '$1 $2 $1$2')
    .match(/[\p{L}\p{M}\d]+/gu) ?? [];

export const isFiller = (word: string): boolean => FILLER.has(word) || HINGLISH.has(word);

export function withoutFiller(words: string[]): string[] {
  const isHinglish = words.some((word) => HINGLISH.has(word));
  return words.filter((word) => !isFiller(word) && !(isHinglish && PERHAPS_HINGLISH.has(word)));
}

/** One form for "amortised", "amortize" and "amortisation". */
export const rootOf = (word: string): string =>
  stemmer(word.replace(/(?<=..)is(?=e[sdr]?$|ing$|ation)/, 'iz').replace(/(?<=...)our/, 'or'));

export const termsOf = (text: string): string[] => withoutFiller(wordsOf(text)).map(rootOf);

/** Neighbouring terms as one, so that "working capital" outranks "working" and "capital" apart. */
export const pairsOf = (terms: string[]): string[] => terms.slice(1).map((term, index) => `${terms[index]}_${term}`);

function overlap(one: string, other: string): number {
  const [first, second] = [one, other].map((text) => new Set(termsOf(text).filter((term) => !/^\d+$/.test(term))));
  const shared = [...(first ?? [])].filter((term) => second?.has(term)).length;
  return (2 * shared) / ((first?.size ?? 0) + (second?.size ?? 0) || 1);
}

const lastSentenceOf = (text: string) =>
  text
    .trim()
    .split(/[.?,]\s+|\n/)
    .at(-1) ?? '';

/** How alike a problem is to a family's example, from 0 to 1: in all their words, and in what they end by asking. */
export function likeness(problem: string, example: string, familyName: string): number {
  const asked = lastSentenceOf(problem);
  const named = overlap(asked, familyName.replace(/[A-Z]/g, ' $&'));
  return (2 * overlap(problem, example) + overlap(asked, lastSentenceOf(example)) + named) / 4;
}

const LEAST_TITLE_MATCH = 0.65;

/** The first of those whose title the text most nearly is, if it is nearly any. */
export function bestTitled<T extends { titles: string[] }>(text: string, candidates: T[]): T | undefined {
  const scores = candidates.map(({ titles }) => Math.max(...titles.map((title) => overlap(text, title))));
  return candidates[scores.indexOf(Math.max(LEAST_TITLE_MATCH, ...scores))];
}
