import type { ChatMode } from '@cma/core/api/assistant.ts';
import type { QuestionSource } from '@cma/core/api/practice.ts';
import type { Instant } from './columns.ts';

export interface AssistantTables {
  chatThreads: {
    id: string;
    studentId: string;
    title: string;
    subjectId: string | null;
    createdAt: Instant;
    updatedAt: Instant;
  };
  /** A student's message and its answer. With no answer and no live lease, it has failed. */
  chatExchanges: {
    id: string;
    studentId: string;
    threadId: string;
    position: number;
    mode: ChatMode;
    text: string;
    questionId: string | null;
    createdAt: Instant;
    /** Set, as is `leaseEndsAt`, while an instance is getting the answer. */
    runId: string | null;
    leaseEndsAt: Instant | null;
    answerId: string;
    /** What the model has written so far. */
    draft: string;
    answer: string | null;
    source: QuestionSource;
    topicId: string | null;
    answeredAt: Instant | null;
  };
}
