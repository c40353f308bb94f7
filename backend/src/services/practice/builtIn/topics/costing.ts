import { absorptionProfit } from '../families/absorptionCosting.ts';
import * as breakEven from '../families/breakEven.ts';
import * as budgets from '../families/budgets.ts';
import * as capacityDecisions from '../families/capacityDecisions.ts';
import * as costElements from '../families/costElements.ts';
import * as labourVariances from '../families/labourVariances.ts';
import * as learningCurve from '../families/learningCurve.ts';
import * as materialVariances from '../families/materialVariances.ts';
import * as orderCosting from '../families/orderCosting.ts';
import * as pricingDecisions from '../families/pricingDecisions.ts';
import * as processCosting from '../families/processCosting.ts';
import * as volumeVariances from '../families/volumeVariances.ts';
import type { Topic } from '../topic.ts';

export const costingTopics: Topic[] = [
  {
    id: 'cost-ascertainment',
    title: 'Materials, labour and overheads',
    level: 'intermediate',
    chapters: [{ paper: '8', title: 'Cost Ascertainment - Elements of Cost' }],
    aliases: ['Cost ascertainment', 'Elements of cost'],
    families: Object.values(costElements),
  },
  {
    id: 'methods-of-costing',
    title: 'Methods of costing',
    level: 'intermediate',
    chapters: [{ paper: '8', title: 'Methods of Costing' }],
    aliases: ['Costing methods'],
    families: Object.values({ ...orderCosting, ...processCosting }),
  },
  {
    id: 'cost-accounting-techniques',
    title: 'Cost accounting techniques',
    level: 'intermediate',
    chapters: [{ paper: '8', title: 'Cost Accounting Techniques' }],
    aliases: ['Costing techniques', 'Techniques of costing'],
    families: [
      breakEven.breakEvenUnits,
      breakEven.breakEvenFromTwoYears,
      breakEven.profitFromMarginOfSafety,
      materialVariances.materialPriceVariance,
      materialVariances.materialUsageVariance,
      labourVariances.labourEfficiencyVariance,
      budgets.purchasesBudget,
      budgets.flexibleBudget,
    ],
  },
  {
    id: 'marginal-costing',
    title: 'Marginal costing',
    level: 'intermediate',
    chapters: [{ paper: '12', title: 'Marginal Costing' }],
    aliases: ['Break-even analysis', 'Cost-volume-profit analysis', 'CVP analysis'],
    families: [...Object.values(breakEven), absorptionProfit],
  },
  {
    id: 'standard-costing',
    title: 'Standard costing',
    level: 'intermediate',
    chapters: [{ paper: '12', title: 'Standard Costing and Variance Analysis' }],
    aliases: ['Variances', 'Variance analysis', 'Material and labour variances'],
    families: Object.values({ ...materialVariances, ...labourVariances, ...volumeVariances }),
  },
  {
    id: 'budgetary-control',
    title: 'Budgets and budgetary control',
    level: 'intermediate',
    chapters: [{ paper: '12', title: 'Forecasting, Budgeting and Budgetary Control' }],
    aliases: ['Budgets', 'Budgeting', 'Budgetary control', 'Budget and budgetary control'],
    families: Object.values(budgets),
  },
  {
    id: 'decision-making-techniques',
    title: 'Decision making techniques',
    level: 'final',
    chapters: [{ paper: '16', title: 'Decision Making Techniques' }],
    aliases: ['Decision making'],
    families: Object.values({ ...capacityDecisions, ...pricingDecisions }),
  },
  {
    id: 'learning-curve',
    title: 'Learning curve',
    level: 'final',
    chapters: [{ paper: '16', title: 'Learning Curve' }],
    aliases: ['Learning curves', 'Learning curve theory'],
    families: Object.values(learningCurve),
  },
];
