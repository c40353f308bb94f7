export const factorial = (n: number): number => (n <= 1 ? 1 : n * factorial(n - 1));

/** nPr */
export const arrangements = (n: number, r: number): number => (r === 0 ? 1 : n * arrangements(n - 1, r - 1));

/** nCr */
export const selections = (n: number, r: number): number => arrangements(n, r) / factorial(r);

/** nCr written out: (7 × 6 × 5) ÷ 6 */
export const selectionsWorking = (n: number, r: number): string =>
  `(${Array.from({ length: r }, (_, taken) => n - taken).join(' × ')}) ÷ ${factorial(r)}`;
