import { fixed, percent, round } from '../units.ts';

/** Exam tables give three places. A stem quotes these rounded factors, and its key uses the same ones. */
export const factorText = fixed(3);

/** The present value of ₹1 due after `year` years. Rates are in per cent. */
export const discountFactor = (rate: number, year: number): number => round((1 + rate / 100) ** -year, 3);

/** The present value of ₹1 at the end of each of `years` years. */
export const annuityFactor = (rate: number, years: number): number =>
  round((1 - (1 + rate / 100) ** -years) / (rate / 100), 3);

const discountFactors = (rate: number, years: number): number[] =>
  Array.from({ length: years }, (_, index) => discountFactor(rate, index + 1));

/** The first flow comes after one year. */
export const presentValue = (flows: readonly number[], rate: number): number =>
  flows.reduce((value, flow, index) => value + flow * discountFactor(rate, index + 1), 0);

/** The same sum as plain arithmetic, or for the working when `write` formats the flows. */
export const presentValueSum = (flows: readonly number[], rate: number, write: (flow: number) => string = String) =>
  flows.map((flow, index) => `${write(flow)} × ${factorText(discountFactor(rate, index + 1))}`).join(' + ');

export const quoteFactors = (rate: number, years: number): string =>
  `Discount factors at ${percent(rate)} for years 1 to ${years} are ${discountFactors(rate, years).map(factorText).join(', ')}.`;

export const quoteAnnuity = (rate: number, years: number): string =>
  `At ${percent(rate)}, the ${years}-year annuity factor is ${factorText(annuityFactor(rate, years))} and the discount factor for year ${years} is ${factorText(discountFactor(rate, years))}.`;
