import type { Topic } from '../topic.ts';

export const costingTopics: Topic[] = [];
