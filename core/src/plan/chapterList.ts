const MARKER = /^(?:[-*•]|\(?\d{1,3}(?:\.\d{1,3})*[.)]|\d{1,3}(?:\.\d{1,3})+|\d{1,3}(?=\t))\s+/;
const HOURS = /\t\s*(\d+(?:[.,]\d+)?) ?(?:h|hrs?|hours?)?$/i;

/** One chapter for each line of a pasted list, less its number or bullet. Hours may follow a tab, as from a spreadsheet. */
export function readChapterList(text: string): { title: string; estHours?: string }[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim().replace(MARKER, ''))
    .filter(Boolean)
    .map((line) => ({ title: line.replace(HOURS, '').trim(), estHours: HOURS.exec(line)?.[1] }));
}
