import type { Topic } from '../topic.ts';

export const economicsTopics: Topic[] = [];
