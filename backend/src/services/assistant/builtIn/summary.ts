import type { NoteSection } from '@cma/bank/notes.ts';
import type { Topic } from '@cma/bank/topic.ts';
import { withShares } from '@cma/core/practice/mock.ts';
import { percentOf } from '@cma/core/practice/scoring.ts';
import { chaptersStanding } from '@cma/core/progress/reports.ts';
import { bank } from '../../bank.ts';
import type { Inquiry } from '../inquiry.ts';
import { bulleted, fromNotesOn, inParagraphs, literal, NOTHING_FITS, type BuiltInAnswer } from './quote.ts';

const FOCUS_CHAPTERS = 6;
const WEAK_CHAPTERS = 3;

/** A section opens with its key sentence. */
function keyPointOf({ title, markdown }: NoteSection): string {
  const [opening = ''] = markdown.replace(/^\* /, '').split(/(?<=[a-z\d)*%]{2}[.?])\s+(?=[A-Z*₹])|\n/, 1);
  return /^\||:$/.test(opening) ? `**${title}**` : `**${title}.** ${opening.replaceAll('**', '')}`;
}

export const summariseChapter = (inquiry: Inquiry, topic: Topic): BuiltInAnswer => ({
  text: inParagraphs(fromNotesOn(inquiry, topic), '### Key points', bulleted(bank.notes(topic).map(keyPointOf))),
  topicId: topic.id,
});

export function summarisePaper({ chapters }: Inquiry, subject: Inquiry['subjects'][number]): BuiltInAnswer {
  const own = withShares(chapters.filter(({ subjectId }) => subjectId === subject.id));
  if (own.length === 0) return NOTHING_FITS;
  const heaviest = own.toSorted((one, other) => other.share - one.share).slice(0, FOCUS_CHAPTERS);
  const weak = chaptersStanding(own, 'weak').slice(0, WEAK_CHAPTERS);
  const untested = heaviest.filter(({ practice }) => practice.total === 0);

  function focusOn({ title, share, weightPercent, topicId }: (typeof own)[number]) {
    const units = Object.values(bank.topic(topicId ?? '')?.units ?? {}).join('; ');
    return `**${literal(title)}**, ${percentOf(share, 1)}% of the ${weightPercent === null ? 'hours' : 'marks'}${units && `: ${units}`}`;
  }
  const text = inParagraphs(
    `From the syllabus and the built-in notes on **${literal(subject.title)}**:`,
    '### Focus areas',
    bulleted(heaviest.map(focusOn)),
    '### Your weak spots',
    bulleted(
      weak.map(({ title, practice }) => `**${literal(title)}**: ${practice.correct} of ${practice.total} right`),
    ) || 'No chapter that you have tested is under 50%.',
    untested[0] && `You have not yet tested **${literal(untested[0].title)}**.`,
  );
  return { text, topicId: [...weak, ...untested, ...heaviest].find(({ topicId }) => topicId)?.topicId ?? null };
}
