import businessCommunication from '../concepts/businessCommunication.json' with { type: 'json' };
import contractAct from '../concepts/contractAct.json' with { type: 'json' };
import introductionToLaw from '../concepts/introductionToLaw.json' with { type: 'json' };
import negotiableInstrumentsAct from '../concepts/negotiableInstrumentsAct.json' with { type: 'json' };
import saleOfGoodsAct from '../concepts/saleOfGoodsAct.json' with { type: 'json' };
import type { Topic } from '../topic.ts';

export const lawTopics: Topic[] = [
  {
    id: 'foundation-introduction-to-law',
    title: 'Introduction to law',
    level: 'foundation',
    chapters: [{ paper: '1', title: 'Introduction to Law' }],
    aliases: ['Intro to Law', 'Basics of Law', 'Indian Legal System'],
    concepts: introductionToLaw,
  },
  {
    id: 'foundation-contract-act',
    title: 'Contract Act',
    level: 'foundation',
    chapters: [{ paper: '1', title: 'Indian Contracts Act, 1872' }],
    aliases: [
      'Indian Contract Act, 1872',
      'Indian Contract Act',
      'Indian Contracts Act',
      'Contract Law',
      'Law of Contract',
      'Contracts',
    ],
    concepts: contractAct,
  },
  {
    id: 'foundation-sale-of-goods-act',
    title: 'Sale of Goods Act',
    level: 'foundation',
    chapters: [{ paper: '1', title: 'Sale of Goods Act, 1930' }],
    aliases: ['Sale of Goods', 'Sales of Goods Act', 'SOGA'],
    concepts: saleOfGoodsAct,
  },
  {
    id: 'foundation-negotiable-instruments-act',
    title: 'Negotiable Instruments Act',
    level: 'foundation',
    chapters: [{ paper: '1', title: 'Negotiable Instruments Act, 1881' }],
    aliases: ['Negotiable Instruments', 'Negotiable Instrument Act', 'NI Act'],
    concepts: negotiableInstrumentsAct,
  },
  {
    id: 'foundation-business-communication',
    title: 'Business communication',
    level: 'foundation',
    chapters: [{ paper: '1', title: 'Business Communication' }],
    aliases: ['Communication', 'Business Communications'],
    concepts: businessCommunication,
  },
];
