import type { Level } from '@cma/core/api/fields.ts';
import type { Bank } from '../bank.ts';
import { candidatesFor, type Candidate } from './candidates.ts';
import { isAboutTheAssistant } from './elsewhere.ts';
import { meaningsOf, type Meaning } from './meanings.ts';
import { indexSections, type Found } from './sectionIndex.ts';

interface Asker {
  level: Level;
  /** The topics of the student's chapters, and those of the subject that the conversation is tagged with. */
  own: Set<string>;
  tagged: Set<string>;
  /** A typed problem, whose figures are its own and are not looked for. */
  isProblem: boolean;
}

const SHORTLIST = 8;
const PREFERENCE = { level: 1.3, own: 1.05, tagged: 1.3 };
/** A section is offered beside the best only if it has this share of its rank. */
const LEAST_OF_BEST = 0.3;
/** Below this a message is taken to be about something else. */
const LEAST_FIT = 40;

const weightOf = (meanings: Meaning[]) => meanings.reduce((sum, { weight }) => sum + weight, 0);

/** A section fits by the share of the message that it holds. Words that speak of something else count against it. */
function fits({ score, met, named }: Candidate, meanings: Meaning[]): boolean {
  const shareOf = (some: Meaning[]) => weightOf(some) / weightOf(meanings);
  const against = (meaning: Meaning) => {
    if (meaning.isFromElsewhere && !named.includes(meaning)) return met.length > 3 ? 0.6 : 0.25;
    if (meaning.readings.length === 0) return met.length > 3 ? 0.8 : 0.55;
    return meaning.isGuess && !named.includes(meaning) ? 0.8 : 1;
  };
  const trust = Math.min(...meanings.map(against));
  if (meanings.length === 1) return trust === 1;
  const evidence = Math.min(Math.max(met.length, 2) + Number(shareOf(named) > 0.5), 4);
  return (
    (met.length > 1 || shareOf(met) > 0.5) &&
    score * shareOf(met) * (1 + shareOf(named)) * trust * evidence >= LEAST_FIT
  );
}

export async function openSearch(bank: Bank) {
  const notes = await indexSections(bank);

  /** The sections that fit the text, best first. None when nothing does. */
  function find(text: string, { level, own, tagged, isProblem }: Asker): Found[] {
    if (isAboutTheAssistant(text)) return [];
    const meanings = meaningsOf(notes, text, isProblem);
    const preference = ({ topic }: Found) =>
      (topic.level === level ? PREFERENCE.level : 1) *
      (own.has(topic.id) ? PREFERENCE.own : 1) *
      (tagged.has(topic.id) ? PREFERENCE.tagged : 1);
    const ranked = candidatesFor(notes, meanings)
      .map((candidate) => ({
        candidate,
        rank: candidate.score * weightOf(candidate.met) * preference(candidate.found),
      }))
      .sort((one, other) => other.rank - one.rank)
      .slice(0, SHORTLIST);
    const [best] = ranked;
    if (!best || !fits(best.candidate, meanings)) return [];
    return ranked.filter(({ rank }) => rank >= best.rank * LEAST_OF_BEST).map(({ candidate }) => candidate.found);
  }
  return { find };
}
