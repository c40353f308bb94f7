import type { Topic } from '../topic.ts';

export const accountingTopics: Topic[] = [];
