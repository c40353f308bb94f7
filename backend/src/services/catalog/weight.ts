// A chapter's share of its paper is stored in hundredths of a per cent.
export const toWeight = (percent: number | null) => percent && Math.round(percent * 100);
export const toPercent = (weight: number | null) => weight && weight / 100;
