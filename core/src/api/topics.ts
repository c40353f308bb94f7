import { z } from 'zod';
import { TEST_LENGTHS, TEST_MIXES } from '../practice/question.ts';
import { idParams, type Endpoint } from './endpoint.ts';

/** The id of a topic or of one of its units. */
export const bankName = z.string().regex(/^[a-zA-Z0-9-]{1,100}$/, 'Give an id from the list');
const topicParams = z.object({ topicId: bankName });

export const topicNotes = z.object({
  topicId: z.string(),
  title: z.string(),
  sections: z.array(z.object({ id: z.string(), title: z.string(), markdown: z.string() })),
});
export type TopicNotes = z.infer<typeof topicNotes>;

/** The mixes that can fill a test, each with the lengths that it can fill. */
const mixes = z.array(z.object({ mix: z.enum(TEST_MIXES), lengths: z.array(z.literal(TEST_LENGTHS)) }));
const topicTests = z.object({ mixes, units: z.array(z.object({ id: z.string(), title: z.string(), mixes })) });
export type TopicTests = z.infer<typeof topicTests>;

export const topicsApi = {
  tests: {
    method: 'GET',
    path: '/topics/:topicId/tests',
    summary: 'List the built-in tests that a topic, and each unit of a large one, can fill',
    access: 'student',
    params: topicParams,
    reply: topicTests,
  },
  notes: {
    method: 'GET',
    path: '/topics/:topicId/notes',
    summary: "Get a topic's notes, section by section",
    access: 'student',
    params: topicParams,
    reply: topicNotes,
  },
  chapterNotes: {
    method: 'GET',
    path: '/chapters/:id/notes',
    summary: "Get a chapter's notes as one Markdown text",
    access: 'student',
    params: idParams,
    reply: z.object({ markdown: z.string() }),
  },
} as const satisfies Record<string, Endpoint>;
