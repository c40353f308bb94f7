import depreciationConcepts from '../concepts/depreciation.json' with { type: 'json' };
import * as depreciation from '../families/depreciation.ts';
import type { Topic } from '../topic.ts';

export const accountingTopics: Topic[] = [
  {
    id: 'depreciation',
    title: 'Depreciation',
    level: 'foundation',
    chapters: [],
    aliases: ['Depreciation Accounting', 'Accounting for Depreciation', 'Methods of Depreciation'],
    families: Object.values(depreciation),
    concepts: depreciationConcepts,
  },
];
