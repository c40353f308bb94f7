import type { Topic } from '../topic.ts';

export const mathematicsTopics: Topic[] = [];
