import SearchableMap from 'minisearch/SearchableMap';
import { isFiller, rootOf, termsOf, wordsOf } from './terms.ts';

const SHORTEST_MISSPELT = 4;
const LONG_WORD = 8;
const LONGEST_WORD = 24;
const LONGEST_INITIALS = 5;

const lettersOf = (word: string) => word.split('').sort().join('');
const initialsOf = (words: string[]) => words.map(([initial]) => initial).join('');

/** The words of the notes, by which a student's abbreviations, misspellings and everyday words are read. */
export function newVocabulary(wordings: Record<string, string>) {
  const uses = new SearchableMap<number>();
  const phrases = new Map<string, Set<string>>();
  const initials = new Map<string, Set<string>>();
  const mentions = new Map<string, number>();
  const byMentions = (one: string, other: string) => (mentions.get(other) ?? 0) - (mentions.get(one) ?? 0);
  const add = (to: typeof phrases, word: string, phrase: string) =>
    to.set(word, (to.get(word) ?? new Set()).add(termsOf(phrase).join()));
  for (const [phrase, words] of Object.entries(wordings)) for (const word of wordsOf(words)) add(phrases, word, phrase);

  /** One wrong letter or two swapped, and two wrong letters in a long word. */
  function corrected(word: string): string[] {
    if (word.length < SHORTEST_MISSPELT || word.length > LONGEST_WORD || /\d/.test(word)) return [];
    return [...uses.fuzzyGet(word, 2)]
      .map(([near, [count, edits]]) => ({ near, count, edits: lettersOf(near) === lettersOf(word) ? 1 : edits }))
      .filter(({ near, edits }) => near[0] === word[0] && (edits === 1 || word.length >= LONG_WORD))
      .sort((one, other) => one.edits - other.edits || other.count - one.count)
      .slice(0, 2)
      .map(({ near }) => near);
  }

  return {
    learnText(text: string) {
      for (const word of new Set(wordsOf(text))) uses.update(word, (count = 0) => count + 1);
    },
    /** A title or a bold term, which a student may type by its initials. */
    learnName(name: string) {
      const words = wordsOf(name.replace(/\(.*|-/g, ' '));
      const phrase = termsOf(words.join(' ')).join();
      mentions.set(phrase, (mentions.get(phrase) ?? 0) + 1);
      for (const short of [words, words.filter((word) => !isFiller(word))].map(initialsOf)) {
        if (short.length > 1 && short.length <= LONGEST_INITIALS && termsOf(name).length > 1)
          add(initials, short, words.join(' '));
      }
    },
    isMisspeltFiller: (word: string) =>
      !uses.has(word) && !phrases.has(word) && corrected(word).slice(0, 1).some(isFiller),
    /** The ways in which the notes may put a word, each as its terms, and whether those are only guesses. */
    read(word: string, isKnown: boolean) {
      const listed = phrases.get(word);
      const isOrdinary = isKnown && /.[aeiou]./.test(word);
      const guesses = [
        ...(uses.has(word) || (isKnown && word.length < LONG_WORD) ? [] : corrected(word).map(rootOf)),
        ...(isOrdinary ? [] : [...(initials.get(word) ?? [])].sort(byMentions)),
      ];
      const readings = [...new Set([rootOf(word), ...(listed ?? guesses)])].map((terms) => terms.split(','));
      return { readings, isListed: listed !== undefined, isGuess: !isKnown && !listed };
    },
  };
}
