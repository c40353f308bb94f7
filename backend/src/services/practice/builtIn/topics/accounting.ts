import fundamentalsConcepts from '../concepts/accountingFundamentals.json' with { type: 'json' };
import costConcepts from '../concepts/costFundamentals.json' with { type: 'json' };
import depreciationConcepts from '../concepts/depreciation.json' with { type: 'json' };
import finalAccountsConcepts from '../concepts/finalAccounts.json' with { type: 'json' };
import specialTransactionsConcepts from '../concepts/specialTransactions.json' with { type: 'json' };
import * as bills from '../families/bills.ts';
import * as bookkeeping from '../families/bookkeeping.ts';
import * as consignment from '../families/consignment.ts';
import { totalCostAtNewOutput } from '../families/costBehaviour.ts';
import * as costSheet from '../families/costSheet.ts';
import * as depreciation from '../families/depreciation.ts';
import * as finalAccounts from '../families/finalAccounts.ts';
import { ventureSettlement } from '../families/jointVenture.ts';
import * as notForProfit from '../families/notForProfit.ts';
import type { Topic } from '../topic.ts';

export const accountingTopics: Topic[] = [
  {
    id: 'foundation-accounting-fundamentals',
    title: 'Accounting fundamentals',
    level: 'foundation',
    chapters: [{ paper: '2', title: 'Accounting Fundamentals' }],
    aliases: ['Fundamentals of Accounting', 'Accounting Basics', 'Basics of Accounting'],
    families: [
      ...Object.values(bookkeeping),
      depreciation.straightLineCharge,
      depreciation.writtenDownValue,
      depreciation.resultOfSale,
    ],
    concepts: [...fundamentalsConcepts, ...depreciationConcepts],
  },
  {
    id: 'depreciation',
    title: 'Depreciation',
    level: 'foundation',
    chapters: [],
    aliases: ['Depreciation Accounting', 'Accounting for Depreciation', 'Methods of Depreciation'],
    families: Object.values(depreciation),
    concepts: depreciationConcepts,
  },
  {
    id: 'foundation-special-transactions',
    title: 'Special transactions',
    level: 'foundation',
    chapters: [{ paper: '2', title: 'Accounting for Special Transactions' }],
    aliases: ['Bills of Exchange, Consignment and Joint Venture'],
    families: [...Object.values(bills), ...Object.values(consignment), ventureSettlement],
    concepts: specialTransactionsConcepts,
  },
  {
    id: 'foundation-final-accounts',
    title: 'Final accounts',
    level: 'foundation',
    chapters: [{ paper: '2', title: 'Preparation of Final Accounts' }],
    aliases: ['Financial Statements', 'Preparation of Financial Statements'],
    families: [...Object.values(finalAccounts), ...Object.values(notForProfit)],
    concepts: finalAccountsConcepts,
  },
  {
    id: 'foundation-cost-accounting',
    title: 'Cost accounting basics',
    level: 'foundation',
    chapters: [{ paper: '2', title: 'Fundamentals of Cost Accounting' }],
    aliases: ['Cost Accounting', 'Basics of Cost Accounting'],
    families: [...Object.values(costSheet), totalCostAtNewOutput],
    concepts: costConcepts,
  },
];
