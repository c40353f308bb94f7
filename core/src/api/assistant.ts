import { z } from 'zod';
import { excerpt } from '../excerpt.ts';
import { LIMITS } from '../limits.ts';
import { emptyReply, idParams, type Endpoint } from './endpoint.ts';
import { instant, storableText } from './fields.ts';
import { questionSource } from './practice.ts';

export const CHAT_MODES = ['explain', 'solve', 'summary', 'tips'] as const;
const chatMode = z.enum(CHAT_MODES, 'Choose a mode');
export type ChatMode = z.infer<typeof chatMode>;

/** How many more characters a message may take. Negative when it is too long. */
export const roomInMessage = (text: string): number => LIMITS.messageLength - [...text].length;

/** Kept exactly as typed. */
export const messageText = storableText('Type a message', LIMITS.messageLength)
  .refine((text) => text.trim() !== '', 'Type a message')
  .refine((text) => roomInMessage(text) >= 0, `Use at most ${LIMITS.messageLength} characters`);

const TITLE_LENGTH = 60;

/** A thread is named after the start of its first message. */
export const threadTitle = (firstMessage: string): string => excerpt(firstMessage.trim(), TITLE_LENGTH);

const chatThread = z.object({
  id: z.string(),
  title: z.string(),
  subjectId: z.string().nullable(),
  createdAt: instant,
  updatedAt: instant,
});
export type ChatThread = z.infer<typeof chatThread>;

const threadMessage = z.object({
  id: z.string(),
  threadId: z.string(),
  role: z.enum(['user', 'assistant']),
  mode: chatMode,
  text: z.string(),
  createdAt: instant,
  /** A sent message with no answer is still being answered. */
  status: z.enum(['sent', 'failed']),
  /** For an answer, the message that it answers. */
  replyTo: z.string().nullable(),
  /** For an answer: the model, or the built-in notes. */
  source: questionSource.nullable().default(null),
  /** For an answer from the notes, their topic. */
  topicId: z.string().nullable().default(null),
});
export type ThreadMessage = z.infer<typeof threadMessage>;

export const assistantApi = {
  threads: {
    method: 'GET',
    path: '/assistant/threads',
    summary: 'List the 500 threads used last, and tell whether a model is connected',
    access: 'student',
    reply: z.object({ modelConnected: z.boolean(), threads: z.array(chatThread) }),
  },
  read: {
    method: 'GET',
    path: '/assistant/threads/:id',
    summary: 'Get a thread and its messages, oldest first',
    access: 'student',
    params: idParams,
    reply: z.object({ thread: chatThread, messages: z.array(threadMessage) }),
  },
  tag: {
    method: 'PATCH',
    path: '/assistant/threads/:id',
    summary: 'Tag a thread with a subject, or take its tag off',
    access: 'student',
    params: idParams,
    body: z.object({ subjectId: z.uuid().nullable() }),
    reply: z.object({ thread: chatThread }),
  },
  progress: {
    method: 'GET',
    path: '/assistant/messages/:id/draft',
    summary: 'Get what the model has written so far of its answer to a message',
    access: 'student',
    params: idParams,
    reply: z.object({ text: z.string() }),
  },
  remove: {
    method: 'DELETE',
    path: '/assistant/threads/:id',
    summary: 'Delete a thread and its messages',
    access: 'student',
    params: idParams,
    reply: emptyReply,
  },
  send: {
    method: 'POST',
    path: '/assistant/messages',
    summary: 'Ask the assistant. The same id gives the same answer, or tries a failed message again',
    access: 'student',
    status: 201,
    body: z.object({
      id: z.uuid(),
      /** Without one, a new thread is started. */
      threadId: z.uuid().nullish(),
      /** Starts a thread under `threadId` if there is none, so that a client can name it before any reply. */
      startThread: z.boolean().optional(),
      /** Tags the thread. Null takes its tag off. */
      subjectId: z.uuid().nullish(),
      /** A final practice question, which stays in the thread's context. */
      questionId: z.uuid().nullish(),
      mode: chatMode,
      text: messageText,
      /** `builtIn` asks for an answer from the notes though a model is connected, as after it has failed. */
      source: questionSource.optional(),
    }),
    reply: z.object({ thread: chatThread, message: threadMessage, answer: threadMessage }),
  },
} as const satisfies Record<string, Endpoint>;
