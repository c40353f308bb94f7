import type { Topic } from '../topic.ts';

export const lawTopics: Topic[] = [];
