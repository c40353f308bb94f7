import type { Topic } from '../topic.ts';

export const financeTopics: Topic[] = [];
