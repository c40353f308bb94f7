import basicEconomics from '../concepts/basicEconomics.json' with { type: 'json' };
import businessEnvironment from '../concepts/businessEnvironment.json' with { type: 'json' };
import formsOfMarket from '../concepts/formsOfMarket.json' with { type: 'json' };
import management from '../concepts/management.json' with { type: 'json' };
import moneyAndBanking from '../concepts/moneyAndBanking.json' with { type: 'json' };
import { creditCreation, marginalCost, marginalRevenue, priceElasticity } from '../families/economics.ts';
import type { Topic } from '../topic.ts';

export const economicsTopics: Topic[] = [
  {
    id: 'foundation-basic-economics',
    title: 'Basic concepts of economics',
    level: 'foundation',
    chapters: [{ paper: '4', title: 'Basic Concepts of Economics' }],
    aliases: ['Fundamentals of Economics', 'Basics of Economics', 'Basic Economics'],
    families: [priceElasticity, marginalCost],
    concepts: basicEconomics,
  },
  {
    id: 'foundation-forms-of-market',
    title: 'Forms of market',
    level: 'foundation',
    chapters: [{ paper: '4', title: 'Forms of Market' }],
    aliases: ['Forms of Markets', 'Market Forms', 'Market Structure', 'Market Structures'],
    families: [marginalRevenue],
    concepts: formsOfMarket,
  },
  {
    id: 'foundation-money-and-banking',
    title: 'Money and banking',
    level: 'foundation',
    chapters: [{ paper: '4', title: 'Money and Banking' }],
    families: [creditCreation],
    concepts: moneyAndBanking,
  },
  {
    id: 'foundation-business-environment',
    title: 'Economic and business environment',
    level: 'foundation',
    chapters: [{ paper: '4', title: 'Economic and Business Environment' }],
    aliases: ['Business Environment', 'PESTEL and VUCAFU'],
    concepts: businessEnvironment,
  },
  {
    id: 'foundation-management',
    title: 'Fundamentals of management',
    level: 'foundation',
    chapters: [{ paper: '4', title: 'Fundamentals of Management' }],
    aliases: ['Management', 'Principles of Management', 'Business Management'],
    concepts: management,
  },
];
