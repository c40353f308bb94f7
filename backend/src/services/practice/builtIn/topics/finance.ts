import { bondPriceChange, halfYearlyBondValue, macaulayDuration } from '../families/bondValuation.ts';
import {
  accountingRateOfReturn,
  internalRateOfReturn,
  netPresentValue,
  paybackPeriod,
  profitabilityIndex,
} from '../families/capitalBudgeting.ts';
import {
  costOfEquityByCapm,
  costOfNewEquity,
  costOfPreferenceShares,
  costOfRedeemableDebt,
  weightedAverageCost,
} from '../families/costOfCapital.ts';
import {
  shareValueFromFreeCashFlow,
  twoStageShareValue,
  valueOfGrowthOpportunities,
} from '../families/equityValuation.ts';
import {
  altmanScore,
  collectionPeriod,
  inventoryFromLiquidityRatios,
  returnOnEquity,
} from '../families/financialRatios.ts';
import { cashFromOperations, fundsFromOperations } from '../families/fundsAndCashFlow.ts';
import { requiredPortfolioReturn, returnWithBorrowing } from '../families/portfolioReturn.ts';
import { betaFromScenarios, minimumVarianceWeight, singleIndexRisk, twoShareRisk } from '../families/portfolioRisk.ts';
import {
  adjustedPresentValue,
  equivalentAnnualCost,
  modifiedInternalRate,
  projectValueAfterTax,
} from '../families/projectAppraisal.ts';
import { capitalRationing, projectValueWithInflation } from '../families/projectConstraints.ts';
import {
  baumolCashTransfer,
  costOfForgoingDiscount,
  longerCreditGain,
  netOperatingCycle,
  workingCapitalRequirement,
} from '../families/workingCapital.ts';
import type { Topic } from '../topic.ts';

export const financeTopics: Topic[] = [
  {
    id: 'intermediate-financial-analysis',
    title: 'Ratios, funds flow and cash flow',
    level: 'intermediate',
    chapters: [{ paper: '11', title: 'Tools for Financial Analyses' }],
    aliases: ['Tools for Financial Analysis', 'Financial Analysis', 'Ratio Analysis', 'Financial Statement Analysis'],
    families: [
      inventoryFromLiquidityRatios,
      collectionPeriod,
      returnOnEquity,
      altmanScore,
      cashFromOperations,
      fundsFromOperations,
    ],
  },
  {
    id: 'intermediate-cost-of-capital',
    title: 'Cost of capital',
    level: 'intermediate',
    chapters: [{ paper: '11', title: 'Sources of Finance and Cost of Capital' }],
    aliases: ['WACC'],
    families: [costOfRedeemableDebt, costOfPreferenceShares, costOfNewEquity, costOfEquityByCapm, weightedAverageCost],
  },
  {
    id: 'intermediate-capital-budgeting',
    title: 'Capital budgeting',
    level: 'intermediate',
    chapters: [{ paper: '11', title: 'Capital Budgeting' }],
    aliases: ['Investment Appraisal', 'Investment Decisions'],
    families: [netPresentValue, paybackPeriod, accountingRateOfReturn, internalRateOfReturn, profitabilityIndex],
  },
  {
    id: 'intermediate-working-capital',
    title: 'Working capital management',
    level: 'intermediate',
    chapters: [{ paper: '11', title: 'Working Capital Management' }],
    aliases: ['Working Capital', 'Management of Working Capital'],
    families: [
      netOperatingCycle,
      workingCapitalRequirement,
      baumolCashTransfer,
      costOfForgoingDiscount,
      longerCreditGain,
    ],
  },
  {
    id: 'final-investment-decisions',
    title: 'Investment decisions',
    level: 'final',
    chapters: [{ paper: '14', title: 'Investment Decisions, Project Planning and Control' }],
    aliases: ['Capital Budgeting', 'Advanced Capital Budgeting', 'Project Appraisal'],
    families: [
      projectValueAfterTax,
      equivalentAnnualCost,
      modifiedInternalRate,
      adjustedPresentValue,
      projectValueWithInflation,
      capitalRationing,
    ],
  },
  {
    id: 'final-security-valuation',
    title: 'Equity and bond valuation',
    level: 'final',
    chapters: [{ paper: '14', title: 'Equity and Bond Valuation and Evaluation of Performance' }],
    aliases: ['Security Valuation', 'Valuation of Securities'],
    families: [
      twoStageShareValue,
      shareValueFromFreeCashFlow,
      valueOfGrowthOpportunities,
      halfYearlyBondValue,
      macaulayDuration,
      bondPriceChange,
    ],
  },
  {
    id: 'final-portfolio-theory',
    title: 'Portfolio theory',
    level: 'final',
    chapters: [{ paper: '14', title: 'Portfolio Theory and Practice' }],
    aliases: ['Portfolio Management'],
    families: [
      twoShareRisk,
      minimumVarianceWeight,
      betaFromScenarios,
      singleIndexRisk,
      requiredPortfolioReturn,
      returnWithBorrowing,
    ],
  },
];
