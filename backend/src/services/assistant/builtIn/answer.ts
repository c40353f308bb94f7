import type { Found } from '@cma/bank/search/sectionIndex.ts';
import type { Topic } from '@cma/bank/topic.ts';
import type { Random } from '@cma/core/random.ts';
import { bank } from '../../bank.ts';
import type { Inquiry } from '../inquiry.ts';
import { SECTIONS_QUOTED } from '../sections.ts';
import { NOTHING_FITS, quoted, type BuiltInAnswer } from './quote.ts';
import { explainQuestion, solveAlike } from './solve.ts';
import { summariseChapter, summarisePaper } from './summary.ts';
import { giveTips } from './tips.ts';

/** A paper or a chapter by its title comes first, then the chapter of the best section, then the tagged paper. */
async function summarise(inquiry: Inquiry, found: Found[]): Promise<BuiltInAnswer> {
  const { text, level, subjects, subject, chapters } = inquiry;
  const { bestTitled } = await import('@cma/bank/search/terms.ts');
  const paper = /\bpaper\W*(\d+[a-c]?)\b/i.exec(text)?.[1]?.toUpperCase();
  const byNumber = subjects.find((each) => each.paper === paper);
  if (byNumber) return summarisePaper(inquiry, byNumber);

  const ofTopic = (topic: Topic, ...titles: string[]) => ({
    titles: [...titles, topic.title, ...topic.aliases],
    answer: () => summariseChapter(inquiry, topic),
  });
  const titled = bestTitled(text, [
    ...subjects.map((each) => ({ titles: [each.title], answer: () => summarisePaper(inquiry, each) })),
    ...chapters
      .toSorted((one, other) => Number(other.subjectId === subject?.id) - Number(one.subjectId === subject?.id))
      .flatMap(({ topicId, title }) => [bank.topic(topicId ?? '') ?? []].flat().map((topic) => ofTopic(topic, title))),
    ...bank
      .topics()
      .filter((topic) => topic.level === level)
      .map((topic) => ofTopic(topic)),
  ]);
  if (titled) return titled.answer();
  if (found[0]) return summariseChapter(inquiry, found[0].topic);
  return subject ? summarisePaper(inquiry, subject) : NOTHING_FITS;
}

/** An answer made from the bank and the student's record, with no model. */
export async function answerFromNotes(inquiry: Inquiry, found: Found[], random: Random): Promise<BuiltInAnswer> {
  const { mode, text, question, bringsQuestion, snapshot } = inquiry;
  if (mode === 'tips' && snapshot) return giveTips(inquiry, snapshot);
  if (mode === 'summary') return summarise(inquiry, found);
  if (question && bringsQuestion) return explainQuestion(inquiry, question, found);
  const example = mode === 'solve' && /\d/.test(text) ? await solveAlike(inquiry, found, random) : null;
  const best = found.slice(0, SECTIONS_QUOTED);
  return example ?? (best[0] ? { text: quoted(inquiry, best), topicId: best[0].topic.id } : NOTHING_FITS);
}
