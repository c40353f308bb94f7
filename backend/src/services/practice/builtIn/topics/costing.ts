import * as breakEven from '../families/breakEven.ts';
import type { Topic } from '../topic.ts';

export const costingTopics: Topic[] = [
  {
    id: 'marginal-costing',
    title: 'Marginal costing',
    level: 'intermediate',
    chapters: [{ paper: '12', title: 'Marginal Costing' }],
    aliases: ['Break-even analysis', 'Cost-volume-profit analysis', 'CVP analysis'],
    families: Object.values(breakEven),
  },
];
