import { isFromElsewhere } from './elsewhere.ts';
import type { SectionIndex } from './sectionIndex.ts';
import { rootOf, withoutFiller, wordsOf } from './terms.ts';

/** One word of a message. */
export interface Meaning {
  /** The ways in which the notes put it, each as its terms. */
  readings: string[][];
  /** The notes never use the word, so its readings, if any, are a misspelling's or an abbreviation's. */
  isGuess: boolean;
  isFromElsewhere: boolean;
  /** How much it tells of what is asked. */
  weight: number;
}

const WORDS_READ = 60;
/** Two letters can be the initials of a hundred names. */
const MOST_READINGS = 12;
const SHORTEST_COMPOUND = 7;
/** What a word counts for when no section is about it, as with the people and things of a story. */
const INCIDENTAL = 0.7;

export function meaningsOf(
  { vocabulary, isKnown, isNamed, rarityOf }: SectionIndex,
  text: string,
  isProblem: boolean,
): Meaning[] {
  const isOwnFigure = (word: string) => /^\d+[kl]?$/.test(word) && (isProblem || !isKnown(word));
  const words = withoutFiller([...new Set(wordsOf(text))])
    .filter((word) => !isOwnFigure(word))
    .slice(-WORDS_READ)
    .filter((word) => !vocabulary.isMisspeltFiller(word));
  const compoundsAt = (at: number) =>
    [words.slice(Math.max(at - 1, 0), at + 1), words.slice(at, at + 2)]
      .map((halves) => halves.join(''))
      .filter((compound) => compound.length >= SHORTEST_COMPOUND && compound !== words[at])
      .map((compound) => [rootOf(compound)]);

  const roots = words.map(rootOf);
  return words.flatMap((word, at) => {
    const root = rootOf(word);
    const { readings: own, isGuess, isListed } = vocabulary.read(word, isKnown(root));
    const known = [...(isFromElsewhere(root) ? [[root]] : own), ...compoundsAt(at)].filter((terms) =>
      terms.every(isKnown),
    );
    // In "max limit" the first word says nothing that the second does not.
    const readings = known.filter((terms) => terms.join() === root || !roots.includes(terms.join()));
    if (readings.length < known.length && !isKnown(root)) return [];
    const rarity = Math.min(
      ...[readings[0] ?? [word], ...(isListed ? readings : [])].map((terms) => Math.max(...terms.map(rarityOf))),
    );
    const isIncidental = !/\d/.test(word) && !readings.some((terms) => terms.every(isNamed));
    return {
      readings: readings.slice(0, MOST_READINGS),
      isGuess,
      isFromElsewhere: isFromElsewhere(root),
      weight: rarity * (isIncidental ? INCIDENTAL : 1),
    };
  });
}
