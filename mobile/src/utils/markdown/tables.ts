/** Each cell is a view. Past these an answer's tables are shown as they were written. */
const MOST = { columns: 16, cells: 600 };

const isRule = (line: string) => /^[-:| \t]+$/.test(line) && line.includes('-') && line.includes('|');
const inner = (row: string) => row.trim().replace(/^\||(?<!\\)\|$/g, '');
const cellsOf = (row: string) => inner(row).split(/(?<!\\)\|/);

/** In a row that is too wide, a bar that touches the text on either side may be part of it, as in P(A|B) or |x − 12|. */
function bodyCells(row: string, columns: number): string[] {
  const spaced = ` ${inner(row)} `.split(/(?<=\s)\|(?=\s)/);
  if (cellsOf(row).length <= columns || spaced.length < columns) return cellsOf(row);
  return spaced.map((cell) => cell.replace(/(?<!\\)\|/g, '\\|'));
}

/** Widens each table's header to its widest row, since Markdown drops the cells beyond it. Null when the tables are too large. */
export function withWholeTables(text: string): string | null {
  const lines = text.split('\n');
  let cellCount = 0;
  for (let at = 1; at < lines.length; at += 1) {
    const header = lines[at - 1] ?? '';
    if (!isRule(lines[at] ?? '') || !header.includes('|')) continue;
    const heads = cellsOf(header);
    const rows = [];
    for (let line = lines[at + 1]; line?.includes('|'); line = lines[at + 1 + rows.length])
      rows.push(bodyCells(line, heads.length));
    const width = rows.reduce((widest, row) => Math.max(widest, row.length), heads.length);
    cellCount += width * (rows.length + 1);
    if (width > MOST.columns || cellCount > MOST.cells) return null;

    const indent = /^ */.exec(header)?.[0] ?? '';
    const written = (cells: string[]) =>
      `${indent}|${[...cells, ...Array<string>(width - cells.length).fill(' ')].join(' |')} |`;
    // The blank lines keep the table out of a list above it, and what follows out of the table.
    lines.splice(at - 1, rows.length + 2, '', ...[heads, Array<string>(width).fill('-'), ...rows].map(written), '');
    at += rows.length + 2;
  }
  return lines.join('\n');
}
