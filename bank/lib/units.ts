/** How a figure is written, in options and in the working alike. */
export interface Unit {
  (value: number): string;
  /** Whether a negative figure makes sense. Elsewhere a mistake that gives one is not offered. */
  signed?: boolean;
}

/** Takes off binary noise first, so that 2.675 rounds up as it does on paper. */
export function round(value: number, decimals = 0): number {
  const scaled = Number((Math.abs(value) * 10 ** decimals).toPrecision(14));
  return (Math.sign(value) * Math.round(scaled)) / 10 ** decimals || 0;
}

const formats = new Map<string, Intl.NumberFormat>();

function digits(value: number, most: number, least = 0): string {
  const key = `${least}-${most}`;
  const format =
    formats.get(key) ?? new Intl.NumberFormat('en-IN', { minimumFractionDigits: least, maximumFractionDigits: most });
  formats.set(key, format);
  return format.format(Math.abs(round(value, most)));
}

const sign = (value: number, decimals: number) => (round(value, decimals) < 0 ? '−' : '');

/** 1,23,456.5, to at most `decimals` places. */
export const figure = (value: number, decimals = 2): string => sign(value, decimals) + digits(value, decimals);

/** ₹1,23,456 or ₹12.50. */
export const rupees: Unit = (value) =>
  `${sign(value, 2)}₹${digits(value, 2, Number.isInteger(round(value, 2)) ? 0 : 2)}`;

export const wholeRupees: Unit = (value) => rupees(round(value));

/** 12.5 is written 12.5%. */
export const percent: Unit = (value) => `${figure(value)}%`;

/** `measure('kg')` writes 1,200 kg. */
export const measure =
  (noun: string, decimals = 0): Unit =>
  (value) =>
    `${figure(value, decimals)} ${noun}`;

/** Every option to the same number of places, so that a tidy one does not stand out: 0.250, 0.333. */
export const fixed =
  (decimals: number): Unit =>
  (value) =>
    sign(value, decimals) + digits(value, decimals, decimals);

/** The same unit, where negative options make sense: an NPV, a correlation. */
export const signed = (unit: Unit): Unit => Object.assign((value: number) => unit(value), { signed: true });

/** A size with a word for its direction: `directed(rupees, 'profit', 'loss')` writes −500 as ₹500 loss. */
export const directed = (unit: Unit, positive: string, negative: string): Unit =>
  signed((value) => `${unit(Math.abs(value))} ${value < 0 ? negative : positive}`);

/** Positive is favourable. */
export const variance = directed(wholeRupees, '(F)', '(A)');
