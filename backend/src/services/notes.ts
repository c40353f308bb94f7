import type { Topic } from '@cma/bank/topic.ts';
import type { TopicNotes } from '@cma/core/api/topics.ts';
import { bank } from './bank.ts';
import { ownChapter } from './chapters.ts';
import { topicFor } from './practice/topics.ts';
import { refusal } from './refusal.ts';
import type { StudentScope } from './student.ts';

export function notesOf(topic: Topic | undefined): TopicNotes {
  const sections = topic ? bank.notes(topic) : [];
  if (!topic || sections.length === 0) throw refusal('not_found', 'There are no notes for this chapter');
  return { topicId: topic.id, title: topic.title, sections };
}

export async function chapterNotes(scope: StudentScope, chapterId: string): Promise<string> {
  const { title, sections } = notesOf(topicFor(await ownChapter(scope, chapterId), scope.student.level));
  return [`# ${title}`, ...sections.map((section) => `## ${section.title}\n\n${section.markdown}`)].join('\n\n');
}
