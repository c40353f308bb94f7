import type { Topic } from './topic.ts';
import { accountingTopics } from './topics/accounting.ts';
import { costingTopics } from './topics/costing.ts';
import { economicsTopics } from './topics/economics.ts';
import { financeTopics } from './topics/finance.ts';
import { lawTopics } from './topics/laws.ts';
import { mathematicsTopics } from './topics/mathematics.ts';

export const ALL_TOPICS: Topic[] = [
  ...lawTopics,
  ...accountingTopics,
  ...mathematicsTopics,
  ...economicsTopics,
  ...costingTopics,
  ...financeTopics,
];
