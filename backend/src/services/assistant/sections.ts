import { once } from '@cma/bank/once.ts';
import type { Found } from '@cma/bank/search/sectionIndex.ts';
import { topicIdOf, type Item } from '@cma/bank/topic.ts';
import type { StoredQuestion } from '../../database/repositories/questions.ts';
import { bank } from '../bank.ts';
import type { Inquiry } from './inquiry.ts';

export const SECTIONS_QUOTED = 2;

/** The search library and its index wait for the first message. */
const search = once(async () => (await import('@cma/bank/search/search.ts')).openSearch(bank));

const topicsOf = ({ chapters }: Inquiry, subjectId?: string): Set<string> =>
  new Set(
    chapters.flatMap((chapter) =>
      subjectId === undefined || chapter.subjectId === subjectId ? (chapter.topicId ?? []) : [],
    ),
  );

/** The sections of the notes that fit the text, best first. None when nothing does. */
async function findSections(inquiry: Inquiry, text: string, isProblem = false): Promise<Found[]> {
  const tagged = inquiry.subject ? topicsOf(inquiry, inquiry.subject.id) : new Set<string>();
  return (await search()).find(text, { level: inquiry.level, own: topicsOf(inquiry), tagged, isProblem });
}

export function sectionOf(item: Item | undefined): Found[] {
  const topic = item && bank.topic(topicIdOf(item.id));
  const section = topic && bank.notes(topic).find(({ id }) => id === item?.section);
  return topic && section ? [{ topic, section }] : [];
}

/** The section behind the practice question that a thread is about. A model's question has one only if a search finds it. */
const sectionBehind = async (inquiry: Inquiry, { itemId, stem }: StoredQuestion): Promise<Found[]> =>
  itemId ? sectionOf(bank.item(itemId)) : (await findSections(inquiry, stem, true)).slice(0, 1);

/** The notes that bear on a message, for the model and for an answer without one. */
export async function sectionsFor(inquiry: Inquiry): Promise<Found[]> {
  const { mode, text, question, bringsQuestion } = inquiry;
  if (mode === 'tips') return [];
  const found = bringsQuestion ? [] : await findSections(inquiry, text, mode === 'solve');
  return found.length === 0 && question ? sectionBehind(inquiry, question) : found;
}
